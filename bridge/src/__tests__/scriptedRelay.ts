import type { AddressInfo } from 'node:net';

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BRIDGE_NAMESPACE, toIso } from '@remote-alarm/protocol';
import { createTestClock, until } from '@remote-alarm/testkit';
import { pino } from 'pino';
import { Server } from 'socket.io';
import { onTestFinished } from 'vitest';

import { standInDriver, StandInPanel, startBridge } from '..';

const ANN = {
  name: 'ann@example.com',
  signInId: 'phone',
  userId: 'ann',
};

/** The stand-in's driver, with some of its parts replaced. */
export const driverWith = (change) => (standIn) => (tools) => {
  const driver = standInDriver(standIn)(tools);
  return { ...driver, ...change(driver) };
};

/**
 * A real bridge and stand-in before a relay that checks nothing and does as the test says. It
 * reaches the guards that the real relay's own checks would hide, and shows each message.
 */
export async function bridgeOnScript({
  dateError = 0,
  driver = standInDriver,
  script: startingScript = {},
  wait = true,
} = {}) {
  const [clock, bridgeClock] = [createTestClock(), createTestClock()];
  bridgeClock.shiftDate(dateError);
  const heard = [];
  const script = {
    admit: (): unknown => undefined,
    receipt: (_report): unknown => ({ stored: true }),
    time: (): unknown => clock.now(),
    ...startingScript,
  };

  const server = createServer();
  const io = new Server(server);
  const links = io.of(BRIDGE_NAMESPACE);
  links.use((_socket, next) => {
    const data = script.admit();
    next(data ? Object.assign(new Error('refused'), { data }) : undefined);
  });
  links.on('connection', (socket) => {
    socket.onAny(async (name, payload, reply) => {
      if (name === 'time') {
        payload(await script.time());
      } else if (name === 'report') {
        const receipt = await script.receipt(payload);
        heard.push({ name: receipt.stored ? name : 'refused', payload });
        reply(receipt);
      } else {
        heard.push({ name, payload });
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const logLines = [];
  const dataDir = await mkdtemp(join(tmpdir(), 'bridge-'));
  const standIn = new StandInPanel({
    clock: bridgeClock,
    layout: 'home',
    userCode: '1234',
  });
  const bridge = await startBridge({
    clock: bridgeClock,
    dataDir,
    driver: driver(standIn),
    log: pino({ level: 'debug' }, { write: (line) => logLines.push(line) }),
    panelId: 'HOME01',
    relayUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    secret: 'secret',
  });
  onTestFinished(async () => {
    await bridge.stop();
    await io.close();
    bridgeClock.stop();
    await rm(dataDir, { force: true, recursive: true });
  });

  const received = (name) =>
    heard.filter((one) => one.name === name).map(({ payload }) => payload);
  const stored = (part) => received('report').flatMap((one) => one[part] ?? []);
  const verdict = (ref) =>
    until(() => stored('verdicts').find((one) => one.ref === ref), 'a verdict');
  function order(kind, payload = {}, envelope = {}) {
    const issuedAt = clock.now();
    const sent = {
      command: { kind, payload },
      issuedAt,
      notAfter: issuedAt + 10_000,
      ref: randomUUID(),
      sender: ANN,
      ...envelope,
    };
    links.emit('command', sent);
    return sent.ref;
  }
  const online = (times = 1) =>
    until(() => stored('snapshot').length >= times, 'a snapshot');
  if (wait) {
    await online();
  }

  return {
    bridge,
    bridgeClock,
    clock,
    command: (kind, payload?, envelope?) =>
      verdict(order(kind, payload, envelope)),
    dropLink: () => links.sockets.forEach((socket) => socket.conn.close()),
    heard,
    jump(ms) {
      clock.jump(ms);
      bridgeClock.jump(ms);
    },
    key(sessionId, seq, key, { aheadMs = 3000, signInId = ANN.signInId } = {}) {
      const notAfter = toIso(clock.now() + aheadMs);
      links.emit('keypad:key', { key, notAfter, seq, sessionId, signInId });
    },
    links,
    logs: () => logLines.join(''),
    online,
    order,
    received,
    script,
    standIn,
    stored,
    verdict,
  };
}

/** A promise that the test lets go of. */
export function hold() {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  return { release, released };
}
