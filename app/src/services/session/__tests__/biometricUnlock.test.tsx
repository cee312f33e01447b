import { screen, waitFor } from '@testing-library/react-native';

import { device } from '../../../../jest/device';
import {
  launchApp,
  press,
  signInWithForm,
  testWorld,
} from '../../../../jest/launchApp';
import {
  biometricApp,
  countRequests,
  enterPassword,
  heldPrompt,
  itemNames,
  keychain,
  moveTo,
  phaseOf,
  reaches,
  savedCode,
  signedInApp,
  siteNames,
  USER_CODE,
} from './support';

describe.each([
  ['ios', 'Unlock with Face ID'],
  ['android', 'Unlock with your fingerprint'],
])('on %s', (platform, unlockLabel) => {
  it('opens the cache with one prompt and no network', async () => {
    const { app, world } = await biometricApp(platform);
    await world.link.stall();

    const relaunched = await app.relaunch();

    await reaches(relaunched, 'unlocked');
    expect(await screen.findAllByText('Home')).not.toEqual([]);
    expect(keychain.prompts).toEqual(['Unlock Remote Alarm']);
    expect(itemNames()).toEqual(['alertsToken', 'codes', 'gatedRefreshToken']);
  });

  it('shows the password form after three failures, across relaunches', async () => {
    const { app, site, user, world } = await biometricApp(platform);
    keychain.answer('stranger', 'stranger', 'stranger');

    let current = await app.relaunch();
    await screen.findByText(/^2 more tries/);
    current = await current.relaunch();
    await screen.findByText(/^1 more try/);
    await press(unlockLabel);
    await screen.findByText('Three checks have failed');
    current = await current.relaunch();
    await screen.findByText('Three checks have failed');
    expect(screen.queryByText(unlockLabel)).toBeNull();
    expect(keychain.prompts).toHaveLength(3);

    await enterPassword(user);
    await waitFor(() => expect(current.state().connection.link).toBe('live'));
    expect(await savedCode(current, site)).toBe(USER_CODE);
    expect(keychain.prompts).toHaveLength(3);
    // The household's scripted phone, and this one once.
    expect(await world.admin.listUsers()).toMatchObject([{ signIns: 2 }]);

    await reaches(await current.relaunch(), 'unlocked');
    expect(keychain.prompts).toHaveLength(4);
  });

  it('does not count a cancel, or prompt again unasked', async () => {
    const { app } = await biometricApp(platform);
    const give = heldPrompt();
    keychain.answer('cancel', 'cancel', 'cancel');

    const relaunched = await app.relaunch();
    await reaches(relaunched, 'prompting');
    await moveTo(platform === 'ios' ? 'inactive' : 'background');
    await give('cancel');
    await moveTo('active');
    for (const prompts of [2, 3, 4]) {
      await press(unlockLabel);
      await waitFor(() => expect(keychain.prompts).toHaveLength(prompts));
      await reaches(relaunched, 'locked');
    }
    await press(unlockLabel);

    await reaches(relaunched, 'unlocked');
    expect(keychain.prompts).toHaveLength(5);
  });

  it('survives biometrics being removed, and says that they are off', async () => {
    const { app, site, user } = await biometricApp(platform);
    keychain.unenrol();

    const relaunched = await app.relaunch();
    await screen.findByText(
      /biometrics have changed|Biometrics are not set up/,
    );
    await enterPassword(user);

    await screen.findByText('Biometrics are off');
    expect(await savedCode(relaunched, site)).toBe(USER_CODE);
    await reaches(await relaunched.relaunch(), 'unlocked');
  });

  it('survives a keystore that throws, and offers biometrics again', async () => {
    const { app, site, user } = await biometricApp(platform);
    keychain.beforeCall = (call, service) => {
      if (call === 'read' && service.includes('gated')) {
        throw Object.assign(new Error('Key not found'), {
          code: 'E_STORAGE_ACCESS_ERROR',
        });
      }
    };

    const relaunched = await app.relaunch();
    await screen.findByText('Your saved sign-in could not be read');
    expect(siteNames(relaunched)).toEqual(['Home']);
    keychain.beforeCall = () => undefined;
    await enterPassword(user);
    await press('Turn on');

    await reaches(relaunched, 'unlocked');
    expect(await savedCode(relaunched, site)).toBe(USER_CODE);
  });
});

it('names the access control, accessibility and storage of every item', async () => {
  await biometricApp('android');

  const protections = [...keychain.items]
    .sort()
    .map(([, { accessControl, accessible, storage }]) => [
      accessControl,
      accessible,
      storage,
    ]);

  expect(protections).toEqual([
    [
      undefined,
      'AccessibleAfterFirstUnlockThisDeviceOnly',
      'KeystoreAESGCM_NoAuth',
    ],
    [
      undefined,
      'AccessibleWhenUnlockedThisDeviceOnly',
      'KeystoreAESGCM_NoAuth',
    ],
    [
      'BiometryCurrentSet',
      'AccessibleWhenPasscodeSetThisDeviceOnly',
      'KeystoreRSAECB',
    ],
  ]);
});

it('does not turn on when Android stores the token ungated', async () => {
  device.platform.set('android');
  keychain.enrol();
  keychain.downgrades = true;
  const world = await testWorld();
  const app = await launchApp(world);

  await signInWithForm(world, await world.addUser());
  await press('Turn on');

  await screen.findByText('Not turned on');
  expect(phaseOf(app)).toBe('offering');
  expect(itemNames()).not.toContain('gatedRefreshToken');
});

it('asks for the password when iOS has a new face, and never drops the lock unasked', async () => {
  const { app, site, user } = await biometricApp('ios');
  keychain.enrol();

  let current = await app.relaunch();
  await screen.findByText('This device’s biometrics have changed');
  await enterPassword(user);
  await screen.findByText('Unlock with Face ID?');
  expect(itemNames()).not.toContain('refreshToken');

  current = await current.relaunch();
  await enterPassword(user);
  await press('Turn on');
  await reaches(current, 'unlocked');
  expect(await savedCode(current, site)).toBe(USER_CODE);
  expect(keychain.prompts).toEqual(['Lock Remote Alarm']);
});

it('goes to the password form from Android’s own button, and stays there after a lock-out', async () => {
  const { app } = await biometricApp('android');
  keychain.answer('button', 'lockOut');

  const relaunched = await app.relaunch();
  await screen.findByText('Enter your password');
  await press('Unlock with your fingerprint');
  await screen.findByText('This device has paused biometrics');
  await relaunched.relaunch();

  await screen.findByText('This device has paused biometrics');
  expect(keychain.prompts).toHaveLength(2);
});

it('keeps biometrics on through an iOS lock-out, when the system reports none', async () => {
  const { app, user } = await biometricApp('ios');
  keychain.answer('lockOut');
  const relaunched = await app.relaunch();
  await screen.findByText('Not unlocked');
  keychain.biometry = null;

  await press('Use password');
  await enterPassword(user);

  await reaches(relaunched, 'unlocked');
  await waitFor(() =>
    expect(itemNames()).toEqual(['alertsToken', 'codes', 'gatedRefreshToken']),
  );
});

it('ignores a prompt that succeeds after the password was chosen', async () => {
  const { app, world } = await biometricApp();
  const give = heldPrompt();
  const relaunched = await app.relaunch();
  await reaches(relaunched, 'prompting');

  await press('Use password');
  await give('owner');

  await expect(relaunched.runtime.session.token()).rejects.toThrow('locked');
  expect(phaseOf(relaunched)).toBe('password');
  expect(await countRequests(world, '/auth/refresh')).toBe(0);
});

it('offers biometrics only once', async () => {
  const { app, user } = await signedInApp({ offer: 'Not now' });
  keychain.items.delete('remote-alarm.v1.refreshToken');

  const relaunched = await app.relaunch();
  await enterPassword(user);

  await reaches(relaunched, 'unlocked');
  expect(keychain.prompts).toEqual([]);
});

it('does not prompt when started in the background, but has the alerts token', async () => {
  const { app } = await biometricApp('android');
  await moveTo('background');

  const relaunched = await app.relaunch();

  expect(await relaunched.runtime.session.alertsToken()).toEqual(
    expect.any(String),
  );
  expect(keychain.prompts).toEqual([]);
  await moveTo('active');
  await reaches(relaunched, 'unlocked');
});

describe.each([
  ['on', 'Not now', (lock) => lock.turnOn(), 4],
  ['off', 'Turn on', (lock) => lock.turnOff(), 2],
])('a kill while turning biometrics %s', (_way, offer, turn, calls) => {
  it.each([...Array(calls).keys()])(
    'after %i keystore calls leaves one copy that works',
    async (survived) => {
      const { app, site, world } = await signedInApp({ offer });
      await new Promise((killed) => {
        let made = 0;
        keychain.beforeCall = () =>
          made++ < survived ? undefined : new Promise(killed);
        turn(app.runtime.session.lock);
      });
      app.kill();
      keychain.beforeCall = () => undefined;
      keychain.prompts.length = 0;

      const relaunched = await launchApp(world);

      await waitFor(() =>
        expect(relaunched.state().connection.link).toBe('live'),
      );
      const copy =
        keychain.prompts.length > 0 ? 'gatedRefreshToken' : 'refreshToken';
      expect(itemNames()).toEqual(['alertsToken', 'codes', copy]);
      expect(await savedCode(relaunched, site)).toBe(USER_CODE);
    },
  );
});
