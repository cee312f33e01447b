import type { SystemAlerts } from './types';

/** Runs the calls that change notifications one at a time, so that a withdrawal cannot overtake a showing. */
export function inTurn(system: SystemAlerts): SystemAlerts {
  let last: Promise<unknown> = Promise.resolve();
  const queued =
    <Argument>(call: (argument: Argument) => Promise<void>) =>
    (argument: Argument) => {
      const result = last.then(() => call(argument));
      last = result.catch(() => undefined);
      return result;
    };
  return {
    ...system,
    keepRunning: queued(system.keepRunning),
    show: queued(system.show),
    withdraw: queued(system.withdraw),
  };
}
