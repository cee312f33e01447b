import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/assets/theme';
import { usePalette } from '@/hooks/theme';

type Props = { percent: number; tone: Tone };

/** Repeats the figure above it, so the screen reader skips it. */
export default function FluidGauge({ percent, tone }: Props) {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.bar, { backgroundColor: palette.hairline }]}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor: palette[tone], width: `${percent}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.round, height: 8 },
});
