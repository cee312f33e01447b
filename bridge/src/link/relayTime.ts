import type { Clock, RelayClock } from '@remote-alarm/protocol';
import type { RelayLink } from './relayLink';

import { createRelayClock } from '@remote-alarm/protocol';

/** The date and the monotonic clock part by more than this only in a sleep or when the date is set. */
const JUMP_MS = 1000;

/** Keeps the relay's time, and judges deadlines by it. */
export class RelayTime {
  readonly clock: RelayClock;
  private localOrigin: number;
  private everTrusted = false;

  constructor(
    private readonly local: Clock,
    private readonly link: Pick<RelayLink, 'send'>,
    private readonly onReading: () => void,
  ) {
    this.clock = createRelayClock(local);
    this.localOrigin = originOf(local);
  }

  /** Forgets the reading in use, as after a new connection, and takes another. */
  restart() {
    this.clock.distrust();
    this.refresh();
  }

  refresh() {
    this.noticeJump();
    const sentAt = this.local.monotonic();
    this.link.send('time', (relayNow) => {
      this.clock.observe(sentAt, relayNow);
      this.everTrusted ||= this.clock.trusted();
      if (!this.clock.trusted()) {
        // Only a slow reply is rejected, so asking again at once paces itself.
        this.refresh();
      }
      this.onReading();
    });
  }

  trusted() {
    if (this.noticeJump()) {
      this.refresh();
    }
    return this.clock.trusted();
  }

  /** The earliest that the relay's clock can read now. */
  earliest() {
    return this.clock.now() - this.clock.uncertainty();
  }

  /** The latest that the relay's clock can read now. */
  latest() {
    return this.clock.now() + this.clock.uncertainty();
  }

  /** Whether the deadline is certain not to have passed. */
  isBefore(deadline: number) {
    return this.trusted() && this.latest() <= deadline;
  }

  /**
   * Until the relay has been heard, times come from a local date that may be far out, as on a
   * computer with no battery after a power cut. The result tells later by how much.
   */
  trackError(): (() => number) | undefined {
    if (this.everTrusted) {
      return undefined;
    }
    const assumed = originOf(this.clock);
    return () => Math.round(originOf(this.clock) - assumed);
  }

  private noticeJump() {
    const origin = originOf(this.local);
    const jumped = Math.abs(origin - this.localOrigin) > JUMP_MS;
    this.localOrigin = origin;
    if (jumped) {
      this.clock.distrust();
    }
    return jumped;
  }
}

const originOf = (clock: Clock) => clock.now() - clock.monotonic();
