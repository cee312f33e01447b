import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';

import AsOfNote from '../AsOfNote';

type Props = { asOf: string | undefined; reason?: string };

/** An "as of" pinned above a list, so that it cannot scroll away from what it qualifies. */
export default function StaleLine({ asOf, reason }: Props) {
  return asOf ? (
    <View style={styles.line}>
      <AsOfNote at={asOf} lead={reason && `${reason} · as of`} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.gutter, paddingVertical: 6 },
});
