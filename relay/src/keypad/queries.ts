import { query } from '../store/query';

/** A session's id is the `ref` of the command that opened it. */
export const selectSession = query((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('commands')
    .select([
      'linkId',
      'panelId',
      'ref as sessionId',
      'signInId',
      'siteId',
      'userId',
    ])
    .where('ref', '=', sessionId)
    .where('opensKeypad', '=', 1),
);
export type KeypadSession = Awaited<ReturnType<typeof selectSession>>[number];

export const selectHeldKeypads = query(
  (db, { signInId }: { signInId: string }) =>
    db
      .selectFrom('panels')
      .select(['keypadSessionId', 'linkId'])
      .where('keypadSignInId', '=', signInId),
);
