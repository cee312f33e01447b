import * as keychainConstants from '../../../node_modules/react-native-keychain/src/enums';

// The keychain fake asks Jest for the library's constants.
Object.assign(globalThis, {
  __DEV__: false,
  jest: { requireActual: () => keychainConstants },
});
