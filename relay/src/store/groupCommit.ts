import type { Job, Lane, Sql } from './store';

import { setImmediate, setTimeout } from 'node:timers/promises';

import { LOCK_PATIENCE_MS } from './store';

/** The least time that a group may spend on jobs before it commits. */
const GROUP_MS = 1;
const LOCK_RETRY_MS = 10;

export interface SingleWriter extends Sql {
  exec(text: string): void;
  inTransaction(): boolean;
  isLockedOut(error: unknown): boolean;
}

interface Waiting {
  job: Job<unknown>;
  queuedAt: number;
  reject(error: unknown): void;
  resolve(result: unknown): void;
}

/**
 * Shares one sync among the jobs that wait in a lane. The lanes take turns and a group is
 * short, so an urgent job waits for at most one group of the others, which never starve.
 * These times measure the disk, not a rule of the product, so they are not the injected clock's.
 */
export class GroupCommit {
  readonly #db: SingleWriter;
  #draining: Promise<void> | undefined;
  readonly #lanes: Record<Lane, Waiting[]> = { ordinary: [], urgent: [] };
  #lastSyncMs = 0;

  constructor(db: SingleWriter) {
    this.#db = db;
  }

  async idle() {
    await this.#draining;
  }

  write<Result>(lane: Lane, job: Job<Result>) {
    return new Promise<Result>((resolve, reject) => {
      const queuedAt = performance.now();
      this.#lanes[lane].push({ job, queuedAt, reject, resolve });
      this.#draining ??= this.#drain();
    });
  }

  async #drain() {
    const { ordinary, urgent } = this.#lanes;
    let last = ordinary;
    // An idle store starts at once, but never inside its caller's step.
    await Promise.resolve();
    while (urgent.length + ordinary.length > 0) {
      const ordinaryIsOwed = last === urgent && ordinary.length > 0;
      last = urgent.length > 0 && !ordinaryIsOwed ? urgent : ordinary;
      try {
        this.#db.exec('begin immediate');
      } catch (error) {
        await this.#waitForLock(error);
        continue;
      }
      await this.#commitGroup(last);
      // Sockets are read between groups: that is how a group forms and how a command gets in.
      await setImmediate();
    }
    this.#draining = undefined;
  }

  /** Waiting here, not inside SQLite, keeps reads and keypads going meanwhile. */
  async #waitForLock(error: unknown) {
    const patience = this.#db.isLockedOut(error) ? LOCK_PATIENCE_MS : 0;
    const tooOld = performance.now() - patience;
    for (const lane of Object.values(this.#lanes)) {
      while (lane[0] && lane[0].queuedAt <= tooOld) {
        lane.shift()?.reject(error);
      }
    }
    await setTimeout(LOCK_RETRY_MS);
  }

  async #commitGroup(lane: Waiting[]) {
    const group: Waiting[] = [];
    const answers: (() => void)[] = [];
    const endsAt = performance.now() + Math.max(GROUP_MS, 2 * this.#lastSyncMs);
    try {
      for (let next = lane.shift(); next; next = lane.shift()) {
        group.push(next);
        const alone = group.length === 1 && lane.length === 0;
        answers.push(await (alone ? this.#run(next) : this.#runApart(next)));
        if (performance.now() > endsAt) {
          break;
        }
      }
      const syncedFrom = performance.now();
      this.#db.exec('commit');
      this.#lastSyncMs = Math.min(performance.now() - syncedFrom, 10);
      answers.forEach((answer) => answer());
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
      if (this.#db.inTransaction()) {
        this.#db.exec('rollback');
      }
    }
  }

  async #run({ job, resolve }: Waiting) {
    const result = await job(this.#db);
    return () => resolve(result);
  }

  /** A job that throws is undone alone, unless SQLite has dropped the whole transaction. */
  async #runApart(waiting: Waiting) {
    this.#db.exec('savepoint job');
    const answer = await this.#run(waiting).catch((error: unknown) => {
      if (!this.#db.inTransaction()) {
        throw error;
      }
      this.#db.exec('rollback to job');
      return () => waiting.reject(error);
    });
    this.#db.exec('release job');
    return answer;
  }
}
