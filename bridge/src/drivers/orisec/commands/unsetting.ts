import type { CommandOf, Verdict } from '@remote-alarm/protocol';
import type { CommandContext } from '../../../panelDriver';
import type { LiveArea } from '../panel/mirror';
import type { Parts } from '../parts';

import { ACKED, refusal, TIMED_OUT } from '@remote-alarm/protocol';

import { namesOf } from '../../eventWording';
import { PanelError } from '../codec/ids';
import { armingCommand } from '../codec/requests';
import { CodeRejected } from '../session/faults';
import { Rank } from '../session/session';
import { areasNamed, eachArea, idsOf, readBack } from './readBack';

type CodedCommand = CommandOf<'reset' | 'unset'>;

const IS_DONE: Record<CodedCommand['kind'], (area: LiveArea) => boolean> = {
  reset: ({ alarm, arm, needsReset }) =>
    arm !== 'unknown' && !alarm && !needsReset,
  unset: ({ alarm, arm, phase }) => arm === 'unset' && !phase && !alarm,
};

function refusalOfCode(error: unknown): Verdict {
  if (!(error instanceof CodeRejected)) {
    throw error;
  }
  const { badCode, codeRefused } = PanelError;
  return [badCode, codeRefused].includes(error.errorNumber)
    ? refusal('wrongCode')
    : refusal('panelRefused', error.message);
}

function explain(
  kind: CodedCommand['kind'],
  left: readonly LiveArea[],
  userAreaIds?: readonly number[],
): Verdict {
  const barred = left.filter(({ id }) => userAreaIds?.includes(id) === false);
  if (barred.length > 0) {
    return refusal('notAllowed', `That code cannot ${kind} ${namesOf(barred)}`);
  }
  const onlyAlarmLeft =
    kind === 'unset' &&
    left.every(({ arm, phase }) => arm === 'unset' && !phase);
  return refusal(
    'panelRefused',
    onlyAlarmLeft
      ? `The panel is unset, but still shows an alarm in ${namesOf(left)}. Reset it`
      : `The panel did not ${kind} ${namesOf(left)}`,
  );
}

/** Unsets or resets as the user whose code it is, so the panel applies their rights and logs their name. */
export async function actAsUser(
  parts: Parts,
  { kind, payload }: CodedCommand,
  { actor, veto }: CommandContext,
): Promise<Verdict> {
  const { causes, mirror, session } = parts;
  const areas = mirror.reading
    ? areasNamed(mirror.reading, payload.areaIds)
    : refusal('panelOffline');
  if (!Array.isArray(areas)) {
    return areas;
  }
  const areaIds = idsOf(areas);
  const rank = kind === 'unset' ? Rank.unset : Rank.command;

  // A login that gets no reply is not repeated: the lost reply may have been a rejection.
  const sent = await session.turn(rank, async (link) => {
    const user =
      veto() ?? (await link.logInAs(payload.userCode).catch(refusalOfCode));
    if ('status' in user) {
      return user;
    }
    const vetoed = veto();
    if (vetoed) {
      return vetoed;
    }
    causes.note(kind, areaIds, actor);
    return { delivery: await link.send(armingCommand(kind, areaIds)), user };
  });
  if ('status' in sent) {
    return sent;
  }

  const { outcome, reading } = await readBack(parts, {
    delivery: sent.delivery,
    holds: (seen) => eachArea(seen, areaIds, IS_DONE[kind]),
    rank,
  });
  if (outcome === 'unknown' || !reading) {
    return TIMED_OUT;
  }
  causes.forget(kind, areaIds);
  const left = reading.areas.filter(
    (area) => areaIds.includes(area.id) && !IS_DONE[kind](area),
  );
  return outcome === 'done'
    ? ACKED
    : explain(kind, left, sent.user.userAreaIds);
}
