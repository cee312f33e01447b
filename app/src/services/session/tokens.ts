import type { Cancel, Failure, Tokens } from '@remote-alarm/protocol';
import type { Context } from './context';
import type { Stopwatch } from './stopwatch';

import { SESSION_TOKEN_MS } from '@remote-alarm/protocol';

import { endsSignIn, FailureError, failureOf, LOCKED } from '@/data/failures';
import { renewTokens } from '@/data/services/account';

import { succeeds } from './context';
import { startStopwatch } from './stopwatch';

/** Well before expiry, so that an unset does not find itself waiting for a refresh. */
const RENEW_AFTER_MS = (SESSION_TOKEN_MS * 2) / 3;
const RETRY_MS = 60_000;

/** The secrets of an unlocked app. They are in memory only, and a lock lets go of them. */
export interface Held {
  codesKey?: string;
  refreshToken: string;
  relayUrl: string;
  renewal?: Promise<string>;
  session?: { age: Stopwatch; token: string };
}

export function createTokens(
  { client, clock }: Context,
  onEnded: (failure: Failure) => void,
) {
  let held: Held | undefined;
  let cancelTimer: Cancel | undefined;

  function renewIn(ms: number) {
    cancelTimer?.();
    cancelTimer = clock.after(ms, () => void succeeds(renew()));
  }

  function adopt(owner: Held, { codesKey, token }: Tokens) {
    owner.codesKey = codesKey;
    owner.session = { age: startStopwatch(clock), token };
    renewIn(RENEW_AFTER_MS);
  }

  async function fetchToken(owner: Held) {
    let granted: Tokens;
    try {
      granted = await renewTokens(client(owner.relayUrl), owner.refreshToken);
    } catch (error) {
      const failure = failureOf(error);
      if (held === owner && endsSignIn(failure)) {
        onEnded(failure);
      } else if (held === owner) {
        renewIn(RETRY_MS);
      }
      throw new FailureError(failure);
    } finally {
      owner.renewal = undefined;
    }
    if (held !== owner) {
      throw new FailureError(LOCKED);
    }
    adopt(owner, granted);
    return granted.token;
  }

  /** Callers that ask together share one request. */
  async function renew(): Promise<string> {
    if (!held) {
      throw new FailureError(LOCKED);
    }
    held.renewal ??= fetchToken(held);
    return held.renewal;
  }

  function drop() {
    cancelTimer?.();
    held = undefined;
  }

  return {
    async current(): Promise<string> {
      const session = held?.session;
      return session && session.age() < SESSION_TOKEN_MS
        ? session.token
        : renew();
    },
    /** Forgets the session token, unless a newer one has already replaced `refused`. */
    distrust(refused?: string) {
      if (held && (!refused || held.session?.token === refused)) {
        held.session = undefined;
      }
    },
    drop,
    held: () => held,
    hold(relayUrl: string, refreshToken: string, granted?: Tokens) {
      drop();
      held = { refreshToken, relayUrl };
      if (granted) {
        adopt(held, granted);
      }
    },
    /** For when timers may not have run, as after a sleep. */
    renewIfDue() {
      if ((held?.session?.age() ?? Infinity) >= RENEW_AFTER_MS) {
        void succeeds(renew());
      }
    },
  };
}

export type TokenKeeper = ReturnType<typeof createTokens>;
