import type { KeypadDevice } from './types';

import { Platform } from 'react-native';

export const keypadDevice: KeypadDevice = {
  displayFont: () => (Platform.OS === 'ios' ? 'Menlo' : 'monospace'),
  // React Native tells a phone app of hardware keys only inside a text field.
  listenToKeyboard: () => () => undefined,
};
