import { act, screen, waitFor } from '@testing-library/react-native';

import { device } from '../../../../jest/device';
import {
  biometricApp,
  countRequests,
  heldPrompt,
  keychain,
  leaveFor,
  moveTo,
  phaseOf,
  reaches,
  savedCode,
  signedInApp,
  USER_CODE,
} from './support';

const MINUTE = 60_000;
const cover = () => screen.queryByTestId('privacy-cover');

async function expectLocked(app) {
  await waitFor(() =>
    expect(keychain.prompts.at(-1)).toBe('Unlock Remote Alarm'),
  );
  await reaches(app, 'locked');
  expect(
    screen.queryByText('Home', { includeHiddenElements: true }),
  ).toBeNull();
}

it.each([
  [undefined, MINUTE / 4, MINUTE],
  [5 * MINUTE, 4 * MINUTE, 5 * MINUTE],
])(
  'with the setting %s, stays open after %i ms away and locks after %i',
  async (relockMs, short, long) => {
    const { app } = await biometricApp();
    await app.runtime.session.lock.change(relockMs ? { relockMs } : {});

    await leaveFor(app, short);
    expect(phaseOf(app)).toBe('unlocked');
    keychain.answer('cancel');
    await leaveFor(app, long);

    await expectLocked(app);
  },
);

it('covers the app in the switcher, and locks at once only when it is really left', async () => {
  const { app } = await biometricApp();
  await app.runtime.session.lock.change({ relockMs: 0 });

  await moveTo('inactive');
  expect(cover()).not.toBeNull();
  await moveTo('active');
  expect([cover(), phaseOf(app)]).toEqual([null, 'unlocked']);
  await moveTo('background');

  expect(phaseOf(app)).toBe('locked');
});

it('counts time asleep, even with the date wound back to hide it', async () => {
  const { app } = await biometricApp();
  keychain.answer('cancel');

  // The app's own clocks show no time passing at all.
  await moveTo('background');
  device.handset.sleep(60 * MINUTE);
  await moveTo('active');

  await expectLocked(app);
});

it('locks when the date has been wound back', async () => {
  const { app } = await biometricApp();
  keychain.answer('cancel');

  await moveTo('background');
  app.clock.shiftDate(-60 * MINUTE);
  await moveTo('active');

  await expectLocked(app);
});

it('never locks without biometrics', async () => {
  const { app } = await signedInApp();

  await leaveFor(app, 10 * MINUTE);

  expect(phaseOf(app)).toBe('unlocked');
});

it('gives out no token or code, and sends no command, while locked', async () => {
  const { app, panel, site, world } = await biometricApp();
  const { commands, session } = app.runtime;
  keychain.answer('cancel', 'cancel');
  await leaveFor(app, MINUTE);
  await expectLocked(app);
  await leaveFor(app, 1000);
  await waitFor(() => expect(keychain.prompts).toHaveLength(2));
  await expectLocked(app);

  const outcome = await commands.send(site.id, { kind: 'set', payload: {} });

  expect(outcome.status).toBe('refused');
  await expect(session.http.get('/sites')).rejects.toThrow('locked');
  await expect(session.token()).rejects.toThrow('locked');
  expect(await savedCode(app, site)).toBeUndefined();
  expect(await countRequests(world, '/commands')).toBe(0);
  expect((await panel.standIn.inspect()).commands).toEqual([]);
});

it('keeps nothing ungated that the relay would take for a sign-in', async () => {
  const { app, site, world } = await biometricApp();
  const alertsToken = await app.runtime.session.alertsToken();
  const call = async (path, body) =>
    (
      await fetch(world.url + path, {
        body: body && JSON.stringify(body),
        headers: {
          authorization: `Bearer ${alertsToken}`,
          'content-type': 'application/json',
        },
        method: body ? 'POST' : 'GET',
      })
    ).status;

  expect([
    await call('/sites'),
    await call(`/sites/${site.id}/commands`, { kind: 'set', payload: {} }),
    await call('/auth/refresh', { refreshToken: alertsToken }),
  ]).toEqual([401, 401, 401]);
});

describe('the check before a saved code is used', () => {
  async function aWhileAfterUnlock(platform) {
    const household = await biometricApp(platform);
    await act(async () => household.app.clock.jump(30_000));
    return household;
  }

  it('is skipped just after an unlock, but not once the app has been left', async () => {
    const { app, site } = await biometricApp();
    await leaveFor(app, MINUTE);
    await reaches(app, 'unlocked');

    expect(await savedCode(app, site)).toBe(USER_CODE);
    expect(keychain.prompts).toEqual(['Unlock Remote Alarm']);
    await leaveFor(app, 1000);
    expect(await savedCode(app, site)).toBe(USER_CODE);
    expect(keychain.prompts).toEqual(['Unlock Remote Alarm', 'Unset Home']);
  });

  it('withholds the code from anybody but the owner', async () => {
    const { app, site } = await aWhileAfterUnlock('android');

    for (const answer of ['stranger', 'cancel', 'button', 'lockOut']) {
      keychain.answer(answer);
      expect(await savedCode(app, site)).toBeUndefined();
    }
    expect(await savedCode(app, site)).toBe(USER_CODE);
  });

  it.each([
    ['ios', 'inactive'],
    ['android', 'background'],
  ])('does not count as leaving on %s', async (platform, underPrompt) => {
    const { app, site } = await aWhileAfterUnlock(platform);
    await app.runtime.session.lock.change({ relockMs: 0 });
    const give = heldPrompt();

    const code = savedCode(app, site);
    await waitFor(() => expect(keychain.prompts).toHaveLength(1));
    await moveTo(underPrompt);
    await act(async () => app.clock.jump(10_000));
    await give('owner');
    await moveTo('active');

    expect(await code).toBe(USER_CODE);
    expect(phaseOf(app)).toBe('unlocked');
  });

  it('is no excuse for really leaving', async () => {
    const { app, site } = await aWhileAfterUnlock('android');
    await app.runtime.session.lock.change({ relockMs: 0 });
    const give = heldPrompt();
    keychain.answer('cancel');

    const code = savedCode(app, site);
    await waitFor(() => expect(keychain.prompts).toHaveLength(1));
    await moveTo('background');
    await give('cancel');
    await code;
    device.handset.sleep(5000);
    await moveTo('active');

    await expectLocked(app);
  });
});
