import type { KeypadClosed, KeyPress } from '@remote-alarm/protocol';
import type { RelayTime } from '../link/relayTime';

import { KEY_DEADLINE_MS } from '@remote-alarm/protocol';

/** How far a phone's idea of the relay's time may run ahead. */
const PHONE_CLOCK_ERROR_MS = 1000;

export type Ending = Omit<KeypadClosed, 'sessionId'>;

/** Admits the keys of one session only as an unbroken, timely run from 1. */
export class KeySequence {
  private admitted = 0;
  private broken = false;
  private burst = { count: 0, startedAt: -Infinity };

  constructor(
    private readonly time: RelayTime,
    private readonly burstLimit: number,
  ) {}

  judge(press: KeyPress): 'drop' | 'press' | Ending {
    if (this.broken || press.seq <= this.admitted) {
      return 'drop';
    }
    const ending = this.faultOf(press);
    this.broken = ending !== undefined;
    this.admitted = press.seq;
    return ending ?? 'press';
  }

  private faultOf({ notAfter, seq }: KeyPress): Ending | undefined {
    const deadline = Date.parse(notAfter);
    if (seq !== this.admitted + 1) {
      return { reason: 'keyLost' };
    }
    if (!this.time.isBefore(deadline)) {
      return { reason: 'keyLate' };
    }
    if (
      deadline >
      this.time.latest() + KEY_DEADLINE_MS + PHONE_CLOCK_ERROR_MS
    ) {
      return {
        message: 'A key’s deadline was too far ahead',
        reason: 'keyLate',
      };
    }
    return this.isFlood()
      ? { message: 'Keys arrived too fast', reason: 'keyLost' }
      : undefined;
  }

  private isFlood() {
    const now = this.time.clock.monotonic();
    if (now - this.burst.startedAt >= KEY_DEADLINE_MS) {
      this.burst = { count: 0, startedAt: now };
    }
    this.burst.count += 1;
    return this.burst.count > this.burstLimit;
  }
}
