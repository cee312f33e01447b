import { ACKED } from '@remote-alarm/protocol';
import { testWorld } from '@remote-alarm/testkit/vitest';
import { expect, test } from 'vitest';

import {
  addKeyholder,
  drained,
  everyRow,
  FACE,
  press,
  scriptedHousehold,
} from './support';

async function holding(options = {}) {
  const world = await testWorld(options);
  const household = await world.household();
  const { sessionId } = await household.phone.command(
    household.site.id,
    'keypad',
    { action: 'open' },
  );
  await household.phone.awaitPush('keypad:display', { sessionId });
  return {
    ...household,
    keys: () => household.panel.standIn.inspect().keys,
    sessionId,
    world,
  };
}

test('keys reach the panel in order, and the display goes to the holder alone', async () => {
  const { keys, phone, sessionId, site, user, world } = await holding();
  const tablet = await world.signIn(user);

  ['1', '2', '3', '4', 'yes'].forEach((key, index) =>
    press(world, phone, sessionId, index + 1, key),
  );

  await phone.awaitPush('keypad:display', {
    seq: 5,
    sessionId,
    siteId: site.id,
  });
  await tablet.awaitPush('site:status', { state: 'set' });
  expect(keys()).toEqual(['1', '2', '3', '4', 'yes']);
  expect(tablet.received('keypad:display')).toEqual([]);
});

test('a key changes nothing in the store', async () => {
  const { phone, sessionId, world } = await holding();
  const rows = async () =>
    (await everyRow(world)).map(({ lastSeen, ...row }) => row);
  const before = await rows();

  press(world, phone, sessionId, 1, '7');
  await phone.awaitPush('keypad:display', { seq: 1 });

  expect(await rows()).toEqual(before);
});

test('only the sign-in that opened the keypad can type on it', async () => {
  const { keys, panel, phone, sessionId, user, world } = await holding();

  for (const other of [
    await world.signIn(user),
    (await addKeyholder(world, panel)).phone,
  ]) {
    press(world, other, sessionId, 1, '9');
    await other.socket.emitWithAck('pulse');
  }
  press(world, phone, sessionId, 1, '1');

  await phone.awaitPush('keypad:display', { seq: 1 });
  expect(keys()).toEqual(['1']);
});

test('a late repeat is dropped; a late key closes the keypad, and later keys go nowhere', async () => {
  const { keys, phone, sessionId, world } = await holding();
  press(world, phone, sessionId, 1, '1');
  press(world, phone, sessionId, 1, '1', 500);
  press(world, phone, sessionId, 2, '2');
  await phone.awaitPush('keypad:display', { seq: 2 });

  press(world, phone, sessionId, 3, '3', 500);
  press(world, phone, sessionId, 4, '4');

  await phone.awaitPush('keypad:closed', { reason: 'keyLate', sessionId });
  expect(keys()).toEqual(['1', '2']);
});

test('a flood of keys closes the keypad', async () => {
  const { keys, phone, sessionId, world } = await holding({
    limits: { keysPerSecond: 1 },
  });

  for (let seq = 1; seq <= 100; seq += 1) {
    press(world, phone, sessionId, seq, 'down');
  }

  expect((await phone.awaitPush('keypad:closed')).message).toMatch(/faster/);
  expect(keys().length).toBeLessThan(100);
});

test.each([
  ['loses its socket', ({ phone }) => phone.socket.close()],
  ['signs out', ({ phone }) => phone.call('POST', '/auth/logout')],
  [
    'is signed out by the operator',
    ({ user, world }) => world.admin.signOutUser(user.email),
  ],
  [
    'removes the site',
    ({ phone, site }) => phone.call('DELETE', `/sites/${site.id}`),
  ],
])('the keypad is freed when its holder %s', async (_name, leave) => {
  const holder = await holding();
  const second = await addKeyholder(holder.world, holder.panel);
  const open = () =>
    second.phone.command(second.site.id, 'keypad', { action: 'open' });
  expect(await open()).toMatchObject({
    message: expect.stringContaining(holder.user.email),
    reason: 'busy',
  });

  await leave(holder);

  await expect.poll(async () => (await open()).status).toBe('acked');
});

test.each([
  ['link', ({ socket }) => socket.close()],
  ['panel', ({ socket }) => socket.emit('panel:gone')],
])("the holder is told when the bridge's %s goes", async (_name, lose) => {
  const world = await testWorld();
  const { bridge, phone, site } = await scriptedHousehold(world);
  const [{ sessionId }] = await Promise.all([
    phone.command(site.id, 'keypad', { action: 'open' }),
    bridge.answer(ACKED),
  ]);

  lose(bridge);

  expect(await phone.awaitPush('keypad:closed')).toMatchObject({
    reason: 'linkLost',
    sessionId,
    siteId: site.id,
  });
});

test('an open that is acked after its timeout is evicted at once', async () => {
  const world = await testWorld();
  const { bridge, phone, site } = await scriptedHousehold(world);
  await phone.call('POST', `/sites/${site.id}/commands`, {
    kind: 'keypad',
    payload: { action: 'open' },
  });
  world.clock.jump(15_000);
  await phone.awaitPush('command:ack', { status: 'timeout' });

  const { ref } = await bridge.answer(ACKED);

  expect(bridge.received('keypad:evict')).toEqual([
    { reason: 'closed', sessionId: ref },
  ]);
});

test("a bridge cannot show, close or spoil another panel's session", async () => {
  const { phone, sessionId, site, world } = await holding();
  const { bridge } = await scriptedHousehold(world);
  await drained(phone);
  phone.forgetPushes();

  bridge.socket.emit('keypad:display', { ...FACE, sessionId });
  bridge.socket.emit('keypad:closed', { reason: 'idle', sessionId });
  for (let typed = 0; typed < 5; typed += 1) {
    bridge.socket.emit('keypad:code', { accepted: false, sessionId });
  }
  await bridge.report({});

  await drained(phone);
  expect(
    phone
      .pushes()
      .filter(
        ({ payload }) => payload.lines?.[0] === FACE.lines[0] || payload.reason,
      ),
  ).toEqual([]);
  expect(
    (await phone.command(site.id, 'unset', { userCode: '1234' })).status,
  ).toBe('acked');
});
