import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';
import { ActionButton, AppText } from '@/components/atoms';

import Dialog from '../Dialog';

export interface Help {
  sections: { body: string; heading: string }[];
  title: string;
}

type Props = { help: Help; onClose: () => void; visible: boolean };

export default function HelpDialog({ help, onClose, visible }: Props) {
  return (
    <Dialog
      actions={<ActionButton label="Got it" onPress={onClose} />}
      onClose={onClose}
      title={help.title}
      visible={visible}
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
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.tight } });
