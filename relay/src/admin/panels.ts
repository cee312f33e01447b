import type { Writer } from '../context';
import type { PanelChange } from '../panels/panelChange';

import {
  accessCodeSchema,
  NO_CAPABILITIES,
  PANEL_SILENCE_MS,
  panelIdSchema,
} from '@remote-alarm/protocol';

import { commitWithNotice } from '../delivery/commit';
import { dropLink } from '../links/reachability';
import { changePanel } from '../panels/panelChange';
import { isoOrNull } from '../panels/siteView';
import { parseOrFail } from '../shared/failures';
import { digest, randomSecret, slowHash } from '../shared/secrets';
import { removeSites } from '../sites/pairing';
import { purgeEvents } from '../upkeep/retention';
import {
  deletePanel,
  insertPanel,
  selectPanelList,
  updateAccessCode,
  updateSecret,
} from './queries';

const hashAccessCode = (code: string) =>
  slowHash(parseOrFail(accessCodeSchema, code));

// The prefix keeps a secret from starting with a dash, which shells take for an option.
const newBridgeSecret = () => `bridge_${randomSecret()}`;

async function edit(
  writer: Writer,
  typedId: string,
  apply: (change: PanelChange, id: string) => Promise<unknown>,
) {
  const id = parseOrFail(panelIdSchema, typedId);
  const found = await commitWithNotice(writer, (tx) =>
    changePanel(tx, id, (change) => apply(change, id).then(() => true)),
  );
  if (!found) {
    throw new Error(`There is no panel ${id}`);
  }
  return id;
}

async function shutOutBridge(change: PanelChange, secret: string) {
  const { id, linkId } = change.panel;
  await updateSecret(change.sql, { id, secretHash: digest(secret) });
  await dropLink(change);
  if (linkId) {
    change.deliveries.push({ kind: 'closeLink', linkId });
  }
}

export async function addPanel(
  { store }: Writer,
  typedId: string,
  accessCode: string,
) {
  const id = parseOrFail(panelIdSchema, typedId);
  const accessCodeHash = await hashAccessCode(accessCode);
  const secret = newBridgeSecret();
  const [added] = await store.write('ordinary', (sql) =>
    insertPanel(sql, {
      accessCodeHash,
      areas: '[]',
      capabilities: JSON.stringify(NO_CAPABILITIES),
      detailVersion: 0,
      eventSeq: 0,
      id,
      itemVersion: 0,
      keypadSessionId: null,
      keypadSignInId: null,
      lastEventAt: null,
      lastSeen: null,
      linkId: null,
      linkOpenedAt: 0,
      nodeId: null,
      online: 0,
      outageDueAt: null,
      secretHash: digest(secret),
      version: 0,
    }),
  );
  if (!added) {
    throw new Error(`There is already a panel ${id}`);
  }
  return secret;
}

export async function listPanels({ clock, store }: Writer) {
  // A relay that was killed, or a backup, leaves its panels marked as online.
  const silentSince = clock.now() - PANEL_SILENCE_MS;
  return (await selectPanelList(store, {})).map(
    ({ id, lastSeen, online, sites }) => ({
      id,
      lastSeen: isoOrNull(lastSeen),
      online: online === 1 && lastSeen !== null && lastSeen > silentSince,
      sites,
    }),
  );
}

/** Ends every user's link, so that only those who are given the new code get back in. */
export async function setAccessCode(
  writer: Writer,
  panelId: string,
  code: string,
) {
  const accessCodeHash = await hashAccessCode(code);
  await edit(writer, panelId, async (change, id) => {
    await updateAccessCode(change.sql, { accessCodeHash, id });
    await removeSites(change, () => true);
  });
}

export async function rotateSecret(writer: Writer, panelId: string) {
  const secret = newBridgeSecret();
  await edit(writer, panelId, (change) => shutOutBridge(change, secret));
  return secret;
}

export async function removePanel(writer: Writer, panelId: string) {
  const cutOff = async (change: PanelChange) => {
    await removeSites(change, () => true);
    await shutOutBridge(change, newBridgeSecret());
  };
  // The log goes in batches, or a long one would lock a running relay out of the store.
  const id = await edit(writer, panelId, cutOff);
  await purgeEvents(writer, id, Number.MAX_SAFE_INTEGER);
  await edit(writer, id, async (change) => {
    await cutOff(change);
    await deletePanel(change.sql, { id });
  });
}
