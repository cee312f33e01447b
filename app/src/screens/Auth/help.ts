import type { Help } from '@/components/organisms';

export const help: Help = {
  sections: [
    {
      body: 'Whoever runs your relay makes your account and gives you its address. They can also set a new password if you forget yours.',
      heading: 'Your account',
    },
    {
      body: 'With a face, fingerprint or passkey set up, one check opens the app, even with no connection. After three failed checks only your password will do, and that needs the relay.',
      heading: 'Unlocking',
    },
    {
      body: 'Nobody can see a site or send a command. Alerts still arrive, and one that you tap opens once you have unlocked.',
      heading: 'While the app is locked',
    },
  ],
  title: 'Signing in',
};
