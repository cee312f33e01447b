import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SPACE } from '@/assets/theme';
import { AppText } from '@/components/atoms';
import { usePalette } from '@/hooks/theme';

// The launcher icon's shapes.
const SHIELD =
  'M12,2 C14.3,3.7 17.2,4.6 20.3,4.7 V12 C20.3,16.6 17.1,20.2 12,22 C6.9,20.2 3.7,16.6 3.7,12 V4.7 C6.8,4.6 9.7,3.7 12,2 Z';
const WAVES =
  'M9.3,9.36 a3.5,3.5 0 0 0 0,4.48 M14.7,9.36 a3.5,3.5 0 0 1 0,4.48 M7.46,7.82 a5.9,5.9 0 0 0 0,7.55 M16.54,7.82 a5.9,5.9 0 0 1 0,7.55';

const RIPPLES = [
  { opacity: 0.12, radius: 46 },
  { opacity: 0.07, radius: 64 },
];
const RIPPLE_BOX = 128;
const MARK = 60;
const RIPPLE_REACH = (RIPPLE_BOX - MARK) / 2;

/** `compact` puts it on one line, where height is short. */
export default function Wordmark({ compact = false }) {
  const { onPrimary, primaryFill } = usePalette();
  const size = compact ? 40 : MARK;
  return (
    <View style={[styles.wordmark, compact && styles.line]}>
      {!compact && (
        <View aria-hidden style={styles.ripples}>
          <Svg height={RIPPLE_BOX} width={RIPPLE_BOX}>
            {RIPPLES.map(({ opacity, radius }) => (
              <Circle
                cx="50%"
                cy="50%"
                fill={primaryFill}
                key={radius}
                opacity={opacity}
                r={radius}
              />
            ))}
          </Svg>
        </View>
      )}
      <Svg aria-hidden height={size} viewBox="0 0 24 24" width={size}>
        <Path
          d={SHIELD}
          fill={primaryFill}
          stroke={primaryFill}
          strokeLinejoin="round"
          strokeWidth={1.6}
        />
        <Circle cx={12} cy={11.6} fill={onPrimary} r={1.4} />
        <Path
          d={WAVES}
          fill="none"
          stroke={onPrimary}
          strokeLinecap="round"
          strokeWidth={1.15}
        />
      </Svg>
      <AppText variant="dialogTitle">Remote Alarm</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.row, paddingTop: 0 },
  ripples: { pointerEvents: 'none', position: 'absolute', top: 0 },
  wordmark: {
    alignItems: 'center',
    gap: RIPPLE_REACH + SPACE.icon,
    justifyContent: 'center',
    paddingTop: RIPPLE_REACH,
  },
});
