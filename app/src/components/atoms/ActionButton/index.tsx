import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Palette, TextColor } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { RADIUS } from '@/assets/theme';
import { usePalette } from '@/hooks/theme';

import AppText from '../AppText';
import Glyph from '../Glyph';
import Spinner from '../Spinner';
import Tappable from '../Tappable';

type Fill = Exclude<keyof Palette, 'isDark'>;
type Look = { edge?: Fill; fill?: Fill; ink: TextColor };

const LOOKS = {
  danger: { fill: 'alarmFill', ink: 'onAlarm' },
  primary: { fill: 'primaryFill', ink: 'onPrimary' },
  quiet: { ink: 'primary' },
  quietDanger: { ink: 'alarm' },
  secondary: { edge: 'outline', fill: 'surface', ink: 'text' },
} satisfies Record<string, Look>;
const DISABLED: Look = { edge: 'hairline', ink: 'offline' };

type Props = {
  /** Shows a spinner and takes no more presses. */
  busy?: boolean;
  compact?: boolean;
  disabled?: boolean;
  icon?: LucideIcon;
  label: string;
  onPress: () => void;
  /** For the screen reader, where the label alone would not say which one. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  variant?: keyof typeof LOOKS;
};

export default function ActionButton({
  busy = false,
  compact,
  disabled = false,
  icon,
  label,
  onPress,
  spokenLabel = label,
  style,
  variant = 'primary',
}: Props) {
  const palette = usePalette();
  const { edge, fill, ink }: Look =
    disabled && !busy ? DISABLED : LOOKS[variant];

  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      label={spokenLabel}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact ? styles.compact : styles.regular,
        fill && { backgroundColor: palette[fill] },
        edge && { borderColor: palette[edge] },
        style,
      ]}
    >
      {busy && <Spinner color={ink} label="Working" />}
      {!busy && icon && <Glyph color={ink} icon={icon} />}
      <AppText
        centered
        color={ink}
        style={styles.label}
        variant={compact ? 'rowTitle' : 'cardTitle'}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    paddingVertical: 8,
  },
  compact: { borderRadius: RADIUS.menuRow, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
  regular: { borderRadius: RADIUS.card, minHeight: 52, paddingHorizontal: 16 },
});
