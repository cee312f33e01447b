import type { EventType, Severity, SiteKind } from '@remote-alarm/protocol';

// Times are milliseconds since the epoch. Both stores read these types back alike.
export type Flag = 0 | 1;
type Json = string;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface UserRow {
  codesKey?: null | string;
  email: string;
  id: string;
  notificationSeq: number;
  passwordHash: string;
}

export interface SignInRow {
  id: string;
  lastUsedAt: number;
  name: string;
  refreshHash: string;
  signedInAt: number;
  userId: string;
}

export interface TokenRow {
  hash: string;
  issuedAt: number;
  scope: 'alerts' | 'session';
  signInId: string;
}

/** The columns that change as the panel runs. */
export interface PanelState {
  areas: Json;
  capabilities: Json;
  /** The sum of the versions of its items. */
  detailVersion: number;
  eventSeq: number;
  id: string;
  /** The highest version given to any of its items. */
  itemVersion: number;
  keypadSessionId: null | string;
  keypadSignInId: null | string;
  lastEventAt: null | number;
  lastSeen: null | number;
  /** The socket id of its newest link, while that is open. */
  linkId: null | string;
  linkOpenedAt: number;
  nodeId: null | number;
  online: Flag;
  /** When its silence becomes a fault event. Null while online, and once that is logged. */
  outageDueAt: null | number;
  version: number;
}

export interface PanelRow extends PanelState {
  accessCodeHash: string;
  secretHash: string;
}

export type ItemKind = 'fogUnits' | 'outputs' | 'zones';

export interface ItemRow {
  body: Json;
  key: string;
  kind: ItemKind;
  panelId: string;
  version: number;
}

export interface SiteRow {
  /** The user's choices by event type; other types follow the defaults. */
  alertPrefs: Json;
  createdAt: number;
  id: string;
  kind: SiteKind;
  name: string;
  panelId: string;
  /** Alerts up to this `seq` count as read, so "mark all" writes one row. */
  readThrough: number;
  unreadCount: number;
  userId: string;
  /** Counts changes to this row. A Site's version adds its panel's. */
  version: number;
}

export interface EventRow {
  body: Json;
  /** Set only for a change of a zone's state. */
  historyZone: null | number;
  id: string;
  panelId: string;
  seq: number;
  storedAt: number;
  type: EventType;
}

export interface NotificationRow {
  at: number;
  eventId: string;
  eventType: EventType;
  read: Flag;
  seq: number;
  severity: Severity;
  siteId: string;
  storedAt: number;
  text: string;
  userId: string;
}

export interface CommandRow {
  /** Repeats of this id that carried another user code. */
  codeClashes: number;
  codeTag: null | string;
  fingerprint: string;
  id: string;
  linkId: null | string;
  opensKeypad: Flag;
  panelId: string;
  pending: Flag;
  ref: string;
  sentAt: number;
  signInId: string;
  siteId: string;
  /** Whether it carried a code that the panel has yet to judge. */
  unjudged: Flag;
  userId: string;
  verdict: Json | null;
}

export interface LockOutRow {
  lockedUntil: number;
  /** Lock-outs since the last right code. */
  lockOuts: number;
  panelId: string;
  userId: string;
  wrongCodes: number;
}

export interface Tables {
  commands: CommandRow;
  events: EventRow;
  guesses: { key: string; lastAt: number; times: Json };
  items: ItemRow;
  lockOuts: LockOutRow;
  meta: { name: 'format' | 'noticeSeq'; value: number };
  nodes: { id: number };
  notices: { deliveries: Json; seq: number; storedAt: number };
  notifications: NotificationRow;
  panels: PanelRow;
  signIns: SignInRow;
  sites: SiteRow;
  tokens: TokenRow;
  users: UserRow;
}
