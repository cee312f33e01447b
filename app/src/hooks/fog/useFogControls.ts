import type { CommandOf, FogUnit } from '@remote-alarm/protocol';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useRuntime } from '@/runtime/context';
import { reportOutcome } from '@/services/commands/reportOutcome';
import { useAppSelector } from '@/store/hooks';
import { selectPendingFog } from '@/store/reducers/commands';

type Request = Omit<CommandOf<'fog'>['payload'], 'unitId'>;

export function useFogControls({ id: unitId, name, siteId }: FogUnit) {
  const { commands } = useRuntime();
  const isDoubleTap = useDoubleTapGuard();
  const pending = useAppSelector((state) =>
    selectPendingFog(state, siteId, unitId),
  );

  async function send(request: Request, action: string, done: string) {
    const payload = { ...request, unitId };
    const outcome = await commands.send(siteId, { kind: 'fog', payload });
    reportOutcome(outcome, { action, done });
  }

  return {
    pending,
    async setEnabled(enabled: boolean) {
      if (!isDoubleTap()) {
        await (enabled
          ? send({ action: 'enable' }, `Enabling ${name}`, `${name} is enabled`)
          : send(
              { action: 'disable' },
              `Disabling ${name}`,
              `${name} is disabled`,
            ));
      }
    },
    test: (seconds: number) =>
      send(
        { action: 'test', seconds },
        'Fire test',
        `${name} is firing for ${seconds} s`,
      ),
  };
}
