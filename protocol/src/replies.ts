import { z } from 'zod';

/** Newest first by arrival number. `nextCursor` is null on the last page. */
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface ListPage<Item> {
  items: Item[];
  nextCursor: null | string;
}

/** Each kind of failure, with its HTTP status. */
export const FAILURE_STATUS = {
  alreadyLinked: 409,
  badRequest: 400,
  idReused: 409,
  internal: 500,
  limitReached: 409,
  notFound: 404,
  pairingFailed: 403,
  /** The session token is missing, unknown or old. Refreshing may cure it. */
  sessionExpired: 401,
  storeUnavailable: 503,
  tokenLapsed: 401,
  tokenRevoked: 401,
  tooLarge: 413,
  tooManyTries: 429,
  wrongCredentials: 401,
  /** The current password, when changing it. Not a 401: the sign-in is fine. */
  wrongPassword: 403,
} as const;
export type FailureCode = keyof typeof FAILURE_STATUS;

/** The body of a failed call, and the `data` of a refused socket's error. */
export const failureSchema = z.object({
  error: z.string(),
  message: z.string(),
});
export type Failure = z.infer<typeof failureSchema>;
