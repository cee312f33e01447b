import type { ZoneState, ZoneType } from '@remote-alarm/protocol';
import type { SetMode } from './requests';

export const ZoneBit = {
  active: 0x00_01,
  causedAlarm: 0x01_00,
  leftOut: 0x00_20,
  omitted: 0x00_40,
  tamper: 0x00_02,
} as const;

export const OmitRule = {
  A: 0x01,
  automatic: 0x10,
  B: 0x02,
  byUser: 0x08,
  C: 0x04,
  ignoredByReadiness: 0x80,
} as const;

const FAULT_INPUT = 27;
/** Inputs that watch for no intruder: doorbells, counters, monitors and the like. */
const AUXILIARY = [17, 24, 25, 26, FAULT_INPUT, 28, 33, 37];
/** Unused zones and key switches. */
const HIDDEN = [0, 18, 19, 20, 21, 22, 23, 31, 35];
const VEHICLE_PROTECTOR = 34;

const TYPES: [ZoneType, number[]][] = [
  ['entry', [1, 2, 3]],
  ['interior', [4, VEHICLE_PROTECTOR, ...AUXILIARY]],
  ['perimeter', [5]],
  ['fire', [6, 36]],
  ['panic', [7, 8, 9, 10, 11, 12, 13]],
  ['24h', [14, 15, 16, 29, 30, 32]],
];

/** A zone as the installer programmed it. */
export interface ZoneProgram {
  areaIds: number[];
  name: string;
  number: number;
  omitRules: number;
  typeNumber: number;
}

/** A zone with its live status word. */
export type LiveZone = ZoneProgram & { status: number };

export const isShown = (typeNumber: number) => !HIDDEN.includes(typeNumber);

export const zoneType = ({ typeNumber }: ZoneProgram): ZoneType =>
  TYPES.find(([, numbers]) => numbers.includes(typeNumber))?.[0] ?? 'unknown';

export const isOmitted = ({ status }: LiveZone) =>
  (status & ZoneBit.omitted) !== 0;

export const isDisturbed = ({ status }: LiveZone) =>
  (status & (ZoneBit.active | ZoneBit.tamper)) !== 0;

export const isOmittable = (zone: ZoneProgram) =>
  (zone.omitRules & OmitRule.byUser) !== 0 &&
  !['fire', 'panic'].includes(zoneType(zone));

export const isLeftOut = (zone: ZoneProgram, mode: SetMode) =>
  mode !== 'full' && (zone.omitRules & OmitRule[mode]) !== 0;

export function activeState(zone: ZoneProgram): ZoneState {
  if (zone.typeNumber === FAULT_INPUT) {
    return 'fault';
  }
  return ['entry', 'perimeter'].includes(zoneType(zone)) ? 'open' : 'active';
}

export function zoneState(zone: LiveZone): ZoneState {
  if (isOmitted(zone)) {
    return 'omitted';
  }
  if (zone.status & ZoneBit.tamper) {
    return 'tamper';
  }
  return zone.status & ZoneBit.active ? activeState(zone) : 'closed';
}

/** No reply lists the zones that stand in the way of a set, so they are worked out. */
export function blocksSet(
  zone: LiveZone,
  mode: SetMode,
  areaIsReady: boolean,
): boolean {
  if (zoneState(zone) === 'tamper') {
    return true;
  }
  const excused =
    isOmitted(zone) ||
    isLeftOut(zone, mode) ||
    zoneType(zone) === 'entry' ||
    (zone.omitRules & (OmitRule.automatic | OmitRule.ignoredByReadiness)) !==
      0 ||
    (areaIsReady && AUXILIARY.includes(zone.typeNumber));
  return isDisturbed(zone) && !excused;
}
