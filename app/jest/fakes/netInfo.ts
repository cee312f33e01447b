import { useSyncExternalStore } from 'react';

const stateOf = (connected: boolean) => ({
  details: null,
  isConnected: connected,
  isInternetReachable: connected,
  type: connected ? 'wifi' : 'none',
});

const listeners = new Set<(state: object) => void>();
let state = stateOf(true);

export const network = {
  /** What the app last passed to `NetInfo.configure`. */
  configuration: undefined,
  reset() {
    listeners.clear();
    network.configuration = undefined;
    state = stateOf(true);
  },
  /** Changes only what the phone reports; it cuts no connection. */
  setConnected(connected: boolean) {
    state = stateOf(connected);
    [...listeners].forEach((listener) => listener(state));
  },
};

export function addEventListener(listener) {
  listeners.add(listener);
  queueMicrotask(() => listeners.has(listener) && listener(state));
  return () => void listeners.delete(listener);
}

/** Like the real one, it drops the listeners that were added before it. */
export function configure(configuration) {
  network.configuration = configuration;
  listeners.clear();
}

export const fetch = async () => state;
export const refresh = fetch;
export const useNetInfo = () =>
  useSyncExternalStore(addEventListener, () => state);

export default { addEventListener, configure, fetch, refresh, useNetInfo };
