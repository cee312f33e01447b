import { createTestClock } from '@remote-alarm/testkit/clock';
import { onTestFinished } from 'vitest';

import { StandInPanel } from '..';

export const actor = { name: 'ann@example.com', via: 'app' };

/** A stand-in alone, on a clock that can be pushed ahead. */
export function standIn({ layout = 'home', ...settings } = {}) {
  const clock = createTestClock();
  onTestFinished(() => clock.stop());
  const panel = new StandInPanel({ clock, layout, userCode: '0123' });
  panel.configure(settings);

  return {
    area: (id = 1) => panel.status.areas[id - 1],
    arms: () => panel.status.areas.map(({ arm }) => arm),
    clock,
    events: (type) =>
      panel.log.map(({ event }) => event).filter((each) => each.type === type),
    panel,
    zone: (number) => panel.status.zones[number - 1].state,
  };
}
