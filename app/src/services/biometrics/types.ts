import { ITEM_PREFIX } from '@/services/keystore/types';

export const GATED_ITEM = `${ITEM_PREFIX}gatedRefreshToken`;

export type BiometricKind =
  | 'face'
  | 'faceId'
  | 'fingerprint'
  | 'iris'
  | 'opticId'
  | 'passkey'
  | 'touchId';

export type Refusal =
  /** The keystore threw something that is not about the person. */
  | 'broken'
  | 'cancelled'
  /** The person was not recognised. */
  | 'failed'
  /** The prompt's own button for the other way in was pressed. */
  | 'fallback'
  /** There is no such item, which is what a changed enrolment looks like. */
  | 'gone'
  | 'lockedOut'
  | 'notEnrolled'
  | 'sensorBusy';

export type Reading =
  { outcome: 'released'; secret: string } | { outcome: Refusal };
export type ReadOutcome = Reading['outcome'];

export interface Prompt {
  /** The label of the way out, where the system lets the app name it. */
  fallback: string;
  title: string;
}

/** One secret that only a successful prompt releases. */
export interface Biometrics {
  /** Stores the secret afresh, and prompts to prove that it comes back. */
  enrol(secret: string, owner: string, prompt: Prompt): Promise<Reading>;
  /** Undefined with no hardware or nothing enrolled, and on iOS during a lock-out. */
  kind(): Promise<BiometricKind | undefined>;
  read(prompt: Prompt): Promise<Reading>;
  remove(): Promise<void>;
  /** Swaps the secret without a prompt. */
  replace(secret: string): Promise<void>;
}
