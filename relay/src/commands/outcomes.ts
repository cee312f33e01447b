import type { BridgeReport, Outcome, Verdict } from '@remote-alarm/protocol';
import type { Writer } from '../context';
import type { Transaction } from '../delivery/commit';
import type { PanelChange } from '../panels/panelChange';
import type { CommandRow } from '../store/tables';

import { COMMAND_TIMEOUT_MS, TIMED_OUT } from '@remote-alarm/protocol';

import { commit } from '../delivery/commit';
import { toUser } from '../delivery/deliveries';
import { admitHolder } from '../keypad/holders';
import { inSlices } from '../shared/turns';
import { countCode } from './lockOuts';
import {
  markJudged,
  selectCommand,
  selectPending,
  settleCommand,
} from './queries';

type ReportedVerdict = NonNullable<BridgeReport['verdicts']>[number];

export const outcomeOf = ({ id, siteId, verdict }: CommandRow): Outcome => ({
  id,
  siteId,
  ...(verdict === null
    ? { status: 'pending' }
    : (JSON.parse(verdict) as Verdict)),
});

/** The first verdict wins, so a command has one outcome whoever gets there. */
async function settle(
  { deliveries, sql }: Transaction,
  {
    id,
    ref,
    siteId,
    userId,
  }: Pick<CommandRow, 'id' | 'ref' | 'siteId' | 'userId'>,
  verdict: Verdict,
) {
  const [settled] = await settleCommand(sql, {
    ref,
    verdict: JSON.stringify(verdict),
  });
  if (settled) {
    deliveries.push(toUser(userId, 'command:ack', { id, siteId, ...verdict }));
  }
}

export async function takeVerdict(
  change: PanelChange,
  { ref, sessionId, ...verdict }: ReportedVerdict,
) {
  const [command] = await selectCommand(change.sql, { ref });
  if (command?.panelId !== change.panel.id) {
    return;
  }
  const acked = verdict.status === 'acked';
  const opened = acked && command.opensKeypad === 1;
  if (opened) {
    await admitHolder(change, command);
  }
  // A wrong code counts even when its verdict comes after the timeout.
  if (command.unjudged === 1 && (acked || verdict.reason === 'wrongCode')) {
    await markJudged(change.sql, { ref });
    await countCode(change, command.userId, acked);
  }
  await settle(change, command, {
    sessionId: opened ? ref : undefined,
    ...verdict,
  });
}

/** Times out what is overdue, on whichever node took it. Gives the next deadline before `horizon`. */
export async function timeOutCommands(writer: Writer, horizon: number) {
  const soon = await selectPending(writer.store, {
    sentBy: horizon - COMMAND_TIMEOUT_MS,
  });
  const now = writer.clock.now();
  const deadlineOf = ({ sentAt }: { sentAt: number }) =>
    sentAt + COMMAND_TIMEOUT_MS;
  await inSlices(
    soon.filter((command) => deadlineOf(command) <= now),
    (command) =>
      commit(writer, 'urgent', (tx) => settle(tx, command, TIMED_OUT)),
  );
  return soon.map(deadlineOf).find((deadline) => deadline > now);
}
