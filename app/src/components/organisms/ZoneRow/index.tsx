import { memo } from 'react';

import { StateTag } from '@/components/atoms';
import { FeedRow } from '@/components/molecules';
import { useAppSelector } from '@/store/hooks';
import { selectZone } from '@/store/reducers/sites';
import { whenText } from '@/utils/time';
import { ZONE_STATE_LOOKS, ZONE_TYPE_LOOKS } from '@/utils/zoneWording';

type Props = {
  number: number;
  onOpen?: (number: number) => void;
  siteId: string;
  /** The state is only the last one known, so it is drawn grey. */
  stale: boolean;
  today: number;
};

/** Watches its own zone, so that a change among 200 draws this row alone. */
function ZoneRow({ number, onOpen, siteId, stale, today }: Props) {
  const zone = useAppSelector((state) => selectZone(state, siteId, number));
  if (!zone) {
    return null;
  }
  const state = ZONE_STATE_LOOKS[zone.state];
  const type = ZONE_TYPE_LOOKS[zone.type];
  const tone = stale ? 'offline' : state.tone;
  const activity = zone.lastActivity
    ? `Last activity ${whenText(zone.lastActivity, today)}`
    : 'No activity yet';
  const spokenState = stale ? `last known ${state.label}` : state.label;

  return (
    <FeedRow
      detail={`Zone ${number} · ${type.label}`}
      icon={type.icon}
      label={`${zone.name}, ${spokenState}, zone ${number}, ${type.label}. ${activity}`}
      onPress={onOpen && (() => onOpen(number))}
      tag={<StateTag label={state.label} tone={tone} />}
      time={activity}
      title={zone.name}
      tone={tone === 'unset' ? 'primary' : tone}
    />
  );
}

export default memo(ZoneRow);
