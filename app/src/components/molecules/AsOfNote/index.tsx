import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { AppText, Glyph } from '@/components/atoms';
import { useToday } from '@/hooks/history/useToday';
import { whenText } from '@/utils/time';

type Props = {
  /** Leave undefined while the data is live, and nothing is drawn. */
  at: null | string | undefined;
  lead?: string;
};

export default function AsOfNote({ at, lead = 'Last known, as of' }: Props) {
  const today = useToday();
  if (!at) {
    return null;
  }
  return (
    <View style={styles.note}>
      <Glyph color="muted" icon={Clock} size={14} />
      <AppText color="muted" style={styles.words} variant="caption">
        {`${lead} ${whenText(at, today)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  words: { flexShrink: 1 },
});
