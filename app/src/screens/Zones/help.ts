import type { Help } from '@/components/organisms';

export const help: Help = {
  sections: [
    {
      body: 'A zone is one detector, such as a door contact or a motion sensor. Its state changes here as it does at the panel. Tap one for its history.',
      heading: 'What a zone is',
    },
    {
      body: 'Closed is at rest. Open is a door or window that is not shut, and Active is a sensor that detects something. Tamper means its case or wiring was disturbed. Fault needs an engineer. Omitted is left out, and will not raise an alarm.',
      heading: 'States',
    },
    {
      body: 'Shows every zone that is not Closed. Look here when the panel refuses to set.',
      heading: 'Active only',
    },
    {
      body: 'The panel cannot be heard just now. You see the last state known, as of the time above the list.',
      heading: 'Grey zones',
    },
  ],
  title: 'About zones',
};
