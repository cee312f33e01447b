import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { launchHousehold, press } from './launchApp';

export const displayShows = (words) =>
  waitFor(() =>
    expect(screen.getByTestId('keypad-display').props['aria-label']).toMatch(
      words,
    ),
  );

/** Puts a thumb on a key, and returns what lifts it. */
export function touch(key) {
  const gesture = createGestureController(`key-${key}`);
  act(() => gesture.begin());
  return () => act(() => gesture.end());
}

export const type = (...keys) => keys.forEach((key) => touch(key)());

/** The app at the overview of its one site. */
export async function atOverview() {
  const home = await launchHousehold();
  const { panel, site, world } = home;
  fireEvent.press(await screen.findByRole('button', { name: /^Home/ }));
  const keysAtPanel = async () => (await panel.standIn.inspect()).keys;

  return {
    ...home,
    keysAtPanel,
    keysReach: (keys) =>
      waitFor(async () => expect(await keysAtPanel()).toEqual(keys)),
    /** Waits until the wall keypad is free of digits and menus. */
    panelReleased: () =>
      waitFor(async () =>
        expect((await panel.standIn.keypad.face()).lines[0]).toMatch(/^Home/),
      ),
    /** Another user of the same panel, on a scripted phone. */
    async secondUser() {
      const phone = await world.signIn(await world.addUser('bob@example.com'));
      const { id } = await world.addSite(phone, panel, { name: site.name });
      return {
        keypad: (action) => phone.command(id, 'keypad', { action }),
        phone,
        siteId: id,
      };
    },
  };
}

async function openKeypad() {
  await press('Keypad');
  await displayShows(/Home/);
}

export async function atKeypad() {
  const home = await atOverview();
  await openKeypad();
  return home;
}
