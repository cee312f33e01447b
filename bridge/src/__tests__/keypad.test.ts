import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { KEYS, toIso } from '@remote-alarm/protocol';
import { until } from '@remote-alarm/testkit';
import { testWorld } from '@remote-alarm/testkit/vitest';
import fc from 'fast-check';
import { expect, test } from 'vitest';

async function atKeypad() {
  const world = await testWorld();
  const household = await world.household();
  const { panel, phone, site } = household;
  async function open() {
    const outcome = await phone.command(site.id, 'keypad', { action: 'open' });
    const { sessionId } = outcome;
    let typed = 0;
    const stamp = (key) => ({
      key,
      notAfter: toIso(world.clock.now() + 3000),
      seq: (typed += 1),
      sessionId,
    });
    const send = (press) => phone.socket.emit('keypad:key', press);
    return {
      closed: () => phone.awaitPush('keypad:closed', { sessionId }),
      outcome,
      send,
      stamp,
      async type(keys) {
        [...keys].map(stamp).forEach(send);
        return phone.awaitPush('keypad:display', { seq: typed, sessionId });
      },
    };
  }
  const halfTyped = () =>
    panel.standIn.keypad.face().lines.join('').includes('*');
  return { ...household, halfTyped, open, world };
}

test('the display follows the ack, then confirms every key, changed or not', async () => {
  const { open, phone } = await atKeypad();
  const keypad = await open();
  await keypad.type(['no', 'no', '1']);
  const pushes = phone
    .pushes()
    .filter(({ name }) => /^(command|keypad)/.test(name));
  expect(pushes.slice(0, 2).map(({ name }) => name)).toEqual([
    'command:ack',
    'keypad:display',
  ]);
  const displays = phone.received('keypad:display');
  expect([...new Set(displays.map(({ seq }) => seq))]).toEqual(
    expect.arrayContaining([1, 2, 3]),
  );
  expect(displays.at(-1).lines[1].trim()).toBe('*');
});

test('a second user is told who has it, cannot close it, and gets it when it is free', async () => {
  const { open, panel, phone, site, user, world } = await atKeypad();
  const other = await world.signIn(await world.addUser());
  const { id } = await world.addSite(other, panel);
  const keypad = await open();
  await other.command(id, 'keypad', { action: 'close' });
  expect(await other.command(id, 'keypad', { action: 'open' })).toMatchObject({
    message: `${user.email} is using the keypad`,
    reason: 'busy',
  });
  await keypad.type('12');
  expect(other.received('keypad:display')).toEqual([]);
  expect((await other.command(id, 'unset', { userCode: '1234' })).status).toBe(
    'acked',
  );

  await phone.command(site.id, 'keypad', { action: 'close' });
  expect((await keypad.closed()).reason).toBe('closed');
  expect((await other.command(id, 'keypad', { action: 'open' })).status).toBe(
    'acked',
  );
});

test('the same sign-in may reopen, and a slow close of the old session spares the new', async () => {
  const { open, phone, site } = await atKeypad();
  const first = await open();
  await first.type('12');
  const second = await open();
  const { sessionId } = first.outcome;
  await phone.command(site.id, 'keypad', { action: 'close', sessionId });
  expect((await second.type('5')).lines[1].trim()).toBe('*');
});

test('it ends 60 s after the last key, and releases the panel', async () => {
  const { open, panel, phone, world } = await atKeypad();
  const idleFace = panel.standIn.keypad.face().lines[1];
  const keypad = await open();
  await world.advance(40_000);
  await keypad.type(['menu']);
  await world.advance(40_000);
  expect(phone.received('keypad:closed')).toEqual([]);
  await world.advance(20_000);
  expect((await keypad.closed()).reason).toBe('idle');
  expect(panel.standIn.keypad.face().lines[1]).toBe(idleFace);
});

test('a lost link ends it, clears half-typed digits and delivers nothing later', async () => {
  const { halfTyped, open, panel, phone, site } = await atKeypad();
  const keypad = await open();
  await keypad.type('12');
  panel.link.cut();
  expect((await keypad.closed()).reason).toBe('linkLost');
  await expect.poll(halfTyped).toBe(false);
  [...'34'].map(keypad.stamp).forEach(keypad.send);
  panel.link.restore();
  await phone.online(site.id);
  keypad.send(keypad.stamp('yes'));
  await (await open()).type('7');
  expect(panel.standIn.inspect().keys).toEqual(['1', '2', '7']);
});

test('five wrong codes lock the holder out, and no code is logged or saved', async () => {
  const { open, panel, phone, site, world } = await atKeypad();
  panel.standIn.configure({ userCode: '804613' });
  await phone.command(site.id, 'unset', { userCode: '804613' });
  await phone.command(site.id, 'unset', { userCode: '905724' });
  const keypad = await open();
  for (let tries = 0; tries < 3; tries += 1) {
    await keypad.type([...'905724', 'yes']);
  }
  await phone.command(site.id, 'unset', { userCode: '905724' });
  expect((await keypad.closed()).reason).toBe('lockedOut');
  const saved = readdirSync(panel.dataDir).map((name) =>
    readFileSync(join(panel.dataDir, name), 'utf8'),
  );
  expect(saved.join('') + world.logs()).not.toMatch(
    /\b(804613|905724)\b|"key"/,
  );
});

test('1,000 keys at 20 a second arrive complete and in order', async () => {
  const { open, panel, phone, world } = await atKeypad();
  const keypad = await open();
  const harmless = fc.constantFrom(
    ...KEYS.filter((key) => !/^(yes|A|B)$/.test(key)),
  );
  const keys = fc.sample(harmless, { numRuns: 1000, seed: 4 });
  for (const [at, key] of keys.entries()) {
    world.clock.jump(50);
    if (at % 10 < 9) {
      keypad.send(keypad.stamp(key));
    } else {
      await keypad.type([key]);
    }
  }
  expect(panel.standIn.inspect().keys).toEqual(keys);
  expect(phone.received('keypad:closed')).toEqual([]);
});

test('what reaches the panel is a prefix of what was typed, whatever the links do', async () => {
  const { open, panel, phone, site, world } = await atKeypad();
  const fate = fc.oneof(
    { arbitrary: fc.constant('deliver'), weight: 14 },
    { arbitrary: fc.constantFrom('repeat', 'stallBriefly'), weight: 6 },
    {
      arbitrary: fc.constantFrom(
        'lose',
        'overtake',
        'stallLong',
        'cutBridge',
        'cutPhone',
      ),
      weight: 2,
    },
  );
  const key = fc.constantFrom(...'0123456789', 'no', 'up', 'down');
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(key, fate), { maxLength: 12, minLength: 4 }),
      async (steps) => {
        const before = panel.standIn.inspect().keys.length;
        const keypad = await open();
        expect(keypad.outcome.status).toBe('acked');
        const overtaken = [];
        for (const [key, what] of steps) {
          const press = keypad.stamp(key);
          if (what === 'overtake') {
            overtaken.push(press);
          } else if (what.startsWith('stall') || what === 'cutBridge') {
            panel.link.stall();
            keypad.send(press);
            await world.advance(what === 'stallLong' ? 3100 : 200);
            if (what === 'cutBridge') {
              panel.link.cut();
              await keypad.closed();
            }
            panel.link.restore();
          } else if (what === 'cutPhone') {
            // Socket.IO keeps this key, and sends it once the phone is back.
            phone.socket.io.engine.close();
            await until(() => !phone.socket.connected);
            keypad.send(press);
            await phone.connected();
          } else if (what !== 'lose') {
            [
              press,
              ...overtaken.splice(0),
              ...(what === 'repeat' ? [press] : []),
            ].forEach(keypad.send);
          }
          await world.settle();
        }
        await until(
          async () =>
            (await phone.command(site.id, 'keypad', { action: 'close' }))
              .status === 'acked' || world.advance(100),
        );

        const reached = panel.standIn.inspect().keys.slice(before);
        expect(reached).toEqual(
          steps.slice(0, reached.length).map(([typed]) => typed),
        );
        const firstBad = steps.findIndex(([, what]) =>
          /^(lose|overtake|stallLong|cutBridge)/.test(what),
        );
        expect(reached.length).toBeLessThanOrEqual(
          firstBad === -1 ? steps.length : firstBad,
        );
        outcomes.add(reached.length === steps.length ? 'whole' : 'cut short');
      },
    ),
    { numRuns: 40, seed: 17 },
  );
  expect(outcomes).toEqual(new Set(['cut short', 'whole']));
});
