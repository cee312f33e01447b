import type { PanelEvent, Severity } from '@remote-alarm/protocol';
import type { PanelChange } from '../panels/panelChange';
import type { NotificationRow } from '../store/tables';

import { severityOf } from '@remote-alarm/protocol';

import { rooms, toPhones } from '../delivery/deliveries';
import { toNotification } from './notification';
import { wantsAlert } from './prefs';
import { insertNotification, nextNotificationSeq } from './queries';

export interface Alerting {
  ignoresMuting?: boolean;
  severity?: Severity;
}

/** Lock-outs and new links: somebody who has taken a phone could have muted the rest. */
export const SECURITY_WARNING: Alerting = {
  ignoresMuting: true,
  severity: 'warning',
};

export async function raiseAlerts(
  change: PanelChange,
  event: PanelEvent,
  { ignoresMuting, severity }: Alerting,
) {
  for (const site of await change.sites()) {
    const { userId } = site;
    if (!ignoresMuting && !wantsAlert(site, event.type)) {
      continue;
    }
    for (const { notificationSeq } of await nextNotificationSeq(change.sql, {
      userId,
    })) {
      const row: NotificationRow = {
        at: Date.parse(event.at),
        eventId: event.id,
        eventType: event.type,
        read: 0,
        seq: notificationSeq,
        severity: severity ?? severityOf(event.type),
        siteId: site.id,
        storedAt: change.now,
        text: event.text,
        userId,
      };
      await insertNotification(change.sql, row);
      site.unreadCount += 1;
      change.edited(site);
      change.deliveries.push(
        toPhones(
          [rooms.user(userId), rooms.alertsOfUser(userId)],
          'notification:new',
          toNotification(row, site),
        ),
      );
    }
  }
}
