import type { Delivery } from '../delivery/deliveries';

import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const SALT_BYTES = 24;
const TAG_BYTES = 16;
/** Hides which key was pressed, and how long a code is. */
const PAD_TO = 512;
/** PostgreSQL takes 8,000 bytes a notification, and the adapter drops what it cannot fit. */
const PART_LENGTH = 7000;

export interface EnvelopePart {
  from: number;
  index: number;
  last: boolean;
  text: string;
}

/** A key for each envelope, since one GCM key is safe for only 2^32 random nonces. */
const cipherArguments = (key: Buffer, salt: Buffer) =>
  [
    CIPHER,
    createHmac('sha256', key).update(salt).digest(),
    salt.subarray(0, 12),
  ] as const;

export function seal(key: Buffer, from: number, deliveries: Delivery[]) {
  const json = JSON.stringify(deliveries);
  const salt = randomBytes(SALT_BYTES);
  const cipher = createCipheriv(...cipherArguments(key, salt));
  const padded = json.padEnd(Math.ceil(json.length / PAD_TO) * PAD_TO);
  const body = [cipher.update(padded, 'utf8'), cipher.final()];
  const text = Buffer.concat([salt, cipher.getAuthTag(), ...body]).toString(
    'base64',
  );
  const count = Math.ceil(text.length / PART_LENGTH);
  return Array.from({ length: count }, (_, index): EnvelopePart => ({
    from,
    index,
    last: index === count - 1,
    text: text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH),
  }));
}

/** Gathers parts, and gives the deliveries at the last. Throws if any was lost or altered. */
export function envelopeOpener(key: Buffer) {
  const unfinished = new Map<number, string>();
  return ({ from, index, last, text }: EnvelopePart): Delivery[] => {
    const soFar = index === 0 ? text : unfinished.get(from) + text;
    if (!last) {
      unfinished.set(from, soFar);
      return [];
    }
    unfinished.delete(from);
    const sealed = Buffer.from(soFar, 'base64');
    const bodyAt = SALT_BYTES + TAG_BYTES;
    const decipher = createDecipheriv(
      ...cipherArguments(key, sealed.subarray(0, SALT_BYTES)),
      { authTagLength: TAG_BYTES },
    ).setAuthTag(sealed.subarray(SALT_BYTES, bodyAt));
    const json = Buffer.concat([
      decipher.update(sealed.subarray(bodyAt)),
      decipher.final(),
    ]);
    return JSON.parse(json.toString()) as Delivery[];
  };
}
