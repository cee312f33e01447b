import type { Verdict } from '@remote-alarm/protocol';
import type { LiveArea, Reading } from '../panel/mirror';
import type { Parts } from '../parts';
import type { Delivery, Link, Rank } from '../session/session';

import { refusal } from '@remote-alarm/protocol';

import { ignoreLinkFault } from '../session/faults';

/** The first look is at once; the last is later than any panel has been seen to need. */
const WAITS_MS = [0, 40, 80, 160, 320, 500, 500, 500];
const MAX_LOST_LOOKS = 3;

export interface Finding {
  /** `ignored` needs proof. Without it the panel may have acted, or may act yet. */
  outcome: 'done' | 'ignored' | 'unknown';
  /** The last that was seen of the panel. */
  reading?: Reading;
}

interface Expectation {
  delivery: Delivery;
  holds(reading: Reading): boolean;
  look?(link: Link): Promise<Reading>;
  rank: Rank;
  /** The state may pass by itself, as a pulse does, so a lost look leaves a doubt. */
  transient?: boolean;
}

/** The panel acknowledges commands that it then ignores, so only its state is believed. */
export async function readBack(
  { mirror, session }: Parts,
  expectation: Expectation,
): Promise<Finding> {
  const { delivery, holds, rank, transient } = expectation;
  const { look = (link) => mirror.glance(link) } = expectation;
  let reading: Reading | undefined;
  let lost = 0;

  for (const wait of WAITS_MS) {
    await session.sleep(wait);
    reading = await session.turn(rank, look).catch(ignoreLinkFault);
    if (reading && holds(reading)) {
      return { outcome: 'done', reading };
    }
    lost += reading ? 0 : 1;
    if (lost === MAX_LOST_LOOKS) {
      break;
    }
  }
  const inDoubt =
    delivery === 'unanswered' || !reading || (transient && lost > 0);
  return { outcome: inDoubt ? 'unknown' : 'ignored', reading };
}

/** The areas that a command names, which is all of them if it names none. */
export function areasNamed(
  { areas }: Reading,
  areaIds?: readonly number[],
): LiveArea[] | Verdict {
  const stranger = areaIds?.find((id) => areas.every((area) => area.id !== id));
  if (stranger !== undefined) {
    return refusal('notAllowed', `The panel has no area ${stranger}`);
  }
  return areas.length === 0
    ? refusal('notAllowed', 'The panel has no area in use')
    : areas.filter(({ id }) => areaIds?.includes(id) ?? true);
}

export const idsOf = (areas: readonly { id: number }[]) =>
  areas.map(({ id }) => id);

/** Whether each of these areas is in the reading and passes the test. */
export const eachArea = (
  { areas }: Reading,
  areaIds: readonly number[],
  test: (area: LiveArea) => boolean,
) => areaIds.every((id) => areas.some((area) => area.id === id && test(area)));
