import type { Verdict } from '@remote-alarm/protocol';
import type { SetMode } from '../codec/requests';
import type { LiveZone } from '../codec/zones';
import type { LiveArea, Reading } from '../panel/mirror';

import { ACKED, refusal, zonesOpenRefusal } from '@remote-alarm/protocol';

import { namesOf } from '../../eventWording';
import { blocksSet, isLeftOut, isOmittable, isOmitted } from '../codec/zones';
import { partSetLevels, zonesIn, zoneStatus } from '../panel/status';
import { areasNamed } from './readBack';

export interface SetRequest {
  areaIds?: readonly number[];
  mode: SetMode;
  omitZones?: readonly number[];
}

export interface SetPlan {
  /** Those that are neither set nor setting already. */
  areas: LiveArea[];
  /** Those that are not omitted already. */
  omits: LiveZone[];
}

/** The flags do not tell what an exit time leads to; only the one who began it knows. */
export type ExitModes = ReadonlyMap<number, SetMode>;

export function isSetAs(area: LiveArea, mode: SetMode, reading: Reading) {
  const leavesNothingOut = !zonesIn(reading, [area]).some((zone) =>
    isLeftOut(zone, mode),
  );
  return area.arm === 'partSet'
    ? area.partSetLevel === mode
    : area.arm === 'set' && leavesNothingOut;
}

export const refuseOpenZones = (zones: readonly LiveZone[]) =>
  zonesOpenRefusal(zones.map((zone) => zoneStatus(zone)));

function areaObstacle(areas: readonly LiveArea[], { layout }: Reading) {
  // A second set in exit time would skip the rest of it, with people still inside.
  const leaving = areas.filter(({ phase }) => phase === 'exit');
  if (leaving.length > 0) {
    return refusal(
      'busy',
      `Exit time is already running in ${namesOf(leaving)}`,
    );
  }
  const taken = areas.filter(({ alarm, arm }) => alarm || arm !== 'unset');
  if (taken.length > 0) {
    return refusal('notAllowed', `Unset ${namesOf(taken)} first`);
  }
  const { userAreaIds } = layout.greeting;
  const barred = areas.filter(({ id }) => userAreaIds?.includes(id) === false);
  return barred.length > 0
    ? refusal(
        'notAllowed',
        `The bridge's panel code cannot set ${namesOf(barred)}`,
      )
    : undefined;
}

/** What a set needs written, or the verdict if it needs nothing or cannot be done. */
export function planSet(
  reading: Reading,
  { areaIds, mode, omitZones = [] }: SetRequest,
  exitModes: ExitModes,
): SetPlan | Verdict {
  if (mode !== 'full' && !partSetLevels(reading).includes(mode)) {
    return refusal('unsupported', `This panel has no part set ${mode}`);
  }
  const named = areasNamed(reading, areaIds);
  if (!Array.isArray(named)) {
    return named;
  }
  const areas = named.filter((area) =>
    area.phase === 'exit'
      ? exitModes.get(area.id) !== mode
      : !isSetAs(area, mode, reading),
  );
  const verdict = areas.length === 0 ? ACKED : areaObstacle(areas, reading);
  if (verdict) {
    return verdict;
  }

  const zones = zonesIn(reading, areas);
  const omits = zones.filter(
    (zone) => isOmittable(zone) && omitZones.includes(zone.number),
  );
  const open = zones.filter((zone) =>
    areas.some(
      ({ id, ready }) =>
        zone.areaIds.includes(id) && blocksSet(zone, mode, ready),
    ),
  );
  if (open.some((zone) => !omits.includes(zone))) {
    return refuseOpenZones(open);
  }
  const barred = omitZones.find((number) =>
    omits.every((zone) => zone.number !== number),
  );
  return barred === undefined
    ? { areas, omits: omits.filter((zone) => !isOmitted(zone)) }
    : refusal('notAllowed', `Zone ${barred} cannot be omitted`);
}
