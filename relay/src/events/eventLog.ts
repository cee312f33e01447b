import type { EventType, PanelEvent } from '@remote-alarm/protocol';
import type { Alerting } from '../alerts/raise';
import type { PanelChange } from '../panels/panelChange';

import { randomUUID } from 'node:crypto';
import { toIso } from '@remote-alarm/protocol';

import { raiseAlerts } from '../alerts/raise';
import { toUser } from '../delivery/deliveries';
import { insertEvent } from './queries';

/** Further ahead than this, the bridge's clock is wrong and the arrival time is nearer the truth. */
const CLOCK_SLACK_MS = 60_000;

/** Stores and announces an event, unless it is a repeat. */
export async function logEvent(
  change: PanelChange,
  reported: PanelEvent,
  alerting: Alerting = {},
) {
  const { now, panel, sql } = change;
  const reportedAt = Date.parse(reported.at);
  const at = reportedAt > now + CLOCK_SLACK_MS ? now : reportedAt;
  const event = { ...reported, at: toIso(at) };
  const seq = panel.eventSeq + 1;
  const [stored] = await insertEvent(sql, {
    body: JSON.stringify(event),
    historyZone: (event.zoneState && event.zoneNumber) ?? null,
    id: event.id,
    panelId: panel.id,
    seq,
    storedAt: now,
    type: event.type,
  });
  if (!stored) {
    return;
  }
  panel.eventSeq = seq;
  panel.lastEventAt = Math.max(at, panel.lastEventAt ?? at);
  for (const { id: siteId, userId } of await change.sites()) {
    change.deliveries.push(
      toUser(userId, 'event:new', { seq, siteId, ...event }),
    );
  }
  await raiseAlerts(change, event, alerting);
}

/** For what the relay itself sees: an outage, a lock-out or a new link. */
export const logRelayEvent = (
  change: PanelChange,
  type: EventType,
  text: string,
  alerting: Alerting,
) =>
  logEvent(
    change,
    { at: toIso(change.now), id: randomUUID(), text, type },
    alerting,
  );
