import type { Verdict } from '@remote-alarm/protocol';
import type { CommandContext } from '../../../panelDriver';
import type { PendingOmit } from '../memory';
import type { Reading } from '../panel/mirror';
import type { Parts } from '../parts';
import type { Delivery } from '../session/session';
import type { SetPlan } from './setPlan';

import { isArmed, refusal, toIso } from '@remote-alarm/protocol';

import { zoneLabel } from '../../eventWording';
import { omitCommand } from '../codec/requests';
import { isOmitted } from '../codec/zones';
import { Rank } from '../session/session';
import { eachArea, idsOf, readBack } from './readBack';

const omittedAmong = ({ zones }: Reading, omits: readonly PendingOmit[]) =>
  zones.filter(
    (zone) =>
      isOmitted(zone) && omits.some((omit) => omit.zoneNumber === zone.number),
  );

const isStillLeaving = (reading: Reading, { areaIds }: PendingOmit) =>
  reading.areas.some(
    ({ id, phase }) => areaIds.includes(id) && phase === 'exit',
  );

/** Omits or reinstates each zone in a turn of its own, so that an unset can come between. */
async function change(
  parts: Parts,
  omits: readonly PendingOmit[],
  omit: boolean,
  veto?: CommandContext['veto'],
) {
  const { mirror, session } = parts;
  let delivery: Delivery = 'taken';
  for (const { zoneNumber } of omits) {
    const result = await session.turn(Rank.command, async (link) => {
      await link.prepare();
      return veto?.() ?? link.send(omitCommand(zoneNumber, omit));
    });
    if (typeof result !== 'string') {
      return result;
    }
    delivery = result === 'unanswered' ? result : delivery;
  }
  return readBack(parts, {
    delivery,
    holds: (reading) =>
      omittedAmong(reading, omits).length === (omit ? omits.length : 0),
    look: (link) => mirror.survey(link),
    rank: Rank.command,
  });
}

/** The omits go on disk first, so that they are taken back even after a crash. */
export async function omitForSet(
  parts: Parts,
  plan: SetPlan,
  { veto }: CommandContext,
): Promise<undefined | Verdict> {
  const { memory } = parts;
  const omits = plan.omits.map(({ areaIds, number }) => ({
    areaIds: idsOf(plan.areas).filter((id) => areaIds.includes(id)),
    zoneNumber: number,
  }));
  const earlier = memory.state.omits.filter(({ zoneNumber }) =>
    omits.every((omit) => omit.zoneNumber !== zoneNumber),
  );
  await memory.save({ omits: [...earlier, ...omits] });

  const result = await change(parts, omits, true, veto);
  if ('status' in result) {
    return result;
  }
  return result.outcome === 'done'
    ? undefined
    : refusal(
        'panelRefused',
        'The panel did not omit every zone, so it was not set',
      );
}

export const hasOmitsToSettle = ({ memory, mirror: { reading } }: Parts) =>
  memory.state.omits.some((omit) => reading && !isStillLeaving(reading, omit));

/**
 * Reinstates the zones of a set that came to nothing, then or at the end of its exit time.
 * Otherwise the next set would leave them unwatched, and nobody would have asked for that.
 */
export async function settleOmits(parts: Parts): Promise<void> {
  const { clock, memory, mirror, session } = parts;
  if (!hasOmitsToSettle(parts)) {
    return;
  }
  const reading = await session.turn(Rank.command, (link) =>
    mirror.survey(link),
  );
  const unfinished = memory.state.omits.filter(
    (omit) =>
      omittedAmong(reading, [omit]).length > 0 &&
      eachArea(reading, omit.areaIds, (area) => !isArmed(area)),
  );
  const failed = unfinished.filter((omit) =>
    eachArea(
      reading,
      omit.areaIds,
      ({ arm, phase }) => arm === 'unset' && !phase,
    ),
  );

  const result =
    failed.length > 0 ? await change(parts, failed, false) : undefined;
  const finding = result && 'outcome' in result ? result : undefined;
  const stuck =
    finding?.outcome === 'ignored' && finding.reading
      ? omittedAmong(finding.reading, failed)
      : [];
  const omits = unfinished.filter(
    (omit) => finding?.outcome === 'unknown' || !failed.includes(omit),
  );
  await memory.save(
    { omits },
    stuck.map((zone) => ({
      at: toIso(clock.now()),
      text: `${zoneLabel(zone)} is still omitted after a set that failed. Reinstate it at the keypad`,
      type: 'fault',
      zoneNumber: zone.number,
    })),
  );
}
