import type { Site } from '@remote-alarm/protocol';

import Car from 'lucide-react-native/icons/car';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/assets/theme';
import {
  AppText,
  Card,
  CountBubble,
  Glyph,
  StateTag,
} from '@/components/atoms';
import { useRelayNow } from '@/hooks/connection/useRelayNow';
import { useSiteControls } from '@/hooks/sites/useSiteControls';
import { usePalette } from '@/hooks/theme';
import {
  countOf,
  faultsOf,
  lastKnown,
  siteLook,
  STATE_LOOKS,
} from '@/utils/alarmWords';
import { agoText, whenText } from '@/utils/time';

type Props = {
  onOpen: (siteId: string) => void;
  /** Its dashboard is beside the list. */
  selected: boolean;
  site: Site;
};

function SiteCard({ onOpen, selected, site }: Props) {
  const palette = usePalette();
  const now = useRelayNow(30_000);
  const { asOf, blocked } = useSiteControls(site.id);
  const look = blocked ? lastKnown(siteLook(site)) : siteLook(site);
  const faultCount = faultsOf(site).length;
  const faults = faultCount > 0 && countOf(faultCount, 'fault');
  const age = asOf && `as of ${whenText(asOf, now)}`;
  const connection = blocked ?? 'Online';
  const lastEvent = site.lastEventAt
    ? `Last event ${agoText(site.lastEventAt, now)}`
    : 'No events yet';
  const unread = site.unreadCount > 0 && `${site.unreadCount} unread`;
  const spoken = [site.name, look.label, age, faults, connection, unread];

  return (
    <Card
      accessibilityHint={lastEvent}
      aria-selected={selected || undefined}
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(site.id)}
      style={[
        styles.card,
        selected && { borderColor: palette.primary },
        look.tone === 'alarm' && { borderColor: palette.alarm },
      ]}
    >
      <View style={[styles.stripe, { backgroundColor: palette[look.tone] }]} />
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText
            color={blocked ? 'offline' : 'text'}
            numberOfLines={2}
            style={styles.shrink}
            variant="cardTitle"
          >
            {site.name}
          </AppText>
          {site.kind === 'vehicle' && (
            <Glyph color="muted" icon={Car} size={18} />
          )}
          <View style={[styles.line, styles.end]}>
            <CountBubble count={site.unreadCount} />
            <Glyph color="muted" icon={ChevronRight} />
          </View>
        </View>
        <View style={[styles.line, styles.wrap]}>
          <StateTag {...look} />
          {age ? (
            <AppText color="muted" variant="caption">
              {age}
            </AppText>
          ) : null}
          {faults && site.state !== 'fault' && (
            <StateTag
              {...STATE_LOOKS.fault}
              label={faults}
              tone={blocked ? 'offline' : 'fault'}
            />
          )}
        </View>
        <View style={[styles.line, styles.wrap, styles.spread]}>
          <View style={styles.line}>
            <View
              style={[
                styles.dot,
                { backgroundColor: palette[blocked ? 'offline' : 'unset'] },
              ]}
            />
            <AppText style={styles.shrink} variant="caption">
              {connection}
            </AppText>
          </View>
          <AppText color="muted" variant="caption">
            {lastEvent}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

export default memo(SiteCard);

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACE.row },
  card: { flexDirection: 'row', gap: SPACE.icon },
  dot: { borderRadius: RADIUS.round, height: 8, width: 8 },
  end: { marginLeft: 'auto' },
  line: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  shrink: { flexShrink: 1, minWidth: 0 },
  spread: { justifyContent: 'space-between' },
  stripe: { borderRadius: RADIUS.round, width: 4 },
  wrap: { columnGap: SPACE.row, flexWrap: 'wrap', rowGap: SPACE.tight },
});
