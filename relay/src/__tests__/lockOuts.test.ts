import { refusal } from '@remote-alarm/protocol';
import { testWorld } from '@remote-alarm/testkit/vitest';
import { expect, test } from 'vitest';

import { addKeyholder, drained, items, scriptedHousehold } from './support';

const unset = (phone, site, userCode) =>
  phone.command(site.id, 'unset', { userCode });

async function guess(phone, site, times) {
  for (let made = 0; made < times; made += 1) {
    expect((await unset(phone, site, '0000')).reason).toBe('wrongCode');
  }
}

test('five wrong codes lock that user out of unset, reset and keypad, and warn the others', async () => {
  const world = await testWorld();
  const { panel, phone, site, user } = await world.household();
  const second = await addKeyholder(world, panel);
  await guess(phone, site, 5);

  expect((await unset(phone, site, '1234')).reason).toBe('lockedOut');
  expect(
    (await phone.command(site.id, 'reset', { userCode: '1234' })).reason,
  ).toBe('lockedOut');
  expect(
    (await phone.command(site.id, 'keypad', { action: 'open' })).reason,
  ).toBe('lockedOut');
  expect((await phone.command(site.id, 'set')).status).toBe('acked');
  expect(
    await second.phone.awaitPush('notification:new', { eventType: 'tamper' }),
  ).toMatchObject({
    severity: 'warning',
    title: expect.stringContaining(user.email),
  });
  expect((await unset(second.phone, second.site, '1234')).status).toBe('acked');
});

test('neither a restart nor adding the site again lifts a lock-out', async () => {
  const world = await testWorld();
  const { panel, phone, site } = await world.household();
  await guess(phone, site, 5);

  await world.restartRelay();
  await phone.connected();
  await phone.call('DELETE', `/sites/${site.id}`);

  expect(
    (await unset(phone, await world.addSite(phone, panel), '1234')).reason,
  ).toBe('lockedOut');
});

test('lock-outs double from 90 s up to 15 minutes, and a right code starts afresh', async () => {
  const world = await testWorld();
  const { bridge, phone, site } = await scriptedHousehold(world);
  const judged = (verdict) =>
    Promise.all([unset(phone, site, '0000'), bridge.answer(verdict)]);
  const lockOut = async () => {
    for (let made = 0; made < 5; made += 1) {
      await judged(refusal('wrongCode'));
    }
    expect((await unset(phone, site, '1234')).reason).toBe('lockedOut');
  };

  for (const seconds of [90, 180, 360, 720, 900, 900]) {
    await lockOut();
    for (let waited = 0; waited < seconds; waited += 30) {
      world.clock.jump(30_000);
      await bridge.socket.emitWithAck('heartbeat');
    }
  }
  await judged({ status: 'acked' });
  await lockOut();

  const texts = (
    await items(phone, `/sites/${site.id}/events?type=tamper`)
  ).map(({ text }) => /for (.*) after/.exec(text)[1]);
  expect(texts.reverse()).toEqual([
    '90 seconds',
    '3 minutes',
    '6 minutes',
    '12 minutes',
    '15 minutes',
    '15 minutes',
    '90 seconds',
  ]);
});

test('codes in flight count, so no more than five ever reach the panel', async () => {
  const world = await testWorld();
  const { bridge, phone, site } = await scriptedHousehold(world);

  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      phone.call('POST', `/sites/${site.id}/commands`, {
        kind: 'unset',
        payload: { userCode: `${1000 + index}` },
      }),
    ),
  );

  await drained(bridge);
  expect(bridge.received('command')).toHaveLength(5);
});

test('a verdict that is sent twice counts once', async () => {
  const world = await testWorld();
  const { bridge, phone, site } = await scriptedHousehold(world);
  const [, { ref }] = await Promise.all([
    unset(phone, site, '0000'),
    bridge.answer(refusal('wrongCode')),
  ]);

  await bridge.report({
    verdicts: Array.from({ length: 6 }, () => ({
      ...refusal('wrongCode'),
      ref,
    })),
  });

  expect(await items(phone, `/sites/${site.id}/events`)).toEqual([]);
});

test('codes rejected at the keypad count with the rest, and the lock-out evicts the holder', async () => {
  const world = await testWorld();
  const { bridge, phone, site, user } = await scriptedHousehold(world);
  await Promise.all([
    unset(phone, site, '0000'),
    bridge.answer(refusal('wrongCode')),
  ]);
  const [{ sessionId }] = await Promise.all([
    phone.command(site.id, 'keypad', { action: 'open' }),
    bridge.answer({ status: 'acked' }),
  ]);

  for (let typed = 0; typed < 4; typed += 1) {
    bridge.socket.emit('keypad:code', { accepted: false, sessionId });
  }

  await expect
    .poll(() => bridge.received('keypad:evict'))
    .toMatchObject([{ reason: 'lockedOut', userId: user.id }]);
  expect((await unset(phone, site, '1234')).reason).toBe('lockedOut');
});
