import { hkdfSync } from 'node:crypto';

import { randomSecret } from '../shared/secrets';

const MIN_KEY_LENGTH = 32;

/** Held in memory only, so that the database alone gives away no code or key. */
export interface NodeKeys {
  codeTag: Buffer;
  /** Public: lets nodes see whether they hold the same keys. */
  label: number;
  seal: Buffer;
}

/** Without a cluster key the node makes its own, which no second node can match. */
export function deriveKeys(clusterKey: string | undefined): NodeKeys {
  const secret = clusterKey?.trim() || randomSecret();
  if (secret.length < MIN_KEY_LENGTH) {
    throw new Error(
      `REMOTE_ALARM_CLUSTER_KEY must be at least ${MIN_KEY_LENGTH} random characters`,
    );
  }
  const derive = (use: string) =>
    Buffer.from(hkdfSync('sha256', secret, 'remote-alarm', use, 32));
  return {
    codeTag: derive('code tag'),
    label: derive('label').readUInt32BE() >>> 1,
    seal: derive('seal'),
  };
}
