import { until } from '@remote-alarm/testkit';
import { expect, test } from 'vitest';

import { bridgeOnScript, driverWith, hold } from './scriptedRelay';

const OPEN = { action: 'open' };

async function opened(options = {}) {
  const rig = await bridgeOnScript(options);
  const { sessionId } = await rig.command('keypad', OPEN);
  await until(() => rig.received('keypad:display').length > 0);
  return {
    ...rig,
    closed: () => until(() => rig.received('keypad:closed')[0]),
    keys: () => rig.standIn.inspect().keys,
    press: (seq, key, how?) => rig.key(sessionId, seq, key, how),
    sessionId,
  };
}
const pressingWith = (press) =>
  driverWith(({ keypad }) => ({
    keypad: {
      ...keypad,
      press: (...call) => press(() => keypad.press(...call)),
    },
  }));

test('a repeat, and a key from another sign-in or session, are dropped', async () => {
  const rig = await opened();
  rig.press(1, '1');
  rig.press(1, '1');
  rig.press(2, '8', { signInId: 'another' });
  rig.key('older-session', 2, '9');
  rig.press(2, '2');
  await expect.poll(rig.keys).toEqual(['1', '2']);
});

test.each([
  ['a gap', 3, 3000, 'keyLost'],
  ['a late key', 2, -1, 'keyLate'],
  ['a deadline too far ahead', 2, 60_000, 'keyLate'],
])(
  '%s ends the session, and later keys go nowhere',
  async (_what, seq, aheadMs, reason) => {
    const rig = await opened();
    rig.press(1, '1');
    rig.press(seq, '2', { aheadMs });
    [2, 3, 4].forEach((later) => rig.press(later, '3'));
    expect(await rig.closed()).toMatchObject({
      reason,
      sessionId: rig.sessionId,
    });
    await rig.command('set');
    expect(rig.keys()).toEqual(['1']);
  },
);

test('a flood is cut off', async () => {
  const rig = await opened();
  for (let seq = 1; seq <= 500; seq += 1) {
    rig.press(seq, 'down');
  }
  expect((await rig.closed()).message).toBe('Keys arrived too fast');
  expect(rig.keys()).toHaveLength(120);
});

test('a key that grows late while it waits for a slow panel is not pressed', async () => {
  const { release, released } = hold();
  let waiting = false;
  const rig = await opened({
    driver: pressingWith(async (press) => {
      waiting = true;
      await released;
      return press();
    }),
  });
  rig.press(1, '1');
  await until(() => waiting);
  rig.jump(3001);
  release();
  expect((await rig.closed()).reason).toBe('keyLate');
  expect(rig.keys()).toEqual([]);
});

test('a key that the driver may not have delivered ends the session', async () => {
  const rig = await opened({
    driver: pressingWith(() => Promise.reject(new Error('No answer to <7>'))),
  });
  rig.press(1, '7');
  expect((await rig.closed()).reason).toBe('keyLost');
  expect(rig.logs()).not.toContain('<7>');
});

test('an opening that a lost link swallowed is refused afterwards, not acked', async () => {
  const rig = await bridgeOnScript();
  rig.script.receipt = () => {
    rig.script.receipt = () => ({ stored: true });
    rig.dropLink();
    return new Promise(() => {});
  };
  expect((await rig.command('keypad', OPEN)).reason).toBe('panelOffline');
  expect(rig.received('keypad:display')).toEqual([]);
});

test('the session ends when the panel goes', async () => {
  let listener;
  const rig = await opened({
    driver: driverWith((driver) => ({
      start: (given) => driver.start((listener = given)),
    })),
  });
  listener.gone();
  expect(await rig.closed()).toMatchObject({
    message: 'Panel not reachable',
    reason: 'linkLost',
  });
});

test('an eviction ends only the session that it names in every field', async () => {
  const rig = await opened();
  const evict = (fields) => rig.links.emit('keypad:evict', fields);
  evict({ reason: 'closed', userId: 'bob' });
  evict({ reason: 'closed', signInId: 'tablet', userId: 'ann' });
  evict({ reason: 'closed', sessionId: 'older-session' });
  evict({ message: 'Wait 90 s', reason: 'lockedOut', userId: 'ann' });
  expect(await rig.closed()).toMatchObject({
    message: 'Wait 90 s',
    reason: 'lockedOut',
  });
});
