import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { RADIUS, tintOf } from '@/assets/theme';
import { usePalette } from '@/hooks/theme';

import AppText from '../AppText';
import Glyph from '../Glyph';

type Props = { icon?: LucideIcon; label: string; tone: Tone };

export default function StateTag({ icon, label, tone }: Props) {
  const palette = usePalette();
  return (
    <View style={styles.hug}>
      <View style={[styles.tag, { backgroundColor: tintOf(palette, tone) }]}>
        {icon ? (
          <Glyph color={tone} icon={icon} size={14} />
        ) : (
          <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
        )}
        <AppText color={tone} style={styles.label} variant="pill">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: RADIUS.round, height: 8, width: 8 },
  hug: { alignItems: 'flex-start', maxWidth: '100%' },
  label: { flexShrink: 1 },
  tag: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
});
