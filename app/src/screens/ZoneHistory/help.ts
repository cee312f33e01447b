import type { Help } from '@/components/organisms';

export const help: Help = {
  sections: [
    {
      body: 'The zone as it is now comes first. Under it is each change of state, newest first, in this device’s time zone. Scroll down for older ones.',
      heading: 'What is listed',
    },
    {
      body: 'You see the changes that are saved on this device, from the last 30 days at most, and the time when they were last brought up to date.',
      heading: 'Without a connection',
    },
  ],
  title: 'About zone history',
};
