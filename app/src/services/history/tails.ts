import type { SiteEvent } from '@remote-alarm/protocol';
import type { Tail } from '@/store/reducers/history';
import type { HistoryDeps, SiteWork } from './types';

import { toIso } from '@remote-alarm/protocol';

import { getEvents } from '@/data/services/events';
import { selectIsLinkUp } from '@/store/reducers/connection';
import {
  selectArchive,
  selectTail,
  tailsChanged,
} from '@/store/reducers/history';

import { joinBySeq } from './bySeq';
import { logKey } from './types';

const MOST_HELD = 1000;
const HELD_AFTER_TRIM = 200;

/** Keeps the latest events of each site in the store, with no gap between them. */
export function createTails({
  clock,
  queryClient,
  session,
  store,
}: HistoryDeps) {
  /** The highest arrival number that each site is known to have reached. */
  const targets = new WeakMap<AbortSignal, number>();
  const fetching = new WeakMap<AbortSignal, Promise<void>>();

  function tailOf(siteId: string): Tail {
    const state = store.getState();
    const { asOf, seq = 0 } = selectArchive(state, siteId) ?? {};
    return (
      selectTail(state, siteId) ?? {
        after: seq,
        asOf,
        events: [],
        live: false,
        seq,
      }
    );
  }

  /** Adds `events`, newest first, which take the tail up to `seq`. */
  function extend(
    { signal, siteId }: SiteWork,
    events: SiteEvent[],
    { joined, seq }: { joined: boolean; seq: number },
  ) {
    const held = tailOf(siteId);
    const all = joinBySeq(held.events, events).filter(
      (event) => joined || event.seq >= (events.at(-1)?.seq ?? seq),
    );
    const kept = all.length > MOST_HELD ? all.slice(0, HELD_AFTER_TRIM) : all;
    const whole = joined && kept === all;
    const reached = Math.max(seq, held.seq);
    const current = reached >= (targets.get(signal) ?? 0);

    store.dispatch(
      tailsChanged({
        [siteId]: {
          after: whole ? held.after : (kept.at(-1)?.seq ?? 1) - 1,
          asOf: current ? toIso(clock.now()) : held.asOf,
          events: kept,
          live: current && selectIsLinkUp(store.getState()),
          seq: reached,
        },
      }),
    );
    if (!whole) {
      // Pages on screen no longer meet the tail.
      void queryClient.resetQueries({ queryKey: logKey(siteId) });
    }
  }

  async function fetchMissing(site: SiteWork) {
    const { signal, siteId } = site;
    const target = () => targets.get(signal) ?? 0;
    while (tailOf(siteId).seq < target()) {
      const after = tailOf(siteId).seq;
      const known = target();
      const page = await getEvents(session.http, siteId, { after, signal });
      if (signal.aborted) {
        return;
      }
      extend(site, page.items, {
        joined: page.nextCursor === null,
        seq: Math.max(known, page.items[0]?.seq ?? 0),
      });
    }
  }

  /** Never rejects: the next pulse tries again. */
  function catchUp(site: SiteWork, seq: number): Promise<void> {
    const { signal, siteId } = site;
    const tail = tailOf(siteId);
    if (signal.aborted || tail.seq >= seq) {
      return Promise.resolve();
    }
    targets.set(signal, Math.max(seq, targets.get(signal) ?? 0));
    store.dispatch(tailsChanged({ [siteId]: { ...tail, live: false } }));
    const run =
      fetching.get(signal) ??
      fetchMissing(site)
        .catch(() => undefined)
        .finally(() => fetching.delete(signal));
    fetching.set(signal, run);
    return run;
  }

  return {
    catchUp,
    /** Notes, in one action, which sites had nothing new at `asOf`. */
    confirm(latest: { eventSeq: number; id: string }[], asOf: string) {
      const current = latest
        .filter(({ eventSeq, id }) => tailOf(id).seq >= eventSeq)
        .map(({ id }) => [id, { ...tailOf(id), asOf, live: true }]);
      store.dispatch(tailsChanged(Object.fromEntries(current)));
    },
    heard(site: SiteWork, event: SiteEvent) {
      if (event.seq === tailOf(site.siteId).seq + 1) {
        extend(site, [event], { joined: true, seq: event.seq });
      } else {
        void catchUp(site, event.seq);
      }
    },
  };
}
