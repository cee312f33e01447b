import type { Failure } from '@remote-alarm/protocol';
import type { AxiosInstance } from 'axios';
import type { Part } from '@/runtime/parts';

/** Each site's codes, in the keystore. They go when their site or account does. */
export interface SavedCodes {
  forgetUserCode(siteId: string): Promise<void>;
  hasUserCode(siteId: string): Promise<boolean>;
  /** Changes only the codes given. */
  save(
    siteId: string,
    codes: { accessCode?: string; userCode?: string },
  ): Promise<void>;
  /** The saved user code, after a fresh biometric check where one is due. Undefined: ask for it. */
  userCode(siteId: string, promptTitle: string): Promise<string | undefined>;
}

export interface Session extends Part {
  /** The token that can only receive alerts. Readable while locked, with no prompt. */
  alertsToken(): Promise<string | undefined>;
  codes: SavedCodes;
  /** Carries the relay's address and the token, and refreshes once on a 401. Refuses while locked. */
  http: AxiosInstance;
  /** A socket was refused or ended by the relay with this failure. */
  rejected(failure: Failure): void;
  /** A session token for a socket, refreshed first if there is none or it was rejected. */
  token(): Promise<string>;
}
