import type { Reading } from '@/services/biometrics/types';
import type { Context } from './context';
import type { Stopwatch } from './stopwatch';

import { startStopwatch } from './stopwatch';

/** How long a glance or a password vouches for the person, unless they leave the app. */
const FRESH_MS = 30_000;

/** Knows whether the system's prompt is on screen, and when the owner last proved to be here. */
export function createPrompts({ clock }: Context) {
  const closeListeners = new Set<(released: boolean) => void>();
  let open: Promise<Reading> | undefined;
  let sinceProof: Stopwatch | undefined;

  function noteProof() {
    sinceProof = startStopwatch(clock);
  }

  async function watch(prompt: Promise<Reading>) {
    const reading = await prompt.catch((): Reading => ({ outcome: 'broken' }));
    const released = reading.outcome === 'released';
    open = undefined;
    if (released) {
      noteProof();
    }
    closeListeners.forEach((listener) => listener(released));
    return reading;
  }

  return {
    forgetProof() {
      sinceProof = undefined;
    },
    hasFreshProof: () => (sinceProof?.() ?? Infinity) < FRESH_MS,
    isOpen: () => open !== undefined,
    noteProof,
    onClose(listener: (released: boolean) => void) {
      closeListeners.add(listener);
      return () => void closeListeners.delete(listener);
    },
    /** Asking while a prompt is open shares its answer. */
    show: (prompt: () => Promise<Reading>) => (open ??= watch(prompt())),
  };
}

export type Prompts = ReturnType<typeof createPrompts>;
