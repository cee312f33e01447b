import type { KeypadFace } from '@remote-alarm/protocol';
import type { Tone } from '@/assets/theme';
import type { KeypadSession } from '@/services/keypad/session';

import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/assets/theme';
import { AppText } from '@/components/atoms';
import { usePalette } from '@/hooks/theme';

type Props = { face: KeypadSession['face'] };

type LampProps = Props & {
  label: string;
  lamp: keyof KeypadFace['lamps'];
  tone: Tone;
};

/** Lit is a filled dot and unlit a ring, so that colour is not the only sign. */
function Lamp({ face, label, lamp, tone }: LampProps) {
  const palette = usePalette();
  const lit = useSyncExternalStore(
    face.subscribe,
    () => face.get()?.lamps[lamp] ?? false,
  );
  const color = palette[tone];

  return (
    <View
      accessible
      aria-label={`${label} lamp ${lit ? 'on' : 'off'}`}
      role="img"
      style={styles.lamp}
    >
      <View
        style={[
          styles.bulb,
          { borderColor: lit ? color : palette.outline },
          lit && { backgroundColor: color, boxShadow: `0 0 8px ${color}` },
        ]}
      />
      <AppText
        color={lit ? tone : 'muted'}
        maxFontSizeMultiplier={1.3}
        variant="caption"
      >
        {label}
      </AppText>
    </View>
  );
}

export default function Lamps({ face }: Props) {
  return (
    <View style={styles.lamps}>
      <Lamp face={face} label="Ready" lamp="ready" tone="unset" />
      <Lamp face={face} label="Set" lamp="set" tone="set" />
      <Lamp face={face} label="Fault" lamp="fault" tone="fault" />
    </View>
  );
}

const styles = StyleSheet.create({
  bulb: { borderRadius: RADIUS.round, borderWidth: 1.5, height: 10, width: 10 },
  lamp: { alignItems: 'center', flexDirection: 'row', gap: 7 },
  lamps: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
