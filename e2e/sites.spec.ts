import {
  appUrl,
  button,
  expect,
  field,
  signIn,
  TABLET,
  test,
  text,
} from './support/fixtures';

const NO_SITES = 'No sites yet. Add your first alarm panel.';

test('a newcomer adds a site, corrects two mistakes, and deletes it', async ({
  page,
  world,
}) => {
  const [user, panel] = [await world.addUser(), await world.addPanel()];
  await signIn(page, appUrl(world), user);
  await expect(text(page, NO_SITES)).toBeVisible();

  await button(page, 'Add site').click();
  await field(page, 'Name').fill('<b>Cottage</b>');
  await field(page, 'Panel ID').fill('12');
  await field(page, 'Remote access code').fill('0000');
  await button(page, 'Save').click();
  await expect(
    text(page, 'Panel ID must be 6 to 20 characters long'),
  ).toBeVisible();

  await field(page, 'Panel ID').fill(panel.panelId.toLowerCase());
  await button(page, 'Save').click();
  await expect(text(page, 'Not saved')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('<b>Cottage</b>');

  await field(page, 'Remote access code').fill(panel.accessCode);
  await button(page, 'Save').click();
  await button(page, /^<b>Cottage<\/b>, Unset, Online/).click();

  await button(page, 'Edit site').click();
  await button(page, 'Delete site').click();
  await button(page, 'Delete').click();
  await expect(text(page, NO_SITES)).toBeVisible();
});

test('a tablet keeps the list beside the open site, with alarms on top', async ({
  page,
  world,
}) => {
  const { phone, user } = await world.household();
  const van = await world.addPanel({ layout: 'vehicle' });
  const yard = await world.addPanel();
  await world.addSite(phone, van, { kind: 'vehicle', name: 'Van' });
  await world.addSite(phone, yard, { name: 'Yard' });
  await page.setViewportSize(TABLET);
  await signIn(page, appUrl(world), user);
  const fogTab = page.getByRole('tab', { name: 'Fog' });

  await button(page, /^Home, /).click();
  await fogTab.click();
  await button(page, /^Van, /).click();
  await expect(fogTab).toBeHidden();

  yard.standIn.setZone(7, 'open');
  await expect(button(page, 'Alarm at Yard')).toBeVisible();
  const topOf = async (name: RegExp) =>
    Number((await button(page, name).boundingBox())?.y);
  await expect
    .poll(async () => (await topOf(/^Yard, Alarm/)) - (await topOf(/^Home, /)))
    .toBeLessThan(0);

  await button(page, 'Full set').click();
  await expect(button(page, /^Van, Set, /)).toBeVisible();
  expect(yard.standIn.inspect().commands).toEqual([]);
});
