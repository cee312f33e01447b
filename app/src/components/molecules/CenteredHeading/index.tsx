import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';
import { AppText } from '@/components/atoms';

type Props = { emblem?: ReactNode; message?: string; title: string };

/** The top of a dialog, or of a step of signing in. */
export default function CenteredHeading({ emblem, message, title }: Props) {
  return (
    <View style={styles.heading}>
      {emblem}
      <AppText centered role="heading" variant="dialogTitle">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText centered color="muted" variant="bodySmall">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACE.row },
});
