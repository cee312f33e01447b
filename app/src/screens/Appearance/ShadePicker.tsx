import type { ColorRole } from './colorRoles';

import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/assets/theme';
import { Tappable } from '@/components/atoms';

import ColorDot from './ColorDot';
import { ROLE_NAMES, SHADES } from './colorRoles';

type Props = {
  chosen: string;
  onPick: (color: string) => void;
  role: ColorRole;
};

export default function ShadePicker({ chosen, onPick, role }: Props) {
  return (
    <View aria-label={`${ROLE_NAMES[role]} shades`} role="radiogroup">
      {SHADES[role].map((shades, line) => (
        <View key={line} style={styles.line}>
          {Object.entries(shades).map(([name, color]) => (
            <Tappable
              aria-checked={color === chosen}
              key={name}
              label={name}
              onPress={() => onPick(color)}
              role="radio"
              style={styles.shade}
            >
              <ColorDot color={color} size={36} ticked={color === chosen} />
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  shade: {
    alignItems: 'center',
    borderRadius: RADIUS.field,
    flex: 1,
    justifyContent: 'center',
  },
});
