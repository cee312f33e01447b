import type { Cancel } from '@remote-alarm/protocol';
import type { RootState } from '@/store';
import type { AlertsDeps } from './types';

import { toIso } from '@remote-alarm/protocol';

import { follow } from '@/store/follow';
import { selectDelivery } from '@/store/reducers/inbox';
import { selectSignInId } from '@/store/reducers/session';

const selectInFront = ({ connection }: RootState) => connection.foreground;

function selectStatusLine(state: RootState) {
  const { alerting, alertsLineDown } = selectDelivery(state);
  if (!selectSignInId(state) || alerting?.permission !== 'granted') {
    return undefined;
  }
  const { link, network } = state.connection;
  return alertsLineDown || link === 'down' || !network
    ? 'Not connected, so alerts cannot arrive'
    : 'Listening for alerts';
}

/** Keeps the app running for alerts where the device can, and says when they cannot arrive. */
export function watchInBackground(deps: AlertsDeps): Cancel {
  const { clock, push, store, system } = deps;
  const keepRunning = () =>
    // Android may refuse a start from the background. The next time in front mends that.
    system
      .keepRunning(selectStatusLine(store.getState()))
      .catch(() => undefined);

  function onSignInChanged(signIn?: string, before?: string) {
    if (before && !signIn && !selectInFront(store.getState())) {
      system
        .show({
          at: toIso(clock.now()),
          body: 'This device was signed out. Sign in to get alerts again.',
          severity: 'warning',
          title: 'Alerts have stopped',
        })
        .catch(() => undefined);
    }
  }

  const stops = [
    follow(store, selectStatusLine, keepRunning),
    follow(store, selectSignInId, onSignInChanged),
    // The user may have been to the phone's settings.
    follow(store, selectInFront, () => push.checkAlerting().then(keepRunning)),
  ];
  return () => stops.forEach((stop) => stop());
}
