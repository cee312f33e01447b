import type { Cancel } from '@remote-alarm/protocol';
import type { DriverTools } from '../../../panelDriver';
import type { Session } from '../session/session';
import type { Layout } from './layout';
import type { Mirror } from './mirror';

import { Id } from '../codec/ids';
import { LinkFault } from '../session/faults';
import { onceMoreIfLost, Rank } from '../session/session';
import { readLayout } from './layout';

const POLL_PERIOD_MS = 2000;
const LEAST_REST_MS = 200;
const LINK_DOWN_MS = 10_000;
const BACKOFF_MS = { first: 1000, longest: 30_000 };
const OMIT_RULES_EVERY_POLLS = 30;
/** Hourly, for changes made at the keypad, which do not break the link. */
const LAYOUT_EVERY_POLLS = 1800;

export interface MonitorListener {
  gone(): void;
  /** A whole poll has been taken in. Polls alternate between activation counts and the log. */
  polled(due: { counted: boolean; log: boolean }): void;
}

/** Makes contact, polls, and tells when the panel has gone. */
export class Monitor {
  private cancelWatchdog?: Cancel;
  private layout?: Layout;
  private layoutRetryPolls = 1;
  private nextLayout?: Layout;
  private pollsToLayout = LAYOUT_EVERY_POLLS;

  constructor(
    private readonly session: Session,
    private readonly mirror: Mirror,
    private readonly listener: MonitorListener,
    private readonly tools: DriverTools,
  ) {}

  /** Resolves once the session has closed, or the standing code has been rejected. */
  async run(): Promise<void> {
    let backoff = BACKOFF_MS.first;
    while (this.wanted()) {
      if (await this.connect()) {
        backoff = BACKOFF_MS.first;
        await this.watch();
      }
      this.drop();
      await this.session.sleep(this.wanted() ? backoff : 0);
      backoff = Math.min(backoff * 2, BACKOFF_MS.longest);
    }
    if (this.session.rejection) {
      this.tools.log.error(
        `${this.session.rejection.message}. It will not be tried again: correct REMOTE_ALARM_PANEL_CODE and restart the bridge`,
      );
    }
  }

  private async connect(): Promise<boolean> {
    try {
      const greeting = await this.session.greet();
      this.layout = await readLayout(this.session, greeting);
      this.layoutRetryPolls = 1;
      this.planRefresh(this.layout);
      await this.poll(0);
      const { firmware, model } = greeting;
      this.tools.log.info({ firmware, model }, 'The panel is answering');
      return true;
    } catch (error) {
      this.report('warn', error);
      return false;
    }
  }

  private drop(): void {
    this.cancelWatchdog?.();
    this.mirror.forget();
    this.nextLayout = undefined;
    if (this.layout) {
      this.layout = undefined;
      this.listener.gone();
    }
  }

  /** A lost datagram must not cost the outputs for an hour, so a gap is asked about again soon. */
  private planRefresh(latest: Layout | undefined): void {
    const whole = latest?.incomplete === false;
    this.layoutRetryPolls = whole
      ? 1
      : Math.min(this.layoutRetryPolls * 2, LAYOUT_EVERY_POLLS);
    this.pollsToLayout = whole ? LAYOUT_EVERY_POLLS : this.layoutRetryPolls;
  }

  private async poll(number: number): Promise<void> {
    const changed = number === 0 || this.nextLayout !== undefined;
    const layout = this.nextLayout ?? this.layout;
    if (layout && changed) {
      this.mirror.adopt(layout);
    }
    const counted = number % 2 === 1 && layout?.countsActivations === true;
    const frames = this.mirror.statusFrames(
      ...(changed || number % OMIT_RULES_EVERY_POLLS === 0
        ? [Id.omitRules]
        : []),
      ...(counted ? [Id.activations] : []),
    );
    for (const frame of frames) {
      await onceMoreIfLost(() =>
        this.session.turn(Rank.poll, (link) => this.mirror.update(link, frame)),
      );
    }
    if (layout === this.nextLayout) {
      this.layout = layout;
      this.nextLayout = undefined;
    }

    // Only a whole poll counts as an answer, or part of the state could be old for ever.
    this.cancelWatchdog?.();
    this.cancelWatchdog = this.tools.clock.after(LINK_DOWN_MS, () => {
      this.tools.log.warn('The panel has stopped answering');
      this.drop();
    });
    this.listener.polled({ counted, log: number % 2 === 0 });
  }

  private async refreshLayout(current: Layout): Promise<void> {
    const greeting = this.session.greeting ?? current.greeting;
    const next = await readLayout(this.session, greeting, current).catch(
      (error: unknown) => void this.report('debug', error),
    );
    const stillWanted = this.layout === current ? next : undefined;
    this.nextLayout = stillWanted ?? this.nextLayout;
    this.planRefresh(stillWanted);
  }

  private report(level: 'debug' | 'warn', error: unknown): void {
    if (!(error instanceof LinkFault)) {
      this.tools.log.error({ err: error }, 'The Orisec driver failed');
    } else if (this.wanted()) {
      this.tools.log[level](error.message);
    }
  }

  private wanted(): boolean {
    return !this.session.closed && !this.session.rejection;
  }

  private async watch(): Promise<void> {
    const { clock } = this.tools;
    let startedAt = clock.monotonic();
    for (let number = 1; this.layout && this.wanted(); number += 1) {
      const rest = startedAt + POLL_PERIOD_MS - clock.monotonic();
      await this.session.sleep(Math.max(rest, LEAST_REST_MS));
      startedAt = clock.monotonic();
      await this.poll(number).catch((error: unknown) =>
        this.report('debug', error),
      );
      this.pollsToLayout -= 1;
      if (this.layout && this.pollsToLayout === 0) {
        void this.refreshLayout(this.layout);
      }
    }
  }
}
