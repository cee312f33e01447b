import { hash as hashOnce, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const randomSecret = () => randomBytes(32).toString('base64url');

/** For random secrets, which are too long to guess and so need no slow hash. */
export const digest = (text: string) => hashOnce('sha256', text, 'base64url');

/** For passwords and access codes: Argon2id at the library's OWASP defaults. */
export const slowHash = (typed: string) => hash(typed);

/** Takes as long without a stored hash, so that timing does not tell which names exist. */
export async function matchesSlowHash(
  stored: string | undefined,
  typed: string,
) {
  if (stored === undefined) {
    await slowHash(typed);
    return false;
  }
  return verify(stored, typed);
}
