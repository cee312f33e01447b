import { DAY_MS, deviceListSchema, tokensSchema } from '@remote-alarm/protocol';
import { request } from '@remote-alarm/testkit';
import { testWorld } from '@remote-alarm/testkit/vitest';
import { expect, test } from 'vitest';

import { openStore } from '../store/openStore';
import { dial, drained, failure, MINUTE, post } from './support';

const refresh = (world, { refreshToken }) =>
  post(world, '/auth/refresh', { refreshToken });
const listSites = (world, { token }) =>
  request(`${world.url}/sites`, 'GET', undefined, token);

test('an email address is accepted as people type it', async () => {
  const world = await testWorld();
  const { id, password } = await world.addUser(' Ann@Example.com');

  const { body } = await post(world, '/auth/login', {
    email: 'ANN@example.COM ',
    password,
  });

  expect(tokensSchema.parse(body).user).toEqual({
    email: 'ann@example.com',
    id,
  });
});

test('a wrong email and a wrong password get the same answer', async () => {
  const world = await testWorld();
  const { email, password } = await world.addUser();

  const wrongPassword = await post(world, '/auth/login', {
    email,
    password: 'not it',
  });

  expect(wrongPassword).toEqual(failure(401, 'wrongCredentials'));
  expect(
    await post(world, '/auth/login', { email: 'nobody@example.com', password }),
  ).toEqual(wrongPassword);
});

test('a session token lasts 15 minutes, its socket outlasts it, and forty refreshes at once all work', async () => {
  const world = await testWorld();
  const phone = await world.signIn(await world.addUser());
  world.clock.jump(14 * MINUTE);
  expect((await listSites(world, phone.tokens)).status).toBe(200);

  world.clock.jump(MINUTE);
  expect(await listSites(world, phone.tokens)).toEqual(
    failure(401, 'sessionExpired'),
  );
  expect(
    (await dial(world.url, { token: phone.tokens.token })).refusal.error,
  ).toBe('sessionExpired');
  expect(await phone.socket.emitWithAck('pulse')).toMatchObject({ sites: [] });

  for (const { body } of await Promise.all(
    Array.from({ length: 40 }, () => refresh(world, phone.tokens)),
  )) {
    expect(body.refreshToken).toBe(phone.tokens.refreshToken);
    expect((await listSites(world, body)).status).toBe(200);
  }
});

test('a sign-in lapses after 90 days unused, unless a socket has kept it alive', async () => {
  const world = await testWorld();
  const user = await world.addUser();
  const live = await world.signIn(user);
  const idle = (await post(world, '/auth/login', user)).body;
  const { alertsToken } = (
    await post(world, '/auth/alerts-token', {}, idle.token)
  ).body;

  world.clock.jump(91 * DAY_MS);

  await expect
    .poll(async () => (await refresh(world, live.tokens)).status)
    .toBe(200);
  expect(await refresh(world, idle)).toEqual(failure(401, 'tokenLapsed'));
  expect((await dial(world.url, { token: alertsToken })).refusal.error).toBe(
    'tokenLapsed',
  );
});

test('signing out ends the tokens and tells both sockets before closing them', async () => {
  const world = await testWorld();
  const user = await world.addUser();
  const [phone, other] = [await world.signIn(user), await world.signIn(user)];
  const { alertsToken } = (await phone.call('POST', '/auth/alerts-token')).body;
  const sockets = [
    await dial(world.url, { token: alertsToken }),
    await dial(world.url, { token: phone.tokens.token }),
  ];

  expect((await phone.call('POST', '/auth/logout', {})).status).toBe(204);

  for (const socket of sockets) {
    await socket.closed();
    expect(socket.received('session:ended')).toMatchObject([
      { error: 'tokenRevoked' },
    ]);
  }
  expect(await refresh(world, phone.tokens)).toEqual(
    failure(401, 'tokenRevoked'),
  );
  expect((await dial(world.url, { token: alertsToken })).refusal.error).toBe(
    'tokenRevoked',
  );
  await drained(other);
  expect(other.pushes()).toEqual([]);
});

test('a lost device is listed by name and can be signed out from another', async () => {
  const world = await testWorld();
  const user = await world.addUser();
  const phone = await world.signIn(user);
  const lost = (
    await post(world, '/auth/login', { ...user, deviceName: 'Old tablet' })
  ).body;
  const socket = await dial(world.url, { token: lost.token });

  const { devices } = deviceListSchema.parse(
    (await phone.call('GET', '/auth/devices')).body,
  );
  expect(devices).toMatchObject([
    { current: false, id: lost.signInId, name: 'Old tablet' },
    { current: true, id: phone.tokens.signInId },
  ]);

  expect(
    (await phone.call('DELETE', `/auth/devices/${lost.signInId}`)).status,
  ).toBe(204);
  await socket.closed();
  expect(await refresh(world, lost)).toEqual(failure(401, 'tokenRevoked'));
});

test("a new sign-in replaces the device's own earlier one, and never another user's", async () => {
  const world = await testWorld();
  const [ann, bob] = [await world.addUser(), await world.addUser()];
  const earlier = (await post(world, '/auth/login', ann)).body;

  await post(world, '/auth/login', { ...bob, replaces: earlier.signInId });
  expect((await refresh(world, earlier)).status).toBe(200);

  await post(world, '/auth/login', { ...ann, replaces: earlier.signInId });
  expect(await refresh(world, earlier)).toEqual(failure(401, 'tokenRevoked'));
});

test('the key to saved codes is one user’s own, and outlasts sign-outs and a new password', async () => {
  const world = await testWorld();
  const [ann, bob] = [await world.addUser(), await world.addUser()];
  const logIn = async (user) => (await post(world, '/auth/login', user)).body;
  const [first, second] = await Promise.all([logIn(ann), logIn(ann)]);
  const { codesKey } = first;
  const newPassword = 'another long one';

  const change = { currentPassword: ann.password, newPassword };
  await post(world, '/auth/password', change, first.token);

  expect(codesKey).toMatch(/^[\w-]{43}$/);
  expect(second.codesKey).toBe(codesKey);
  expect((await refresh(world, first)).body.codesKey).toBe(codesKey);
  expect((await logIn({ ...ann, password: newPassword })).codesKey).toBe(
    codesKey,
  );
  expect((await logIn(bob)).codesKey).not.toBe(codesKey);
});

test('a sign-in from before there were such keys gets one at its next refresh', async () => {
  const world = await testWorld();
  const { tokens } = await world.signIn(await world.addUser());
  const store = await openStore(world.store);
  await store
    .write('urgent', (sql) => sql.run('update users set "codesKey" = null', []))
    .finally(() => store.close());

  const { codesKey } = (await refresh(world, tokens)).body;

  expect(codesKey).toHaveLength(43);
  expect((await refresh(world, tokens)).body.codesKey).toBe(codesKey);
});

test('changing the password needs the current one, and ends the other sign-ins', async () => {
  const world = await testWorld();
  const user = await world.addUser();
  const [phone, other] = [await world.signIn(user), await world.signIn(user)];
  const change = (currentPassword, newPassword = 'another long one') =>
    phone.call('POST', '/auth/password', { currentPassword, newPassword });

  expect(await change('not it')).toEqual(failure(403, 'wrongPassword'));
  expect(await change(user.password, 'short')).toEqual(
    failure(400, 'badRequest', /at least 8/),
  );
  expect((await change(user.password)).status).toBe(204);

  await other.awaitPush('session:ended');
  expect((await refresh(world, phone.tokens)).status).toBe(200);
  expect((await post(world, '/auth/login', user)).status).toBe(401);
  expect(
    (
      await post(world, '/auth/login', {
        ...user,
        password: 'another long one',
      })
    ).status,
  ).toBe(200);
});
