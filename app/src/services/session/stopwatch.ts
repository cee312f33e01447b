import type { Clock } from '@remote-alarm/protocol';

import { thisDevice } from './device';

/** Gives the milliseconds since it was started. */
export type Stopwatch = () => number;

/** Counts through sleep. Changing the date, either way, can only make it read more. */
export function startStopwatch(clock: Clock): Stopwatch {
  const date = clock.now();
  const monotonic = clock.monotonic();
  const uptime = thisDevice.uptimeMs();
  return () =>
    Math.max(
      clock.monotonic() - monotonic,
      thisDevice.uptimeMs() - uptime,
      Math.abs(clock.now() - date),
    );
}
