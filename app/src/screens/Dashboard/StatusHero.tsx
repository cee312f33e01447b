import type { Site } from '@remote-alarm/protocol';
import type { PendingArming } from '@/hooks/arming/usePendingArming';
import type { SiteControls } from '@/hooks/sites/useSiteControls';

import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/assets/theme';
import { AppText, Card } from '@/components/atoms';
import { ACTION_NAMES } from '@/hooks/arming/types';
import { useSecondsLeft } from '@/hooks/arming/useSecondsLeft';
import { useRelayNow } from '@/hooks/connection/useRelayNow';
import { useBreakpoint, usePalette } from '@/hooks/theme';
import { runningPhase, siteLook } from '@/utils/alarmWords';
import { whenText } from '@/utils/time';

import { heroDetail } from './heroDetail';
import StateRing from './StateRing';

type Props = { controls: SiteControls; pending?: PendingArming; site: Site };

/** A longer state, such as "1 of 2 areas set", is set smaller so that it takes two lines at most. */
const LONGEST_LARGE_LABEL = 10;

export default function StatusHero({ controls, pending, site }: Props) {
  const { asOf, blocked } = controls;
  const palette = usePalette();
  const { isNarrow } = useBreakpoint();
  const now = useRelayNow(60_000);
  const { icon, label, tone } = siteLook(site);
  const inAlarm = !blocked && site.state === 'alarm';
  const endsAt =
    blocked || inAlarm ? undefined : runningPhase(site.areas)?.endsAt;
  const secondsLeft = useSecondsLeft(endsAt);

  const lead = blocked ? asOf && 'Last known' : 'Live';
  const age = asOf ? `as of ${whenText(asOf, now)}` : 'No report yet';
  const waiting =
    pending && `${ACTION_NAMES[pending.kind]} sent. Waiting for the panel…`;
  const detail = blocked ? age : (waiting ?? heroDetail(site, secondsLeft));
  const spoken = `${lead ? `${lead}: ` : ''}${label}, ${detail}`;

  const soft = inAlarm ? 'onAlarm' : 'muted';
  const strong = inAlarm ? 'onAlarm' : blocked ? 'offline' : tone;
  const fill = inAlarm ? palette.alarmFill : palette.surface;

  return (
    <Card
      accessible
      label={spoken}
      role="summary"
      style={[
        styles.hero,
        inAlarm && { backgroundColor: fill, borderColor: fill },
      ]}
      testID="status-hero"
    >
      <StateRing
        color={palette[strong]}
        icon={icon}
        ink={fill}
        key={endsAt}
        pulsing={pending !== undefined}
        secondsLeft={secondsLeft}
        size={isNarrow ? 88 : 116}
      />
      <View style={styles.words}>
        {Boolean(lead) && (
          <AppText color={soft} style={styles.lead} variant="caption">
            {lead}
          </AppText>
        )}
        <AppText
          color={strong}
          maxFontSizeMultiplier={1.3}
          variant={
            label.length > LONGEST_LARGE_LABEL ? 'dialogTitle' : 'pageTitle'
          }
        >
          {label}
        </AppText>
        <AppText color={soft} numberOfLines={3} variant="bodySmall">
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    borderRadius: RADIUS.hero,
    flexDirection: 'row',
    gap: SPACE.gutter,
    paddingVertical: 20,
  },
  lead: { letterSpacing: 0.8, textTransform: 'uppercase' },
  words: { flex: 1, gap: 2 },
});
