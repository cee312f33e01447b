export type Cancel = () => void;

/** Every rule about time reads one of these, so that tests never wait. */
export interface Clock {
  after(ms: number, run: () => void): Cancel;
  /** Milliseconds from an arbitrary origin, unmoved by changes to the date. */
  monotonic(): number;
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export const systemClock: Clock = {
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  monotonic: () => performance.now(),
  now: () => Date.now(),
};

/** Runs every `ms` until cancelled. */
export function every(clock: Clock, ms: number, run: () => void): Cancel {
  const tick = () => {
    cancel = clock.after(ms, tick);
    run();
  };
  let cancel = clock.after(ms, tick);
  return () => cancel();
}

export const toIso = (epochMs: number) => new Date(epochMs).toISOString();
