import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { failureOf, UNREACHABLE } from '@/data/failures';
import { useReachability } from '@/hooks/connection/useReachability';
import { useRuntime } from '@/runtime/context';
import { toast } from '@/services/toast';
import { useAppSelector } from '@/store/hooks';
import {
  selectFeed,
  selectInboxAlerts,
  selectInboxFloor,
} from '@/store/reducers/inbox';

/** A list shorter than this may never be scrolled, so its next page is fetched unasked. */
const SCREENFUL = 20;

/** The alerts of one site, or of `ALL_SITES`. */
export function useInbox(scope: string) {
  const { alerts, link } = useRuntime();
  const reachability = useReachability();
  const live = reachability === 'live';
  const items = useAppSelector((state) => selectInboxAlerts(state, scope));
  const hasMore = useAppSelector((state) => selectInboxFloor(state, scope) > 0);
  const fetched = useAppSelector((state) => selectFeed(state).asOf !== null);
  const asOf = useAppSelector((state) =>
    live ? undefined : (selectFeed(state).asOf ?? undefined),
  );

  const older = useMutation({ mutationFn: alerts.inbox.loadOlder });
  const newest = useMutation({ mutationFn: alerts.inbox.refresh });
  const allRead = useMutation({
    mutationFn: alerts.inbox.markAllRead,
    onError: (error) =>
      toast({
        kind: 'error',
        message: failureOf(error).message,
        title: 'Not marked as read',
      }),
  });

  const { mutate: loadOlder, reset: forgetOlder } = older;
  const { reset: forgetNewest } = newest;
  const mayLoad = live && hasMore && !older.isPending && !older.isError;
  const short = items.length < SCREENFUL;
  useEffect(() => {
    forgetNewest();
    forgetOlder();
  }, [forgetNewest, forgetOlder, live, scope]);
  useEffect(() => {
    if (mayLoad && short) {
      loadOlder(scope);
    }
  }, [loadOlder, mayLoad, scope, short]);

  // An empty list is not "No alerts" until the relay has said so.
  const unknown = items.length === 0 && (!fetched || hasMore);
  const offline = !live && reachability !== 'connecting';
  const failure = newest.error ?? older.error;
  const error = failure
    ? failureOf(failure).message
    : unknown && offline && UNREACHABLE.message;

  return {
    asOf,
    error: error || undefined,
    items,
    live,
    loading: unknown && !error,
    loadingMore: older.isPending && items.length > 0,
    loadMore: () => mayLoad && loadOlder(scope),
    markAllRead: () => allRead.mutate(scope),
    markingAllRead: allRead.isPending,
    refresh() {
      forgetOlder();
      return live
        ? newest.mutateAsync().catch(() => undefined)
        : link.refresh();
    },
  };
}
