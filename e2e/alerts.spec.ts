import type { Page } from '@playwright/test';

import { signInWithPasskey } from './authenticator';
import {
  appUrl,
  button,
  expect,
  field,
  signIn,
  test,
  text,
} from './support/fixtures';

declare const shownNotifications: Notification[];

/** Chromium's own notifications, kept where the test can read and click them. */
async function allowNotifications(page: Page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    const shown: Notification[] = [];
    Object.assign(globalThis, {
      Notification: new Proxy(Notification, {
        construct(Real, [title, options]) {
          shown.push(new Real(title, options));
          return shown.at(-1) as Notification;
        },
      }),
      shownNotifications: shown,
    });
  });
}

// A page under test is always in front, so it is told otherwise.
const setVisibility = (page: Page, value: DocumentVisibilityState) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', {
      configurable: true,
      value: state,
    });
    Object.defineProperty(document, 'hidden', {
      configurable: true,
      value: state === 'hidden',
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

const bodies = (page: Page) =>
  page.evaluate(() => shownNotifications.map(({ body }) => body));

const clickNewest = (page: Page) =>
  page.evaluate(() =>
    shownNotifications.at(-1)?.dispatchEvent(new Event('click')),
  );

async function openInbox(page: Page) {
  await page.getByRole('tab', { name: /^Inbox/ }).click();
  await expect(text(page, 'No alerts')).toBeVisible();
}

test('an alarm notifies from a hidden tab, and a click opens its event and reads it', async ({
  page,
  world,
}) => {
  const { panel, user } = await world.household();
  await allowNotifications(page);
  await signIn(page, appUrl(world), user);
  await openInbox(page);
  await setVisibility(page, 'hidden');

  panel.standIn.setZone(7, 'active');
  await expect
    .poll(() => bodies(page))
    .toEqual([expect.stringMatching(/^Home: .*Smoke \(zone 7\)/)]);
  await clickNewest(page);
  await setVisibility(page, 'visible');

  await expect(text(page, '7 · Smoke')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Read alarm: Home, /)).toBeVisible();
  await expect(
    page.getByRole('tab', { exact: true, name: 'Inbox' }),
  ).toBeVisible();
});

test('a locked page still notifies, and opens the event after the unlock', async ({
  page,
  world,
}) => {
  const { panel, user } = await world.household();
  await allowNotifications(page);
  const reader = await signInWithPasskey(page, appUrl(world), user);
  await openInbox(page);
  await reader.present(false);
  await page.reload();
  await expect(button(page, 'Use password')).toBeVisible();

  panel.standIn.setZone(7, 'active');
  await expect.poll(() => bodies(page)).toHaveLength(1);
  await clickNewest(page);
  await expect(page.getByText(/Smoke/)).toHaveCount(0);
  await button(page, 'Use password').click();
  await field(page, 'Password').fill(user.password);
  await button(page, 'Sign in').click();

  await expect(text(page, '7 · Smoke')).toBeVisible();
});

test('without permission the inbox fills, and Settings says what is missing', async ({
  page,
  world,
}) => {
  const { panel, user } = await world.household();
  await signIn(page, appUrl(world), user);
  await openInbox(page);

  panel.standIn.configure({ mains: false });

  await expect(page.getByTestId('toast')).toContainText('Home: ');
  await expect(button(page, /^Unread warning: Home, /)).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(text(page, 'Notifications are off')).toBeVisible();
});
