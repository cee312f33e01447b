import type { PanelStatus, SiteDetail } from '@remote-alarm/protocol';
import type { Sql } from '../store/store';
import type { ItemKind, ItemRow } from '../store/tables';
import type { PanelChange } from './panelChange';

import { MAX_FOG_UNITS, MAX_OUTPUTS, MAX_ZONES } from '@remote-alarm/protocol';

import { toUser } from '../delivery/deliveries';
import {
  deleteItem,
  saveItem,
  selectItem,
  selectItemKeys,
  selectItems,
} from './queries';

// Zones, outputs and fog units are stored and versioned alike.
const KINDS = {
  fogUnits: { max: MAX_FOG_UNITS, push: 'fog:status' },
  outputs: { max: MAX_OUTPUTS, push: 'output:state' },
  zones: { max: MAX_ZONES, push: 'zone:state' },
} as const;
const ITEM_KINDS = Object.keys(KINDS) as ItemKind[];

type Item<Kind extends ItemKind = ItemKind> = PanelStatus[Kind][number];
type StoredItem = Omit<ItemRow, 'panelId'>;

const keyOf = (item: Item) => ('id' in item ? item.id : `${item.number}`);

async function storeIfChanged(
  change: PanelChange,
  kind: ItemKind,
  item: Item,
  stored: StoredItem | undefined,
) {
  const { panel, sql } = change;
  const body = JSON.stringify(item);
  if (body === stored?.body) {
    return;
  }
  // One counter for the panel, so that an item that is removed and comes back still rises.
  const version = (panel.itemVersion += 1);
  panel.detailVersion += version - (stored?.version ?? 0);
  await saveItem(sql, {
    body,
    key: keyOf(item),
    kind,
    panelId: panel.id,
    version,
  });
  for (const { id: siteId, userId } of await change.sites()) {
    change.deliveries.push(
      toUser(userId, KINDS[kind].push, { siteId, version, ...item }),
    );
  }
}

export async function replaceItems(change: PanelChange, snapshot: PanelStatus) {
  const { panel, sql } = change;
  const rows = await selectItems(sql, { panelId: panel.id });
  for (const kind of ITEM_KINDS) {
    const unseen = new Map(
      rows.filter((row) => row.kind === kind).map((row) => [row.key, row]),
    );
    const items = new Map(snapshot[kind].map((item) => [keyOf(item), item]));
    for (const [key, item] of items) {
      await storeIfChanged(change, kind, item, unseen.get(key));
      unseen.delete(key);
    }
    for (const { key, version } of unseen.values()) {
      await deleteItem(sql, { key, kind, panelId: panel.id });
      panel.detailVersion -= version;
    }
  }
}

export async function updateItems(
  change: PanelChange,
  changes: Partial<PanelStatus>,
) {
  const {
    panel: { id: panelId },
    sql,
  } = change;
  const hasRoom = async (kind: ItemKind) =>
    (await selectItemKeys(sql, { kind, panelId })).length < KINDS[kind].max;

  for (const kind of ITEM_KINDS) {
    for (const item of changes[kind] ?? []) {
      const [stored] = await selectItem(sql, {
        key: keyOf(item),
        kind,
        panelId,
      });
      if (stored || (await hasRoom(kind))) {
        await storeIfChanged(change, kind, item, stored);
      }
    }
  }
}

export async function findItem<Kind extends ItemKind>(
  sql: Sql,
  panelId: string,
  kind: Kind,
  key: number | string,
) {
  const [row] = await selectItem(sql, { key: `${key}`, kind, panelId });
  return row && (JSON.parse(row.body) as Item<Kind>);
}

const naturalOrder = new Intl.Collator('en', { numeric: true });

export async function listItems(
  sql: Sql,
  panelId: string,
  siteId: string,
): Promise<Pick<SiteDetail, ItemKind>> {
  const rows = await selectItems(sql, { panelId });
  rows.sort((a, b) => naturalOrder.compare(a.key, b.key));
  const list = <Kind extends ItemKind>(kind: Kind) =>
    rows
      .filter((row) => row.kind === kind)
      .map(({ body, version }) => ({
        siteId,
        version,
        ...(JSON.parse(body) as Item<Kind>),
      }));
  return {
    fogUnits: list('fogUnits'),
    outputs: list('outputs'),
    zones: list('zones'),
  };
}
