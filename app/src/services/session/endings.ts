import type { Failure } from '@remote-alarm/protocol';
import type { Reason } from '@/store/reducers/session/gate';
import type { Context } from './context';
import type { Held, TokenKeeper } from './tokens';

import { failureOf } from '@/data/failures';
import { logOut, renewTokens } from '@/data/services/account';
import { biometrics } from '@/services/biometrics';
import { keystore } from '@/services/keystore';
import { accountCleared } from '@/store/accountEvents';
import { recordChanged } from '@/store/reducers/session';
import { BLANK_RECORD, sameAccount } from '@/store/reducers/session/record';

import { succeeds } from './context';
import { readRecord, writeRecord } from './recordStorage';

/** How a sign-in is taken up from storage, and the ways that it ends. Call these in a turn of the mutex. */
export function createEndings(context: Context, tokens: TokenKeeper) {
  const { client, dispatch, flushCache, move, record, save } = context;

  /** Each part is tried whatever becomes of the others, and a launch with no account tries again. */
  async function eraseAccount() {
    const blank = { ...BLANK_RECORD, relayUrl: record().relayUrl };
    dispatch(recordChanged(blank));
    dispatch(accountCleared());
    await succeeds(writeRecord(blank));
    await Promise.all(
      [biometrics.remove(), keystore.clear(), flushCache()].map(succeeds),
    );
  }

  async function wipe(reason?: Reason) {
    tokens.drop();
    move({ reason, type: 'signedOut' });
    await eraseAccount();
  }

  async function load() {
    tokens.drop();
    const before = record();
    try {
      dispatch(recordChanged(await readRecord()));
    } catch (error) {
      const newer = failureOf(error).error === 'newerData';
      move({ reason: newer ? 'newerData' : 'broken', type: 'signedOut' });
      return;
    }
    const { account, bar, biometrics: mode, failures } = record();
    if (!account) {
      // iOS keeps keychain items when an app is deleted.
      return wipe();
    }
    if (before.account && !sameAccount(before, record())) {
      dispatch(accountCleared());
    }
    move({ bar, failures, type: 'accountFound' });
    // Finishes a switch that a kill interrupted.
    await succeeds(
      mode === 'on' ? keystore.remove('refreshToken') : biometrics.remove(),
    );
  }

  /** True if another browser tab has signed in or out, and this one has now followed it. */
  async function followOtherTab() {
    const stored = await readRecord().catch(record);
    const changed = stored.account?.signInId !== record().account?.signInId;
    if (changed) {
      await load();
    }
    return changed;
  }

  return {
    async end({ error }: Failure) {
      if (!record().account || (await followOtherTab())) {
        return;
      }
      if (error === 'tokenRevoked') {
        return wipe('revoked');
      }
      tokens.drop();
      move({ type: 'lapsed' });
      await succeeds(save({ bar: 'lapsed' }));
    },
    eraseAccount,
    followOtherTab,
    load,
    /** Needs no turn: it only talks to the relay. */
    async revoke({ refreshToken, relayUrl }: Held) {
      const { token } = await renewTokens(client(relayUrl), refreshToken);
      await logOut(client(relayUrl, token));
    },
    wipe,
  };
}

export type Endings = ReturnType<typeof createEndings>;
