import { ACKED } from '@remote-alarm/protocol';
import { until } from '@remote-alarm/testkit';
import { testWorld } from '@remote-alarm/testkit/vitest';
import { expect, test } from 'vitest';

import {
  area,
  dialAsBridge,
  drained,
  event,
  items,
  MINUTE,
  scriptedHousehold,
  snapshot,
  spawnRelay,
} from './support';

async function restart(world, phone) {
  await world.stopRelay();
  await until(() => !phone.socket.connected);
  await world.startRelay();
  await phone.connected();
}

test('a restart while set keeps the state, shows it as last known, and still raises the one alert', async () => {
  const world = await testWorld();
  const { phone, site } = await scriptedHousehold(
    world,
    snapshot({ areas: [area({ arm: 'set' })] }),
  );
  const before = await phone.site(site.id);
  world.clock.jump(40_000);

  await restart(world, phone);

  const after = await phone.site(site.id);
  expect(after).toMatchObject({
    lastSeen: before.lastSeen,
    online: false,
    state: 'set',
  });
  expect(after.version).toBeGreaterThan(before.version);
  await world.advance(50_000);
  await phone.awaitPush('notification:new', { severity: 'alarm' });
  await restart(world, phone);
  await world.advance(100_000);
  expect(await items(phone, '/notifications')).toHaveLength(1);
});

test("the relay's own downtime does not alarm anybody whose bridge comes back", async () => {
  const world = await testWorld();
  const { panel, phone } = await scriptedHousehold(world);
  await world.stopRelay();
  world.clock.jump(10 * MINUTE);

  await world.startRelay();
  await world.advance(10_000);
  await (await dialAsBridge(world.url, panel)).report({ snapshot: snapshot() });
  await world.advance(50_000);

  expect(await items(phone, '/notifications')).toEqual([]);
});

test('an alarm raised while the relay is down arrives once, with its true time, and outlasts another restart', async () => {
  const world = await testWorld();
  const { panel, phone, site } = await world.household();
  await world.stopRelay();
  panel.standIn.setZone(7, 'active');
  const raisedBy = world.clock.now();
  world.clock.jump(30_000);

  await world.startRelay();
  await phone.online(site.id);
  await restart(world, phone);

  expect(await phone.online(site.id)).toMatchObject({
    state: 'alarm',
    unreadCount: 1,
  });
  const alarms = await items(phone, `/sites/${site.id}/events?type=alarm`);
  expect(alarms).toHaveLength(1);
  expect(Date.parse(alarms[0].at)).toBeLessThan(raisedBy + 5000);
  expect(
    (await phone.command(site.id, 'unset', { userCode: '1234' })).status,
  ).toBe('acked');
});

test('commands pending at a restart are not sent again, and each gets one outcome', async () => {
  const world = await testWorld();
  const { bridge, panel, phone, site } = await scriptedHousehold(world);
  const send = (id) =>
    phone.call('POST', `/sites/${site.id}/commands`, {
      id,
      kind: 'unset',
      payload: { userCode: '1234' },
    });
  await send('answered');
  await send('lost');
  const { ref } = await until(() => bridge.received('command')[0]);

  await restart(world, phone);
  const returned = await dialAsBridge(world.url, panel);
  await returned.report({
    snapshot: snapshot(),
    verdicts: [{ ...ACKED, ref }],
  });
  expect((await send('lost')).status).toBe(202);
  world.clock.jump(15_000);

  await phone.awaitPush('command:ack', { id: 'lost' });
  await drained(returned);
  expect(phone.received('command:ack')).toMatchObject([
    { id: 'answered', status: 'acked' },
    { id: 'lost', status: 'timeout' },
  ]);
  expect(returned.received('command')).toEqual([]);
});

test('a client that has stalled does not hold up a shutdown', async () => {
  const world = await testWorld();
  const { panel } = await world.household();
  panel.link.stall();

  await world.stopRelay();

  expect(await world.admin.listPanels()).toMatchObject([{ online: false }]);
});

test('a relay that was killed keeps what it confirmed, and does not come back showing the panel online', async () => {
  const world = await testWorld();
  const { panel, phone, site } = await world.household({ started: false });
  await world.stopRelay();
  const doomed = await spawnRelay({ store: world.store });
  const bridge = await dialAsBridge(doomed.url, panel);
  await bridge.report({
    events: [event(world)],
    snapshot: snapshot({ areas: [area({ alarm: true })] }),
  });

  await doomed.kill();
  await expect
    .poll(() => world.startRelay().then(() => 'started'))
    .toBe('started');

  expect(await phone.site(site.id)).toMatchObject({
    online: false,
    state: 'alarm',
    unreadCount: 1,
  });
});
