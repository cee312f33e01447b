import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addSecondSite,
  alertingApp,
  breakIn,
  holds,
  moveTo,
  notifications,
  openTab,
  relayInbox,
  shownAlarm,
} from '@/services/alerts/__tests__/support';

import {
  launchApp,
  press,
  signInWithForm,
  testWorld,
} from '../../../../jest/launchApp';

const toggle = (name, checked) =>
  screen.findByRole('switch', { checked, disabled: false, name });

async function openAlertSettings() {
  await openTab('Settings');
  await press('Alerts');
}

async function mutedAt(phone, site) {
  const { body } = await phone.call('GET', `/sites/${site.id}/alert-prefs`);
  return body.prefs
    .filter(({ enabled }) => !enabled)
    .map(({ eventType }) => eventType)
    .sort();
}

it('asks before muting alarms, and applies a site’s choices to all', async () => {
  const started = await alertingApp();
  const { panel, phone, site } = started;
  const office = await addSecondSite(started);
  await openAlertSettings();

  fireEvent.press(await toggle('Alarms', true));
  await screen.findByText('Mute alarms?');
  expect(await mutedAt(phone, site)).toEqual(['output', 'zone']);
  await press('Mute');
  await toggle('Alarms', false);
  expect(await mutedAt(phone, office.site)).toEqual(['output', 'zone']);
  await press('Apply to all sites');
  await screen.findByText(/That mutes alarms everywhere/);
  await press('Apply and mute');
  await screen.findByText('Applied to all sites');

  expect(await mutedAt(phone, office.site)).toEqual([
    'alarm',
    'output',
    'zone',
  ]);
  await breakIn(panel);
  await phone.awaitPush('event:new', { type: 'alarm' });
  expect((await relayInbox(phone)).map(({ eventType }) => eventType)).toEqual([
    'set',
  ]);
});

it('leaves a switch as it was, and says so, when the change is not saved', async () => {
  const { world } = await alertingApp();
  await openAlertSettings();
  const zones = await toggle('Zones', false);
  await world.link.cut({ only: 'http' });

  fireEvent.press(zones);

  await screen.findByText('Not saved');
  expect(await toggle('Zones', false)).toBeTruthy();
});

it('keeps editing the same site when an alarm reorders the list', async () => {
  const started = await alertingApp();
  const office = await addSecondSite(started);
  await openAlertSettings();
  await toggle('Zones', false);
  await breakIn(office.panel);
  await holds(started.app, 2);

  fireEvent.press(await toggle('Zones', false));

  await toggle('Zones', true);
  expect(await mutedAt(started.phone, started.site)).toEqual(['output']);
});

it('fills the inbox without permission, and prompts in Settings until it is given', async () => {
  notifications.permission = 'denied';
  const { app, panel } = await alertingApp();
  await breakIn(panel);
  await holds(app, 2);
  expect(notifications.foregroundService).toBeUndefined();

  await openTab('Settings');
  await screen.findByText('Notifications are off');
  await press('Open settings');
  expect(notifications.openedSettings).toEqual(['notifications']);
  await moveTo('background');
  notifications.permission = 'granted';
  await moveTo('active');

  await screen.findByText('Background alerts are on');
  await waitFor(() => expect(notifications.foregroundService).toBeDefined());
});

it('raises a test alert in the way of a real alarm', async () => {
  const { panel } = await alertingApp();
  await openAlertSettings();

  await press('Raise a test alert');
  await moveTo('background');
  await breakIn(panel);

  const { category, channelId, sound } = (await shownAlarm()).android;
  expect(notifications.raised[0]).toMatchObject({
    android: { category, channelId, sound },
    title: 'Test alert',
  });
});

it.each([
  ['Alerts may be late', 'battery', () => (notifications.batterySaving = true)],
  [
    'Alarms will not sound',
    'alarms',
    () => notifications.channels.set('alarms', { importance: 2 }),
  ],
])(
  'warns "%s" when an Android setting weakens alerts',
  async (title, page, weaken) => {
    weaken();
    await alertingApp();
    await openTab('Settings');

    await screen.findByText(title);
    await press('Open settings');

    expect(notifications.openedSettings).toEqual([page]);
  },
);

it('says on an iPhone, at the first site and in Settings, that no alert comes in the background', async () => {
  const world = await testWorld();
  const panel = await world.addPanel();
  await launchApp(world);
  await signInWithForm(world, await world.addUser());
  await press('Add site');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Cottage');
  fireEvent.changeText(screen.getByLabelText('Panel ID'), panel.panelId);
  fireEvent.changeText(
    screen.getByLabelText('Remote access code'),
    panel.accessCode,
  );
  await press('Save');

  await screen.findByText('No alerts in the background');
  await press('Got it');
  await openTab('Settings');

  expect(await screen.findByText('No alerts in the background')).toBeTruthy();
  expect(notifications.foregroundService).toBeUndefined();
});

it('asks for permission on a new phone whose account already has sites', async () => {
  notifications.permission = 'unasked';
  await alertingApp();

  await press('Allow notifications');

  await waitFor(() => expect(notifications.foregroundService).toBeDefined());
});
