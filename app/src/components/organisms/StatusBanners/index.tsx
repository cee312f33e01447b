import { NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';
import { useReachability } from '@/hooks/connection/useReachability';
import { SiteScope } from '@/navigation/siteScope';
import { useAppSelector } from '@/store/hooks';
import { isCutOff } from '@/store/reducers/connection';
import { selectIsUnlocked } from '@/store/reducers/session';
import { selectSitesInAlarm } from '@/store/reducers/sites';

import AlarmBanner from './AlarmBanner';
import ConnectionBanner from './ConnectionBanner';

export default function StatusBanners() {
  const unlocked = useAppSelector(selectIsUnlocked);
  const reachability = useReachability();
  const openSiteId = useContext(SiteScope);
  const onDashboard = useContext(NavigationRouteContext)?.name === 'Overview';
  // A site's own dashboard already shows its alarm.
  const [first, ...others] = useAppSelector(selectSitesInAlarm).filter(
    ({ id }) => !(onDashboard && id === openSiteId),
  );
  const cutOff = isCutOff(reachability);

  if (!unlocked || (!first && !cutOff)) {
    return null;
  }
  return (
    <View style={styles.stack}>
      {first && <AlarmBanner first={first} others={others} />}
      {cutOff && <ConnectionBanner cause={reachability} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8, paddingBottom: 8, paddingHorizontal: SPACE.gutter },
});
