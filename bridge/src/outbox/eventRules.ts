import type { Clock, PanelEvent } from '@remote-alarm/protocol';
import type { DriverEvent } from '../panelDriver';

import { randomUUID } from 'node:crypto';
import {
  alertsByDefault,
  panelEventSchema,
  severityOf,
  toIso,
} from '@remote-alarm/protocol';
import { z } from 'zod';

const eventSchema = z.compile(panelEventSchema);

/** Gives the event its id. A field that the relay would refuse is left out, never the event. */
export function toPanelEvent(event: DriverEvent, clock: Clock): PanelEvent {
  const id = randomUUID();
  // Not a spread: one that is followed by a new field takes V8's slow path.
  const { data, error } = eventSchema.safeParse(
    Object.assign({}, event, { id }),
  );
  if (data) {
    return data;
  }
  const faulty = new Set(error.issues.map(({ path }) => path[0]));
  return eventSchema.parse({
    at: toIso(clock.now()),
    text: 'The panel reported an event that could not be read',
    ...Object.fromEntries(
      Object.entries(event).filter(([field]) => !faulty.has(field)),
    ),
    id,
  });
}

function worth({ type }: PanelEvent) {
  if (severityOf(type) === 'alarm') {
    return 2;
  }
  return alertsByDefault(type) ? 1 : 0;
}

/** The `count` events to give up: zone and output chatter first, alarms last, oldest first. */
export function leastWorthKeeping(
  events: ReadonlyMap<string, PanelEvent>,
  count: number,
): string[] {
  const ids: string[] = [];
  for (let level = 0; ids.length < count; level += 1) {
    for (const event of events.values()) {
      if (worth(event) === level && ids.push(event.id) === count) {
        break;
      }
    }
  }
  return ids;
}
