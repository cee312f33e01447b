import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { MotiView } from 'moti';
import { useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ANIMATED_ROWS = 8;
const STAGGER_MS = 40;

type Props = {
  children: ReactNode;
  /** Its place in a list. Only the first few are animated. */
  index?: number;
  style?: StyleProp<ViewStyle>;
};

export default function Entrance({ children, index = 0, style }: Props) {
  const still = useReducedMotion();
  // Fixed at mount: a list reuses this row for other indexes as it scrolls.
  const [place] = useState(index);

  if (still || place >= ANIMATED_ROWS) {
    return <View style={style}>{children}</View>;
  }
  return (
    <MotiView
      animate={{ opacity: 1, translateY: 0 }}
      from={{ opacity: 0, translateY: 8 }}
      style={style}
      transition={{ delay: place * STAGGER_MS, duration: 300, type: 'timing' }}
    >
      {children}
    </MotiView>
  );
}
