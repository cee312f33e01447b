import { describe, expect, it } from 'vitest';

import { MAKES, NOTICE_MS, startMake } from './makes';
import { ANN, outcomeOf, pass, USER_CODE as userCode } from './rig';

describe.each(MAKES)('what the %s driver reports', (make) => {
  it.each(['home', 'office', 'vehicle'])(
    'describes the %s panel',
    async (layout) => {
      const { panel, rig } = await startMake(make, { layout });
      const { areas, outputs, zones } = panel.status;
      expect(rig.driver.answering()).toBe(true);
      expect(rig.status()).toMatchObject({
        areas,
        capabilities: {
          omit: true,
          outputs: true,
          partSetLevels: ['A', 'B', 'C'],
          reset: true,
        },
        outputs,
        zones,
      });
      expect(rig.events).toEqual([]);
    },
  );

  it('makes one event of one action, and says who acted', async () => {
    const { panel, rig } = await startMake(make);
    panel.configure({ exitSeconds: 30 });
    await rig.run('set');
    await pass(30_000 + NOTICE_MS);
    panel.wall({ action: 'unset' });
    await pass(NOTICE_MS);

    expect(rig.area().arm).toBe('unset');
    expect(rig.events).toMatchObject([
      {
        actor: ANN,
        text: 'House and Garage set by ann@example.com from the app',
        type: 'set',
      },
      {
        actor: { via: 'panel' },
        text: expect.stringContaining('User 1'),
        type: 'unset',
      },
    ]);
  });

  it('tells of an alarm once, with its area and zone', async () => {
    const { panel, rig } = await startMake(make);
    await rig.run('set');
    panel.setZone(4, 'active');
    await pass(60_000);
    await rig.run('unset', { userCode });
    await pass(NOTICE_MS);
    expect(rig.eventsOf('alarm')).toMatchObject([
      {
        areaId: 1,
        text: expect.stringMatching(/^(?=.*House).*Landing/),
        zoneNumber: 4,
      },
    ]);
  });

  it('shows a fire alarm while unset', async () => {
    const { panel, rig } = await startMake(make);
    panel.setZone(7, 'active');
    await pass(NOTICE_MS);
    expect(rig.area()).toMatchObject({ alarm: true, arm: 'unset' });
    expect(rig.eventsOf('alarm')).toHaveLength(1);
  });

  it('tells once, at its true time, of an alarm raised while it was stopped', async () => {
    const { panel, rig } = await startMake(make);
    await rig.run('set');
    await pass(NOTICE_MS);
    await rig.stop();
    await pass(60_000);
    const raisedAt = Date.now();
    panel.setZone(4, 'active');
    await pass(600_000);

    await rig.start();
    await rig.stop();
    await rig.start();
    const alarms = rig.eventsOf('alarm');
    expect(alarms).toHaveLength(1);
    expect(Math.abs(Date.parse(alarms[0].at) - raisedAt)).toBeLessThan(1500);
  });

  it('names the zone that made a set fail at the end of exit time', async () => {
    const { panel, rig } = await startMake(make);
    panel.configure({ exitSeconds: 20 });
    await rig.run('set', { areaIds: [1] });
    panel.setZone(1, 'open');
    await pass(20_000 + NOTICE_MS);
    expect(rig.eventsOf('fault', 'set', 'unset')).toMatchObject([
      { text: expect.stringContaining('Front door'), type: 'fault' },
    ]);
  });

  it('keeps the history of a zone', async () => {
    const { panel, rig } = await startMake(make);
    for (const state of ['open', 'closed']) {
      panel.setZone(3, state);
      await pass(NOTICE_MS);
    }
    expect(rig.events).toMatchObject([
      { type: 'zone', zoneNumber: 3, zoneState: 'open' },
      { type: 'zone', zoneNumber: 3, zoneState: 'closed' },
    ]);
    expect(rig.zone(3).lastActivity).toBe(rig.events[1].at);
  });

  it('tells once each of mains failing and returning', async () => {
    const { panel, rig } = await startMake(make);
    panel.configure({ mains: false });
    await pass(NOTICE_MS);
    expect(rig.area().faults).toHaveLength(1);
    panel.configure({ mains: true });
    await pass(NOTICE_MS);
    expect(rig.events.map(({ type }) => type)).toEqual(['power', 'power']);
  });
});

describe.each(MAKES)('the keypad through the %s driver', (make) => {
  async function openKeypad() {
    const { panel, rig } = await startMake(make);
    expect(await outcomeOf(rig.driver.keypad.open(ANN))).toEqual({
      status: 'acked',
    });
    return { panel, rig };
  }

  it("mirrors the display, and sets and unsets in the holder's name", async () => {
    const { panel, rig } = await openKeypad();
    expect(rig.screen()).toContain('Unset');
    await rig.type(...userCode);
    expect(rig.screen()).toContain('****');

    await rig.type('yes');
    await pass(NOTICE_MS);
    expect(rig.faces.at(-1).lamps.set).toBe(true);
    await rig.type(...userCode, 'yes');
    await pass(NOTICE_MS);
    expect(panel.inspect().keys).toEqual([
      ...userCode,
      'yes',
      ...userCode,
      'yes',
    ]);
    expect(rig.events).toMatchObject([
      { actor: ANN, type: 'set' },
      { actor: ANN, type: 'unset' },
    ]);
    expect(rig.codesJudged.at(-1)).toBe(true);
  });

  it('counts each wrong code', async () => {
    const { rig } = await openKeypad();
    await rig.type(...'9999', 'yes', ...'8888', 'yes');
    await pass(NOTICE_MS);
    expect(rig.codesJudged).toEqual([false, false]);
  });

  it('does not send a late key', async () => {
    const { panel, rig } = await openKeypad();
    expect(await rig.press('1', () => false)).toBe('late');
    expect(panel.inspect().keys).toEqual([]);
  });

  it('leaves no half-typed code behind, and then stops mirroring', async () => {
    const { panel, rig } = await openKeypad();
    await rig.type('1', '2');
    await outcomeOf(rig.driver.keypad.close());
    expect(panel.keypad.face().lines[1]).toBe('Unset');

    const shown = rig.faces.length;
    panel.wall({ action: 'set' });
    await pass(NOTICE_MS);
    expect(rig.faces).toHaveLength(shown);
  });
});
