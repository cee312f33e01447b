import type { ArmingKind } from './types';

import { useAppSelector } from '@/store/hooks';
import { selectPendingCommands } from '@/store/reducers/commands';

export interface PendingArming {
  areaIds?: number[];
  kind: ArmingKind;
}

/** The sets, unsets and resets that the panel has yet to answer, oldest first. */
export function usePendingArming(siteId: string): PendingArming[] {
  const pending = useAppSelector((state) =>
    selectPendingCommands(state, siteId),
  );
  return pending.flatMap(({ kind, payload }) =>
    kind === 'fog' || kind === 'keypad' || kind === 'output'
      ? []
      : { areaIds: payload.areaIds, kind },
  );
}
