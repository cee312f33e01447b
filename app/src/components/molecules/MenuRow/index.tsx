import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/assets/theme';
import { AppText, Card, Glyph } from '@/components/atoms';

type Props = {
  danger?: boolean;
  detail?: string;
  disabled?: boolean;
  icon?: LucideIcon;
  label: string;
  onPress?: () => void;
  /** Takes the chevron's place. A control here needs a row without `onPress`. */
  trailing?: ReactNode;
};

export default function MenuRow({
  danger,
  detail,
  disabled,
  icon,
  label,
  onPress,
  trailing,
}: Props) {
  const leadsOn = onPress && !danger;
  return (
    <Card
      accessibilityHint={onPress && detail}
      disabled={disabled}
      label={label}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      {icon && <Glyph color={danger ? 'alarm' : 'primary'} icon={icon} />}
      <View style={styles.words}>
        <AppText color={danger ? 'alarm' : 'text'}>{label}</AppText>
        {Boolean(detail) && (
          <AppText color="muted" variant="detail">
            {detail}
          </AppText>
        )}
      </View>
      {trailing ?? (leadsOn && <Glyph color="muted" icon={ChevronRight} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.menuRow,
    flexDirection: 'row',
    minHeight: 56,
    paddingVertical: 5,
  },
  words: { flex: 1, gap: 2, paddingVertical: 7 },
});
