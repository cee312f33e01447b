import { query } from '../store/query';

/** Rows a transaction: small enough that a command never notices one. */
export const BATCH = 200;

interface Cutoff {
  cutoff: number;
}

// Events and alerts are stored in order, so the oldest are found by key, with no index on time.
export const selectPanelAges = query((db, { afterId }: { afterId: string }) =>
  db
    .selectFrom('panels')
    .select((eb) => [
      'id',
      'id as panelId',
      eb
        .selectFrom('events')
        .select('storedAt')
        .whereRef('panelId', '=', 'panels.id')
        .orderBy('seq')
        .limit(1)
        .as('oldestAt'),
    ])
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(BATCH),
);

export const selectSiteAges = query((db, { afterId }: { afterId: string }) =>
  db
    .selectFrom('sites')
    .select((eb) => [
      'id',
      'panelId',
      eb
        .selectFrom('notifications')
        .select('storedAt')
        .whereRef('siteId', '=', 'sites.id')
        .orderBy('seq')
        .limit(1)
        .as('oldestAt'),
    ])
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(BATCH),
);

export const deleteEvents = query(
  (db, { cutoff, panelId }: Cutoff & { panelId: string }) =>
    db
      .deleteFrom('events')
      .where('panelId', '=', panelId)
      .where(
        'seq',
        'in',
        db
          .selectFrom('events')
          .select('seq')
          .where('panelId', '=', panelId)
          .orderBy('seq')
          .limit(BATCH),
      )
      .where('storedAt', '<', cutoff)
      .returning('seq'),
);

export const deleteNotifications = query(
  (db, { cutoff, siteId }: Cutoff & { siteId: string }) =>
    db
      .deleteFrom('notifications')
      .where('siteId', '=', siteId)
      .where(
        'seq',
        'in',
        db
          .selectFrom('notifications')
          .select('seq')
          .where('siteId', '=', siteId)
          .orderBy('seq')
          .limit(BATCH),
      )
      .where('storedAt', '<', cutoff)
      .returning(['read', 'seq']),
);

export const deleteCommands = query((db, { cutoff }: Cutoff) =>
  db
    .deleteFrom('commands')
    .where(
      'ref',
      'in',
      db
        .selectFrom('commands')
        .select('ref')
        .where('pending', '=', 0)
        .where('sentAt', '<', cutoff)
        .limit(BATCH),
    )
    .returning('ref'),
);

export const deleteGuesses = query((db, { cutoff }: Cutoff) =>
  db
    .deleteFrom('guesses')
    .where(
      'key',
      'in',
      db
        .selectFrom('guesses')
        .select('key')
        .where('lastAt', '<', cutoff)
        .limit(BATCH),
    )
    .returning('key'),
);

export const deleteNotices = query((db, { cutoff }: Cutoff) =>
  db
    .deleteFrom('notices')
    .where(
      'seq',
      'in',
      db.selectFrom('notices').select('seq').orderBy('seq').limit(BATCH),
    )
    .where('storedAt', '<', cutoff)
    .returning('seq'),
);
