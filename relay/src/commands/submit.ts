import type {
  Command,
  CommandOrder,
  CommandRequest,
  Sender,
} from '@remote-alarm/protocol';
import type { NodeKeys } from '../cluster/keys';
import type { Writer } from '../context';
import type { PanelChange } from '../panels/panelChange';
import type { CommandRow } from '../store/tables';

import { randomUUID } from 'node:crypto';
import { COMMAND_START_MS, refusal } from '@remote-alarm/protocol';

import { commit } from '../delivery/commit';
import { toBridge, toUser } from '../delivery/deliveries';
import { changePanel } from '../panels/panelChange';
import { notFound, RelayFailure } from '../shared/failures';
import { ownSite } from '../sites/ownSite';
import { flag } from '../store/tables';
import { feasibilityRefusal } from './feasibility';
import { identify, isRepeat, refOf } from './identity';
import { lockOutRefusal, opensKeypad, userCodeOf } from './lockOuts';
import { outcomeOf } from './outcomes';
import { insertCommand, selectCommand } from './queries';

function deadlines(request: CommandRequest, receivedAt: number) {
  const latest = receivedAt + COMMAND_START_MS;
  const notAfter = request.notAfter
    ? Math.min(Date.parse(request.notAfter), latest)
    : latest;
  const issuedAt = request.issuedAt
    ? Date.parse(request.issuedAt)
    : notAfter - COMMAND_START_MS;
  return { issuedAt: Math.min(issuedAt, receivedAt), notAfter };
}

async function relayRefusal(
  change: PanelChange,
  { command, notAfter, sender }: CommandOrder,
) {
  if (notAfter < change.now) {
    return refusal('expired');
  }
  if (change.panel.online === 0) {
    return refusal('panelOffline');
  }
  return (
    (await lockOutRefusal(change, sender.userId, command)) ??
    feasibilityRefusal(change, command)
  );
}

/** Stores the command, then sends it once. Gives its outcome as it stands. */
export async function submitCommand(
  writer: Writer,
  keys: NodeKeys,
  sender: Sender,
  siteId: string,
  request: CommandRequest,
) {
  const times = deadlines(request, writer.clock.now());
  const { panelId } = await ownSite(writer.store, sender, siteId);
  const { id = randomUUID(), kind, payload } = request;
  const command = { kind, payload } as Command;
  const ref = refOf(siteId, id);
  const order = { command, ref, sender, ...times };
  const identity = identify(keys, ref, command);

  const stored = await commit(writer, 'urgent', (tx) =>
    changePanel(tx, panelId, async (change) => {
      const refused = await relayRefusal(change, order);
      const row: CommandRow = {
        codeClashes: 0,
        id,
        linkId: refused ? null : change.panel.linkId,
        opensKeypad: flag(!refused && opensKeypad(command)),
        panelId,
        pending: flag(!refused),
        ref,
        sentAt: tx.now,
        signInId: sender.signInId,
        siteId,
        unjudged: flag(!refused && userCodeOf(command) !== undefined),
        userId: sender.userId,
        verdict: refused ? JSON.stringify(refused) : null,
        ...identity,
      };
      if ((await insertCommand(tx.sql, row)).length === 0) {
        const [first] = await selectCommand(tx.sql, { ref });
        return first && (await isRepeat(tx.sql, first, identity))
          ? first
          : 'idReused';
      }
      change.deliveries.push(
        row.linkId === null
          ? toUser(sender.userId, 'command:ack', outcomeOf(row))
          : toBridge(row.linkId, 'command', order),
      );
      return row;
    }),
  );
  if (stored === 'idReused') {
    throw new RelayFailure(
      'idReused',
      'That id has been used for a different command',
    );
  }
  if (!stored) {
    throw notFound('site');
  }
  return outcomeOf(stored);
}
