import type { SystemAlerts } from './types';

import { oneAtATime } from '@/utils/oneAtATime';

/** Runs the calls that change notifications one at a time, so that a withdrawal cannot overtake a showing. */
export function inTurn(system: SystemAlerts): SystemAlerts {
  const exclusively = oneAtATime();
  const queued =
    <Argument>(call: (argument: Argument) => Promise<void>) =>
    (argument: Argument) =>
      exclusively(() => call(argument));
  return {
    ...system,
    keepRunning: queued(system.keepRunning),
    show: queued(system.show),
    withdraw: queued(system.withdraw),
  };
}
