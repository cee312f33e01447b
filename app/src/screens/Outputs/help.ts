import type { Help } from '@/components/organisms';

export const help: Help = {
  sections: [
    {
      body: 'Outputs are lights, gates and other devices wired to the panel. Each switch shows what the panel reports, whoever changed it.',
      heading: 'What an output is',
    },
    {
      body: 'After a tap the switch waits in the middle until the panel answers. If the panel refuses, or says nothing for 15 seconds, the switch goes back and a message says why. Nothing is sent again later.',
      heading: 'Switching',
    },
    {
      body: 'Some, such as a gate, are programmed at the panel to give a short pulse. They read On for a moment and then Off.',
      heading: 'Outputs that turn themselves off',
    },
  ],
  title: 'About outputs',
};
