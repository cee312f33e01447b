import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { blend, RADIUS, SPACE } from '@/assets/theme';
import { AppText, Glyph, IconButton } from '@/components/atoms';
import { useRelayNow } from '@/hooks/connection/useRelayNow';
import { LINK_OBSTACLES } from '@/hooks/sites/useSiteControls';
import { usePalette } from '@/hooks/theme';
import { useRuntime } from '@/runtime/context';
import { useAppSelector } from '@/store/hooks';
import { selectSitesAsOf } from '@/store/reducers/sites';
import { whenText } from '@/utils/time';

type Props = { cause: 'phoneOffline' | 'relayUnreachable' };

export default function ConnectionBanner({ cause }: Props) {
  const { link } = useRuntime();
  const { fault, surface } = usePalette();
  const backgroundColor = blend(fault, surface, 0.06);
  const now = useRelayNow(60_000);
  const asOf = useAppSelector(selectSitesAsOf);

  return (
    <View style={[styles.banner, { backgroundColor, borderColor: fault }]}>
      <Glyph
        color="fault"
        icon={cause === 'phoneOffline' ? WifiOff : CloudOff}
      />
      <View accessible aria-live="polite" role="alert" style={styles.words}>
        <AppText color="fault" maxFontSizeMultiplier={1.4} variant="rowTitle">
          {LINK_OBSTACLES[cause]}
        </AppText>
        <AppText maxFontSizeMultiplier={1.4} variant="caption">
          {asOf
            ? `Controls are off. Last update ${whenText(asOf, now)}`
            : 'Controls are off'}
        </AppText>
      </View>
      <IconButton icon={RefreshCw} label="Reconnect" onPress={link.refresh} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADIUS.feedRow,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.icon,
    paddingLeft: 14,
    paddingRight: SPACE.tight,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
