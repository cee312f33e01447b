import type { Help } from '@/components/organisms';

export const help: Help = {
  sections: [
    {
      body: 'Each card is one alarm panel, with its state, its last event and its unread alerts. Sites in alarm come first. Tap a card to set or unset it.',
      heading: 'Your sites',
    },
    {
      body: 'A grey card is not live. It shows the last known state and its time, and nothing can be sent to that site. "Panel not reachable" means that the trouble is at the site; a banner means that it is this device or the relay.',
      heading: 'Grey cards',
    },
    {
      body: 'You need the panel ID and the remote access code, from whoever connected the panel to your relay. To rename or delete a site, open it and tap the pencil.',
      heading: 'Adding and changing',
    },
  ],
  title: 'Sites',
};
