import type { Help } from '@/components/organisms';

export const help: Help = {
  sections: [
    {
      body: 'The device keeps your sign-in locked away, and releases it only after a check. Every face or finger that is enrolled on the device passes that check.',
      heading: 'Biometric unlock',
    },
    {
      body: 'The app locks once it has been out of sight this long. Alerts still arrive while it is locked.',
      heading: 'Locking',
    },
    {
      body: 'A saved user code is used only after a fresh check, unless you passed one in the last 30 seconds. You can always type the code instead.',
      heading: 'Check before Unset',
    },
    {
      body: 'Sign it out under Devices in Settings. If it held your user code, change that code at the panel too, because it also works at the wall keypad.',
      heading: 'A lost device',
    },
  ],
  title: 'Security',
};
