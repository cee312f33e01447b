import type { Actor } from '@remote-alarm/protocol';
import type { DriverEvent } from '../../../panelDriver';
import type { RememberedArea, Told } from '../memory';
import type { LiveArea, Reading } from '../panel/mirror';
import type { Causes } from './causes';

import { isArmed } from '@remote-alarm/protocol';

import { byWhom, namesOf, zoneLabel } from '../../eventWording';
import { MAINS_FAULT } from '../codec/flags';
import { alarmZones, openZones } from '../panel/status';

/** The flags do not say who; the panel's own log text, which is added later, may. */
const PANEL_USER: Actor = { name: 'Panel user', via: 'panel' };

/** An event worked out from the flags, which the log may tell of as well. */
export interface Change {
  event: DriverEvent;
  topic?: 'setting' | 'settingStopped' | Told['topic'];
}

interface Step {
  now: LiveArea;
  was: RememberedArea;
}

interface Action {
  actor?: Actor;
  area: LiveArea;
  done: string;
  type: 'set' | 'unset';
}

interface Circumstances {
  at: string;
  causes: Causes;
  /** Whether the panel was being polled since `before`. If not, anybody may have acted. */
  watched: boolean;
}

const STOPPED = 'stopped setting';

const onlyId = ([first, second]: readonly LiveArea[]) =>
  second ? undefined : first?.id;

const hasFailed = ({ now, was }: Step) => now.setFailed && !was.setFailed;

function remember(area: LiveArea, setter?: Actor): RememberedArea {
  const { alarmCause, name, ready, ...facts } = area;
  return { ...facts, setter };
}

function actionIn(step: Step, { causes, watched }: Circumstances): Action[] {
  const { now, was } = step;
  const unnamed = watched ? PANEL_USER : undefined;
  const setter = watched ? was.setter : undefined;
  const action = (type: Action['type'], done: string, actor?: Actor) => [
    { actor: actor ?? unnamed, area: now, done, type },
  ];

  if (
    isArmed(now) &&
    (now.arm !== was.arm || now.partSetLevel !== was.partSetLevel)
  ) {
    const done =
      now.arm === 'set' ? 'set' : `part set ${now.partSetLevel ?? ''}`;
    return action('set', done.trim(), setter ?? causes.take('set', now.id));
  }
  if (now.arm !== 'unset') {
    return [];
  }
  if (isArmed(was) || (was.alarm && !now.alarm && now.needsReset)) {
    return action('unset', 'unset', causes.take('unset', now.id));
  }
  if (was.phase === 'exit' && !now.phase && !hasFailed(step)) {
    const actor = causes.take('unset', now.id);
    return action('unset', actor ? 'unset' : STOPPED, actor);
  }
  return was.needsReset && !now.needsReset && !now.phase
    ? action('unset', 'reset', causes.take('reset', now.id))
    : [];
}

/** One action over several areas is one event. */
function actionChanges(actions: readonly Action[], at: string): Change[] {
  const alike = (a: Action, b: Action) =>
    a.done === b.done && a.actor?.name === b.actor?.name;
  return actions
    .filter(
      (action) => actions.find((other) => alike(action, other)) === action,
    )
    .map((first) => {
      const { actor, done, type } = first;
      const areas = actions
        .filter((other) => alike(first, other))
        .map(({ area }) => area);
      const named =
        actor === undefined || actor.via === 'panel' ? undefined : actor;
      const unnamed = actor
        ? 'at the panel'
        : 'while the panel was out of contact';
      const text = `${namesOf(areas)} ${done} ${named ? byWhom(named) : unnamed}`;
      return {
        event: { actor, areaId: onlyId(areas), at, text, type },
        topic: done === STOPPED ? 'settingStopped' : 'setting',
      };
    });
}

function incident(
  topic: 'alarm' | 'failedSet',
  steps: readonly Step[],
  reading: Reading,
  at: string,
): Change[] {
  const areas = steps.map(({ now }) => now);
  if (areas.length === 0) {
    return [];
  }
  const isAlarm = topic === 'alarm';
  // Until a reset, the zones of an earlier alarm are still marked as its cause.
  const unmarked = steps.filter(({ was }) => !was.needsReset);
  const zones = isAlarm
    ? alarmZones(
        reading,
        unmarked.map(({ now }) => now),
      )
    : openZones(reading, areas);
  const cause = areas.find(({ alarmCause }) => alarmCause)?.alarmCause;
  const what = isAlarm
    ? `${cause ? `${cause} alarm` : 'Alarm'} in`
    : 'Failed to set';
  const culprits =
    zones.length > 0 ? `: ${zones.map(zoneLabel).join(', ')}` : '';
  const event: DriverEvent = {
    areaId: onlyId(areas),
    at,
    text: `${what} ${namesOf(areas)}${culprits}`,
    type: isAlarm ? 'alarm' : 'fault',
    zoneNumber: zones.length === 1 ? zones[0]?.number : undefined,
  };
  return [{ event, topic }];
}

/** Faults belong to the whole panel, though each area's flags carry them. */
function faultChanges(steps: readonly Step[], at: string): Change[] {
  const before = new Set(steps.flatMap(({ was }) => was.faults));
  const after = new Set(steps.flatMap(({ now }) => now.faults));
  const raised = [...after]
    .filter((text) => !before.has(text))
    .map((text): Change => {
      const type = text === MAINS_FAULT ? 'power' : 'fault';
      return { event: { at, text, type }, topic: type };
    });
  return before.has(MAINS_FAULT) && !after.has(MAINS_FAULT)
    ? [
        ...raised,
        { event: { at, text: 'Mains power restored', type: 'power' } },
      ]
    : raised;
}

/** The events between two states of the areas, and the state to compare with next time. */
export function areaChanges(
  before: readonly RememberedArea[] | undefined,
  reading: Reading,
  circumstances: Circumstances,
): { areas: RememberedArea[]; changes: Change[] } {
  const { at, causes } = circumstances;
  // At first contact only an alarm is news.
  const steps = reading.areas.map((now): Step => ({
    now,
    was: before?.find(({ id }) => id === now.id) ?? {
      ...remember(now),
      alarm: false,
      needsReset: now.needsReset && !now.alarm,
    },
  }));
  // The latch also shows an alarm that came and went between two looks.
  const alarmed = steps.filter(
    ({ now, was }) =>
      !was.alarm && (now.alarm || (now.needsReset && !was.needsReset)),
  );
  const actions = steps.flatMap((step) => actionIn(step, circumstances));

  return {
    areas: steps.map(({ now, was }) => {
      if (now.arm === 'unknown') {
        return { ...was, alarm: now.alarm || was.alarm };
      }
      const leaving = now.phase === 'exit';
      return remember(
        now,
        leaving ? (was.setter ?? causes.take('set', now.id)) : undefined,
      );
    }),
    changes: [
      ...incident('alarm', alarmed, reading, at),
      ...incident('failedSet', steps.filter(hasFailed), reading, at),
      ...faultChanges(
        steps.filter(({ now }) => now.arm !== 'unknown'),
        at,
      ),
      ...actionChanges(actions, at),
    ],
  };
}
