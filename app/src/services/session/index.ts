import type { Cancel, Failure } from '@remote-alarm/protocol';
import type { SessionNeeds } from './context';
import type { Session } from './types';

import { endsSignIn } from '@/data/failures';
import { siteRemoved } from '@/store/accountEvents';
import { linkChanged } from '@/store/reducers/connection';

import { createAlertsToken } from './alertsToken';
import { createAuthorisedClient } from './authorisedClient';
import { createContext, succeeds } from './context';
import { thisDevice } from './device';
import { createEndings } from './endings';
import { endLeftBehind } from './leftBehind';
import { createLockSettings } from './lockSettings';
import { createPasswordSignIn } from './passwordSignIn';
import { isInFront, watchPresence } from './presence';
import { createPrompts } from './prompts';
import { createSavedCodes } from './savedCodes';
import { createSignOut } from './signOut';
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
  const { codes, dropSite, upgradeCodes } = createSavedCodes(
    context,
    tokens,
    prompts,
  );
  const { signOut, stopRetrying } = createSignOut(context, tokens, endings);

  let markLoaded: () => void;
  const loaded = new Promise<void>((resolve) => (markLoaded = resolve));

  // News of an earlier sign-in's end must not cost the one that has replaced it.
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

  async function onOtherTabStored() {
    if (await exclusively(endings.followOtherTab)) {
      arrived();
    }
  }

  /** Both need the relay, and are tried again at the next connection. */
  const tidyUp = () =>
    Promise.allSettled([upgradeCodes(), endLeftBehind(context, http)]);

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
    signOut,
    start() {
      const stops: (Cancel | undefined)[] = [
        listen({
          actionCreator: siteRemoved,
          effect: ({ payload }) => void succeeds(dropSite(payload.siteId)),
        }),
        listen({
          actionCreator: linkChanged,
          effect: ({ payload }) => void (payload === 'live' && tidyUp()),
        }),
        stopRetrying,
        tokens.drop,
      ];
      let stopped = false;
      void exclusively(endings.load).then(() => {
        markLoaded();
        if (!stopped) {
          stops.push(
            watchPresence(context, prompts, { arrived, stayedAway }),
            thisDevice.otherTabs?.hear(onOtherTabStored),
          );
          arrived();
        }
      });
      return () => {
        stopped = true;
        stops.forEach((stop) => stop?.());
      };
    },
    token: tokens.current,
    unlock,
  };
}
