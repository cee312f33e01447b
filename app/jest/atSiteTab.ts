import { act, fireEvent, screen } from '@testing-library/react-native';

import { device } from './device';
import { launchHousehold, press } from './launchApp';

/** Presses the control with this role and label, once it is there and enabled. */
export async function choose(role, name) {
  const control = await screen.findByRole(role, { disabled: false, name });
  await act(async () => void fireEvent.press(control));
}

export async function openSiteTab(siteName, tab) {
  await press(new RegExp(`^${siteName},`));
  await choose('tab', tab);
}

export async function launchAtSiteTab(tab, options = {}) {
  const household = await launchHousehold(options);
  await openSiteTab(household.site.name, tab);
  return household;
}

export async function setFlightMode(world, on) {
  await (on ? world.link.cut() : world.link.restore());
  await act(async () => device.network.setConnected(!on));
}

/** The rows of the list on show, drawn or not. */
export const listedRows = () =>
  screen.UNSAFE_root.findAll((node) => node.props.renderRow).at(-1).props;
