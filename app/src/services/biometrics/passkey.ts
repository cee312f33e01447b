import { aesKeyFrom, randomBytes } from '@/services/keystore/sealing';

/** Browser only: a passkey whose PRF output, given only to a verified user, is an AES key. */
export interface Passkey {
  id: ArrayBuffer;
  salt: Uint8Array<ArrayBuffer>;
}

const ES256 = -7;
const RS256 = -257;
const IP_ADDRESS = /^[\d.]+$|^\[/;

// No server checks these signatures: the secret is the PRF output.
const challenge = () => randomBytes(32);
const prfOf = (credential: Credential | null) =>
  (credential as PublicKeyCredential).getClientExtensionResults().prf;

export async function passkeysWork(): Promise<boolean> {
  // WebAuthn belongs to a domain, and refuses a page served from an IP address.
  if (IP_ADDRESS.test(location.hostname)) {
    return false;
  }
  const [capabilities, builtIn] = await Promise.all([
    PublicKeyCredential.getClientCapabilities(),
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
  ]);
  return builtIn && capabilities['extension:prf'] === true;
}

export async function keyFrom({ id, salt }: Passkey): Promise<CryptoKey> {
  const credential = await navigator.credentials.get({
    publicKey: {
      allowCredentials: [{ id, transports: ['internal'], type: 'public-key' }],
      challenge: challenge(),
      extensions: { prf: { eval: { first: salt } } },
      userVerification: 'required',
    },
  });
  const output = prfOf(credential)?.results?.first;
  if (!output) {
    throw new Error('The authenticator gave no PRF output');
  }
  return aesKeyFrom(output);
}

/** Undefined if the authenticator turns out to have no PRF, which cannot be asked beforehand. */
export async function createPasskey(owner: string) {
  const salt = randomBytes(32);
  const credential = await navigator.credentials.create({
    publicKey: {
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'preferred',
        userVerification: 'required',
      },
      challenge: challenge(),
      extensions: { prf: { eval: { first: salt } } },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({
        alg,
        type: 'public-key',
      })),
      rp: { name: 'Remote Alarm' },
      // A random id, so that a synced passkey of another browser is not replaced.
      user: { displayName: owner, id: randomBytes(16), name: owner },
    },
  });
  const prf = prfOf(credential);
  if (!prf?.enabled) {
    return undefined;
  }
  const passkey = { id: (credential as PublicKeyCredential).rawId, salt };
  // Some authenticators give their output only when asked a second time.
  const output = prf.results?.first;
  return {
    key: await (output ? aesKeyFrom(output) : keyFrom(passkey)),
    passkey,
  };
}
