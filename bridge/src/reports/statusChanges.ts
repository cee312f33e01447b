import type { BridgeReport, PanelStatus } from '@remote-alarm/protocol';

import { isDeepStrictEqual } from 'node:util';

type ListName = 'fogUnits' | 'outputs' | 'zones';
type Item = PanelStatus[ListName][number];

const LISTS: ListName[] = ['fogUnits', 'outputs', 'zones'];
const keyOf = (item: Item) => ('id' in item ? item.id : item.number);

/** What takes the relay from `before` to `after`; undefined if items came or went, which needs a snapshot. */
export function statusChanges(
  before: PanelStatus,
  after: PanelStatus,
): BridgeReport['changes'] {
  const changes: Record<string, unknown> = {};
  for (const name of ['areas', 'capabilities'] as const) {
    if (!isDeepStrictEqual(before[name], after[name])) {
      changes[name] = after[name];
    }
  }
  for (const name of LISTS) {
    const [was, now]: [Item[], Item[]] = [before[name], after[name]];
    if (was === now) {
      continue;
    }
    const sameItems =
      was.length === now.length &&
      was.every((item, index) => keyOf(item) === keyOf(now[index] ?? item));
    if (!sameItems) {
      return undefined;
    }
    const changed = now.filter(
      (item, index) => !isDeepStrictEqual(item, was[index]),
    );
    if (changed.length > 0) {
      changes[name] = changed;
    }
  }
  return changes;
}
