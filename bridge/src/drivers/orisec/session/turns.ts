/** Runs one job at a time: the lowest rank first, then in order of arrival. */
export class Turns {
  private busy = false;
  private readonly waiting: { begin: () => void; rank: number }[] = [];

  /** The rank of the job that is next, or Infinity when none waits. */
  get nextRank(): number {
    return this.waiting[0]?.rank ?? Infinity;
  }

  async take<Result>(job: () => Promise<Result>, rank = 0): Promise<Result> {
    if (this.busy) {
      await new Promise<void>((begin) => {
        this.waiting.push({ begin, rank });
        this.waiting.sort((a, b) => a.rank - b.rank);
      });
    }
    this.busy = true;
    try {
      return await job();
    } finally {
      const next = this.waiting.shift();
      this.busy = next !== undefined;
      next?.begin();
    }
  }
}
