import type { CustomColors } from '@/assets/theme';
import type { ColorRole } from './colorRoles';

import { StyleSheet, View } from 'react-native';

import { RADIUS, tintOf } from '@/assets/theme';
import { AppText, Tappable } from '@/components/atoms';
import { usePalette } from '@/hooks/theme';

import ColorDot from './ColorDot';
import { ROLE_NAMES, ROLES } from './colorRoles';

type Props = {
  chosen: ColorRole;
  colors: CustomColors;
  onPick: (role: ColorRole) => void;
};

export default function RolePicker({ chosen, colors, onPick }: Props) {
  const palette = usePalette();
  const lit = {
    backgroundColor: tintOf(palette, 'primary'),
    borderColor: palette.primary,
  };

  return (
    <View aria-label="Colour to change" role="tablist" style={styles.roles}>
      {ROLES.map((role) => (
        <Tappable
          aria-selected={role === chosen}
          key={role}
          label={ROLE_NAMES[role]}
          onPress={() => onPick(role)}
          role="tab"
          style={[
            styles.role,
            role === chosen ? lit : { borderColor: palette.hairline },
          ]}
        >
          <ColorDot color={colors[role]} size={20} />
          <AppText variant={role === chosen ? 'rowTitle' : 'label'}>
            {ROLE_NAMES[role]}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  role: {
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 8,
    paddingHorizontal: 10,
  },
  roles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
