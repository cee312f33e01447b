import type {
  PanelFogUnit,
  PanelStatus,
  ZoneState,
} from '@remote-alarm/protocol';
import type { DriverEvent } from '../../../panelDriver';
import type { LiveZone } from '../codec/zones';
import type { FogWiring } from '../fog/wiring';
import type { Reading } from '../panel/mirror';
import type { Parts } from '../parts';

import { toIso } from '@remote-alarm/protocol';

import { byWhom, namesOf, zoneLabel } from '../../eventWording';
import { activeState, isDisturbed, zoneState } from '../codec/zones';
import { shownZones } from '../panel/status';

type Happening = Omit<DriverEvent, 'at'>;

function fogTrouble({ canister, status }: PanelFogUnit): string | undefined {
  if (status === 'fault') {
    return 'has a fault';
  }
  return canister === 'low' || canister === 'missing'
    ? `canister ${canister}`
    : undefined;
}

/** Changes of zones, outputs and fog units, which only polling shows. */
export class ItemEvents {
  readonly lastActivity = new Map<number, string>();
  private readonly counts = new Map<number, number | undefined>();
  private fog: readonly PanelFogUnit[] = [];
  private previous?: Reading;
  /** The zones seen active since their counts were last read. */
  private readonly stirred = new Set<number>();

  constructor(
    private readonly parts: Parts,
    private readonly fogUnits: readonly FogWiring[],
  ) {}

  lostContact(): void {
    this.counts.clear();
  }

  observe(reading: Reading): void {
    const before = this.previous ?? reading;
    this.previous = reading;
    const states = new Map(
      before.zones.map((zone) => [zone.number, zoneState(zone)]),
    );
    const zones = shownZones(reading);
    zones.filter(isDisturbed).forEach(({ number }) => this.stirred.add(number));

    this.tell([
      ...zones
        .filter(
          (zone) =>
            (states.get(zone.number) ?? zoneState(zone)) !== zoneState(zone),
        )
        .map((zone) => this.zoneEvent(zone, zoneState(zone), reading)),
      ...reading.outputs
        .filter(({ number, on }) =>
          before.outputs.some((was) => was.number === number && was.on !== on),
        )
        .flatMap((output) => this.outputEvents(output)),
    ]);
  }

  /** A rise in a zone's count that no poll saw is a pulse shorter than the poll period. */
  observeCounts(reading: Reading): void {
    const pulses = shownZones(reading).flatMap((zone) => {
      const count = this.parts.mirror.activations(zone.number);
      const rose = (count ?? 0) > (this.counts.get(zone.number) ?? Infinity);
      this.counts.set(zone.number, count);
      return rose &&
        !this.stirred.has(zone.number) &&
        zoneState(zone) === 'closed'
        ? [activeState(zone), 'closed' as const].map((state) =>
            this.zoneEvent(zone, state, reading),
          )
        : [];
    });
    this.stirred.clear();
    reading.zones
      .filter(isDisturbed)
      .forEach(({ number }) => this.stirred.add(number));
    this.tell(pulses);
  }

  observeFog({ fogUnits }: PanelStatus): void {
    const troubled = fogUnits.filter((unit) => {
      const was = this.fog.find(({ id }) => id === unit.id) ?? unit;
      return fogTrouble(unit) && fogTrouble(unit) !== fogTrouble(was);
    });
    this.fog = fogUnits;
    this.tell(
      troubled.map((unit) => ({
        text: `${unit.name} ${fogTrouble(unit)}`,
        type: 'fog',
      })),
    );
  }

  private outputEvents({
    name,
    number,
    on,
  }: Reading['outputs'][number]): Happening[] {
    const actor = this.parts.causes.take(on ? 'switchOn' : 'switchOff', number);
    const event = (type: 'fog' | 'output', what: string) => [
      { actor, text: actor ? `${what} ${byWhom(actor)}` : what, type },
    ];
    const fired = this.fogUnits.find(({ fireOutput }) => fireOutput === number);
    if (fired) {
      return on
        ? event('fog', `${fired.name} ${actor ? 'test fired' : 'fired'}`)
        : [];
    }
    const enabled = this.fogUnits.find(
      ({ enableOutput }) => enableOutput === number,
    );
    return enabled
      ? event('fog', `${enabled.name} ${on ? 'enabled' : 'disabled'}`)
      : event('output', `${name} switched ${on ? 'on' : 'off'}`);
  }

  private tell(happenings: readonly Happening[]): void {
    const { clock, inBackground, record } = this.parts;
    const at = toIso(clock.now());
    for (const { zoneNumber } of happenings) {
      if (zoneNumber) {
        this.lastActivity.set(zoneNumber, at);
      }
    }
    if (happenings.length > 0) {
      inBackground(
        record(happenings.map((happening) => ({ ...happening, at }))),
      );
    }
  }

  private zoneEvent(
    zone: LiveZone,
    state: ZoneState,
    reading: Reading,
  ): Happening {
    const areas = reading.areas.filter(({ id }) => zone.areaIds.includes(id));
    const place = areas.length > 0 ? ` in ${namesOf(areas)}` : '';
    return {
      areaId: areas[0]?.id,
      text: `${zoneLabel(zone)} ${state}${place}`,
      type: 'zone',
      zoneNumber: zone.number,
      zoneState: state,
    };
  }
}
