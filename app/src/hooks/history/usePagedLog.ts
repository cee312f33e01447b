import type { ListPage, SiteEvent } from '@remote-alarm/protocol';
import type { PageRequest } from '@/data/services/events';

import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { failureOf } from '@/data/failures';
import { useSiteControls } from '@/hooks/sites/useSiteControls';
import { useRuntime } from '@/runtime/context';
import { hasGaps, joinBySeq } from '@/services/history/bySeq';
import { logKey } from '@/services/history/types';
import { useAppSelector } from '@/store/hooks';
import { selectIsLinkUp } from '@/store/reducers/connection';
import { selectArchive, selectTail } from '@/store/reducers/history';

import { useSavedLog } from './useSavedLog';

export type LogItem = { at: string; id: string; seq: number };

/** One view of a site's log: how the relay lists it, and the same choice made on the device. */
export interface LogView<Item> {
  fetchPage(request: PageRequest): Promise<ListPage<Item>>;
  key: unknown[];
  pick(events: SiteEvent[]): Item[];
}

const NO_EVENTS: SiteEvent[] = [];

/** The relay's pages with new arrivals on top, or the saved copy when the relay cannot be read. */
export function usePagedLog<Item extends LogItem>(
  siteId: string,
  view: LogView<Item>,
) {
  const { link } = useRuntime();
  const linkUp = useAppSelector(selectIsLinkUp);
  const site = useSiteControls(siteId);
  const heard = useAppSelector(
    (state) => selectTail(state, siteId)?.events ?? NO_EVENTS,
  );

  const query = useInfiniteQuery({
    enabled: linkUp,
    gcTime: 0,
    getNextPageParam: (page: ListPage<Item>) => page.nextCursor,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam, signal }) =>
      view.fetchPage({ cursor: pageParam, signal }),
    queryKey: [...logKey(siteId), ...view.key],
    // Events never change, and later ones come by the tail.
    staleTime: Number.POSITIVE_INFINITY,
  });
  const pages = query.data?.pages;
  const cutOff = !linkUp || query.isError;
  const needsSaved = cutOff && (!pages || query.hasNextPage);
  const saved = useSavedLog(siteId, needsSaved);
  const showsSaved = needsSaved || (!pages && saved.data !== undefined);

  const { incomplete, items } = useMemo(() => {
    const fetched = pages?.flatMap((page) => page.items) ?? [];
    if (showsSaved) {
      const local = joinBySeq(saved.data?.events ?? [], heard);
      return {
        incomplete: saved.data?.damaged || hasGaps(local),
        items: joinBySeq(fetched, view.pick(local)),
      };
    }
    const newest = fetched[0]?.seq ?? 0;
    const later = pages ? heard.filter(({ seq }) => seq > newest) : [];
    return { incomplete: false, items: [...view.pick(later), ...fetched] };
  }, [heard, pages, saved.data, showsSaved, view]);

  const logAsOf = useAppSelector((state) => {
    const tail = selectTail(state, siteId);
    const live = tail ? tail.live : linkUp;
    return live && pages
      ? undefined
      : (tail ?? selectArchive(state, siteId))?.asOf;
  });
  const waiting = cutOff ? saved.isPending && needsSaved : !pages;
  const neverRead = !linkUp && !pages && !logAsOf && items.length === 0;

  return {
    /** The oldest of the times at which the log and its panel were last known to be current. */
    asOf:
      waiting && items.length === 0
        ? undefined
        : [logAsOf ?? (showsSaved && items[0]?.at), site.asOf]
            .filter((time) => typeof time === 'string')
            .sort()[0],
    error:
      (linkUp && query.error && failureOf(query.error).message) ||
      (neverRead ? 'Nothing is saved on this device yet.' : undefined),
    /** Whether the saved copy is on show and some of it could not be read. */
    incomplete: incomplete || (showsSaved && saved.isError),
    items,
    loading: waiting,
    loadingMore: query.isFetchingNextPage,
    loadMore() {
      if (!cutOff && query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
    refresh: () =>
      Promise.all([
        link.refresh(),
        linkUp &&
          (query.isFetchNextPageError
            ? query.fetchNextPage()
            : query.refetch()),
      ]),
    showsSaved,
  };
}

export type PagedLog<Item extends LogItem> = ReturnType<
  typeof usePagedLog<Item>
>;
