import { EventEmitter } from 'node:events';
import { StandInPanel } from '@remote-alarm/bridge';

import { decodeFrame } from '../../bridge/src/drivers/orisec/codec/frame';
import { Id } from '../../bridge/src/drivers/orisec/codec/ids';
import {
  armingCommand,
  outputCommand,
} from '../../bridge/src/drivers/orisec/codec/requests';
import { serveOrisec } from '../../bridge/src/drivers/orisec/emulator';

export const USER_CODE = '1234';

const signature = ({ data, id }) => `${id}:${data.toString('hex')}`;

/** What the command looks like on the panel's wire. */
export function writeFor({ kind, payload }) {
  const action = { partSet: payload.level, set: 'full' }[kind] ?? kind;
  return signature(
    kind === 'output'
      ? outputCommand(payload.number, payload.on)
      : armingCommand(action, payload.areaIds),
  );
}

/**
 * A panel that lives in the test's process, behind the Orisec wire protocol. It outlasts any
 * bridge, and is the witness of what was really done and what really happened.
 */
export async function startPremises() {
  const standIn = new StandInPanel({ layout: 'home', userCode: USER_CODE });
  const { address, close, emulator } = await serveOrisec(standIn, {
    replyMs: 2,
    timeZone: 'UTC',
  });
  const alarms: { at: string; zoneNumber: number }[] = [];
  const writes: { at: number; sentAfter: number; write: string }[] = [];
  const activity = new EventEmitter();

  standIn.onChange((entries) =>
    alarms.push(
      ...entries
        .map(({ event }) => event)
        .filter(({ type }) => type === 'alarm'),
    ),
  );

  // A busy test reads its datagrams late, so it notes when it last found none waiting.
  let ticks = [Date.now(), Date.now()];
  const ticker = setInterval(() => (ticks = [ticks[1], Date.now()]), 10);
  const receive = emulator.receive.bind(emulator);
  emulator.receive = (datagram, port, reply) => {
    receive(datagram, port, reply);
    for (const block of decodeFrame(datagram) ?? []) {
      if (block.id === Id.arming || block.id === Id.control) {
        writes.push({
          at: Date.now(),
          sentAfter: ticks[0],
          write: signature(block),
        });
        activity.emit('write');
      }
    }
  };

  return {
    activity,
    address: `${address.host}:${address.port}`,
    alarms,
    standIn,
    async stop() {
      clearInterval(ticker);
      standIn.stop();
      await close();
    },
    writes,
  };
}
