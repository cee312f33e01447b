import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';
import { useReachability } from '@/hooks/connection/useReachability';

import AsOfNote from '../AsOfNote';

type Props = { asOf: string | undefined; reason?: string };

/** An "as of" pinned above a list, so that it cannot scroll away from what it qualifies. */
export default function StaleLine({ asOf, reason }: Props) {
  const reachability = useReachability();
  const bannerSaysWhy =
    reachability !== 'live' && reachability !== 'connecting';
  const lead = reason && !bannerSaysWhy ? `${reason} · as of` : undefined;
  return asOf ? (
    <View style={styles.line}>
      <AsOfNote at={asOf} lead={lead} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.gutter, paddingVertical: 6 },
});
