import type { LucideIcon } from 'lucide-react-native';

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ICON_STROKE, RADIUS } from '@/assets/theme';
import { AppText, Throb } from '@/components/atoms';

type Props = {
  /** The ring and the disc. */
  color: string;
  icon: LucideIcon;
  /** The icon or the number on the disc. */
  ink: string;
  pulsing: boolean;
  /** Takes the icon's place, and the ring runs down with it. */
  secondsLeft?: number;
  size: number;
};

export default function StateRing({
  color,
  icon: Icon,
  ink,
  pulsing,
  secondsLeft,
  size,
}: Props) {
  // The panel tells only when a phase ends, so the ring is full at the first count seen.
  const [firstCount] = useState(secondsLeft);
  const share =
    firstCount && secondsLeft !== undefined ? secondsLeft / firstCount : 1;
  const stroke = secondsLeft === undefined ? 2 : 5;
  const middle = size / 2;
  const ring = { cx: middle, cy: middle, r: middle - 3 };
  const length = 2 * Math.PI * ring.r;
  const disc = Math.round(size * 0.6);

  return (
    <View aria-hidden style={[styles.centre, { height: size, width: size }]}>
      <Throb active={pulsing} effect="swell" style={StyleSheet.absoluteFill}>
        <Svg height={size} width={size}>
          <Circle
            {...ring}
            fill={color}
            fillOpacity={0.12}
            stroke={color}
            strokeOpacity={0.25}
            strokeWidth={stroke}
          />
          {share > 0 && (
            <Circle
              {...ring}
              fill="none"
              stroke={color}
              strokeDasharray={[length * share, length]}
              strokeLinecap="round"
              strokeWidth={stroke}
              transform={`rotate(-90 ${middle} ${middle})`}
            />
          )}
        </Svg>
      </Throb>
      <View
        style={[
          styles.centre,
          styles.disc,
          { backgroundColor: color, height: disc, width: disc },
        ]}
      >
        {secondsLeft ? (
          <AppText
            allowFontScaling={false}
            style={{
              color: ink,
              fontSize: disc * (secondsLeft > 99 ? 0.34 : 0.42),
            }}
            variant="pageTitle"
          >
            {secondsLeft}
          </AppText>
        ) : (
          <Icon color={ink} size={disc / 2} strokeWidth={ICON_STROKE} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: RADIUS.round },
});
