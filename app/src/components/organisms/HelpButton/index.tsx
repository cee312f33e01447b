import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';
import { ActionButton, AppText, IconButton } from '@/components/atoms';

import Dialog from '../Dialog';

export interface Help {
  sections: { body: string; heading: string }[];
  title: string;
}

type Props = { help: Help };

export default function HelpButton({ help }: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <IconButton
        color="muted"
        icon={CircleQuestionMark}
        label="Help"
        onPress={() => setOpen(true)}
      />
      <Dialog
        actions={<ActionButton label="Got it" onPress={close} />}
        onClose={close}
        title={help.title}
        visible={open}
      >
        {help.sections.map(({ body, heading }) => (
          <View key={heading} style={styles.section}>
            <AppText color="primary" variant="rowTitle">
              {heading}
            </AppText>
            <AppText variant="bodySmall">{body}</AppText>
          </View>
        ))}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.tight } });
