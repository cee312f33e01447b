import type { Notification, Pulse } from '@remote-alarm/protocol';
import type { Stretch } from '@/store/reducers/inbox';
import type { AlertsDeps } from './types';

import { DAY_MS, toIso } from '@remote-alarm/protocol';

import { getAlertPage, postRead } from '@/data/services/notifications';
import {
  alertRead,
  ALL_SITES,
  allAlertsRead,
  CACHED_ALERTS,
  inboxConfirmed,
  inboxFetched,
  isUnreadAlarm,
  olderAlertsFetched,
  readsSent,
  selectFeed,
  selectInboxFloor,
} from '@/store/reducers/inbox';
import { selectSites } from '@/store/reducers/sites';

const siteOfScope = (scope: string) =>
  scope === ALL_SITES ? undefined : scope;

/** Keeps the inbox equal to the relay's, and the relay told of what was read here. */
export function createInboxSync(deps: AlertsDeps) {
  const { clock, link, push, session, store, system } = deps;
  const feed = () => selectFeed(store.getState());
  /** Aborted when the link drops, so that no reply outlives its sign-in. */
  let thisLink = new AbortController();
  /** Every alert up to this one has been fetched or pushed on this link. */
  let syncedTo: number | undefined;
  let refreshing: Promise<void> | undefined;

  /** A reply already on its way may name a site that has just been deleted. */
  const ofOurSites = (alerts: Notification[]) =>
    alerts.filter(
      ({ siteId }) => !store.getState().sites.removedIds.includes(siteId),
    );

  /** As far back as the cache reaches, so that its gaps are filled and its read marks are fresh. */
  async function fetchRecent(signal: AbortSignal): Promise<Stretch> {
    const { asOf, floor: heldFloor } = feed();
    const items: Notification[] = [];
    let cursor: number | undefined;
    do {
      const page = await getAlertPage(session.http, { cursor }, signal);
      items.push(...page.items);
      cursor = page.floor;
    } while (asOf && cursor > heldFloor && items.length < CACHED_ALERTS);

    if (cursor > 0) {
      const params = { cursor, unreadAlarms: true as const };
      const alarms = await getAlertPage(session.http, params, signal);
      items.push(...alarms.items.filter(isUnreadAlarm));
    }
    return { floor: cursor, items };
  }

  async function fetchInbox(relaySeq: number) {
    const { signal } = thisLink;
    const asOf = toIso(clock.now());
    const stale = feed().recent.map(({ id }) => id);
    const { floor, items: fetched } = await fetchRecent(signal);
    if (signal.aborted) {
      return;
    }
    const items = ofOurSites(fetched);
    store.dispatch(inboxFetched({ asOf, floor, items, stale }));
    syncedTo = Math.max(relaySeq, items[0]?.seq ?? 0);
    push.catchUp(
      items.filter(({ at }) => Date.parse(at) > clock.now() - DAY_MS),
      syncedTo,
    );
    const readIds = items.filter(({ read }) => read).map(({ id }) => id);
    await system.withdraw(({ id }) => readIds.includes(id));
  }

  const refresh = (relaySeq = 0) =>
    (refreshing ??= fetchInbox(relaySeq).finally(() => {
      refreshing = undefined;
    }));

  async function sendReads() {
    const ids = feed().unsentReads;
    if (ids.length > 0) {
      await postRead(session.http, { ids });
      store.dispatch(readsSent(ids));
    }
  }

  const wasReadElsewhere = () =>
    selectSites(store.getState()).some(
      ({ id, unreadCount }) =>
        feed().recent.filter(({ read, siteId }) => !read && siteId === id)
          .length > unreadCount,
    );

  /** A failure is left for the next pulse. */
  async function reconcile({ notificationSeq, serverTime }: Pulse) {
    await sendReads();
    if ((syncedTo ?? -1) < notificationSeq || wasReadElsewhere()) {
      await refresh(notificationSeq);
    } else {
      store.dispatch(inboxConfirmed(serverTime));
    }
  }

  return {
    async loadOlder(scope: string) {
      const { signal } = thisLink;
      const cursor = selectInboxFloor(store.getState(), scope);
      const params = { cursor, siteId: siteOfScope(scope) };
      const { floor, items } = await getAlertPage(session.http, params, signal);
      // A refresh meanwhile may have raised the floor, which would leave a gap above this page.
      if (selectInboxFloor(store.getState(), scope) <= cursor) {
        store.dispatch(
          olderAlertsFetched({ floor, items: ofOurSites(items), scope }),
        );
      }
    },
    async markAllRead(scope: string) {
      const siteId = siteOfScope(scope);
      const upTo = feed().recent[0]?.seq ?? Number.POSITIVE_INFINITY;
      await postRead(session.http, { all: true, siteId });
      store.dispatch(allAlertsRead({ siteId, upTo }));
      await system.withdraw(
        (shown) => shown.siteId === (siteId ?? shown.siteId),
      );
    },
    /** Works offline too: the relay is told at the next pulse. */
    markRead(id: string) {
      store.dispatch(alertRead(id));
      system.withdraw((shown) => shown.id === id);
      sendReads().catch(() => undefined);
    },
    refresh: () => refresh(syncedTo),
    start() {
      const stops = [
        link.on('notification:new', (alert) => {
          if (syncedTo === alert.seq - 1) {
            syncedTo = alert.seq;
          }
          push.receive(alert);
        }),
        link.on('pulse', (pulse) => reconcile(pulse).catch(() => undefined)),
        link.on('down', () => {
          thisLink.abort();
          thisLink = new AbortController();
          syncedTo = undefined;
        }),
        () => thisLink.abort(),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
