import type { Help } from '@/components/organisms';

export const help: Help = {
  sections: [
    {
      body: 'Choose which events alert you at each site, and send a test alert. A notice appears here if this device cannot alert you while the app is in the background.',
      heading: 'Alerts',
    },
    {
      body: 'Security has fingerprint or face unlock, where the device offers it. Devices lists everywhere that you are signed in, and can sign out one that is lost.',
      heading: 'Your account',
    },
    {
      body: 'Removes your saved codes, sites and logs from this device and stops its alerts. Your alarms stay as they are, and your sites return when you sign in again.',
      heading: 'Sign out',
    },
  ],
  title: 'About settings',
};
