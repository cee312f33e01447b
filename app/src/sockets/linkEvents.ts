import type { LinkEvents, OnLinkEvent } from './types';

type Listener = (payload?: unknown) => void;

export function createLinkEvents() {
  const listeners = new Map<keyof LinkEvents, Set<Listener>>();

  const on: OnLinkEvent = (name, listener) => {
    const named = listeners.get(name) ?? new Set();
    listeners.set(name, named.add(listener as Listener));
    return () => named.delete(listener as Listener);
  };

  function emit<Name extends keyof LinkEvents>(
    name: Name,
    ...[payload]: Parameters<LinkEvents[Name]>
  ) {
    [...(listeners.get(name) ?? [])].forEach((listener) => listener(payload));
  }

  return { emit, on };
}
