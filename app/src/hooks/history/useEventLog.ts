import type { EventType, SiteEvent } from '@remote-alarm/protocol';
import type { LogView } from './usePagedLog';

import { useMemo } from 'react';

import { getEvents } from '@/data/services/events';
import { useRuntime } from '@/runtime/context';

import { usePagedLog } from './usePagedLog';

/** A site's events of these types, or of all when none is given. */
export function useEventLog(siteId: string, types: readonly EventType[]) {
  const { http } = useRuntime().session;
  const view = useMemo<LogView<SiteEvent>>(
    () => ({
      fetchPage: (request) => getEvents(http, siteId, { ...request, types }),
      key: ['events', ...types],
      pick: (events) =>
        events.filter(({ type }) => types.length === 0 || types.includes(type)),
    }),
    [http, siteId, types],
  );
  return usePagedLog(siteId, view);
}
