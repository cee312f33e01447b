import type {
  Capabilities,
  PanelArea,
  PanelStatus,
  PanelZone,
  PartSetLevel,
} from '@remote-alarm/protocol';
import type { SetMode } from '../codec/requests';
import type { LiveZone } from '../codec/zones';
import type { FogWiring } from '../fog/wiring';
import type { LiveArea, Reading } from './mirror';

import { PART_SET_LEVELS } from '@remote-alarm/protocol';

import { DISPLAY_COLUMNS, DISPLAY_LINES } from '../codec/display';
import { KEY_CHARACTERS } from '../codec/requests';
import { maskOf } from '../codec/tables';
import {
  isDisturbed,
  isLeftOut,
  isOmittable,
  isOmitted,
  isShown,
  ZoneBit,
  zoneState,
  zoneType,
} from '../codec/zones';
import { fogUnitStatus, isFogOutput } from '../fog/wiring';

/** A held arrow must not outrun the gap between keys and the display read after each. */
const KEY_REPEAT_MS = 300;

export const shownZones = ({ zones }: Reading) =>
  zones.filter(({ typeNumber }) => isShown(typeNumber));

export const zonesIn = (reading: Reading, areas: readonly { id: number }[]) =>
  shownZones(reading).filter(({ areaIds }) =>
    areas.some(({ id }) => areaIds.includes(id)),
  );

export const alarmZones = (reading: Reading, areas: readonly LiveArea[]) =>
  zonesIn(reading, areas).filter(({ status }) => status & ZoneBit.causedAlarm);

/** What may have made a set fail, exit routes included. */
export const openZones = (
  reading: Reading,
  areas: readonly LiveArea[],
  mode: SetMode = 'full',
) =>
  zonesIn(reading, areas).filter(
    (zone) => isDisturbed(zone) && !isOmitted(zone) && !isLeftOut(zone, mode),
  );

/** A part set that leaves out no zone is just a full set, so it is not offered. */
export const partSetLevels = (reading: Reading): PartSetLevel[] =>
  PART_SET_LEVELS.filter(
    (level, index) =>
      reading.layout.greeting.partSetMask & maskOf([index + 1]) &&
      shownZones(reading).some((zone) => isLeftOut(zone, level)),
  );

export const zoneStatus = (
  zone: LiveZone,
  lastActivity: null | string = null,
): PanelZone => ({
  areaIds: zone.areaIds,
  lastActivity,
  name: zone.name,
  number: zone.number,
  omittable: isOmittable(zone),
  state: zoneState(zone),
  type: zoneType(zone),
});

function areaStatus(area: LiveArea, reading: Reading): PanelArea {
  const { alarmCause, faults, ready, setFailed, ...facts } = area;
  const culprits = alarmZones(reading, [area]).map(({ name }) => name);
  const zoneFaults = zonesIn(reading, [area])
    .filter((zone) => ['fault', 'tamper'].includes(zoneState(zone)))
    .map((zone) => `${zone.name} ${zoneState(zone)}`);
  return {
    ...facts,
    alarmCause: area.alarm ? culprits.join(', ') || alarmCause : undefined,
    faults: [...faults, ...zoneFaults],
  };
}

/** `lastActivity` holds, by zone number, when each zone was last seen to change. */
export function statusOf(
  reading: Reading,
  fogUnits: readonly FogWiring[],
  lastActivity?: ReadonlyMap<number, string>,
): PanelStatus {
  // A switch in the app could leave a fire output on, so fog outputs get none.
  const outputs = reading.outputs.filter(
    ({ number }) => !isFogOutput(fogUnits, number),
  );
  const zones = shownZones(reading).map((zone) =>
    zoneStatus(zone, lastActivity?.get(zone.number)),
  );
  const capabilities: Capabilities = {
    fog: fogUnits.length > 0,
    keypad: {
      columns: DISPLAY_COLUMNS,
      keys: [...KEY_CHARACTERS.keys()],
      lines: DISPLAY_LINES,
      repeatMs: KEY_REPEAT_MS,
    },
    omit: zones.some(({ omittable }) => omittable),
    outputs: outputs.length > 0,
    partSetLevels: partSetLevels(reading),
    reset: true,
  };
  return {
    areas: reading.areas.map((area) => areaStatus(area, reading)),
    capabilities,
    fogUnits: fogUnits.map((unit) => fogUnitStatus(unit, reading)),
    outputs,
    zones,
  };
}
