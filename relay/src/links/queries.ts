import { query } from '../store/query';

interface Heartbeat {
  lastSeen: number;
  linkId: string;
  panelId: string;
}

export const saveHeartbeat = query(
  (db, { lastSeen, linkId, panelId }: Heartbeat) =>
    db
      .updateTable('panels')
      .set((eb) => ({
        lastSeen: eb
          .case()
          .when('lastSeen', '>', lastSeen)
          .then(eb.ref('lastSeen'))
          .else(lastSeen)
          .end(),
      }))
      .where('id', '=', panelId)
      .where('linkId', '=', linkId)
      .returning('id'),
);

export const selectOutagesDue = query((db, { dueBy }: { dueBy: number }) =>
  db
    .selectFrom('panels')
    .select(['id', 'outageDueAt'])
    .where('outageDueAt', '<=', dueBy)
    .orderBy('outageDueAt'),
);

export const selectPanelsOnNode = query((db, { nodeId }: { nodeId: number }) =>
  db.selectFrom('panels').select('id').where('nodeId', '=', nodeId),
);

export const selectNodes = query((db) => db.selectFrom('nodes').select('id'));

export const insertNode = query((db, node: { id: number }) =>
  db
    .insertInto('nodes')
    .values(node)
    .onConflict((conflict) => conflict.doNothing()),
);

export const deleteNode = query((db, { id }: { id: number }) =>
  db.deleteFrom('nodes').where('id', '=', id),
);
