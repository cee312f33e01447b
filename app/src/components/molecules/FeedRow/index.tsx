import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/assets/theme';
import { AppText, Card, IconDisc } from '@/components/atoms';
import { useBreakpoint } from '@/hooks/theme';

type Props = {
  detail?: string;
  icon: LucideIcon;
  /** All that the row shows, as the screen reader should say it. */
  label?: string;
  onPress?: () => void;
  /** A StateTag. Where there is no room for both, the icon gives way to it. */
  tag?: ReactNode;
  time?: string;
  title: string;
  tone?: Tone;
  trailing?: ReactNode;
};

export default function FeedRow({
  detail,
  icon,
  label,
  onPress,
  tag,
  time,
  title,
  tone,
  trailing,
}: Props) {
  const { isNarrow } = useBreakpoint();
  const spoken = label ?? [title, detail, time].filter(Boolean).join(', ');
  return (
    <Card label={spoken} onPress={onPress} style={styles.row}>
      {!(isNarrow && tag) && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.words}>
        <AppText variant="rowTitle">{title}</AppText>
        {Boolean(detail) && (
          <AppText color="muted" variant="detail">
            {detail}
          </AppText>
        )}
        {Boolean(time) && (
          <AppText color="muted" variant="caption">
            {time}
          </AppText>
        )}
      </View>
      {tag}
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.feedRow,
    flexDirection: 'row',
    padding: SPACE.icon,
  },
  words: { flex: 1, gap: 2 },
});
