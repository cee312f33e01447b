import type { PanelArea, ZoneType } from '@remote-alarm/protocol';
import type { Block, Read } from '../codec/frame';
import type { Premises } from './premises';
import type { Quirks } from './quirks';

import { isArmed } from '@remote-alarm/protocol';
import { DateTime } from 'luxon';

import { Draw } from '../codec/display';
import { Flag, FLAG_COUNT } from '../codec/flags';
import { uint16 } from '../codec/frame';
import { Id } from '../codec/ids';
import { ConfigTag } from '../codec/login';
import { CLOCK_UNITS } from '../codec/panelTime';
import { maskOf } from '../codec/tables';

const AREA_SLOTS = 5;
const ZONE_TIMERS = 10_120;
const SERIAL = 'EMULATED00000001';
/** Firmware 9.10 on a CP200. */
const PANEL_INFO = Buffer.of(9, 10, 0, 0, 0, 200);
/** Real panels raise this while merely set, and one client takes it for an alarm. */
const MISLEADING_FLAG = 7;
const MAINS_PRESENT_FLAG = 57;
const STATUS_ICONS = [0x8b, 0x8a, 0x87];

const text = (value: string) => Buffer.from(`${value}\0`, 'latin1');
const byte = (value: number) => Buffer.of(value);

export const panelTime = (at: number, { clockSkewMs, timeZone }: Quirks) =>
  DateTime.fromMillis(at + clockSkewMs, { locale: 'en-US', zone: timeZone });

function flagsOn(
  area: PanelArea,
  premises: Premises,
  quirks: Quirks,
): number[] {
  const { mains, zones: allZones } = premises.standIn.inspect();
  const zones = allZones.filter(({ areaIds }) => areaIds.includes(area.id));
  const raisedBy = (type: ZoneType) =>
    area.alarm &&
    zones.some(
      (zone) => zone.type === type && premises.culprits.has(zone.number),
    );
  const level = quirks.reportsLevel ? area.partSetLevel : undefined;
  const conditions: [number, boolean][] = [
    [Flag.unset, !isArmed(area)],
    [Flag.set, isArmed(area)],
    [MISLEADING_FLAG, isArmed(area)],
    [Flag.partSet, area.arm === 'partSet'],
    [Flag.partSetA, level === 'A'],
    [Flag.partSetB, level === 'B'],
    [Flag.partSetC, level === 'C'],
    [Flag.exit, area.phase === 'exit'],
    [Flag.entry, area.phase === 'entry'],
    [Flag.alarm, area.alarm || area.needsReset],
    [Flag.inAlarm, area.alarm],
    [Flag.fire, raisedBy('fire')],
    [Flag.panic, raisedBy('panic')],
    [Flag.twentyFourHour, raisedBy('24h')],
    [
      Flag.ready,
      zones.every(({ state }) => state === 'closed' || state === 'omitted'),
    ],
    [Flag.setFailed, premises.failedAreas.has(area.id)],
    [Flag.mainsFault, !mains],
    [MAINS_PRESENT_FLAG, mains],
  ];
  return conditions.filter(([, on]) => on).map(([flag]) => flag);
}

function flags(premises: Premises, quirks: Quirks): Buffer[] {
  const table = Buffer.alloc(FLAG_COUNT);
  for (let id = 1; id <= AREA_SLOTS; id += 1) {
    const area = premises.standIn.status.areas[id - 1];
    for (const flag of area
      ? flagsOn(area, premises, quirks)
      : [Flag.unset, Flag.ready]) {
      table.writeUInt8(table.readUInt8(flag) | maskOf([id]), flag);
    }
  }
  return [...table].map(byte);
}

function config(premises: Premises): Buffer {
  const tagged = (tag: number, value: Buffer) =>
    Buffer.concat([Buffer.of(tag, value.length), value]);
  return Buffer.concat([
    tagged(ConfigTag.zones, byte(premises.zones().length)),
    tagged(ConfigTag.areas, byte(AREA_SLOTS)),
    tagged(ConfigTag.serial, Buffer.from(SERIAL)),
    tagged(ConfigTag.features, Buffer.of(premises.outputs().length, 0, 0b111)),
  ]);
}

/** A status line as a real panel draws it, over the stand-in's two lines. */
function display({ standIn }: Premises): Buffer {
  const lines = standIn.keypad
    .face()
    .lines.map((line) => Buffer.from(line, 'latin1'));
  return Buffer.concat([
    Buffer.of(
      Draw.firstLine,
      ...STATUS_ICONS,
      Draw.right,
      Draw.clock,
      Draw.leftEdge,
    ),
    ...lines.flatMap((line) => [Buffer.of(Draw.nextLine), line]),
    Buffer.of(Draw.nextLine, 0),
  ]);
}

function itemsOf(
  id: number,
  premises: Premises,
  quirks: Quirks,
): Buffer[] | undefined {
  const { standIn } = premises;
  const perZone =
    (item: (zone: ReturnType<Premises['zones']>[number]) => Buffer) => () =>
      premises.zones().map(item);
  const tables: Record<number, () => Buffer[]> = {
    [Id.activations]: perZone(({ activations }) => uint16(activations)),
    [Id.areaCount]: () => [byte(AREA_SLOTS)],
    [Id.areaNames]: () =>
      Array.from({ length: AREA_SLOTS }, (_, index) =>
        text(standIn.status.areas[index]?.name ?? ''),
      ),
    [Id.config]: () => [config(premises)],
    [Id.display]: () => [display(premises)],
    [Id.flags]: () => flags(premises, quirks),
    [Id.omitRules]: perZone(({ omitRules }) =>
      uint16(omitRules).subarray(0, quirks.omitRuleBytes),
    ),
    [Id.outputCount]: () => [byte(premises.outputs().length)],
    [Id.outputNames]: () => premises.outputs().map(({ name }) => text(name)),
    [Id.outputs]: () => [
      ...premises.outputs().map(({ on }) => byte(Number(on))),
      byte(0),
    ],
    [Id.panelInfo]: () => [PANEL_INFO],
    [Id.partSetNames]: () => ['Part A', 'Part B', 'Part C'].map(text),
    [Id.zoneAreas]: perZone(({ areaMask }) => byte(areaMask)),
    [Id.zoneCount]: () => [uint16(premises.zones().length)],
    [Id.zoneNames]: perZone(({ name }) => text(name)),
    [Id.zoneStatus]: perZone(({ status }) => uint16(status)),
    [Id.zoneTypes]: perZone(({ typeNumber }) => byte(typeNumber)),
    [ZONE_TIMERS]: perZone(() => Buffer.alloc(4)),
  };
  const unit = CLOCK_UNITS.find((each) => Id[each] === id);
  return unit
    ? [byte(panelTime(standIn.clock.now(), quirks)[unit] % 100)]
    : tables[id]?.();
}

/** The reply to a read, or undefined for a table that the panel does not have. */
export function readTable(
  { count, id, start }: Read,
  premises: Premises,
  quirks: Quirks,
): Block | undefined {
  const items = itemsOf(id, premises, quirks)?.slice(
    start - 1,
    start - 1 + count,
  );
  return (
    items && { count: items.length, data: Buffer.concat(items), id, start }
  );
}
