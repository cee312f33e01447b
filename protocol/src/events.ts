import { z } from 'zod';

import {
  idSchema,
  itemNumberSchema,
  openEnum,
  panelTextSchema,
  timeSchema,
} from './fields';
import { zoneStateSchema } from './panel';

export const EVENT_TYPES = [
  'set',
  'unset',
  'alarm',
  'tamper',
  'fault',
  'zone',
  'output',
  'power',
  'fog',
] as const;
export const eventTypeSchema = openEnum(EVENT_TYPES);
export type EventType = z.infer<typeof eventTypeSchema>;

export const actorSchema = z.object({
  name: panelTextSchema,
  via: openEnum(['app', 'panel']),
});
export type Actor = z.infer<typeof actorSchema>;

export const panelEventSchema = z.object({
  actor: actorSchema.optional(),
  areaId: itemNumberSchema.optional(),
  at: timeSchema,
  /** Random, made by the bridge, so that the relay can drop a repeat. */
  id: idSchema,
  /** Reads alone as an alert: it names the area, the zone and who acted. */
  text: panelTextSchema,
  type: eventTypeSchema,
  zoneNumber: itemNumberSchema.optional(),
  /** Present when the event is a change of that zone; these make its history. */
  zoneState: zoneStateSchema.optional(),
});
export type PanelEvent = z.infer<typeof panelEventSchema>;

export const siteEventSchema = panelEventSchema.extend({
  /** The arrival number. It counts each panel's events from 1 without gaps. */
  seq: z.int(),
  siteId: idSchema,
});
export type SiteEvent = z.infer<typeof siteEventSchema>;

export const zoneActivitySchema = z.object({
  at: timeSchema,
  id: idSchema,
  /** The arrival number of its event. */
  seq: z.int(),
  siteId: idSchema,
  state: zoneStateSchema,
  zoneNumber: itemNumberSchema,
});
export type ZoneActivity = z.infer<typeof zoneActivitySchema>;
