import type { Cancel } from '@remote-alarm/protocol';

/** A value kept outside Redux, so that no action, cache or crash report can carry it. */
export interface Watched<Value> {
  get(): Value;
  subscribe(listener: () => void): Cancel;
}

export function createWatched<Value>(initial: Value) {
  const listeners = new Set<() => void>();
  let value = initial;
  return {
    get: () => value,
    set(next: Value) {
      if (next !== value) {
        value = next;
        listeners.forEach((listener) => listener());
      }
    },
    subscribe(listener: () => void): Cancel {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
