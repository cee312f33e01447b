import type { Context } from './context';
import type { Prompts } from './prompts';
import type { TokenKeeper } from './tokens';
import type { LockSettings } from './types';

import { FailureError, failureOf, LOCKED } from '@/data/failures';
import { logIn, logOut } from '@/data/services/account';
import { biometrics } from '@/services/biometrics';
import { keystore } from '@/services/keystore';

import { succeeds } from './context';
import { leaveBehind } from './leftBehind';
import { orNotStored } from './recordStorage';

const ENROL_PROMPT = { fallback: 'Cancel', title: 'Lock Remote Alarm' };
const CONFIRM_PROMPT = { fallback: 'Use password', title: 'Confirm it’s you' };

function blamePassword(error: unknown): never {
  throw failureOf(error).error === 'wrongCredentials'
    ? new FailureError({
        error: 'wrongPassword',
        message: 'That is not your password',
      })
    : error;
}

/**
 * A switch writes the new copy of the token, then the record, and then removes the old copy. A launch
 * removes whichever copy the record does not name, so a kill at any point leaves one that works.
 */
export function createLockSettings(
  context: Context,
  tokens: TokenKeeper,
  prompts: Prompts,
): LockSettings {
  const { client, exclusively, findBiometrics, move, record, save } = context;

  function signedIn() {
    const held = tokens.held();
    const { account } = record();
    if (!held || !account) {
      throw new FailureError(LOCKED);
    }
    return { ...held, account };
  }

  async function dropUngatedCopy() {
    const before = record().biometrics;
    await save({ biometrics: 'on' });
    try {
      await orNotStored(keystore.remove('refreshToken'));
    } catch (error) {
      await save({ biometrics: before });
      throw error;
    }
  }

  return {
    change: (change) => exclusively(() => save(change)),
    async confirmWithBiometrics() {
      const reading = await prompts.show(() => biometrics.read(CONFIRM_PROMPT));
      return reading.outcome;
    },
    async confirmWithPassword(password) {
      const { account, relayUrl } = signedIn();
      // A sign-in of its own, ended at once, leaves the live connection alone.
      const trial = await logIn(client(relayUrl), {
        deviceId: account.signInId,
        email: account.user.email,
        password,
      }).catch(blamePassword);
      if (!(await succeeds(logOut(client(relayUrl, trial.token))))) {
        await exclusively(() => leaveBehind(trial));
      }
    },
    turnOff: () =>
      exclusively(async () => {
        const { refreshToken } = signedIn();
        try {
          await orNotStored(keystore.write('refreshToken', refreshToken));
          await save({ biometrics: 'off' });
          await succeeds(biometrics.remove());
        } finally {
          if (record().biometrics === 'on') {
            await succeeds(keystore.remove('refreshToken'));
          }
          // Declining the offer opens the app even if nothing could be stored.
          move({ type: 'offerAnswered' });
        }
      }),
    async turnOn() {
      const { account, refreshToken } = signedIn();
      const { outcome } = await prompts.show(() =>
        biometrics.enrol(refreshToken, account.user.email, ENROL_PROMPT),
      );
      await exclusively(async () => {
        const current = tokens.held()?.refreshToken === refreshToken;
        if (outcome === 'released' && current) {
          await dropUngatedCopy();
          move({ type: 'offerAnswered' });
        } else {
          await succeeds(biometrics.remove());
          // With nothing left to offer, as when an authenticator proves to have no PRF, the app opens.
          if (!(await findBiometrics()) && record().biometrics !== 'on') {
            move({ type: 'offerAnswered' });
          }
        }
      });
      return outcome;
    },
  };
}
