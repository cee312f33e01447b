import { ACKED, outcomeSchema, toIso } from '@remote-alarm/protocol';
import { until } from '@remote-alarm/testkit';
import { testWorld } from '@remote-alarm/testkit/vitest';
import { expect, test } from 'vitest';

import {
  addKeyholder,
  area,
  drained,
  failure,
  items,
  scriptedHousehold,
} from './support';

const send = (phone, site, body) =>
  phone.call('POST', `/sites/${site.id}/commands`, body);
const outcome = async (phone, site, id) =>
  (await phone.call('GET', `/sites/${site.id}/commands/${id}`)).body;

test('the new state reaches every keyholder, and the sender hears it before the ack', async () => {
  const world = await testWorld();
  const { panel, phone, site, user } = await world.household();
  const second = await addKeyholder(world, panel);
  await drained(phone);
  phone.forgetPushes();

  const { id, status } = await phone.command(site.id, 'partSet', {
    level: 'B',
  });

  expect(status).toBe('acked');
  expect(phone.pushes()[0]).toMatchObject({
    name: 'site:status',
    payload: { partSetLevel: 'B', state: 'partSet' },
  });
  expect(outcomeSchema.parse(await outcome(phone, site, id))).toEqual({
    id,
    siteId: site.id,
    status,
  });
  expect(
    await second.phone.awaitPush('event:new', { type: 'set' }),
  ).toMatchObject({
    actor: { name: user.email, via: 'app' },
    siteId: second.site.id,
  });
  await drained(second.phone);
  expect(second.phone.received('command:ack')).toEqual([]);
});

test("a refusal carries the panel's open zones", async () => {
  const world = await testWorld();
  const { panel, phone, site } = await world.household();
  panel.standIn.setZone(3, 'open');

  expect(await phone.command(site.id, 'set')).toMatchObject({
    omittable: true,
    reason: 'zonesOpen',
    zones: [{ name: 'Kitchen window', number: 3 }],
  });
  expect((await phone.command(site.id, 'set', { omitZones: [3] })).status).toBe(
    'acked',
  );
});

test('the same id, sent at once or later, fires the fog once and gets one outcome', async () => {
  const world = await testWorld();
  const { panel, phone, site } = await world.household();
  const command = {
    id: 'tap-1',
    kind: 'fog',
    payload: { action: 'test', seconds: 3, unitId: 'fog-1' },
  };

  await Promise.all(
    Array.from({ length: 5 }, () => send(phone, site, command)),
  );
  await phone.awaitPush('command:ack');

  expect(await send(phone, site, command)).toMatchObject({
    body: { status: 'acked' },
    status: 202,
  });
  expect(
    await send(phone, site, { id: 'tap-1', kind: 'set', payload: {} }),
  ).toEqual(failure(409, 'idReused'));
  await drained(phone);
  expect(phone.received('command:ack')).toHaveLength(1);
  expect(panel.standIn.inspect().commands).toEqual([{ kind: 'fog' }]);
});

test('an id reused with another code clashes, and cannot be used to find the first code', async () => {
  const world = await testWorld();
  const { phone, site } = await world.household();
  const repeat = async (userCode) =>
    (
      await send(phone, site, {
        id: 'tap-1',
        kind: 'unset',
        payload: { userCode },
      })
    ).status;

  const statuses = [];
  for (const code of ['1234', '1231', '1234', '1232', '1233', '1234']) {
    statuses.push(await repeat(code));
  }

  expect(statuses).toEqual([202, 409, 202, 409, 409, 409]);
});

test('an unanswered command times out at 15 s, and a late ack changes the state but not the outcome', async () => {
  const world = await testWorld();
  const { bridge, phone, site } = await scriptedHousehold(world);
  const sentAt = world.clock.now();
  const {
    body: { id, status },
  } = await send(phone, site, { kind: 'set', payload: {} });
  expect(status).toBe('pending');

  world.clock.jump(14_000);
  await phone.awaitPush('command:ack');
  expect(world.clock.now() - sentAt).toBeGreaterThanOrEqual(15_000);
  await bridge.answer(ACKED, { changes: { areas: [area({ arm: 'set' })] } });

  await phone.awaitPush('site:status', { state: 'set' });
  await drained(phone);
  expect(phone.received('command:ack')).toMatchObject([
    { id, status: 'timeout' },
  ]);
  expect((await outcome(phone, site, id)).status).toBe('timeout');
});

test("deadlines are held to the relay's clock, whatever the phone's says", async () => {
  const world = await testWorld();
  const { bridge, phone, site } = await scriptedHousehold(world);
  const fromNow = (ms) => toIso(world.clock.now() + ms);

  expect(
    (await phone.command(site.id, 'set', {}, { notAfter: fromNow(-1000) }))
      .reason,
  ).toBe('expired');
  await send(phone, site, {
    issuedAt: fromNow(300_000),
    kind: 'set',
    notAfter: fromNow(310_000),
    payload: {},
  });

  const order = await until(() => bridge.received('command')[0]);
  expect(order.issuedAt).toBeLessThanOrEqual(world.clock.now());
  expect(order.notAfter - order.issuedAt).toBe(10_000);
  expect(bridge.received('command')).toHaveLength(1);
});

test('a command for an offline panel is refused and never delivered later', async () => {
  const world = await testWorld();
  const { panel, phone, site } = await world.household({ started: false });

  expect(await phone.command(site.id, 'set')).toMatchObject({
    message: 'Panel not reachable',
    reason: 'panelOffline',
  });

  await panel.startBridge();
  await phone.online(site.id);
  await phone.command(site.id, 'output', { number: 1, on: true });
  expect(panel.standIn.inspect().commands).toEqual([{ kind: 'output' }]);
});

test('what the panel does not have, or must not do, is refused with the cause and never reaches it', async () => {
  const world = await testWorld();
  const { panel, phone, site } = await world.household();
  panel.standIn.setFog('fog-1', { canister: 'missing' });
  await phone.awaitPush('fog:status', { canister: 'missing' });

  for (const [kind, payload, cause] of [
    ['set', { areaIds: [1, 9] }, 'area 9'],
    ['unset', { areaIds: [9], userCode: '1234' }, 'area 9'],
    ['set', { omitZones: [99] }, 'zone 99'],
    ['output', { number: 9, on: true }, 'output 9'],
    ['fog', { action: 'enable', unitId: 'fog-9' }, 'fog unit fog-9'],
    ['fog', { action: 'test', seconds: 1, unitId: 'fog-1' }, 'canister'],
  ]) {
    expect(await phone.command(site.id, kind, payload)).toMatchObject({
      message: expect.stringContaining(cause),
      reason: 'notAllowed',
    });
  }
  expect(panel.standIn.inspect().commands).toEqual([]);
  expect(
    await items(phone, `/sites/${site.id}/events?type=set,unset,output`),
  ).toEqual([]);
});

test("a command beyond the panel's capabilities is unsupported", async () => {
  const world = await testWorld();
  const { phone, site } = await scriptedHousehold(world);

  for (const [kind, payload] of [
    ['partSet', { level: 'C' }],
    ['set', { omitZones: [1] }],
    ['output', { number: 1, on: true }],
    ['fog', { action: 'enable', unitId: 'fog-1' }],
  ]) {
    expect((await phone.command(site.id, kind, payload)).reason).toBe(
      'unsupported',
    );
  }
});

test('a malformed command is a 400 that names the field', async () => {
  const world = await testWorld();
  const { panel, phone, site } = await world.household();

  for (const [kind, payload, field] of [
    ['toggle', {}, /kind/],
    ['unset', {}, /userCode/],
    ['unset', { userCode: '' }, /userCode/],
    ['unset', { userCode: 1234 }, /userCode/],
    ['set', { areaId: [1] }, /areaId/],
    ['fog', { action: 'test', seconds: 11, unitId: 'fog-1' }, /seconds/],
  ]) {
    expect(await send(phone, site, { kind, payload })).toEqual(
      failure(400, 'badRequest', field),
    );
  }
  expect(panel.standIn.inspect().commands).toEqual([]);
});
