import type { Help } from '@/components/organisms';

export const help: Help = {
  sections: [
    {
      body: 'This device stays signed in. Every other one is signed out, gets no more alerts, and erases its saved codes when it next reaches the relay.',
      heading: 'What happens',
    },
    {
      body: 'The password is for your account. The user code belongs to the panel, and is changed there.',
      heading: 'It is not your user code',
    },
    {
      body: 'Whoever runs your relay can set a new one for you.',
      heading: 'A forgotten password',
    },
  ],
  title: 'Changing your password',
};
