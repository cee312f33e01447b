import type { DriverEvent } from '../../../panelDriver';
import type { StandInPanel } from '../../standIn';
import type { Quirks } from './quirks';

import { END_OF_TEXT, LogCode } from '../codec/log';
import { panelTime } from './tables';

const CAPACITY = 1000;

type Wording = [code: number, description: string];

/** Each code is from the right group. Which one a real panel uses, and its words, are unknown. */
function wordingsOf(event: DriverEvent, zoneName?: string): Wording[] {
  const { actor, text, type, zoneNumber, zoneState } = event;
  const ofZone = (what: string) => `Zone ${zoneNumber} ${what} ${zoneName}`;
  switch (type) {
    case 'alarm':
      return [
        [0, ofZone('Alarm')],
        [56, 'Alarm Active'],
        [57, 'Bells On'],
      ];
    case 'fault':
      return text.startsWith('Failed to set')
        ? [[LogCode.exitFailed, ofZone('Exit Failed')]]
        : [[30, ofZone('Fault')]];
    case 'power':
      return text.endsWith('restored')
        ? [[95, 'Mains Restored']]
        : [[94, 'Mains Fail']];
    case 'set':
      return [[78, `Set by ${actor?.name}`]];
    case 'tamper':
      return [[28, ofZone('Tamper')]];
    case 'unset':
      return text.includes(' reset ')
        ? [[154, 'Alarms Reset']]
        : [[79, `Unset by ${actor?.name}`]];
    default:
      return zoneState === 'omitted'
        ? [[LogCode.zoneOmitted, ofZone('Omitted')]]
        : [];
  }
}

/** The panel's event log, in its wire format. */
export class LogBook {
  /** Newest first. */
  private entries: { data: Buffer; visibleAt: number }[] = [];
  /** Reading the newest entry fixes the pages, so that they hold still as entries come in. */
  private pages: Buffer[] = [];

  constructor(
    private readonly standIn: StandInPanel,
    private readonly quirks: Quirks,
  ) {}

  add(code: number, description: string, areaName = ''): void {
    const now = this.standIn.clock.now();
    const stamp = panelTime(now, this.quirks).toFormat(
      'ccc dd/LL/yy - HH:mm.ss',
    );
    const data = Buffer.concat([
      Buffer.from(`${description} |${areaName} ${stamp}`, 'latin1'),
      Buffer.of(END_OF_TEXT, code),
    ]);
    const entry = { data, visibleAt: now + this.quirks.logLagMs };
    this.entries = [entry, ...this.entries].slice(0, CAPACITY);
  }

  addEvent(event: DriverEvent): void {
    const { areas, zones } = this.standIn.status;
    const area = areas.find(({ id }) => id === event.areaId);
    const zone = zones.find(({ number }) => number === event.zoneNumber);
    for (const [code, description] of wordingsOf(event, zone?.name)) {
      this.add(code, description, area?.name);
    }
  }

  read(position: number): Buffer {
    if (position === 1) {
      const now = this.standIn.clock.now();
      this.pages = this.entries
        .filter(({ visibleAt }) => visibleAt <= now)
        .map(({ data }) => data);
    }
    return this.pages[position - 1] ?? Buffer.from('No Event\r\0');
  }
}
