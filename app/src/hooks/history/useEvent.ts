import type { ListPage, SiteEvent } from '@remote-alarm/protocol';
import type { InfiniteData } from '@tanstack/react-query';

import { useQuery } from '@tanstack/react-query';

import { failureOf } from '@/data/failures';
import { getEvent } from '@/data/services/events';
import { useReachability } from '@/hooks/connection/useReachability';
import { useRuntime } from '@/runtime/context';
import { logKey } from '@/services/history/types';
import { useAppSelector } from '@/store/hooks';
import { selectIsLinkUp } from '@/store/reducers/connection';
import { selectTail } from '@/store/reducers/history';

import { useSavedLog } from './useSavedLog';

/** One event: from memory if it has been seen, else from the relay, else from the saved log. */
export function useEvent(siteId: string, eventId: string) {
  const { link, queryClient, session, store } = useRuntime();
  const linkUp = useAppSelector(selectIsLinkUp);
  const isWanted = ({ id }: SiteEvent) => id === eventId;

  const query = useQuery({
    enabled: linkUp,
    gcTime: 0,
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<ListPage<SiteEvent>>>({
          queryKey: [...logKey(siteId), 'events'],
        })
        .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
        .concat(selectTail(store.getState(), siteId)?.events ?? [])
        .find(isWanted),
    queryFn: ({ signal }) => getEvent(session.http, siteId, eventId, signal),
    queryKey: ['event', siteId, eventId],
    staleTime: Number.POSITIVE_INFINITY,
  });
  const cutOff = !linkUp || query.isError;
  const saved = useSavedLog(siteId, cutOff && !query.data);
  const event = query.data ?? saved.data?.events.find(isWanted);
  const connecting = useReachability() === 'connecting';
  const failed = !event && cutOff && !connecting && !saved.isPending;
  const problem = query.error
    ? failureOf(query.error).message
    : 'This event is not saved on this device. It will load when the connection is back.';

  return {
    error: failed ? problem : undefined,
    event,
    retry: () => (linkUp ? query.refetch() : link.refresh()),
  };
}
