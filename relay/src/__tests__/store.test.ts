import { testWorld } from '@remote-alarm/testkit/vitest';
import { expect, onTestFinished, test } from 'vitest';

import { openAdmin } from '..';
import { openStore } from '../store/openStore';
import {
  area,
  event,
  failure,
  items,
  lockStore,
  scriptedHousehold,
} from './support';

async function storeOf(world) {
  const store = await openStore(world.store);
  onTestFinished(() => store.close());
  return store;
}

test('a store of a newer format is refused and left as it is', async () => {
  const world = await testWorld();
  await world.stopRelay();
  const store = await storeOf(world);
  await store.write('urgent', (sql) =>
    sql.run(`update meta set value = 99 where name = 'format'`, []),
  );
  const admin = await openAdmin(world.store);

  await expect(world.startRelay()).rejects.toThrow(/format 99/);
  await expect(admin.listUsers()).rejects.toThrow(/format 99/);
  expect(
    await store.run(`select value from meta where name = 'format'`, []),
  ).toEqual([{ value: 99 }]);
});

test('a job that fails is undone alone, and its neighbours are kept', async () => {
  const store = await storeOf(await testWorld());
  const insert = (sql, id) =>
    sql.run(`insert into notices values ('[]', ${id}, 0)`, []);

  const results = await Promise.allSettled([
    store.write('ordinary', (sql) => insert(sql, 1)),
    store.write('ordinary', (sql) => insert(sql, 2).then(() => insert(sql, 2))),
    store.write('ordinary', (sql) =>
      insert(sql, 3).then(() => {
        throw new Error('Changed its mind');
      }),
    ),
    store.write('ordinary', (sql) => insert(sql, 4)),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
    'fulfilled',
  ]);
  expect(await store.run('select seq from notices order by seq', [])).toEqual([
    { seq: 1 },
    { seq: 4 },
  ]);
});

test('an urgent job does not wait for a backlog of ordinary ones', async () => {
  const store = await storeOf(await testWorld());
  let done = 0;
  const slow =
    'with recursive n(i) as (select 1 union all select i + 1 from n where i < 20000) select count(*) from n';
  const backlog = Array.from({ length: 200 }, () =>
    store.write('ordinary', (sql) => sql.run(slow, [])).then(() => (done += 1)),
  );
  await backlog[0];

  await store.write('urgent', (sql) => sql.run('select 1', []));

  expect(done).toBeLessThan(200);
  await Promise.all(backlog);
});

test('a locked database gives a 503 and an unstored receipt, and no old state passes for live', async () => {
  const world = await testWorld();
  const { bridge, phone, site } = await scriptedHousehold(world);
  const report = {
    changes: { areas: [area({ alarm: true })] },
    events: [event(world)],
  };
  const unlock = await lockStore(world);

  const [reply, receipt] = await Promise.all([
    phone.call('POST', `/sites/${site.id}/commands`, {
      kind: 'set',
      payload: {},
    }),
    bridge.report(report),
  ]);

  expect(reply).toEqual(failure(503, 'storeUnavailable', /locked/));
  expect(receipt).toMatchObject({ error: 'storeUnavailable', stored: false });
  expect(await phone.call('GET', '/sites')).toEqual(
    failure(503, 'storeUnavailable'),
  );
  expect(await items(phone, '/notifications')).toEqual([]);

  await unlock();
  expect(await bridge.report(report)).toEqual({ stored: true });
  expect(await phone.site(site.id)).toMatchObject({
    online: true,
    state: 'alarm',
    unreadCount: 1,
  });
  expect(bridge.received('command')).toEqual([]);
});

test('a link that closes while the database is locked is recorded as offline afterwards', async () => {
  const world = await testWorld();
  const { bridge, phone } = await scriptedHousehold(world);
  phone.forgetPushes();
  const unlock = await lockStore(world);

  bridge.socket.close();
  await expect
    .poll(async () => (await phone.call('GET', '/sites')).status)
    .toBe(503);
  await unlock();

  await phone.awaitPush('site:status', { online: false });
  expect((await phone.call('GET', '/sites')).status).toBe(200);
});
