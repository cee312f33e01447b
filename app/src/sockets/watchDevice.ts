import type { Cancel } from '@remote-alarm/protocol';
import type { AppStore } from '@/store';

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { foregroundChanged, networkChanged } from '@/store/reducers/connection';

interface Reactions {
  networkLost(): void;
  /** The app resumed or the phone joined a network, so a socket may be dead without knowing. */
  socketInDoubt(): void;
}

/** Keeps the store told of the phone's network and of whether the app is in front. */
export function watchDevice(store: AppStore, reactions: Reactions): Cancel {
  // By default NetInfo probes a Google address. The relay link is the only probe that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let networkType: string | undefined;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, type }) => {
    const connected = isConnected !== false;
    const flipped = connected !== store.getState().connection.network;
    const switched = networkType !== undefined && type !== networkType;
    networkType = type;
    store.dispatch(networkChanged(connected));
    if (connected && (flipped || switched)) {
      reactions.socketInDoubt();
    } else if (flipped) {
      reactions.networkLost();
    }
  });

  store.dispatch(foregroundChanged(AppState.currentState !== 'background'));
  const appState = AppState.addEventListener('change', (status) => {
    if (status === 'background') {
      store.dispatch(foregroundChanged(false));
    } else if (status === 'active' && !store.getState().connection.foreground) {
      reactions.socketInDoubt();
      store.dispatch(foregroundChanged(true));
    }
  });

  return () => {
    stopNetInfo();
    appState.remove();
  };
}
