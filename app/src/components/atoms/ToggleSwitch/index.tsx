import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { RADIUS, tintOf } from '@/assets/theme';
import { usePalette } from '@/hooks/theme';

import Spinner from '../Spinner';
import Tappable from '../Tappable';

type Props = {
  disabled?: boolean;
  label: string;
  onChange: (value: boolean) => void;
  /** Asked for but not yet done: the thumb waits in the middle. */
  pending?: boolean;
  value: boolean;
};

/** Drawn here because the platform's switch has no place between on and off. */
export default function ToggleSwitch({
  disabled = false,
  label,
  onChange,
  pending = false,
  value,
}: Props) {
  const palette = usePalette();
  const looks = {
    off: { alignItems: 'flex-start', borderColor: palette.outline },
    on: {
      alignItems: 'flex-end',
      backgroundColor: palette.primaryFill,
      borderColor: palette.primaryFill,
    },
    pending: {
      alignItems: 'center',
      backgroundColor: tintOf(palette, 'primary'),
      borderColor: palette.primary,
    },
  } as const;
  const settled = value ? 'on' : 'off';
  const position = pending ? 'pending' : settled;

  return (
    <Tappable
      aria-busy={pending}
      aria-checked={value}
      disabled={disabled || pending}
      label={label}
      onPress={() => onChange(!value)}
      role="switch"
      style={[styles.target, disabled && !pending && styles.disabled]}
    >
      <View style={[styles.track, looks[position]]}>
        {position === 'pending' && <Spinner label="Switching" />}
        {position === 'off' && (
          <View style={[styles.off, { backgroundColor: palette.offline }]} />
        )}
        {position === 'on' && (
          <View style={[styles.on, { backgroundColor: palette.onPrimary }]}>
            <Check color={palette.primaryFill} size={14} strokeWidth={3} />
          </View>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  off: { borderRadius: RADIUS.round, height: 16, margin: 4, width: 16 },
  on: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  target: { borderRadius: RADIUS.round, justifyContent: 'center' },
  track: {
    borderRadius: RADIUS.round,
    borderWidth: 2,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 2,
    width: 52,
  },
});
