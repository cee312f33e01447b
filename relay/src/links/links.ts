import type { Context } from '../context';
import type { Link } from './link';

import { logFault } from '../shared/failures';
import { inSlices } from '../shared/turns';

/** The links that this node holds, and what the store has yet to be told about them. */
export class Links {
  readonly #beating = new Set<Link>();
  readonly #context: Context;
  readonly #open = new Set<Link>();
  /** Links whose end the store refused to record, to be tried again. */
  readonly #unburied = new Set<Link>();
  #stopping = false;

  constructor(context: Context) {
    this.#context = context;
  }

  add(link: Link) {
    this.#open.add(link);
  }

  heartbeat(link: Link) {
    link.heard();
    if (link.online) {
      this.#beating.add(link);
    }
  }

  async remove(link: Link) {
    // A node that stops takes all of its panels offline together.
    if (this.#stopping) {
      return;
    }
    this.#open.delete(link);
    this.#beating.delete(link);
    this.#unburied.delete(link);
    try {
      await link.turns.take(() => link.closed());
    } catch (error) {
      this.#unburied.add(link);
      logFault(this.#context.log, error);
    }
  }

  /** Heartbeats are stored together once a second, since each alone would cost a sync. */
  async saveHeartbeats() {
    const beating = [...this.#beating];
    this.#beating.clear();
    await inSlices(beating, (link) => link.saveHeartbeat());
  }

  /** Takes silent panels offline. Gives the time at which the next could fall silent. */
  async watchSilence() {
    const { clock } = this.#context;
    const [now, monotonic] = [clock.now(), clock.monotonic()];
    const silent: Link[] = [];
    let soonest = Infinity;
    for (const link of this.#open) {
      const left = link.online ? link.silenceLeft(monotonic) : Infinity;
      if (left <= 0) {
        silent.push(link);
      } else {
        soonest = Math.min(soonest, left);
      }
    }
    await inSlices(silent, (link) =>
      link.turns.take(async () => {
        if (link.silenceLeft(clock.monotonic()) <= 0) {
          await link.panelGone();
        }
      }),
    );
    await inSlices([...this.#unburied], (link) => this.remove(link));
    return now + soonest;
  }

  beginStopping() {
    this.#stopping = true;
  }

  async finishStopping() {
    await Promise.all(
      [...this.#open].map((link) => link.turns.take(() => undefined)),
    );
    await this.saveHeartbeats();
  }
}
