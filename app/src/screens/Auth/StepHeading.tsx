import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms';

type Props = { emblem?: ReactNode; message?: string; title: string };

export default function StepHeading({ emblem, message, title }: Props) {
  return (
    <View style={styles.heading}>
      {emblem && <View style={styles.emblem}>{emblem}</View>}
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
  emblem: { alignSelf: 'center', marginBottom: 12 },
  heading: { gap: 6 },
});
