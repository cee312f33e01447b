import type { CommandOf, Verdict } from '@remote-alarm/protocol';
import type { CommandContext } from '../../../panelDriver';
import type { Reading } from '../panel/mirror';
import type { Parts } from '../parts';

import { ACKED, refusal, TIMED_OUT } from '@remote-alarm/protocol';

import { outputCommand } from '../codec/requests';
import { isOutputOn } from '../fog/wiring';
import { onceMoreIfLost, Rank } from '../session/session';
import { readBack } from './readBack';

interface Safeguards {
  /** A reason not to switch, given the whole panel as it is just before the write. */
  check(reading: Reading): undefined | Verdict;
  onWrite(): void;
}

export async function switchOutput(
  parts: Parts,
  { number, on }: CommandOf<'output'>['payload'],
  { actor, veto }: CommandContext,
  safeguards?: Safeguards,
): Promise<Verdict> {
  const { causes, mirror, session } = parts;
  const deed = on ? 'switchOn' : 'switchOff';
  const holds = (reading: Reading) => isOutputOn(reading, number) === on;
  const needlessOrBarred = (reading: Reading) => {
    if (isOutputOn(reading, number) === undefined) {
      return refusal('notAllowed', `The panel has no output ${number}`);
    }
    return safeguards?.check(reading) ?? (holds(reading) ? ACKED : undefined);
  };

  const delivery = await onceMoreIfLost(() =>
    session.turn(Rank.command, async (link) => {
      const reading = await mirror[safeguards ? 'survey' : 'glance'](link);
      const verdict = veto() ?? needlessOrBarred(reading);
      if (verdict) {
        return verdict;
      }
      causes.note(deed, [number], actor);
      safeguards?.onWrite();
      return link.send(outputCommand(number, on));
    }),
  );
  if (typeof delivery !== 'string') {
    return delivery;
  }

  const rank = Rank.command;
  const { outcome } = await readBack(parts, {
    delivery,
    holds,
    rank,
    transient: on,
  });
  if (outcome === 'ignored') {
    causes.forget(deed, [number]);
    return refusal('panelRefused', 'The panel did not switch the output');
  }
  return outcome === 'done' ? ACKED : TIMED_OUT;
}
