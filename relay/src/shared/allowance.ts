const BURST_SECONDS = 4;

/** A token bucket for one socket. It holds four seconds' worth, for what a stalled link bunches. */
export class Allowance {
  readonly #perSecond: number;
  #spent = 0;
  #spentAt = 0;

  constructor(perSecond: number) {
    this.#perSecond = perSecond;
  }

  take(monotonic: number, cost = 1) {
    const earned = ((monotonic - this.#spentAt) * this.#perSecond) / 1000;
    this.#spent = Math.max(0, this.#spent - earned);
    this.#spentAt = monotonic;
    if (this.#spent + cost > this.#perSecond * BURST_SECONDS) {
      return false;
    }
    this.#spent += cost;
    return true;
  }
}
