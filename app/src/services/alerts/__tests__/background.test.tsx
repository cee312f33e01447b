import { act, screen, waitFor } from '@testing-library/react-native';

import { device } from '../../../../jest/device';
import { launchApp, press } from '../../../../jest/launchApp';
import {
  addSecondSite,
  alertingApp,
  breakIn,
  chatter,
  heldAlerts,
  holds,
  LANDING_ALARM,
  moveTo,
  notifications,
  raisedBodies,
  reaches,
  relayInbox,
  shownAlarm,
} from './support';

const statusLine = () => notifications.foregroundService?.title;

async function expectEventOpenAndRead(phone) {
  await screen.findByRole('heading', { name: 'Event' });
  await screen.findByText('4 · Landing');
  await waitFor(async () =>
    expect(
      (await relayInbox(phone)).map(({ read, severity }) => [severity, read]),
    ).toEqual([
      ['alarm', true],
      ['info', false],
    ]),
  );
}

async function lockedInBackground() {
  const started = await alertingApp({ offer: 'Turn on' });
  await started.app.runtime.session.lock.change({ relockMs: 0 });
  await moveTo('background');
  await reaches(started.app, 'locked');
  return started;
}

it('notifies of an alarm from the background, and a tap opens its event and reads it', async () => {
  const { panel, phone } = await alertingApp();
  await moveTo('background');

  await breakIn(panel);
  const alarm = await shownAlarm();
  expect(alarm.body).toMatch(LANDING_ALARM);
  expect(alarm.android).toMatchObject({
    category: 'alarm',
    channelId: 'alarms',
  });
  await act(async () => notifications.tap(alarm));
  await moveTo('active');

  await expectEventOpenAndRead(phone);
});

it('alerts a locked app, and opens the tapped event only after the unlock', async () => {
  const { app, panel, phone } = await lockedInBackground();

  await breakIn(panel);
  const alarm = await shownAlarm();
  expect(device.keychain.prompts).toEqual([]);
  device.keychain.answer('cancel');
  await act(async () => notifications.tap(alarm));
  await moveTo('active');
  await waitFor(() => expect(device.keychain.prompts).toHaveLength(1));
  await reaches(app, 'locked');
  expect(
    screen.queryByText(/Landing/, { includeHiddenElements: true }),
  ).toBeNull();
  expect((await relayInbox(phone))[0].read).toBe(false);

  await press(/^Unlock with/);
  await expectEventOpenAndRead(phone);
  expect(notifications.raised).toHaveLength(2);
});

it('opens the event of an alert that was tapped while the app was not running', async () => {
  const { app, panel, phone, world } = await alertingApp();
  await moveTo('background');
  await breakIn(panel);
  const alarm = await shownAlarm();
  app.kill();

  notifications.tap(alarm);
  await moveTo('active');
  await launchApp(world);

  await expectEventOpenAndRead(phone);
});

it('says when it is cut off, then raises what it missed once, across reconnections and a restart', async () => {
  const { app, panel, phone, world } = await lockedInBackground();
  await waitFor(() => expect(statusLine()).toBe('Listening for alerts'));
  await world.link.cut();
  await breakIn(panel);
  await phone.awaitPush('notification:new', { severity: 'alarm' });
  await waitFor(() => expect(statusLine()).toMatch(/^Not connected/));

  await world.link.restore();
  await app.advance(15_000);
  await shownAlarm();
  const restarted = await app.relaunch();
  await panel.standIn.configure({ mains: false });

  await holds(restarted, 3);
  await waitFor(() =>
    expect(notifications.raised.map(({ title }) => title)).toEqual([
      'Alarm',
      'Activity',
      'Warning',
    ]),
  );
  expect(statusLine()).toBe('Listening for alerts');
});

it('does not claim to be listening when the notice that it is cut off is swiped away', async () => {
  const { world } = await lockedInBackground();
  await world.link.cut();
  await waitFor(() => expect(statusLine()).toMatch(/^Not connected/));

  notifications.swipeAwayService();

  expect(statusLine()).toBe('Running in the background');
});

it('alerts a locked app for a site that was added on another device', async () => {
  const started = await lockedInBackground();
  const { panel } = await addSecondSite(started, 'Tom & <Co>');

  await breakIn(panel);

  expect((await shownAlarm()).body).toMatch(/^Tom &amp; &lt;Co>: /);
});

it('keeps room for an alarm when more alerts are waiting than Android will show', async () => {
  const started = await alertingApp();
  const office = await addSecondSite(started);
  await moveTo('background');

  await chatter(office, 52);
  await breakIn(started.panel);
  await chatter(office, 22);

  await waitFor(() => expect(notifications.raised).toHaveLength(76));
  expect((await shownAlarm()).body).toMatch(LANDING_ALARM);
});

it('names the door when a set fails after the phone was put away', async () => {
  const { app, panel, site } = await alertingApp();
  await panel.standIn.configure({ exitSeconds: 5 });
  await act(() =>
    app.runtime.commands.send(site.id, { kind: 'set', payload: {} }),
  );
  await moveTo('background');

  await panel.standIn.setZone(1, 'open');
  await app.advance(6000);

  await waitFor(() =>
    expect(raisedBodies()).toContainEqual(
      expect.stringMatching(/^Home: Failed to set House: Front door/),
    ),
  );
});

it('raises one alarm for a set panel that falls silent, though relay and app restart', async () => {
  const { app, panel, world } = await alertingApp();
  await panel.standIn.wall({ action: 'set' });
  await holds(app, 1);
  await moveTo('background');
  await panel.stopBridge();

  await app.advance(95_000);
  await shownAlarm();
  await world.restartRelay();
  const restarted = await app.relaunch();
  await restarted.advance(95_000);

  expect(raisedBodies()).toEqual(['Home: Panel not reachable while set']);
});

it('leaves no alert of a deleted site, and raises no more for it', async () => {
  const started = await alertingApp();
  const { app, panel, phone, site } = started;
  const office = await addSecondSite(started);
  await moveTo('background');
  await breakIn(panel);
  await shownAlarm();
  const [late] = heldAlerts(app);

  await phone.call('DELETE', `/sites/${site.id}`);
  await holds(app, 0);
  app.runtime.alerts.push.receive({ ...late, eventId: 'still-on-its-way' });
  await office.panel.standIn.wall({ action: 'set' });

  await waitFor(() =>
    expect(notifications.showing().map(({ body }) => body)).toEqual([
      expect.stringMatching(/^Office: /),
    ]),
  );
  await app.runtime.persistor.flush();
  expect(device.storage.rows.get('state:inbox')).not.toContain(site.id);
});

it('stops listening, clears its alerts and says so when a locked device is signed out remotely', async () => {
  const { app, panel, user, world } = await lockedInBackground();
  await breakIn(panel);
  await shownAlarm();

  await world.admin.signOutUser(user.email);
  await app.advance(10_000);

  await waitFor(() =>
    expect(notifications.showing().map(({ title }) => title)).toEqual([
      'Alerts have stopped',
    ]),
  );
  expect([statusLine(), heldAlerts(app)]).toEqual([undefined, []]);
});

it('closes a dialog that would hide the event of a tapped alert', async () => {
  const { panel, phone } = await alertingApp();
  await press(/^Home,/);
  await press('Part set');
  await screen.findByText('Part set A');
  await moveTo('background');
  await breakIn(panel);
  const alarm = await shownAlarm();

  await act(async () => notifications.tap(alarm));
  await moveTo('active');

  await expectEventOpenAndRead(phone);
  expect(
    screen.queryByText('Part set A', { includeHiddenElements: true }),
  ).toBeNull();
});
