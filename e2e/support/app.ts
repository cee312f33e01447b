import type { Page } from '@playwright/test';
import type { World } from '@remote-alarm/testkit';

/** By name, not by number, because WebAuthn refuses an IP address. */
export const appUrl = (world: World) =>
  `http://localhost:${world.link.port}/app/`;

/** Screens beneath the top one stay in the page, so only what shows is searched. */
export const button = (page: Page, name: RegExp | string) =>
  page.getByRole('button', { exact: true, name }).filter({ visible: true });

export const text = (page: Page, content: RegExp | string) =>
  page.getByText(content, { exact: true }).filter({ visible: true });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function signIn(
  page: Page,
  url: string,
  user: { email: string; password: string },
) {
  await page.goto(url);
  await field(page, 'Email').fill(user.email);
  await field(page, 'Password').fill(user.password);
  await button(page, 'Sign in').click();
}

/** Time stands still until `page.clock.resume()`, so that two taps are a double tap on any machine. */
export async function holdTime(page: Page) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
}

/** Taps a place, whatever lies on top of it. */
export const tapAt = (page: Page, { height, width, x, y }) =>
  page.mouse.click(x + width / 2, y + height / 2);
