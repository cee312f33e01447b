import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectFeed } from '@/store/reducers/inbox';

import { device } from '../../../../jest/device';
import { signedInApp } from '../../session/__tests__/support';

export { moveTo, reaches } from '../../session/__tests__/support';
export const { notifications } = device;

export const LANDING_ALARM = /^Home: .*alarm in House: Landing \(zone 4\)$/i;

export const heldAlerts = (app) => selectFeed(app.state()).recent;
export const holds = (app, count) =>
  waitFor(() => expect(heldAlerts(app)).toHaveLength(count));
export const raisedBodies = () => notifications.raised.map(({ body }) => body);

/** A live app that has fetched its inbox. */
export async function alertingApp(options = {}) {
  const started = await signedInApp({ platform: 'android', ...options });
  await waitFor(() =>
    expect(selectFeed(started.app.state()).asOf).not.toBeNull(),
  );
  return started;
}

/** Two alerts: somebody sets at the wall, and the landing sensor then fires. */
export async function breakIn({ standIn }) {
  await standIn.wall({ action: 'set' });
  await standIn.setZone(4, 'active');
}

/** So many everyday alerts, which the relay has stored by the time this resolves. */
export async function chatter({ panel, phone, site }, count) {
  const unread = async () => (await phone.site(site.id)).unreadCount;
  const before = await unread();
  await phone.call('PUT', `/sites/${site.id}/alert-prefs`, {
    prefs: [{ enabled: true, eventType: 'zone' }],
  });
  for (let made = 0; made < count; made += 1) {
    await panel.standIn.setZone(3, made % 2 === 0 ? 'open' : 'closed');
  }
  await waitFor(async () => expect(await unread()).toBe(before + count));
}

export async function addSecondSite({ phone, world }, name = 'Office') {
  const panel = await world.addPanel();
  return { panel, phone, site: await world.addSite(phone, panel, { name }) };
}

export const openTab = async (name) =>
  fireEvent.press(await screen.findByRole('tab', { name }));

export const relayInbox = async (phone) =>
  (await phone.call('GET', '/notifications')).body.items;

export async function shownAlarm() {
  const find = () =>
    notifications.showing().find(({ title }) => title === 'Alarm');
  await waitFor(() => expect(find()).toBeDefined());
  return find();
}
