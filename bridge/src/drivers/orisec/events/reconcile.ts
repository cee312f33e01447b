import type { EventType } from '@remote-alarm/protocol';
import type { DriverEvent } from '../../../panelDriver';
import type { Told } from '../memory';
import type { Layout } from '../panel/layout';
import type { Change } from './areaChanges';
import type { TimedEntry } from './logReader';

import { toIso } from '@remote-alarm/protocol';

import { LogCode } from '../codec/log';

/** How many more readings of the other source an incident waits for its other half. */
const PASSES_TO_WAIT = 3;
/** On a panel that never gives its log, they would wait for ever. */
const MOST_HALVES_WAITING = 100;
const LONGEST_LOG_LAG_MS = 30_000;
/** The log's times are whole seconds. */
const STAMP_ERROR_MS = 1000;

export interface Pass {
  changes: readonly Change[];
  /** Undefined when the log could not be read. */
  entries?: readonly TimedEntry[];
  layout: Layout;
  /** When contact was last made, until the log has been read since. Earlier sets went unseen. */
  regainedAt?: number;
  told: readonly Told[];
}

// Which log codes mean mains, set and unset is unknown, so the panel's words decide.
const isAboutMains = ({ description, zoneNumber }: TimedEntry) =>
  zoneNumber === undefined && /\b(?:mains|AC)\b/i.test(description);

function settingType({ description }: TimedEntry): EventType {
  if (/\b(?:unset|disarm)/i.test(description)) {
    return 'unset';
  }
  return /\b(?:set|arm)/i.test(description) ? 'set' : 'unknown';
}

/** Undefined for an entry that is no news, or that the flags tell better. */
function typeOf(entry: TimedEntry, missed: boolean): EventType | undefined {
  switch (entry.group) {
    case 'fault':
      return isAboutMains(entry) ? 'power' : 'fault';
    case 'routine':
      return entry.zoneNumber && entry.code !== LogCode.zoneOmitted
        ? 'zone'
        : undefined;
    case 'setting':
      return missed ? settingType(entry) : undefined;
    default:
      return entry.group;
  }
}

function topicOf(
  entry: TimedEntry,
  type: EventType,
): Told['topic'] | undefined {
  if (entry.code === LogCode.exitFailed) {
    return 'failedSet';
  }
  if (type === 'alarm' || type === 'tamper') {
    return 'alarm';
  }
  return type === 'fault' || type === 'power' ? type : undefined;
}

function eventOf(
  entry: TimedEntry,
  type: EventType,
  layout: Layout,
): DriverEvent {
  const { areaName, at, description, zoneNumber } = entry;
  const zone = layout.zones.find(({ number }) => number === zoneNumber);
  const area = layout.areas.find(({ id, name }) =>
    areaName
      ? name === areaName
      : zone?.areaIds.length === 1 && zone.areaIds[0] === id,
  );
  const place = areaName ?? area?.name;
  const text = place ? `${description} in ${place}` : description;
  return { areaId: area?.id, at: toIso(at), text, type, zoneNumber };
}

function isOtherHalf(earlier: Told, later: Told): boolean {
  const zones = [earlier.zoneNumber, later.zoneNumber];
  return (
    earlier.source !== later.source &&
    earlier.topic === later.topic &&
    (zones.includes(undefined) || zones[0] === zones[1]) &&
    // The flags may be read long after an entry was logged, but not long before.
    (earlier.source === 'log' || later.at < earlier.at + LONGEST_LOG_LAG_MS)
  );
}

/**
 * The log and the flags each miss things: the log has codes that nobody knows, and the flags
 * show nothing between polls. So either may tell of an incident, and the second is left out.
 */
export function reconcile(pass: Pass): { events: DriverEvent[]; told: Told[] } {
  const { changes, entries = [], layout, regainedAt = -Infinity } = pass;
  const wasMissed = ({ at }: TimedEntry) => at < regainedAt - STAMP_ERROR_MS;
  const events: DriverEvent[] = [];
  // Every pass has read the flags, but not every pass the log.
  const told = pass.told
    .slice(-MOST_HALVES_WAITING)
    .map((half) => ({
      ...half,
      passesLeft:
        half.passesLeft - (pass.entries || half.source === 'log' ? 1 : 0),
    }))
    .filter(({ passesLeft }) => passesLeft >= 0);

  const tell = (
    event: DriverEvent,
    source: Told['source'],
    topic?: Told['topic'],
  ) => {
    const half = topic && {
      at: Date.parse(event.at),
      passesLeft: PASSES_TO_WAIT,
      source,
      topic,
      zoneNumber: event.zoneNumber,
    };
    const index = told.findIndex(
      (earlier) => half && isOtherHalf(earlier, half),
    );
    if (index >= 0) {
      told.splice(index, 1);
    } else {
      events.push(event);
      told.push(...(half ? [half] : []));
    }
  };

  for (const entry of entries) {
    const type = typeOf(entry, wasMissed(entry));
    if (type) {
      tell(eventOf(entry, type, layout), 'log', topicOf(entry, type));
    }
  }

  const setting = entries.findLast(({ group }) => group === 'setting');
  const logHasTold = ({ event, topic }: Change) =>
    topic === 'settingStopped'
      ? told.some((half) => half.topic === 'failedSet')
      : !event.actor && setting && wasMissed(setting);
  for (const change of changes) {
    const { event, topic } = change;
    if (topic !== 'setting' && topic !== 'settingStopped') {
      tell(event, 'flags', topic);
    } else if (!logHasTold(change)) {
      const panelsWords =
        setting && !wasMissed(setting) && event.actor?.via !== 'app';
      events.push(
        panelsWords
          ? { ...event, text: `${event.text}: ${setting.description}` }
          : event,
      );
    }
  }
  return { events: events.sort((a, b) => a.at.localeCompare(b.at)), told };
}
