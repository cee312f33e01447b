import type { BridgeReport, PanelStatus } from '@remote-alarm/protocol';
import type { PanelChange } from '../panels/panelChange';
import type { Lane } from '../store/store';

import { takeVerdict } from '../commands/outcomes';
import { logEvent } from '../events/eventLog';
import { replaceItems, updateItems } from '../panels/items';

/** A backlog is bulk work even if there is an alarm in it. */
const FEW_EVENTS = 10;

export function laneOf({ changes, events = [], verdicts }: BridgeReport): Lane {
  const pressing =
    verdicts?.length ||
    changes?.areas ||
    events.some(({ type }) => type === 'alarm');
  return pressing && events.length <= FEW_EVENTS ? 'urgent' : 'ordinary';
}

function takeSummary(
  { now, panel }: PanelChange,
  { areas, capabilities }: Partial<PanelStatus>,
) {
  panel.areas = areas ? JSON.stringify(areas) : panel.areas;
  panel.capabilities = capabilities
    ? JSON.stringify(capabilities)
    : panel.capabilities;
  if (panel.online === 1) {
    panel.lastSeen = now;
  }
}

export async function applyReport(
  change: PanelChange,
  { changes, events = [], snapshot, verdicts = [] }: BridgeReport,
) {
  if (snapshot) {
    change.panel.online = 1;
    change.panel.outageDueAt = null;
    takeSummary(change, snapshot);
    await replaceItems(change, snapshot);
  }
  if (changes) {
    takeSummary(change, changes);
    await updateItems(change, changes);
  }
  for (const event of events) {
    await logEvent(change, event);
  }
  for (const verdict of verdicts) {
    await takeVerdict(change, verdict);
  }
}
