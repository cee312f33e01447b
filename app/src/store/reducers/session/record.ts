import { idSchema, userSchema } from '@remote-alarm/protocol';
import { z } from 'zod';

import { BARS } from './gate';

const RELOCK_CHOICES_MS = [0, 60_000, 300_000] as const;
export type RelockMs = (typeof RELOCK_CHOICES_MS)[number];

/** What this device remembers about its sign-in. Nothing in it is secret, or opens anything. */
export const sessionRecordSchema = z.object({
  account: z.object({ signInId: idSchema, user: userSchema }).optional(),
  bar: z.enum(BARS).optional(),
  biometrics: z.enum(['off', 'on', 'unasked']),
  checkBeforeUnset: z.boolean(),
  failures: z.int().min(0),
  /** Outlasts a sign-out, so that nobody has to type it twice. */
  relayUrl: z.string().optional(),
  relockMs: z.literal(RELOCK_CHOICES_MS),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

export type Account = NonNullable<SessionRecord['account']>;

export const BLANK_RECORD: SessionRecord = {
  biometrics: 'unasked',
  checkBeforeUnset: true,
  failures: 0,
  relockMs: 60_000,
};

/** The same user id on another relay is somebody else. */
export const sameAccount = (one: SessionRecord, other: SessionRecord) =>
  one.relayUrl === other.relayUrl &&
  one.account?.user.id === other.account?.user.id;
