import type { ZoneActivity } from '@remote-alarm/protocol';
import type { LogView } from './usePagedLog';

import { useMemo } from 'react';

import { getZoneHistory } from '@/data/services/events';
import { useRuntime } from '@/runtime/context';

import { usePagedLog } from './usePagedLog';

export function useZoneHistory(siteId: string, zoneNumber: number) {
  const { http } = useRuntime().session;
  const view = useMemo<LogView<ZoneActivity>>(
    () => ({
      fetchPage: (request) => getZoneHistory(http, siteId, zoneNumber, request),
      key: ['zone', zoneNumber],
      pick: (events) =>
        events.flatMap(({ at, id, seq, zoneNumber: zone, zoneState: state }) =>
          state && zone === zoneNumber
            ? [{ at, id, seq, siteId, state, zoneNumber }]
            : [],
        ),
    }),
    [http, siteId, zoneNumber],
  );
  return usePagedLog(siteId, view);
}
