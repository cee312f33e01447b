import type { Cancel } from '@remote-alarm/protocol';
import type { Context } from './context';
import type { Endings } from './endings';
import type { Held, TokenKeeper } from './tokens';

import { endsSignIn, failureOf } from '@/data/failures';
import { logOut, renewTokens } from '@/data/services/account';

const RETRY_MS = 30_000;

/** Wipes the device first, so that it works offline, and then keeps trying to tell the relay. */
export function createSignOut(
  { client, clock, exclusively }: Context,
  tokens: TokenKeeper,
  endings: Endings,
) {
  const retries = new Map<Held, Cancel>();

  async function tellRelay(held: Held) {
    const { refreshToken, relayUrl } = held;
    retries.delete(held);
    try {
      const { token } = await renewTokens(client(relayUrl), refreshToken);
      await logOut(client(relayUrl, token));
    } catch (error) {
      if (!endsSignIn(failureOf(error))) {
        retries.set(
          held,
          clock.after(RETRY_MS, () => void tellRelay(held)),
        );
      }
    }
  }

  return {
    async signOut() {
      const held = tokens.held();
      await exclusively(() => endings.wipe());
      if (held) {
        await tellRelay(held);
      }
    },
    stopRetrying: () => retries.forEach((cancel) => cancel()),
  };
}
