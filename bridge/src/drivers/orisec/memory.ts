import type { DriverEvent, PanelListener } from '../../panelDriver';

import { isDeepStrictEqual } from 'node:util';
import { actorSchema, panelAreaSchema } from '@remote-alarm/protocol';
import { z } from 'zod';

const VERSION = 1;

const areaSchema = panelAreaSchema
  .pick({
    alarm: true,
    arm: true,
    faults: true,
    id: true,
    needsReset: true,
    partSetLevel: true,
    phase: true,
  })
  .extend({
    setFailed: z.boolean(),
    /** Who began the exit time that is running. */
    setter: actorSchema.optional(),
  });
export type RememberedArea = z.infer<typeof areaSchema>;

/** The entries of the log's newest second. Entries have no id, and can repeat. */
const cursorSchema = z.object({
  keys: z.array(z.string()),
  second: z.string().optional(),
});
export type LogCursor = z.infer<typeof cursorSchema>;

/** An incident that one source has told of, and the other may yet tell of. */
const toldSchema = z.object({
  at: z.number(),
  passesLeft: z.int(),
  source: z.enum(['flags', 'log']),
  topic: z.enum(['alarm', 'failedSet', 'fault', 'power']),
  zoneNumber: z.int().optional(),
});
export type Told = z.infer<typeof toldSchema>;

/** A zone omitted for a set that these areas have not completed yet. */
const omitSchema = z.object({ areaIds: z.array(z.int()), zoneNumber: z.int() });
export type PendingOmit = z.infer<typeof omitSchema>;

const headerSchema = z.object({
  driver: z.literal('orisec'),
  version: z.int(),
});
const stateSchema = z.object({
  areas: z.array(areaSchema).optional(),
  cursor: cursorSchema.optional(),
  omits: z.array(omitSchema),
  told: z.array(toldSchema),
});
type State = z.infer<typeof stateSchema>;

/** What the driver must still know after a restart. The bridge stores it with the events. */
export class Memory {
  state: State;

  constructor(
    checkpoint: unknown,
    private readonly record: PanelListener['record'],
  ) {
    const version = headerSchema.safeParse(checkpoint).data?.version;
    if (version !== undefined && version > VERSION) {
      throw new Error(
        "The bridge's data folder was written by a newer Orisec driver. Upgrade remote-alarm, or give another --data folder",
      );
    }
    const saved = version ? stateSchema.safeParse(checkpoint).data : undefined;
    this.state = saved ?? { omits: [], told: [] };
  }

  /** Stores a change with the events that it accounts for, in one write. */
  async save(change: Partial<State>, events: readonly DriverEvent[] = []) {
    const next = { ...this.state, ...change };
    if (events.length > 0 || !isDeepStrictEqual(next, this.state)) {
      this.state = next;
      await this.record(events, {
        ...next,
        driver: 'orisec',
        version: VERSION,
      });
    }
  }
}
