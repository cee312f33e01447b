import type { Block } from './frame';

import { DateTime } from 'luxon';

import { Id } from './ids';

/** A reading of the panel's own clock, which knows no time zone. */
export interface WallTime {
  day: number;
  hour: number;
  minute: number;
  month: number;
  second: number;
  year: number;
}

export const CENTURY = 2000;
export const TIME_UNITS = ['hour', 'minute', 'second'] as const;
export const CLOCK_UNITS = [...TIME_UNITS, 'day', 'month', 'year'] as const;

const unitIn = (blocks: readonly Block[], unit: keyof WallTime) =>
  blocks.find(({ id }) => id === Id[unit])?.data[0];

export function decodeClock(blocks: readonly Block[]): undefined | WallTime {
  const [hour, minute, second, day, month, year] = CLOCK_UNITS.map((unit) =>
    unitIn(blocks, unit),
  );
  return hour === undefined ||
    minute === undefined ||
    second === undefined ||
    day === undefined ||
    month === undefined ||
    year === undefined
    ? undefined
    : { day, hour, minute, month, second, year: CENTURY + year };
}

/** The time as the keypad shows it: hh:mm.ss. */
export function decodeKeypadTime(blocks: readonly Block[]): string {
  const [hour, minute, second] = TIME_UNITS.map((unit) =>
    String(unitIn(blocks, unit) ?? '--').padStart(2, '0'),
  );
  return `${hour}:${minute}.${second}`;
}

/** The hour in which the clocks go back happens twice; this takes the one nearer to `near`. */
function instantOf(time: WallTime, zone: string, near: number) {
  const local = DateTime.fromObject(time, { zone });
  return local.isValid
    ? local
        .getPossibleOffsets()
        .map((candidate) => candidate.toMillis())
        .sort((a, b) => Math.abs(a - near) - Math.abs(b - near))[0]
    : undefined;
}

/**
 * When a logged event happened, in epoch milliseconds. It goes by the event's age on the
 * panel's clock, so a clock that has drifted, or was never set, does no harm.
 */
export function trueTime(
  stamp: undefined | WallTime,
  sighting: { now: number; panelNow?: WallTime; timeZone: string },
): number {
  const { now, panelNow, timeZone } = sighting;
  const reference = (panelNow && instantOf(panelNow, timeZone, now)) ?? now;
  const logged = (stamp && instantOf(stamp, timeZone, reference)) ?? reference;
  return now - Math.max(0, reference - logged);
}
