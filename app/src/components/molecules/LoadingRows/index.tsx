import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/assets/theme';
import { Card, Throb } from '@/components/atoms';
import { usePalette } from '@/hooks/theme';

type Props = { count?: number };

export default function LoadingRows({ count = 6 }: Props) {
  const block = { backgroundColor: usePalette().hairline };
  return (
    <View accessible aria-label="Loading" role="progressbar">
      <Throb effect="fade" style={styles.rows}>
        {Array.from({ length: count }, (_, index) => (
          <Card key={index} style={styles.row}>
            <View style={[styles.disc, block]} />
            <View style={styles.lines}>
              <View style={[styles.title, block]} />
              <View style={[styles.detail, block]} />
            </View>
          </Card>
        ))}
      </Throb>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { borderRadius: RADIUS.pill, height: 10, width: '45%' },
  disc: { borderRadius: RADIUS.round, height: 40, width: 40 },
  lines: { flex: 1, gap: 8 },
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.feedRow,
    flexDirection: 'row',
    padding: SPACE.icon,
  },
  rows: { gap: SPACE.row },
  title: { borderRadius: RADIUS.pill, height: 12, width: '80%' },
});
