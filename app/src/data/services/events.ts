import type { EventType } from '@remote-alarm/protocol';
import type { AxiosInstance } from 'axios';

import {
  pageOf,
  siteEventSchema,
  zoneActivitySchema,
} from '@remote-alarm/protocol';

const eventPageSchema = pageOf(siteEventSchema);
const activityPageSchema = pageOf(zoneActivitySchema);

export interface PageRequest {
  cursor?: string;
  signal?: AbortSignal;
}

interface EventRequest extends PageRequest {
  after?: number;
  /** None means all. */
  types?: readonly EventType[];
}

export async function getEvents(
  http: AxiosInstance,
  siteId: string,
  { after, cursor, signal, types }: EventRequest,
) {
  const { data } = await http.get(`/sites/${siteId}/events`, {
    params: { after, cursor, type: types?.join(',') || undefined },
    signal,
  });
  return eventPageSchema.parse(data);
}

export async function getEvent(
  http: AxiosInstance,
  siteId: string,
  eventId: string,
  signal?: AbortSignal,
) {
  const { data } = await http.get(
    `/sites/${siteId}/events/${encodeURIComponent(eventId)}`,
    { signal },
  );
  return siteEventSchema.parse(data);
}

export async function getZoneHistory(
  http: AxiosInstance,
  siteId: string,
  zoneNumber: number,
  { cursor, signal }: PageRequest,
) {
  const { data } = await http.get(
    `/sites/${siteId}/zones/${zoneNumber}/history`,
    { params: { cursor }, signal },
  );
  return activityPageSchema.parse(data);
}
