import type { AlertPref, MarkRead } from '@remote-alarm/protocol';
import type { AxiosInstance } from 'axios';

import {
  alertPrefsSchema,
  notificationSchema,
  pageOf,
} from '@remote-alarm/protocol';

const pageSchema = pageOf(notificationSchema);

/** `cursor` is an arrival number: the page holds the alerts below it. */
export async function getAlertPage(
  http: AxiosInstance,
  params: { cursor?: number; siteId?: string; unreadAlarms?: true },
  signal?: AbortSignal,
) {
  const { data } = await http.get('/notifications', { params, signal });
  const { items, nextCursor } = pageSchema.parse(data);
  return { floor: Number(nextCursor ?? 0), items };
}

export async function postRead(http: AxiosInstance, which: MarkRead) {
  await http.post('/notifications/read', which);
}

export async function getAlertPrefs(
  http: AxiosInstance,
  siteId: string,
  signal?: AbortSignal,
) {
  const { data } = await http.get(`/sites/${siteId}/alert-prefs`, { signal });
  return alertPrefsSchema.parse(data).prefs;
}

export async function putAlertPrefs(
  http: AxiosInstance,
  siteId: string,
  prefs: AlertPref[],
) {
  const { data } = await http.put(`/sites/${siteId}/alert-prefs`, { prefs });
  return alertPrefsSchema.parse(data).prefs;
}
