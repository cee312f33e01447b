import { fireEvent, screen } from '@testing-library/react-native';

import { dayPalette, nightPalette } from '@/assets/theme';

import { choose } from '../../../../jest/atSiteTab';
import { launchHousehold, press } from '../../../../jest/launchApp';

const heading = (name) => screen.findByRole('heading', { name });

async function launchAtTheme() {
  const household = await launchHousehold();
  await choose('tab', 'Settings');
  await press('Theme');
  return household;
}

it('follows the device until a theme is chosen, and keeps it past a sign-out and relaunch', async () => {
  const { app } = await launchAtTheme();
  expect(screen.getByRole('radio', { name: 'Match device' })).toBeChecked();
  expect(await heading('Theme')).toHaveStyle({ color: dayPalette.text });

  await choose('radio', 'Dark');
  await press('Back');
  await press('Sign out');
  await press('Cancel');
  await press('Sign out');
  await press('Yes, sign out');
  await screen.findByLabelText('Password');

  await app.relaunch();
  expect(await screen.findByText('Email')).toHaveStyle({
    color: nightPalette.text,
  });
});

it('previews a custom colour, warns of low contrast, saves anyway and can be reset', async () => {
  const { app } = await launchAtTheme();
  await choose('radio', 'Custom');
  expect(screen.queryByText('Hard to read')).toBeNull();
  await choose('tab', 'Text');
  fireEvent.changeText(screen.getByLabelText('Text colour'), ' fff ');

  expect(await screen.findByText('Preview')).toHaveStyle({ color: '#FFFFFF' });
  expect(screen.getByText(/Text on surface is 1:1/)).toBeOnTheScreen();
  await press('Save colours');

  await app.relaunch();
  await choose('tab', 'Settings');
  expect(await heading('Settings')).toHaveStyle({ color: '#FFFFFF' });
  expect(screen.getByText('Reset colours')).toHaveStyle({
    color: dayPalette.text,
  });
  await press('Reset colours');
  expect(await heading('Settings')).toHaveStyle({ color: dayPalette.text });
});

it('names a mistyped colour, and asks before leaving unsaved ones', async () => {
  const { app } = await launchAtTheme();
  await choose('radio', 'Custom');
  await choose('radio', 'Teal');
  fireEvent.changeText(screen.getByLabelText('Primary colour'), 'teal');
  await press('Save colours');
  await screen.findByText(/^Use a hex colour/);
  expect(app.state().appearance.customColors.primary).toBe(dayPalette.primary);

  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
