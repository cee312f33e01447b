import {
  appUrl,
  button,
  expect,
  signIn,
  SMALL_PHONE,
  test,
  text,
} from './support/fixtures';

const FRONT_DOOR = 1;
const PANIC_BUTTON = 8;

test.use({ viewport: SMALL_PHONE });

async function openDashboard(page, world) {
  const { panel, user } = await world.household({ name: 'Mill House' });
  panel.standIn.wall({ action: 'set' });
  await signIn(page, appUrl(world), user);
  await text(page, 'Mill House').click();
  return panel.standIn;
}

const overlap = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

async function expectToastClearOf(page, ...targets) {
  const toast = page.getByTestId('toast');
  // Waits for its slide to end.
  await toast.hover();
  const box = await toast.boundingBox();
  for (const target of targets) {
    expect(overlap(box, await target.boundingBox())).toBe(false);
  }
}

for (const [news, zone] of [
  ['an alarm', PANIC_BUTTON],
  ['the entry time', FRONT_DOOR],
]) {
  test(`${news} brings Unset into view on a dashboard that was scrolled down`, async ({
    page,
    world,
  }) => {
    const standIn = await openDashboard(page, world);
    // The fault's notice makes the page long enough to hide Unset.
    standIn.configure({ mains: false });
    await text(page, 'Fault').waitFor();
    const unset = button(page, 'Unset');
    await unset.hover();
    await page.mouse.wheel(0, 2000);
    await expect(unset).not.toBeInViewport();

    standIn.setZone(zone, 'open');

    await expect(unset).toBeInViewport({ ratio: 1 });
  });
}

test('a toast leaves the way back, the state and the keys uncovered', async ({
  page,
  world,
}) => {
  const standIn = await openDashboard(page, world);
  await button(page, 'Unset').hover();
  standIn.configure({ mains: false });
  await expectToastClearOf(
    page,
    button(page, 'Back'),
    text(page, 'Mill House'),
    page.getByTestId('status-hero'),
    button(page, 'Unset'),
    page.getByRole('tab', { name: 'Zones' }),
  );

  await button(page, 'Keypad').click();
  await expect(button(page, 'Yes')).toBeEnabled();
  standIn.configure({ mains: true });
  await expect(page.getByTestId('toast')).toContainText('restored');
  await expectToastClearOf(page, button(page, 'Back'), button(page, 'Yes'));
});
