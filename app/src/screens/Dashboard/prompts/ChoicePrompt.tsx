import type { ComponentProps } from 'react';

import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';
import { ActionButton } from '@/components/atoms';
import { Dialog } from '@/components/organisms';

type Props = Omit<ComponentProps<typeof Dialog>, 'actions'>;

/** A dialog whose content is a column of buttons. */
export default function ChoicePrompt({ children, ...dialog }: Props) {
  return (
    <Dialog
      {...dialog}
      actions={
        <ActionButton label="Cancel" onPress={dialog.onClose} variant="quiet" />
      }
    >
      <View style={styles.choices}>{children}</View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.row } });
