import type { CustomColors } from '@/assets/theme';

import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { customPalette, RADIUS, SPACE } from '@/assets/theme';
import { AppText, StateTag } from '@/components/atoms';
import { FeedRow } from '@/components/molecules';
import { PaletteContext } from '@/context/paletteContext';
import { usePalette } from '@/hooks/theme';

type Props = { colors: CustomColors };

/** Its words name colours, not states, so that it cannot be taken for a real site. */
export default function ThemePreview({ colors }: Props) {
  const borderColor = usePalette().outline;
  const palette = useMemo(() => customPalette(colors), [colors]);
  const fills = [
    { fill: palette.primaryFill, ink: 'onPrimary', name: 'Primary' },
    { fill: palette.alarmFill, ink: 'onAlarm', name: 'Alarm' },
  ] as const;

  return (
    <PaletteContext value={palette}>
      <View
        accessible
        aria-label="Preview of your colours"
        role="img"
        style={[
          styles.stage,
          { backgroundColor: palette.background, borderColor },
        ]}
      >
        <AppText variant="cardTitle">Preview</AppText>
        <FeedRow
          detail="Smaller detail"
          icon={Lock}
          tag={<StateTag label="Label" tone="primary" />}
          title="Text on a surface"
        />
        <View style={styles.fills}>
          {fills.map(({ fill, ink, name }) => (
            <View key={name} style={[styles.fill, { backgroundColor: fill }]}>
              <AppText centered color={ink} variant="rowTitle">
                {name}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  fill: { borderRadius: RADIUS.menuRow, flex: 1, padding: 8 },
  fills: { flexDirection: 'row', gap: SPACE.row },
  stage: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    gap: SPACE.row,
    padding: SPACE.icon,
  },
});
