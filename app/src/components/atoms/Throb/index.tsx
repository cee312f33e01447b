import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { MotiView } from 'moti';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const EFFECTS = {
  fade: { animate: { opacity: 1 }, duration: 900, from: { opacity: 0.45 } },
  swell: { animate: { scale: 1.08 }, duration: 600, from: { scale: 1 } },
};

type Props = {
  active?: boolean;
  children?: ReactNode;
  effect: keyof typeof EFFECTS;
  style?: StyleProp<ViewStyle>;
};

/** Loops to and fro to show that something is awaited. */
export default function Throb({
  active = true,
  children,
  effect,
  style,
}: Props) {
  const still = useReducedMotion();
  const { animate, duration, from } = EFFECTS[effect];

  if (still || !active) {
    return <View style={style}>{children}</View>;
  }
  return (
    <MotiView
      animate={animate}
      from={from}
      style={style}
      transition={{ duration, loop: true, type: 'timing' }}
    >
      {children}
    </MotiView>
  );
}
