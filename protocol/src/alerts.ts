import { z } from 'zod';

import { EVENT_TYPES, eventTypeSchema } from './events';
import { idSchema, timeSchema } from './fields';

export const severitySchema = z.enum(['info', 'warning', 'alarm']);
export type Severity = z.infer<typeof severitySchema>;

export const notificationSchema = z.object({
  at: timeSchema,
  eventId: idSchema,
  eventType: eventTypeSchema,
  id: idSchema,
  read: z.boolean(),
  /** The arrival number. It counts each user's alerts from 1. */
  seq: z.int(),
  severity: severitySchema.catch('warning'),
  siteId: idSchema,
  /** The site's name, then the event's text. */
  title: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const markReadSchema = z.union(
  [
    z.strictObject({ ids: z.array(idSchema).max(200) }),
    z.strictObject({ all: z.literal(true), siteId: idSchema.optional() }),
  ],
  'Send {ids} with at most 200 ids, or {all: true} with an optional siteId',
);
export type MarkRead = z.infer<typeof markReadSchema>;

export const alertPrefSchema = z.object({
  enabled: z.boolean(),
  eventType: z.enum(EVENT_TYPES),
});
export type AlertPref = z.infer<typeof alertPrefSchema>;

export const alertPrefsSchema = z.object({
  prefs: z.array(alertPrefSchema).max(EVENT_TYPES.length),
});
export type AlertPrefs = z.infer<typeof alertPrefsSchema>;
