import type { Cancel } from '@remote-alarm/protocol';
import type { Context } from '../context';

import { logFault } from '../shared/failures';

/** `horizon` is the time of its next regular run. It may give an earlier time to run at. */
type Chore = (horizon: number) => Promise<number | undefined> | Promise<void>;

/** Work that repeats. A chore never overlaps itself, and one that fails is run again. */
export class Chores {
  stopped = false;
  readonly #context: Context;
  readonly #running = new Set<Promise<void>>();
  readonly #timers = new Map<Chore, Cancel>();

  constructor(context: Context) {
    this.#context = context;
  }

  every(periodMs: number, chore: Chore, firstAfterMs = periodMs) {
    const { clock, log } = this.#context;
    const schedule = (waitMs: number) => {
      const start = () => {
        const running = run().finally(() => this.#running.delete(running));
        this.#running.add(running);
      };
      if (this.stopped) {
        return;
      }
      if (waitMs > 0) {
        this.#timers.set(chore, clock.after(waitMs, start));
      } else {
        start();
      }
    };
    const run = async () => {
      const [startedAt, began] = [clock.now(), clock.monotonic()];
      const horizon = startedAt + periodMs;
      const wanted = await chore(horizon).catch((error: unknown) =>
        logFault(log, error),
      );
      const nextAt = Math.min(wanted ?? horizon, horizon);
      schedule(nextAt - startedAt - (clock.monotonic() - began));
    };
    schedule(firstAfterMs);
  }

  async stop() {
    this.stopped = true;
    this.#timers.forEach((cancel) => cancel());
    await Promise.all(this.#running);
  }
}
