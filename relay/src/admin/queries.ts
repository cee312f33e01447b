import type { PanelRow } from '../store/tables';

import { query } from '../store/query';

export const selectUserList = query((db) =>
  db
    .selectFrom('users')
    .select((eb) => [
      'email',
      'id',
      eb
        .selectFrom('signIns')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('userId', '=', 'users.id')
        .$asScalar()
        .as('signIns'),
      eb
        .selectFrom('sites')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('userId', '=', 'users.id')
        .$asScalar()
        .as('sites'),
    ])
    .orderBy('email'),
);

export const deleteUser = query((db, { id }: { id: string }) =>
  db.deleteFrom('users').where('id', '=', id),
);

export const insertPanel = query((db, row: PanelRow) =>
  db
    .insertInto('panels')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

export const selectPanelList = query((db) =>
  db
    .selectFrom('panels')
    .select((eb) => [
      'id',
      'lastSeen',
      'online',
      eb
        .selectFrom('sites')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('panelId', '=', 'panels.id')
        .$asScalar()
        .as('sites'),
    ])
    .orderBy('id'),
);

export const updateAccessCode = query(
  (db, { accessCodeHash, id }: Pick<PanelRow, 'accessCodeHash' | 'id'>) =>
    db.updateTable('panels').set({ accessCodeHash }).where('id', '=', id),
);

export const updateSecret = query(
  (db, { id, secretHash }: Pick<PanelRow, 'id' | 'secretHash'>) =>
    db.updateTable('panels').set({ secretHash }).where('id', '=', id),
);

export const deletePanel = query((db, { id }: { id: string }) =>
  db.deleteFrom('panels').where('id', '=', id),
);
