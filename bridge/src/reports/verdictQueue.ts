import type { Clock, Verdict } from '@remote-alarm/protocol';

import { COMMAND_TIMEOUT_MS, refusal } from '@remote-alarm/protocol';

/** A refusal can list every zone, so a report takes few enough to stay small. */
const VERDICTS_PER_REPORT = 20;

export interface Answer {
  /** Runs once the relay has stored the verdict and told the phone. */
  onStored?: () => void;
  verdict: Verdict;
}

export type QueuedVerdict = Answer & { givenAt: number; ref: string };

/** The verdicts that the relay has not confirmed. They outlast a lost link, unlike orders. */
export class VerdictQueue {
  private readonly waiting = new Set<QueuedVerdict>();

  constructor(private readonly clock: Clock) {}

  add(ref: string, answer: Answer) {
    this.waiting.add({ givenAt: this.clock.monotonic(), ref, ...answer });
  }

  /** An ack is held back until the status that it vouches for can go with it. */
  next({ withStatus }: { withStatus: boolean }) {
    const timedOutBefore = this.clock.monotonic() - COMMAND_TIMEOUT_MS;
    this.remove(
      [...this.waiting].filter((one) => one.givenAt < timedOutBefore),
    );
    return [...this.waiting]
      .filter(({ verdict }) => withStatus || verdict.status !== 'acked')
      .slice(0, VERDICTS_PER_REPORT);
  }

  remove(verdicts: readonly QueuedVerdict[]) {
    verdicts.forEach((verdict) => this.waiting.delete(verdict));
  }

  /** A keypad session ends with the link, so its opening can no longer be acked. */
  linkLost() {
    for (const queued of this.waiting) {
      if (queued.verdict.sessionId) {
        queued.verdict = refusal('panelOffline');
        queued.onStored = undefined;
      }
    }
  }
}
