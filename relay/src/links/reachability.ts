import type { Cluster } from '../cluster/cluster';
import type { Context } from '../context';
import type { PanelChange } from '../panels/panelChange';

import { isArmed, PANEL_SILENCE_MS } from '@remote-alarm/protocol';

import { commit } from '../delivery/commit';
import { logRelayEvent } from '../events/eventLog';
import { loseKeypad } from '../keypad/holders';
import { changePanel } from '../panels/panelChange';
import { areasOf } from '../panels/siteView';
import { inSlices } from '../shared/turns';
import {
  deleteNode,
  insertNode,
  selectNodes,
  selectOutagesDue,
  selectPanelsOnNode,
} from './queries';

/** After a relay's own downtime, the bridges get this long to return before users are alarmed. */
export const RETURN_GRACE_MS = 45_000;

export async function takeOffline(change: PanelChange, heardAt = 0) {
  const { panel } = change;
  if (panel.online === 1) {
    panel.online = 0;
    panel.lastSeen = Math.max(panel.lastSeen ?? 0, heardAt);
    panel.outageDueAt = panel.lastSeen + PANEL_SILENCE_MS;
  }
  await loseKeypad(change);
}

export async function dropLink(change: PanelChange, heardAt = 0) {
  await takeOffline(change, heardAt);
  change.panel.linkId = null;
  change.panel.nodeId = null;
}

export async function logOutageIfDue(change: PanelChange) {
  const { now, panel } = change;
  if (panel.outageDueAt === null || panel.outageDueAt > now) {
    return;
  }
  panel.outageDueAt = null;
  const guarding = areasOf(panel).some(
    (area) => isArmed(area) || area.alarm || area.phase === 'exit',
  );
  await logRelayEvent(
    change,
    'fault',
    `Panel not reachable${guarding ? ' while set' : ''}`,
    {
      severity: guarding ? 'alarm' : 'warning',
    },
  );
}

/** Gives the time of the next one due before `horizon`. */
export async function logOutages(context: Context, horizon: number) {
  const soon = await selectOutagesDue(context.store, { dueBy: horizon });
  const now = context.clock.now();
  const isDue = ({ outageDueAt }: (typeof soon)[number]) =>
    (outageDueAt ?? 0) <= now;
  await inSlices(soon.filter(isDue), ({ id }) =>
    commit(context, 'ordinary', (tx) => changePanel(tx, id, logOutageIfDue)),
  );
  return soon.find((panel) => !isDue(panel))?.outageDueAt ?? undefined;
}

/** Takes a node's panels offline, and gives their bridges time to find another. */
export async function buryNode(context: Context, nodeId: number) {
  const { store } = context;
  await inSlices(await selectPanelsOnNode(store, { nodeId }), ({ id }) =>
    commit(context, 'ordinary', (tx) =>
      changePanel(tx, id, async (change) => {
        const { panel } = change;
        if (panel.nodeId === nodeId) {
          await dropLink(change);
          panel.outageDueAt &&= Math.max(
            panel.outageDueAt,
            tx.now + RETURN_GRACE_MS,
          );
        }
      }),
    ),
  );
  await store.write('ordinary', (sql) => deleteNode(sql, { id: nodeId }));
}

/** At a start, the dead include this relay's last run if it crashed. */
export async function buryDeadNodes(context: Context, cluster: Cluster) {
  const { store } = context;
  // Read in this order, a node that joins meanwhile is never taken for dead.
  const known = (await selectNodes(store, {})).map(({ id }) => id);
  const live = [cluster.nodeId, ...(await cluster.liveNodeIds())];
  if (!known.includes(cluster.nodeId)) {
    await store.write('urgent', (sql) =>
      insertNode(sql, { id: cluster.nodeId }),
    );
  }
  for (const nodeId of known.filter((id) => !live.includes(id))) {
    await buryNode(context, nodeId);
  }
}
