import type { Kysely } from 'kysely';
import type { SiteRow, Tables } from '../store/tables';

import { query } from '../store/query';

export const insertSite = query((db, row: SiteRow) =>
  db.insertInto('sites').values(row),
);

export const deleteSite = query((db, { id }: { id: string }) =>
  db.deleteFrom('sites').where('id', '=', id),
);

export const selectOwnSite = query(
  (db, { id, userId }: { id: string; userId: string }) =>
    db
      .selectFrom('sites')
      .select(['alertPrefs', 'id', 'panelId', 'unreadCount'])
      .where('id', '=', id)
      .where('userId', '=', userId),
);

export const selectUserSites = query((db, { userId }: { userId: string }) =>
  db
    .selectFrom('sites')
    .select(['id', 'panelId', 'unreadCount'])
    .where('userId', '=', userId),
);

const withPanels = (db: Kysely<Tables>, { userId }: { userId: string }) =>
  db
    .selectFrom('sites')
    .innerJoin('panels', 'panels.id', 'sites.panelId')
    .where('userId', '=', userId);

const views = (db: Kysely<Tables>, user: { userId: string }) =>
  withPanels(db, user).select([
    'areas',
    'capabilities',
    'kind',
    'lastEventAt',
    'lastSeen',
    'name',
    'online',
    'panelId',
    'panels.version as panelVersion',
    'sites.id',
    'sites.version',
    'unreadCount',
    'userId',
  ]);

export const selectSiteViews = query((db, user: { userId: string }) =>
  views(db, user).orderBy('createdAt').orderBy('sites.id'),
);

export const selectSiteView = query(
  (db, args: { id: string; userId: string }) =>
    views(db, args).where('sites.id', '=', args.id),
);

export const selectSiteVersions = query((db, user: { userId: string }) =>
  withPanels(db, user).select((eb) => [
    'detailVersion',
    'eventSeq',
    'lastSeen',
    'panelId',
    'sites.id',
    eb('sites.version', '+', eb.ref('panels.version')).as('version'),
  ]),
);
