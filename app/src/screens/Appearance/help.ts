import type { Help } from '@/components/organisms';

export const help: Help = {
  sections: [
    {
      body: 'Match device turns light and dark as your device does. The theme belongs to this device, and stays when you sign out.',
      heading: 'Light and dark',
    },
    {
      body: 'Choose Custom, tap one of the five colours, then pick a shade or type its hex code. The preview changes at once, and the app when you save. The other colours are worked out from these five.',
      heading: 'Your own colours',
    },
    {
      body: 'Text needs a contrast of 4.5:1 with what is behind it. Below that you get a warning, but you can still save.',
      heading: 'The contrast warning',
    },
    {
      body: 'Reset colours discards your own and returns to Match device. It is always drawn in the standard colours, and also appears at the top of Settings when text is hard to read.',
      heading: 'Going back',
    },
  ],
  title: 'About themes',
};
