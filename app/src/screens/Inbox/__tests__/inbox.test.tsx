import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {
  addSecondSite,
  alertingApp,
  breakIn,
  chatter,
  heldAlerts,
  holds,
  LANDING_ALARM,
  notifications,
  openTab,
  relayInbox,
} from '@/services/alerts/__tests__/support';
import {
  ALL_SITES,
  CACHED_ALERTS,
  selectInboxAlerts,
} from '@/store/reducers/inbox';

import { device } from '../../../../jest/device';
import {
  launchApp,
  press,
  signInWithForm,
  testWorld,
} from '../../../../jest/launchApp';

const rows = () =>
  screen
    .queryAllByRole('button', { name: /^(?:Read|Unread) / })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
const listed = (app, scope = ALL_SITES) =>
  selectInboxAlerts(app.state(), scope);
const countDown = (from) => Array.from({ length: from }, (_, at) => from - at);

async function setOnline(world, online) {
  await (online ? world.link.restore() : world.link.cut());
  await act(async () => device.network.setConnected(online));
}

it('shows a banner that names site, area and zone, and opens the event from it', async () => {
  const { app, panel } = await alertingApp({ platform: 'ios' });

  await breakIn(panel);
  await holds(app, 2);
  await panel.standIn.wall({ action: 'unset' });
  await holds(app, 3);
  const banner = await screen.findByTestId('toast');
  expect(within(banner).getByText(LANDING_ALARM)).toBeTruthy();
  fireEvent.press(banner);

  await screen.findByText('4 · Landing');
  expect(heldAlerts(app).map(({ read }) => read)).toEqual([false, true, false]);
  expect(notifications.raised).toEqual([]);
});

it('shows no banner for an alarm on that site’s own dashboard, but does for another site’s', async () => {
  const started = await alertingApp();
  const office = await addSecondSite(started);
  await press(/^Home,/);

  await started.panel.standIn.setZone(8, 'active');
  await holds(started.app, 1);
  await screen.findByLabelText(/^Live: Alarm, .*Panic button/);
  expect(screen.queryByTestId('toast')).toBeNull();

  await office.panel.standIn.setZone(8, 'active');
  expect(await screen.findByTestId('toast')).toHaveTextContent(/^Office: /);
});

it('names the other keyholder who unset, and shows no banner for what the user just did', async () => {
  const { app, panel, site, world } = await alertingApp();
  const other = await world.addUser('keyholder@example.com');
  const otherPhone = await world.signIn(other);
  await act(() =>
    app.runtime.commands.send(site.id, { kind: 'set', payload: {} }),
  );
  await holds(app, 1);
  expect(screen.queryByTestId('toast')).toBeNull();

  const theirSite = await world.addSite(otherPhone, panel);
  await otherPhone.command(theirSite.id, 'unset', { userCode: panel.userCode });

  await openTab(/^Inbox/);
  await waitFor(() =>
    expect(rows()[0]).toMatch(
      /Home, .* unset by keyholder@example.com from the app/,
    ),
  );
});

it('keeps one alarm above the chatter after ten reconnections, with a tab for each site', async () => {
  const started = await alertingApp();
  const { app, panel, world } = started;
  const office = await addSecondSite(started);
  for (let turn = 0; turn < 10; turn += 1) {
    await setOnline(world, false);
    await setOnline(world, true);
    await waitFor(() => expect(app.state().connection.link).toBe('live'));
  }

  // The relay's receipt is lost, so the bridge sends the alarm again.
  await panel.link.stall({ direction: 'fromRelay' });
  await panel.standIn.setZone(8, 'active');
  await holds(app, 1);
  await panel.link.cut();
  await panel.link.restore();
  await app.advance(30_000);
  await started.phone.online(started.site.id);
  await chatter(office, 4);

  await openTab('Inbox, 5 unread');
  await waitFor(() => expect(rows()).toHaveLength(5));
  expect(rows()[0]).toMatch(/^Unread alarm: Home, .*Panic button/);
  expect(
    device.haptics.felt.filter((felt) => felt === 'notificationError'),
  ).toHaveLength(1);

  await openTab('Office, 4 unread');
  await press('Mark all read');
  await screen.findByRole('tab', { name: 'All, 1 unread' });
  await waitFor(() =>
    expect(rows()).toEqual(
      Array(4).fill(expect.stringMatching(/^Read activity: Office/)),
    ),
  );
});

it('holds an alarm that came and was unset while the phone was offline, still unread', async () => {
  const { panel, phone, world } = await alertingApp();
  await setOnline(world, false);
  await breakIn(panel);
  await panel.standIn.wall({ action: 'unset' });
  await phone.awaitPush('notification:new', { eventType: 'unset' });

  await setOnline(world, true);

  await openTab('Inbox, 3 unread');
  await waitFor(() => expect(rows()).toHaveLength(3));
  expect(rows()[0]).toMatch(/^Unread alarm: Home, .*Landing/);
  screen.getByText('Alarm in House: Landing (zone 4)');
  screen.getByText(/^Home · Alarm · \d/);
});

it('opens offline with its age, and tells the relay later what was read', async () => {
  const { app, panel, phone, world } = await alertingApp();
  await breakIn(panel);
  await holds(app, 2);
  await setOnline(world, false);

  await app.relaunch();
  await openTab(/^Inbox/);
  expect(await screen.findAllByText(/^Last known, as of \d/)).not.toEqual([]);
  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
  await press(/^Unread alarm/);
  await setOnline(world, true);

  await waitFor(async () =>
    expect((await relayInbox(phone))[0].read).toBe(true),
  );
});

it('follows what is read on another device', async () => {
  const { app, panel, phone } = await alertingApp();
  await breakIn(panel);
  await holds(app, 2);

  await phone.call('POST', '/notifications/read', {
    ids: [heldAlerts(app)[0].id],
  });
  await screen.findByRole('tab', { name: 'Inbox, 1 unread' });
  await app.advance(10_000);

  await waitFor(() =>
    expect(heldAlerts(app).map(({ read }) => read)).toEqual([true, false]),
  );
});

it('catches up without a gap, stores a bounded part, and keeps an old unread alarm on top', async () => {
  const started = await alertingApp();
  const { app, panel, world } = started;
  await panel.standIn.setZone(8, 'active');
  await holds(app, 1);
  await setOnline(world, false);
  await chatter(started, CACHED_ALERTS + 60);

  await setOnline(world, true);
  await holds(app, CACHED_ALERTS + 1);
  await act(() => app.runtime.alerts.inbox.loadOlder(ALL_SITES));
  await chatter(started, 2);
  await act(() => app.runtime.alerts.inbox.loadOlder(ALL_SITES));

  await waitFor(() =>
    expect(listed(app).map(({ seq }) => seq)).toEqual([
      1,
      ...countDown(CACHED_ALERTS + 63).slice(0, -1),
    ]),
  );
  await app.runtime.persistor.flush();
  const { data } = JSON.parse(device.storage.rows.get('state:inbox'));
  expect(data.recent).toHaveLength(CACHED_ALERTS + 1);
});

it('raises nothing from before the sign-in, and finds a quiet site behind a noisy one', async () => {
  const world = await testWorld();
  const home = await world.household();
  await home.panel.standIn.wall({ action: 'set' });
  await home.phone.awaitPush('notification:new');
  await chatter(await addSecondSite({ ...home, world }), 52);
  const app = await launchApp(world);
  await signInWithForm(world, home.user);
  await holds(app, 50);
  expect(screen.queryByTestId('toast')).toBeNull();

  await openTab(/^Inbox/);
  await openTab('Home, 1 unread');

  await waitFor(() =>
    expect(rows()).toEqual([expect.stringMatching(/^Unread activity: Home, /)]),
  );
});

it('raises a new alarm that a restored relay has given the id of an old, read one', async () => {
  const { app, panel } = await alertingApp();
  await panel.standIn.setZone(8, 'active');
  await holds(app, 1);
  const [old] = heldAlerts(app);
  await act(async () => app.runtime.alerts.inbox.markRead(old.id));

  await act(async () =>
    app.runtime.alerts.push.receive({
      ...old,
      eventId: 'another',
      title: 'Home: Fire',
    }),
  );

  expect(heldAlerts(app)).toMatchObject([{ read: false, title: 'Home: Fire' }]);
  await screen.findByText('Home: Fire');
});
