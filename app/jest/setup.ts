import { configure } from '@testing-library/react-native';

import { resetDevice } from './device';

jest.mock('react-native/Libraries/AppState/AppState', () =>
  require('./fakes/appState'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

/** Warnings from inside libraries that the app can do nothing about. */
const LIBRARY_NOISE = [
  'InteractionManager has been deprecated',
  'SafeAreaView has been deprecated',
];
const { warn } = globalThis.console;
globalThis.console.warn = (...parts) => {
  if (!LIBRARY_NOISE.some((noise) => String(parts[0]).includes(noise))) {
    warn(...parts);
  }
};

// A real relay pushes whenever it likes, so updates cannot be wrapped in act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(resetDevice);
