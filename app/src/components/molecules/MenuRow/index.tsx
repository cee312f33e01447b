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
  /** The present choice, before the chevron. */
  value?: string;
};

export default function MenuRow({
  danger,
  detail,
  disabled,
  icon,
  label,
  onPress,
  trailing,
  value,
}: Props) {
  const leadsOn = onPress && !danger;
  return (
    <Card
      accessibilityHint={onPress && (detail ?? value)}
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
      {Boolean(value) && (
        <AppText color="muted" style={styles.value} variant="bodySmall">
          {value}
        </AppText>
      )}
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
  value: { maxWidth: '45%' },
  words: { flex: 1, gap: 2, paddingVertical: 7 },
});
