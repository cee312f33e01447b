import type { EventType } from '@remote-alarm/protocol';
import type { Kysely } from 'kysely';
import type { SeqRange } from '../shared/paging';
import type { EventRow, Tables } from '../store/tables';

import { PAGE_ROWS } from '../shared/paging';
import { query } from '../store/query';

type PanelRange = SeqRange & { panelId: string };

export const insertEvent = query((db, row: EventRow) =>
  db
    .insertInto('events')
    .values(row)
    .onConflict((conflict) => conflict.columns(['panelId', 'id']).doNothing())
    .returning('seq'),
);

export const selectEvent = query(
  (db, { id, panelId }: { id: string; panelId: string }) =>
    db
      .selectFrom('events')
      .select(['body', 'seq'])
      .where('panelId', '=', panelId)
      .where('id', '=', id),
);

const newest = (db: Kysely<Tables>, { after, before, panelId }: PanelRange) =>
  db
    .selectFrom('events')
    .select('seq')
    .where('panelId', '=', panelId)
    .where('seq', '>', after)
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(PAGE_ROWS);

// The numbers are picked first, from an index alone. Asked for whole rows, SQLite walks the log.
const rowsOf = (
  db: Kysely<Tables>,
  { panelId }: PanelRange,
  seqs: ReturnType<typeof newest>,
) =>
  db
    .selectFrom('events')
    .select(['body', 'seq'])
    .where('panelId', '=', panelId)
    .where('seq', 'in', seqs)
    .orderBy('seq', 'desc');

export const selectPage = query((db, args: PanelRange) =>
  newest(db, args).select('body'),
);

export const selectPageOfType = query(
  (db, args: PanelRange & { type: EventType }) =>
    rowsOf(db, args, newest(db, args).where('type', '=', args.type)),
);

export const selectPageOfZone = query(
  (db, args: PanelRange & { zone: number }) =>
    rowsOf(db, args, newest(db, args).where('historyZone', '=', args.zone)),
);
