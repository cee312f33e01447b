import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { inkOn, RADIUS } from '@/assets/theme';
import { usePalette } from '@/hooks/theme';

type Props = { color: string; size: number; ticked?: boolean };

export default function ColorDot({ color, size, ticked }: Props) {
  const borderColor = usePalette().outline;
  return (
    <View
      style={[
        styles.dot,
        { backgroundColor: color, borderColor, height: size, width: size },
      ]}
    >
      {ticked && <Check color={inkOn(color)} size={18} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    justifyContent: 'center',
  },
});
