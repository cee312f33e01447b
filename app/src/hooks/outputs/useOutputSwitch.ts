import type { Output } from '@remote-alarm/protocol';

import { useRef } from 'react';

import { useRuntime } from '@/runtime/context';
import { reportOutcome } from '@/services/commands/reportOutcome';
import { useAppSelector } from '@/store/hooks';
import { selectPendingOutput } from '@/store/reducers/commands';

/** A quick panel answers between the two halves of a double tap, and the second would undo it. */
const DOUBLE_TAP_MS = 500;

export function useOutputSwitch({ name, number, siteId }: Output) {
  const { clock, commands } = useRuntime();
  const lastTap = useRef({ at: Number.NEGATIVE_INFINITY, number });
  const asked = useAppSelector((state) =>
    selectPendingOutput(state, siteId, number),
  );

  async function switchTo(on: boolean) {
    const tap = { at: clock.monotonic(), number };
    const { current: last } = lastTap;
    if (last.number === number && tap.at - last.at < DOUBLE_TAP_MS) {
      return;
    }
    lastTap.current = tap;
    const outcome = await commands.send(siteId, {
      kind: 'output',
      payload: { number, on },
    });
    const position = on ? 'on' : 'off';
    reportOutcome(outcome, {
      action: `Switching ${name} ${position}`,
      done: `${name} switched ${position}`,
      shown: outcome.status === 'acked',
    });
  }

  return { asked, switchTo };
}
