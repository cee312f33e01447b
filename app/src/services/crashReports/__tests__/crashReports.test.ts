import Bugsnag from '@bugsnag/react-native';
import { waitFor } from '@testing-library/react-native';

import { createAppStore } from '@/store';
import { recordChanged } from '@/store/reducers/session';
import { BLANK_RECORD } from '@/store/reducers/session/record';

import { startCrashReports } from '..';
import { device } from '../../../../jest/device';

// Without this Bugsnag takes Jest for a remote debugger. It reads it as it loads.
jest.mock('@bugsnag/react-native', () => {
  globalThis.nativeCallSyncHook = () => undefined;
  return jest.requireActual('@bugsnag/react-native');
});

const CODE = 'code-918273';
const callsOf = (name) =>
  device.crashReports.calls
    .filter(([method]) => method === name)
    .map(([, ...values]) => values);

it('starts nothing in a build without a key', () => {
  startCrashReports(createAppStore().store);

  expect(Bugsnag.isStarted()).toBe(false);
  expect(device.crashReports.calls).toEqual([]);
});

it('reports the user id and the stack, and nothing that could hold a code', async () => {
  jest.spyOn(console, 'info').mockImplementation();
  ErrorUtils.setGlobalHandler(() => undefined);
  device.handset.hasBugsnagKey = true;
  const { store } = createAppStore();
  startCrashReports(store);
  const user = { email: 'owner@example.com', id: 'user-1' };
  store.dispatch(
    recordChanged({ ...BLANK_RECORD, account: { signInId: 's', user } }),
  );

  globalThis.console.info('key pressed', CODE);
  Bugsnag.leaveBreadcrumb(CODE, { userCode: CODE });
  const thrown = [
    Object.assign(new TypeError(`Cannot use\n${CODE}`), {
      config: { data: CODE },
    }),
    new Error('Wrapped', { cause: { token: CODE } }),
    { userCode: CODE },
    CODE,
  ];
  thrown.forEach((value) => ErrorUtils.getGlobalHandler()(value, true));
  await waitFor(() =>
    expect(callsOf('dispatchAsync')).toHaveLength(thrown.length),
  );
  store.dispatch(recordChanged(BLANK_RECORD));

  const reports = callsOf('dispatchAsync').flat();
  expect(reports[0].user).toEqual({ id: 'user-1' });
  expect(reports[0].errors[0].errorClass).toBe('TypeError');
  expect(reports[0].errors[0].stacktrace[0].file).toContain(
    'crashReports.test',
  );
  expect(callsOf('updateUser').at(-1)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect(JSON.stringify(device.crashReports.calls)).not.toMatch(
    /918273|owner@/,
  );
});
