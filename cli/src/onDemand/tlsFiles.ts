import type { ServeOptions } from '../commands/serve';

import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';

async function readPem<Parsed>(
  file: string,
  what: string,
  parse: (text: string) => Parsed,
) {
  const text = await readFile(file, 'utf8').catch((error: Error) => {
    throw new Error(`Cannot read ${file}: ${error.message}`);
  });
  try {
    return { parsed: parse(text), text };
  } catch {
    throw new Error(`${file} does not hold ${what} in PEM form`);
  }
}

/** Node would listen with an empty file or a key of another type, and then fail every client. */
export async function readTls({ tlsCert, tlsKey }: ServeOptions) {
  if (!tlsCert && !tlsKey) {
    return undefined;
  }
  if (!tlsCert || !tlsKey) {
    throw new Error('TLS needs both --tls-cert and --tls-key');
  }
  const cert = await readPem(
    tlsCert,
    'a certificate',
    (text) => new X509Certificate(text),
  );
  const key = await readPem(
    tlsKey,
    'an unencrypted private key',
    createPrivateKey,
  );
  if (!cert.parsed.checkPrivateKey(key.parsed)) {
    throw new Error(
      `${tlsKey} is not the key of the first certificate in ${tlsCert}`,
    );
  }
  return { cert: cert.text, key: key.text };
}
