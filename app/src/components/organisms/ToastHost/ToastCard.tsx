import type { Toast } from '@/services/toast';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET, RADIUS, SPACE, tintOf } from '@/assets/theme';
import { AppText, Card, Glyph } from '@/components/atoms';
import { usePalette } from '@/hooks/theme';
import { toastStage } from '@/services/toast';

const LOOKS = {
  error: { icon: CircleAlert, tone: 'alarm' },
  info: { icon: Info, tone: 'primary' },
  success: { icon: CircleCheck, tone: 'unset' },
  warning: { icon: TriangleAlert, tone: 'fault' },
} as const;

export type ToastEdge = 'besideBack' | 'bottom' | 'top';

type Props = { edge: ToastEdge; toast: Toast };

export default function ToastCard({
  edge,
  toast: { kind, message, onPress, title },
}: Props) {
  const palette = usePalette();
  const { left, top } = useSafeAreaInsets();
  const { icon, tone } = LOOKS[kind];
  const clearance = {
    besideBack: {
      paddingLeft: left + MIN_TARGET + SPACE.icon,
      paddingTop: top + 8,
    },
    bottom: { paddingBottom: SPACE.icon },
    top: { paddingTop: top + 8 },
  }[edge];

  return (
    <View style={[styles.lane, clearance]}>
      <Card
        accessibilityHint={onPress ? 'Opens it' : 'Dismisses this message'}
        label={[title, message].filter(Boolean).join('. ')}
        onPress={() => {
          toastStage.clear();
          onPress?.();
        }}
        style={[
          styles.card,
          {
            backgroundColor: tintOf(palette, tone),
            borderColor: palette[tone],
          },
        ]}
        testID="toast"
      >
        <Glyph color={tone} icon={icon} />
        <View style={styles.words}>
          <AppText color={tone} variant="rowTitle">
            {title}
          </AppText>
          {Boolean(message) && <AppText variant="detail">{message}</AppText>}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.menuRow,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
    flexDirection: 'row',
    maxWidth: 440,
    paddingVertical: SPACE.icon,
    width: '100%',
  },
  lane: {
    alignItems: 'center',
    paddingHorizontal: SPACE.gutter,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, gap: 2 },
});
