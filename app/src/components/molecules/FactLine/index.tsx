import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';
import { AppText } from '@/components/atoms';

type Props = { label: string; value: string };

export default function FactLine({ label, value }: Props) {
  return (
    <View accessible style={styles.line}>
      <AppText color="muted" variant="bodySmall">
        {label}
      </AppText>
      <AppText style={styles.value} variant="rowTitle">
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.gutter },
  value: { flex: 1, textAlign: 'right' },
});
