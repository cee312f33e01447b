import {
  appUrl,
  button,
  expect,
  signIn,
  SMALL_PHONE,
  test,
  text,
} from './support/fixtures';

const PANIC_BUTTON = 8;

test.use({ viewport: SMALL_PHONE });

test('an alarm brings Unset into view on a dashboard that was scrolled down', async ({
  page,
  world,
}) => {
  const { panel, user } = await world.household({ name: 'Mill House' });
  await signIn(page, appUrl(world), user);
  await text(page, 'Mill House').click();
  const fullSet = button(page, 'Full set');
  await fullSet.hover();
  await page.mouse.wheel(0, 2000);
  await expect(fullSet).not.toBeInViewport();

  panel.standIn.setZone(PANIC_BUTTON, 'active');

  await expect(button(page, 'Unset')).toBeInViewport({ ratio: 1 });
});
