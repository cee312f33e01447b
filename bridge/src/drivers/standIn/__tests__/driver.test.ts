import { refusal } from '@remote-alarm/protocol';
import { pino } from 'pino';
import { expect, test } from 'vitest';

import { standInDriver } from '..';
import { actor, standIn } from './rig';

const SET = { kind: 'set', payload: {} };

async function drive(panel, { checkpoint, clock = panel.clock } = {}) {
  const heard = { checkpoint, events: [] };
  const driver = standInDriver(panel)({ clock, log: pino({ enabled: false }) });
  await driver.start(
    {
      display: () => undefined,
      async record(events, next) {
        heard.events.push(...events);
        heard.checkpoint = next;
      },
      status: (status) => (heard.status = status),
    },
    checkpoint,
  );
  const send = (command, veto = () => undefined) =>
    driver.execute(command, { actor, veto });
  return { driver, heard, send };
}

test('the status is reported before the ack, and a repeated set is not written', async () => {
  const { panel } = standIn();
  const { heard, send } = await drive(panel);
  expect(await send(SET)).toEqual({ status: 'acked' });
  expect(heard.status.areas[0].arm).toBe('set');
  expect(await send(SET)).toEqual({ status: 'acked' });
  expect(panel.inspect().commands).toEqual([{ kind: 'set' }]);
});

test('an unset has its code judged even when already unset, and no code is kept', async () => {
  const { panel } = standIn({ userCode: '555555' });
  const { send } = await drive(panel);
  const unset = (userCode) => send({ kind: 'unset', payload: { userCode } });
  expect((await unset('0123')).reason).toBe('wrongCode');
  expect((await unset('555555')).status).toBe('acked');
  expect(JSON.stringify(panel.inspect())).not.toContain('555555');
});

test('refusing and keeping silent leave the state as it is', async () => {
  const { arms, clock, panel } = standIn({ reply: 'refuse' });
  const { send } = await drive(panel);
  expect((await send(SET)).reason).toBe('panelRefused');

  panel.configure({ reply: 'silent' });
  const unanswered = send(SET);
  panel.configure({ reply: 'ack' });
  clock.jump(15_000);
  expect((await unanswered).status).toBe('timeout');
  expect(arms()).toEqual(['unset', 'unset']);
});

test('a vetoed command and a late key never reach the panel', async () => {
  const { panel } = standIn();
  const { driver, send } = await drive(panel);
  expect((await send(SET, () => refusal('expired'))).reason).toBe('expired');
  expect(await driver.keypad.press('1', () => false)).toBe('late');
  expect(panel.inspect()).toMatchObject({ commands: [], keys: [] });
});

test('a new bridge records what it missed, once', async () => {
  const { panel } = standIn();
  const first = await drive(panel);
  panel.wall({ action: 'set' });
  await first.driver.stop();
  panel.setZone(4, 'active');

  const { checkpoint } = first.heard;
  const { heard } = await drive(panel, { checkpoint });
  expect(first.heard.events.map(({ type }) => type)).toEqual(['set']);
  expect(heard.events.map(({ type }) => type)).toEqual(['zone', 'alarm']);

  const fresh = standIn({ mains: false }).panel;
  expect((await drive(fresh, { checkpoint })).heard.events).toHaveLength(1);
});

test('times are the relay’s, though the panel’s clock is an hour out', async () => {
  const { clock, panel } = standIn({ exitSeconds: 30 });
  const relayClock = { ...clock, now: () => clock.now() + 3_600_000 };
  const { heard, send } = await drive(panel, { clock: relayClock });
  await send(SET);
  const endOf = ({ areas }) => Date.parse(areas[0].phaseEndsAt);
  expect(endOf(heard.status) - endOf(panel.status)).toBe(3_600_000);
});

test('only the latest 5,000 keys are kept', () => {
  const { panel } = standIn();
  for (let count = 0; count < 5100; count += 1) {
    panel.keypad.press('up');
  }
  expect(panel.inspect().keys).toHaveLength(5000);
});
