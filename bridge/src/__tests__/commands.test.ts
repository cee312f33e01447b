import { until } from '@remote-alarm/testkit';
import { testWorld } from '@remote-alarm/testkit/vitest';
import { describe, expect, test } from 'vitest';

import { bridgeOnScript, driverWith, hold } from './scriptedRelay';

const UNSET = { userCode: '1234' };
const arms = (standIn) => standIn.inspect().areas.map(({ arm }) => arm);

/** A panel that takes until it is released to get round to one kind of command. */
async function slowAt(kind, options = {}) {
  const { release, released } = hold();
  let waiting = false;
  const rig = await bridgeOnScript({
    ...options,
    driver: driverWith((driver) => ({
      async execute(command, context) {
        if (command.kind === kind) {
          waiting = true;
          await released;
        }
        return driver.execute(command, context);
      },
    })),
  });
  return { ...rig, reached: () => until(() => waiting), release };
}

describe('deadlines', () => {
  test('a command held up on the link past its deadline never reaches the panel', async () => {
    const world = await testWorld();
    const { panel, phone, site } = await world.household();
    panel.link.stall({ direction: 'fromRelay' });
    const path = `/sites/${site.id}/commands`;
    const { body } = await phone.call('POST', path, {
      kind: 'set',
      payload: {},
    });
    await world.advance(10_100);
    panel.link.restore();
    expect(await phone.awaitPush('command:ack', { id: body.id })).toMatchObject(
      { reason: 'expired' },
    );
    expect(panel.standIn.inspect().commands).toEqual([]);
  });

  test('a command that expires while the driver prepares it is not written', async () => {
    const rig = await slowAt('set');
    const ref = rig.order('set');
    await rig.reached();
    rig.jump(10_001);
    rig.release();
    expect(await rig.verdict(ref)).toMatchObject({ reason: 'expired' });
    expect(rig.standIn.inspect().commands).toEqual([]);
  });

  test.each([-300_000, 300_000])(
    'a local date that is %i ms out changes nothing',
    async (dateError) => {
      const { clock, command } = await bridgeOnScript({ dateError });
      const late = await command('set', {}, { notAfter: clock.now() - 1 });
      expect(late.reason).toBe('expired');
      expect((await command('set')).status).toBe('acked');
    },
  );

  test('a slow reading of the time cannot stretch a deadline', async () => {
    const rig = await bridgeOnScript();
    rig.script.time = () => {
      const now = rig.clock.now();
      rig.jump(1000);
      rig.script.time = () => rig.clock.now();
      return now;
    };
    rig.dropLink();
    await rig.online(2);
    const late = await rig.command(
      'set',
      {},
      { notAfter: rig.clock.now() - 1 },
    );
    expect(late.reason).toBe('expired');
  });

  test('nothing starts after a sleep until the time is known again', async () => {
    const rig = await bridgeOnScript();
    const notAfter = rig.clock.now() + 10_000;
    rig.clock.shiftDate(30_000);
    rig.bridgeClock.shiftDate(30_000);
    expect((await rig.command('set', {}, { notAfter })).status).toBe('refused');
    expect(rig.standIn.inspect().commands).toEqual([]);
    await expect
      .poll(() => rig.command('set'))
      .toMatchObject({ status: 'acked' });
  });
});

test('an order that arrives twice runs once and has one verdict', async () => {
  const rig = await bridgeOnScript();
  const pulse = { number: 3, on: true };
  const ref = rig.order('output', pulse);
  rig.order('output', pulse, { ref });
  await rig.verdict(ref);
  rig.order('output', pulse, { ref });
  await rig.command('set');
  expect(rig.standIn.inspect().commands).toEqual([
    { kind: 'output' },
    { kind: 'set' },
  ]);
  expect(rig.stored('verdicts')).toHaveLength(2);
});

test('a driver that throws gives a timeout, and its message stays out of the log', async () => {
  const rig = await bridgeOnScript({
    driver: driverWith(() => ({
      execute({ payload }) {
        throw new Error(`Could not send <${payload.userCode}>`);
      },
    })),
  });
  expect((await rig.command('unset', UNSET)).status).toBe('timeout');
  expect(rig.logs()).toContain('The panel driver failed');
  expect(rig.logs()).not.toContain('<1234>');
});

describe('a set that was asked for before an unset', () => {
  test.each([
    ['the app, though nothing was set', (rig) => rig.command('unset', UNSET)],
    [
      'the wall',
      ({ standIn }) => {
        standIn.wall({ action: 'set' });
        standIn.wall({ action: 'unset' });
      },
    ],
    [
      'the wall in exit time',
      ({ standIn }) => {
        standIn.configure({ exitSeconds: 30 });
        standIn.wall({ action: 'set' });
        standIn.wall({ action: 'unset' });
      },
    ],
    [
      'the remote keypad',
      async (rig) => {
        rig.standIn.wall({ action: 'set' });
        const { sessionId } = await rig.command('keypad', { action: 'open' });
        [...'1234', 'yes'].forEach((key, at) =>
          rig.key(sessionId, at + 1, key),
        );
        await until(() => arms(rig.standIn)[0] === 'unset');
      },
    ],
  ])('by %s is superseded, and a later one is not', async (_by, unset) => {
    const rig = await bridgeOnScript();
    const issuedAt = rig.clock.now();
    rig.jump(3000);
    await unset(rig);
    for (const [kind, payload] of [
      ['set', {}],
      ['partSet', { level: 'A' }],
    ]) {
      expect((await rig.command(kind, payload, { issuedAt })).reason).toBe(
        'superseded',
      );
    }
    expect(arms(rig.standIn)).toEqual(['unset', 'unset']);
    expect((await rig.command('set')).status).toBe('acked');
  });

  test('stands if the unset was of another area, or had the wrong code', async () => {
    const { clock, command } = await bridgeOnScript();
    const issuedAt = clock.now() - 1000;
    await command('unset', { ...UNSET, areaIds: [2] });
    await command('unset', { userCode: '9999' });
    expect((await command('set', { areaIds: [1] }, { issuedAt })).status).toBe(
      'acked',
    );
  });

  test('is stopped in the driver by an unset, which does not wait for it', async () => {
    const rig = await slowAt('set');
    const set = rig.order('set');
    await rig.reached();
    rig.jump(100);
    expect((await rig.command('unset', UNSET)).status).toBe('acked');
    rig.release();
    expect((await rig.verdict(set)).reason).toBe('superseded');
  });

  test('is superseded by a wall unset that coincides with a wrong code', async () => {
    const rig = await slowAt('unset');
    rig.standIn.wall({ action: 'set' });
    rig.order('unset', { userCode: '9999' });
    await rig.reached();
    const issuedAt = rig.clock.now();
    rig.jump(3000);
    rig.standIn.wall({ action: 'unset' });
    rig.release();
    expect((await rig.command('set', {}, { issuedAt })).reason).toBe(
      'superseded',
    );
  });

  test('is still superseded after the bridge has restarted', async () => {
    const world = await testWorld();
    const { panel, phone, site } = await world.household();
    const issuedAt = new Date(world.clock.now() - 1500).toISOString();
    await phone.command(site.id, 'unset', UNSET);
    await panel.stopBridge();
    await phone.awaitPush('site:status', { online: false });
    await panel.startBridge();
    await phone.online(site.id);
    expect((await phone.command(site.id, 'set', {}, { issuedAt })).reason).toBe(
      'superseded',
    );
    expect((await phone.command(site.id, 'set')).status).toBe('acked');
  });
});

test('a set tapped just after a slow unset follows it and holds', async () => {
  const rig = await slowAt('unset');
  rig.standIn.wall({ action: 'set' });
  rig.order('unset', UNSET);
  await rig.reached();
  const set = rig.order('set');
  await rig.command('output', { number: 1, on: true });
  rig.jump(3000);
  rig.release();
  expect((await rig.verdict(set)).status).toBe('acked');
  expect(rig.standIn.inspect().commands.map(({ kind }) => kind)).toEqual([
    'output',
    'unset',
    'set',
  ]);
  expect(arms(rig.standIn)).toEqual(['set', 'set']);
});
