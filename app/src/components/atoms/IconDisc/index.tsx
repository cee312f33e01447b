import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { RADIUS, tintOf } from '@/assets/theme';
import { usePalette } from '@/hooks/theme';

import Glyph from '../Glyph';

type Props = { icon: LucideIcon; size?: number; tone?: Tone };

export default function IconDisc({ icon, size = 40, tone = 'primary' }: Props) {
  const backgroundColor = tintOf(usePalette(), tone);
  return (
    <View style={[styles.disc, { backgroundColor, height: size, width: size }]}>
      <Glyph color={tone} icon={icon} size={Math.round(size * 0.47)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    justifyContent: 'center',
  },
});
