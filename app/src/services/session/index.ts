import type { Cancel, Failure } from '@remote-alarm/protocol';
import type { SessionNeeds } from './context';
import type { Session } from './types';

import { endsSignIn } from '@/data/failures';
import { siteRemoved } from '@/store/accountEvents';

import { createAlertsToken } from './alertsToken';
import { createAuthorisedClient } from './authorisedClient';
import { createContext, succeeds } from './context';
import { createEndings } from './endings';
import { createLockSettings } from './lockSettings';
import { createPasswordSignIn } from './passwordSignIn';
import { isInFront, watchPresence } from './presence';
import { createPrompts } from './prompts';
import { createSavedCodes } from './savedCodes';
import { createTokens } from './tokens';
import { createUnlock } from './unlock';

export function createSession(needs: SessionNeeds): Session {
  const context = createContext(needs);
  const { exclusively, findBiometrics, gate, listen, move, record } = context;
  const tokens = createTokens(context, endUnlessReplaced);
  const prompts = createPrompts(context);
  const endings = createEndings(context, tokens);
  const http = createAuthorisedClient(context, tokens);
  const alertsToken = createAlertsToken(context, http);
  const signInByPassword = createPasswordSignIn(context, tokens, endings);
  const unlock = createUnlock(context, tokens, prompts, endings);
  const { codes, dropSite } = createSavedCodes(context, prompts);

  let markLoaded: () => void;
  const loaded = new Promise<void>((resolve) => (markLoaded = resolve));

  // A password sign-in ends the one that it replaces, which must not cost the new one.
  function endUnlessReplaced(failure: Failure) {
    const { account } = record();
    void exclusively(async () => {
      if (record().account === account) {
        await endings.end(failure);
        // It may have taken up another tab's sign-in instead.
        arrived();
      }
    });
  }

  function arrived() {
    void findBiometrics();
    tokens.renewIfDue();
    if (gate().phase === 'locked' && isInFront()) {
      void unlock();
    }
  }

  function stayedAway() {
    if (record().biometrics === 'on') {
      tokens.drop();
      move({ type: 'stayedAway' });
    }
  }

  return {
    alertsToken: () => loaded.then(alertsToken),
    choosePassword: () => move({ type: 'passwordChosen' }),
    codes,
    http,
    lock: createLockSettings(context, tokens, prompts),
    rejected(failure) {
      if (endsSignIn(failure)) {
        endUnlessReplaced(failure);
      } else if (failure.error === 'sessionExpired') {
        tokens.distrust();
      }
    },
    async signIn(details) {
      await loaded;
      const notice = await exclusively(() => signInByPassword(details));
      prompts.noteProof();
      await alertsToken();
      return notice;
    },
    async signOut() {
      const held = tokens.held();
      await exclusively(() => endings.wipe());
      if (held) {
        await succeeds(endings.revoke(held));
      }
    },
    start() {
      const stops: Cancel[] = [
        listen({
          actionCreator: siteRemoved,
          effect: ({ payload }) => void succeeds(dropSite(payload.siteId)),
        }),
        tokens.drop,
      ];
      let stopped = false;
      void exclusively(endings.load).then(() => {
        markLoaded();
        if (!stopped) {
          stops.push(watchPresence(context, prompts, { arrived, stayedAway }));
          arrived();
        }
      });
      return () => {
        stopped = true;
        stops.forEach((stop) => stop());
      };
    },
    token: tokens.current,
    unlock,
  };
}
