import { z } from 'zod';

import {
  emailSchema,
  idSchema,
  nameSchema,
  newPasswordSchema,
  passwordSchema,
  timeSchema,
} from './fields';

const tokenSchema = z.string().min(1).max(200);

export const userSchema = z.object({ email: z.string(), id: idSchema });
export type User = z.infer<typeof userSchema>;

export const loginSchema = z.object({
  /** A sign-in that this device has already. Wrong passwords count against it, not the address. */
  deviceId: idSchema.optional(),
  deviceName: nameSchema.optional(),
  email: emailSchema,
  password: passwordSchema,
  /** As `deviceId`, and the new sign-in ends that one if it is the same user's. */
  replaces: idSchema.optional(),
});
export type Login = z.infer<typeof loginSchema>;

export const refreshSchema = z.object({ refreshToken: tokenSchema });

export const tokensSchema = z.object({
  /** The same for all of a user's sign-ins. A browser seals saved codes under it, and never stores it. */
  codesKey: tokenSchema.optional(),
  refreshToken: tokenSchema,
  signInId: idSchema,
  token: tokenSchema,
  user: userSchema,
});
export type Tokens = z.infer<typeof tokensSchema>;

/** Opens a socket that receives alerts and can do nothing else. Ends with its sign-in. */
export const alertsTokenSchema = z.object({ alertsToken: tokenSchema });

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

const deviceSchema = z.object({
  current: z.boolean(),
  /** The id of the sign-in. */
  id: idSchema,
  lastUsedAt: timeSchema,
  name: z.string(),
  signedInAt: timeSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceListSchema = z.object({ devices: z.array(deviceSchema) });
