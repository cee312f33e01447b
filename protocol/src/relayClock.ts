import type { Clock } from './clock';

/** A reading from a slower round trip than this could misplace a key's deadline. */
const MAX_ROUND_TRIP_MS = 2000;
/** A generous rate for two crystals to part at, so that a good old reading ages out. */
const DRIFT = 1 / 2000;

/** A clock whose `now()` is the relay's, whatever date this device is set to. */
export interface RelayClock extends Clock {
  /** Call after a sleep, during which the monotonic clock may have stood still. */
  distrust(): void;
  /** Takes the relay's time from a reply whose request left at monotonic `sentAt`. */
  observe(sentAt: number, relayTime: number): void;
  /** Whether `now()` is good enough to set or judge a deadline. */
  trusted(): boolean;
  /** How far `now()` may be out, either way, in milliseconds. */
  uncertainty(): number;
}

interface Reading {
  error: number;
  offset: number;
  takenAt: number;
}

export function createRelayClock(local: Clock): RelayClock {
  let reading: Reading | undefined;
  let trusted = false;

  const improves = (next: Reading) => {
    if (!reading || !trusted) {
      return true;
    }
    const error = reading.error + (next.takenAt - reading.takenAt) * DRIFT;
    const clockWasStepped =
      Math.abs(next.offset - reading.offset) > error + next.error;
    return clockWasStepped || next.error <= error;
  };

  return {
    after: (ms, run) => local.after(ms, run),
    distrust() {
      trusted = false;
    },
    monotonic: () => local.monotonic(),
    now: () =>
      reading ? Math.round(local.monotonic() + reading.offset) : local.now(),
    observe(sentAt, relayTime) {
      const takenAt = local.monotonic();
      const roundTrip = takenAt - sentAt;
      const error = roundTrip / 2;
      const next = { error, offset: relayTime + error - takenAt, takenAt };
      if (roundTrip <= MAX_ROUND_TRIP_MS && improves(next)) {
        reading = next;
        trusted = true;
      }
    },
    trusted: () => trusted,
    uncertainty: () => reading?.error ?? 0,
  };
}
