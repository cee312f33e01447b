import type { Notification } from '@remote-alarm/protocol';
import type { NotificationRow, SiteRow } from '../store/tables';

import { toIso } from '@remote-alarm/protocol';

// An id is the user's id and the arrival number, which spares the table an index.
export function seqOfNotification(userId: string, id: string) {
  const [owner, seq = ''] = id.split('_');
  return owner === userId && /^\d{1,15}$/.test(seq) ? Number(seq) : undefined;
}

export const isRead = (
  row: Pick<NotificationRow, 'read' | 'seq'>,
  site: Pick<SiteRow, 'readThrough'>,
) => row.read === 1 || row.seq <= site.readThrough;

export const toNotification = (
  row: NotificationRow,
  site: Pick<SiteRow, 'name' | 'readThrough'>,
): Notification => ({
  at: toIso(row.at),
  eventId: row.eventId,
  eventType: row.eventType,
  id: `${row.userId}_${row.seq}`,
  read: isRead(row, site),
  seq: row.seq,
  severity: row.severity,
  siteId: row.siteId,
  title: `${site.name}: ${row.text}`,
});
