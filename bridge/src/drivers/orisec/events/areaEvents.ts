import type { RememberedArea } from '../memory';
import type { Layout } from '../panel/layout';
import type { Reading } from '../panel/mirror';
import type { Parts } from '../parts';
import type { Change } from './areaChanges';

import { toIso } from '@remote-alarm/protocol';

import { ignoreLinkFault } from '../session/faults';
import { areaChanges } from './areaChanges';
import { LogReader } from './logReader';
import { reconcile } from './reconcile';

/**
 * Alarms, faults, sets and unsets. Each pass stores its events with the flags and the place in
 * the log that they lead up to, so that a restart neither loses nor repeats any.
 */
export class AreaEvents {
  private areas?: RememberedArea[];
  private changes: Change[] = [];
  private due = false;
  private layout?: Layout;
  private readonly logReader: LogReader;
  private regainedAt?: number;
  private running = false;
  private watched = false;

  constructor(
    private readonly parts: Parts,
    timeZone: string,
  ) {
    this.areas = parts.memory.state.areas;
    this.logReader = new LogReader(parts, timeZone);
  }

  lostContact(): void {
    this.watched = false;
  }

  /** Returns what the reading shows to have changed. */
  observe(reading: Reading): readonly Change[] {
    const { causes, clock } = this.parts;
    const { areas, changes } = areaChanges(this.areas, reading, {
      at: toIso(clock.now()),
      causes,
      watched: this.watched,
    });
    this.areas = areas;
    this.layout = reading.layout;
    this.regainedAt = this.watched ? this.regainedAt : clock.now();
    this.watched = true;
    this.changes.push(...changes);
    if (changes.length > 0) {
      this.readLog();
    }
    return changes;
  }

  /** Polling goes on meanwhile, however much there is to read. */
  readLog(): void {
    this.due = true;
    if (!this.running) {
      this.parts.inBackground(this.drain());
    }
  }

  private async drain(): Promise<void> {
    this.running = true;
    try {
      while (this.due && this.layout) {
        this.due = false;
        await this.pass(this.layout);
      }
    } finally {
      this.running = false;
    }
  }

  private async pass(layout: Layout): Promise<void> {
    const { memory, session } = this.parts;
    // Taken before the log is read, so that the log is at least as new as these.
    const { areas, changes, regainedAt } = this;
    this.changes = [];
    const { cursor, told } = memory.state;
    const news = await this.logReader.since(cursor).catch(ignoreLinkFault);
    if (session.closed) {
      return;
    }
    if (news && this.regainedAt === regainedAt) {
      this.regainedAt = undefined;
    }
    const entries = news?.entries;
    const result = reconcile({ changes, entries, layout, regainedAt, told });
    await memory.save(
      { areas, cursor: news?.cursor ?? cursor, told: result.told },
      result.events,
    );
  }
}
