import type { FogUnit, Output, Zone } from '@remote-alarm/protocol';

export interface DetailLists {
  fogUnits: FogUnit[];
  outputs: Output[];
  zones: Zone[];
}

type Keyed<Item> = Record<string, Item>;
type Versioned = { version: number };

/** One site's zones, outputs and fog units, keyed so that a push touches one item. */
export interface HeldDetail {
  /** When the lists were last known to be right. Absent while they hold only stray pushes. */
  asOf?: string;
  fogUnits: Keyed<FogUnit>;
  /** Whether they were fetched on this connection, with no push missed since. */
  live: boolean;
  outputs: Keyed<Output>;
  zones: Keyed<Zone>;
}

export const emptyDetail = (): HeldDetail => ({
  fogUnits: {},
  live: false,
  outputs: {},
  zones: {},
});

export const newerOf = <Item extends Versioned>(
  held: Item | undefined,
  incoming: Item,
) => (held && held.version > incoming.version ? held : incoming);

const keyOf = (item: FogUnit | Output | Zone) =>
  'number' in item ? item.number : item.id;

/** Takes the incoming list, keeping each item of which a newer version is held. */
const merged = <Item extends FogUnit | Output | Zone>(
  held: Keyed<Item>,
  incoming: Item[],
): Keyed<Item> =>
  Object.fromEntries(
    incoming.map((item) => [keyOf(item), newerOf(held[keyOf(item)], item)]),
  );

export const mergeLists = (held: HeldDetail, lists: DetailLists) => ({
  fogUnits: merged(held.fogUnits, lists.fogUnits),
  outputs: merged(held.outputs, lists.outputs),
  zones: merged(held.zones, lists.zones),
});

export const listsOf = (held: HeldDetail): DetailLists => ({
  fogUnits: Object.values(held.fogUnits),
  outputs: Object.values(held.outputs),
  zones: Object.values(held.zones),
});

const unversioned = <Item extends Versioned>(items: Item[]) =>
  items.map((item) => ({ ...item, version: 0 }));

/** The same lists, which anything from the relay now replaces. */
export const withoutVersions = (lists: DetailLists): DetailLists => ({
  fogUnits: unversioned(lists.fogUnits),
  outputs: unversioned(lists.outputs),
  zones: unversioned(lists.zones),
});
