import type { Output } from '@remote-alarm/protocol';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useRuntime } from '@/runtime/context';
import { reportOutcome } from '@/services/commands/reportOutcome';
import { useAppSelector } from '@/store/hooks';
import { selectPendingOutput } from '@/store/reducers/commands';

export function useOutputSwitch({ name, number, siteId }: Output) {
  const { commands } = useRuntime();
  const isDoubleTap = useDoubleTapGuard();
  const asked = useAppSelector((state) =>
    selectPendingOutput(state, siteId, number),
  );

  async function switchTo(on: boolean) {
    if (isDoubleTap()) {
      return;
    }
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
