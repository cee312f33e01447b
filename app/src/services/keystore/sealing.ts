/** Browser only: bytes under AES-GCM. */
export interface Sealed {
  data: ArrayBuffer;
  iv: Uint8Array<ArrayBuffer>;
}

export const AES_GCM = { length: 256, name: 'AES-GCM' };

export const aesKeyFrom = (bytes: BufferSource) =>
  crypto.subtle.importKey('raw', bytes, AES_GCM, false, ['decrypt', 'encrypt']);

export const randomBytes = (length: number) =>
  crypto.getRandomValues(new Uint8Array(length));

export async function seal(
  key: CryptoKey,
  bytes: BufferSource,
): Promise<Sealed> {
  const iv = randomBytes(12);
  const data = await crypto.subtle.encrypt({ ...AES_GCM, iv }, key, bytes);
  return { data, iv };
}

export const unseal = (key: CryptoKey, { data, iv }: Sealed) =>
  crypto.subtle.decrypt({ ...AES_GCM, iv }, key, data);
