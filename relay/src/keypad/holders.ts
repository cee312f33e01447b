import type {
  KeypadClosed,
  KeypadCloseReason,
  KeypadEviction,
} from '@remote-alarm/protocol';
import type { PanelChange } from '../panels/panelChange';
import type { Sql } from '../store/store';
import type { CommandRow } from '../store/tables';
import type { KeypadSession } from './queries';

import { selectSignIn } from '../accounts/queries';
import { rooms, toBridge, toPhones } from '../delivery/deliveries';
import { selectHeldKeypads, selectSession } from './queries';

// The bridge decides who holds a keypad. The relay notes the holder only so that any node can
// evict them, and can tell them when the bridge cannot.

export const tellClosed = (
  { signInId, siteId }: KeypadSession,
  closed: KeypadClosed,
) => toPhones([rooms.signIn(signInId)], 'keypad:closed', { ...closed, siteId });

export function forgetHolder({ panel }: PanelChange) {
  panel.keypadSessionId = null;
  panel.keypadSignInId = null;
}

/** Notes an acked `open`, unless its outcome came too late or its sender has since lost access. */
export async function admitHolder(change: PanelChange, open: CommandRow) {
  const { deliveries, panel, sql } = change;
  if (open.linkId === null || panel.keypadSessionId === open.ref) {
    return;
  }
  const stillAllowed =
    open.pending === 1 &&
    open.linkId === panel.linkId &&
    (await change.site(open.siteId)) &&
    (await selectSignIn(sql, { id: open.signInId })).length > 0;
  if (stillAllowed) {
    panel.keypadSessionId = open.ref;
    panel.keypadSignInId = open.signInId;
  } else {
    deliveries.push(
      toBridge(open.linkId, 'keypad:evict', {
        reason: 'closed',
        sessionId: open.ref,
      }),
    );
  }
}

export async function loseKeypad(change: PanelChange) {
  const { deliveries, panel, sql } = change;
  const sessionId = panel.keypadSessionId;
  if (sessionId === null) {
    return;
  }
  forgetHolder(change);
  const closed = {
    message: 'Panel not reachable',
    reason: 'linkLost',
    sessionId,
  } as const;
  for (const session of await selectSession(sql, { sessionId })) {
    deliveries.push(tellClosed(session, closed));
  }
  if (panel.linkId !== null) {
    deliveries.push(toBridge(panel.linkId, 'keypad:evict', closed));
  }
}

export function evictUser(
  { deliveries, panel }: PanelChange,
  userId: string,
  why: Pick<KeypadEviction, 'message' | 'reason'>,
) {
  if (panel.linkId !== null) {
    deliveries.push(toBridge(panel.linkId, 'keypad:evict', { ...why, userId }));
  }
}

export async function evictSignIn(
  sql: Sql,
  signInId: string,
  reason: KeypadCloseReason,
) {
  const held = await selectHeldKeypads(sql, { signInId });
  return held.flatMap(({ keypadSessionId, linkId }) =>
    linkId && keypadSessionId
      ? toBridge(linkId, 'keypad:evict', { reason, sessionId: keypadSessionId })
      : [],
  );
}
