import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const path = (relative: string) =>
  fileURLToPath(new URL(relative, import.meta.url));
const fake = (name: string) => path(`../app/jest/fakes/${name}`);

// The app's own runtime runs here in Node, on the device fakes of its Jest tests.
export default defineConfig({
  resolve: {
    alias: [
      ['@react-native-async-storage/async-storage', fake('asyncStorage')],
      ['@react-native-community/netinfo', fake('netInfo')],
      ['react-native-haptic-feedback', fake('haptics')],
      ['react-native-keychain', fake('keychain')],
      ['react-native-notify-kit', fake('notifyKit')],
      ['@/native/NativeHandset', fake('handset')],
      ['react-native', path('src/device/reactNative')],
      [/^lucide-react-native\/.*/, path('src/device/icon')],
      ['@', path('../app/src')],
    ].map(([find, replacement]) => ({ find, replacement })),
  },
  root: path('.'),
  test: {
    disableConsoleIntercept: true,
    hookTimeout: 60_000,
    include: ['src/*.test.ts'],
    setupFiles: ['src/device/setup.ts'],
    // The run is as long as FAULTS asks, and each wait inside it has its own limit.
    testTimeout: 0,
  },
});
