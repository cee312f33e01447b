import { NativeModules } from 'react-native';

/** Bugsnag's native half. Its real JavaScript half runs on top, and nothing leaves the process. */
export const crashReports = {
  /** Every call that reached the native half, as `[method, ...arguments]`. */
  calls: [],
  reset() {
    crashReports.calls = [];
  },
};

const ANSWERS = {
  // Breadcrumbs of every kind are left on, so that a test proves the app's own guard.
  configure: {
    apiKey: '0'.repeat(32),
    autoTrackSessions: false,
    releaseStage: 'production',
  },
  dispatchAsync: Promise.resolve(true),
  getPayloadInfoAsync: { breadcrumbs: [], threads: [] },
};

NativeModules.BugsnagReactNativeEmitter = {
  addListener() {},
  removeListeners() {},
};
NativeModules.BugsnagReactNative = new Proxy(
  {},
  {
    get:
      (_, method) =>
      (...values) => {
        crashReports.calls.push([method, ...values]);
        return ANSWERS[method];
      },
  },
);
