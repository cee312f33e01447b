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
const printWarning = globalThis.console.warn;
globalThis.console.warn = (...parts) => {
  if (!LIBRARY_NOISE.some((noise) => String(parts[0]).includes(noise))) {
    printWarning(...parts);
  }
};

// A real relay pushes whenever it likes, so updates cannot be wrapped in act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(resetDevice);

// A toast that is unmounted as it slides in still sets its timer, which would fail the next file.
const timers = new Set<NodeJS.Timeout>();
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(real, _this, [run, ...rest]) {
    const timer = real(
      (...values) => {
        timers.delete(timer);
        run(...values);
      },
      ...rest,
    );
    timers.add(timer);
    return timer;
  },
});
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
