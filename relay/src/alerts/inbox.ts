import type { Sender } from '@remote-alarm/protocol';
import type { Writer } from '../context';
import type { SeqRange } from '../shared/paging';
import type { Sql } from '../store/store';

import { DAY_MS, PAGE_SIZE } from '@remote-alarm/protocol';

import { commit } from '../delivery/commit';
import { changePanel } from '../panels/panelChange';
import { inSlices } from '../shared/turns';
import { ownSite } from '../sites/ownSite';
import { selectUserSites } from '../sites/queries';
import { seqOfNotification, toNotification } from './notification';
import {
  markOneRead,
  selectInbox,
  selectNotificationSeq,
  selectSiteInbox,
  selectSiteOfNotification,
  selectSiteUnreadAlarms,
  selectUnread,
  selectUnreadAlarms,
} from './queries';

/** Bounds the search for missed alerts, however long the history. */
const MISSED_LOOK_BACK = 5000;

export async function lastNotificationSeq(sql: Sql, userId: string) {
  return (
    (await selectNotificationSeq(sql, { userId }))[0]?.notificationSeq ?? 0
  );
}

export async function markRead(
  writer: Writer,
  { userId }: Sender,
  ids: string[],
) {
  const bySite = new Map<string, { panelId: string; seqs: number[] }>();
  for (const seq of ids.flatMap((id) => seqOfNotification(userId, id) ?? [])) {
    for (const { id, panelId } of await selectSiteOfNotification(writer.store, {
      seq,
      userId,
    })) {
      bySite.set(id, { panelId, seqs: [...(bySite.get(id)?.seqs ?? []), seq] });
    }
  }
  await inSlices([...bySite], ([siteId, { panelId, seqs }]) =>
    commit(writer, 'ordinary', (tx) =>
      changePanel(tx, panelId, async (change) => {
        const site = await change.site(siteId);
        for (const seq of seqs) {
          if (
            site &&
            seq > site.readThrough &&
            (await markOneRead(tx.sql, { seq, siteId })).length > 0
          ) {
            site.unreadCount -= 1;
            change.edited(site);
          }
        }
      }),
    ),
  );
}

export async function markAllRead(
  writer: Writer,
  sender: Sender,
  siteId?: string,
) {
  const { store } = writer;
  const sites = siteId
    ? [await ownSite(store, sender, siteId)]
    : await selectUserSites(store, { userId: sender.userId });
  await inSlices(
    sites.filter(({ unreadCount }) => unreadCount > 0),
    ({ id, panelId }) =>
      commit(writer, 'ordinary', (tx) =>
        changePanel(tx, panelId, async (change) => {
          const site = await change.site(id);
          if (site) {
            site.readThrough = await lastNotificationSeq(tx.sql, site.userId);
            site.unreadCount = 0;
            change.edited(site);
          }
        }),
      ),
  );
}

export function selectInboxPage(
  sql: Sql,
  {
    siteId,
    unreadAlarms,
    ...page
  }: SeqRange & { siteId?: string; unreadAlarms: boolean; userId: string },
) {
  if (unreadAlarms) {
    return siteId
      ? selectSiteUnreadAlarms(sql, { ...page, since: 0, siteId })
      : selectUnreadAlarms(sql, { ...page, since: 0 });
  }
  return siteId
    ? selectSiteInbox(sql, { ...page, siteId })
    : selectInbox(sql, page);
}

/** When more than a page was missed, alarms are kept in preference to newer, lesser alerts. */
export async function missedAlerts(
  { clock, store }: Writer,
  userId: string,
  after: number,
) {
  const last = await lastNotificationSeq(store, userId);
  const recent = {
    after,
    before: last + 1,
    since: clock.now() - DAY_MS,
    userId,
  };
  const alarms = await selectUnreadAlarms(store, recent);
  const newest = await selectUnread(store, {
    ...recent,
    after: Math.max(after, last - MISSED_LOOK_BACK),
  });
  return [...alarms, ...newest.filter(({ severity }) => severity !== 'alarm')]
    .slice(0, PAGE_SIZE)
    .sort((a, b) => b.seq - a.seq)
    .map((row) => toNotification(row, row));
}
