import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { toast } from '@/services/toast';

import { launchHousehold, press } from '../../../../jest/launchApp';

const REFUSAL = { kind: 'error', title: 'Home refused' };

it('keeps a toast in view, once, as a dialog opens over it and closes', async () => {
  await launchHousehold();
  await press('Help');
  await act(async () => toast(REFUSAL));
  const dialog = within(screen.UNSAFE_getByType(Modal));
  expect(dialog.getByText('Home refused')).toBeOnTheScreen();

  await press('Got it');
  expect(screen.getAllByText('Home refused')).toHaveLength(1);
});

it('takes toasts and dialogs away as the app locks', async () => {
  const { app } = await launchHousehold();
  await press('Help');
  await act(async () => toast(REFUSAL));
  await act(() => app.runtime.session.signOut());

  expect(screen.queryByText('Home refused')).toBeNull();
  expect(screen.queryByText('Got it')).toBeNull();
});
