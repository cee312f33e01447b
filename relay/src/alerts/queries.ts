import type { Kysely } from 'kysely';
import type { SeqRange } from '../shared/paging';
import type { NotificationRow, Tables } from '../store/tables';

import { sql } from 'kysely';

import { PAGE_ROWS } from '../shared/paging';
import { query } from '../store/query';

export const nextNotificationSeq = query((db, { userId }: { userId: string }) =>
  db
    .updateTable('users')
    .set((eb) => ({ notificationSeq: eb('notificationSeq', '+', 1) }))
    .where('id', '=', userId)
    .returning('notificationSeq'),
);

export const selectNotificationSeq = query(
  (db, { userId }: { userId: string }) =>
    db.selectFrom('users').select('notificationSeq').where('id', '=', userId),
);

export const insertNotification = query((db, row: NotificationRow) =>
  db.insertInto('notifications').values(row),
);

// The site's columns come from subqueries, so that no plan can start from the sites and sort.
const inbox = (db: Kysely<Tables>, { after, before }: SeqRange) =>
  db
    .selectFrom('notifications')
    .selectAll()
    .select((eb) => {
      const site = eb.selectFrom('sites').whereRef('sites.id', '=', 'siteId');
      return [
        site.select('name').$asScalar().as('name'),
        site.select('readThrough').$asScalar().as('readThrough'),
      ];
    })
    .where('seq', '>', after)
    .where('seq', '<', before)
    .orderBy('seq', 'desc');

export const selectInbox = query((db, args: SeqRange & { userId: string }) =>
  inbox(db, args).where('userId', '=', args.userId).limit(PAGE_ROWS),
);

export const selectSiteInbox = query(
  (db, args: SeqRange & { siteId: string }) =>
    inbox(db, args).where('siteId', '=', args.siteId).limit(PAGE_ROWS),
);

type Recent = SeqRange & { since: number; userId: string };

// Literals, not parameters, so that the index of unread alarms can be chosen.
const unread = (db: Kysely<Tables>, args: Recent) =>
  inbox(db, args)
    .where('userId', '=', args.userId)
    .where('read', '=', sql.lit(0))
    .where('storedAt', '>', args.since)
    .where('seq', '>', (eb) =>
      eb
        .selectFrom('sites')
        .select('readThrough')
        .whereRef('sites.id', '=', 'siteId'),
    )
    .limit(PAGE_ROWS);

const unreadAlarms = (db: Kysely<Tables>, args: Recent) =>
  unread(db, args).where('severity', '=', sql.lit('alarm'));

export const selectUnread = query(unread);

export const selectUnreadAlarms = query(unreadAlarms);

export const selectSiteUnreadAlarms = query(
  (db, args: Recent & { siteId: string }) =>
    // As an expression the site picks no index, so that of unread alarms is still used.
    unreadAlarms(db, args).where(sql<string>`"siteId" || ''`, '=', args.siteId),
);

export const selectSiteOfNotification = query(
  (db, { seq, userId }: { seq: number; userId: string }) =>
    db
      .selectFrom('notifications')
      .innerJoin('sites', 'sites.id', 'siteId')
      .select(['sites.id', 'panelId'])
      .where('notifications.userId', '=', userId)
      .where('seq', '=', seq),
);

export const markOneRead = query(
  (db, { seq, siteId }: { seq: number; siteId: string }) =>
    db
      .updateTable('notifications')
      .set({ read: 1 })
      .where('siteId', '=', siteId)
      .where('seq', '=', seq)
      .where('read', '=', 0)
      .returning('seq'),
);
