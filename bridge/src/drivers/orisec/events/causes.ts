import type { Actor, Clock } from '@remote-alarm/protocol';

import { COMMAND_TIMEOUT_MS } from '@remote-alarm/protocol';

export type Deed = 'reset' | 'set' | 'switchOff' | 'switchOn' | 'unset';

/** Who has just asked for what. The panel's state says what changed, and never by whom. */
export class Causes {
  private readonly expected = new Map<
    string,
    { actor: Actor; until: number }
  >();

  constructor(private readonly clock: Clock) {}

  forget(deed: Deed, items: readonly number[]): void {
    items.forEach((item) => this.expected.delete(`${deed} ${item}`));
  }

  /** `items` are area ids or output numbers. A key's brief claim yields to a command's longer one. */
  note(
    deed: Deed,
    items: readonly number[],
    actor: Actor,
    forMs = COMMAND_TIMEOUT_MS,
  ): void {
    const until = this.clock.monotonic() + forMs;
    for (const key of items.map((item) => `${deed} ${item}`)) {
      if (until >= (this.expected.get(key)?.until ?? until)) {
        this.expected.set(key, { actor, until });
      }
    }
  }

  /** A request accounts for one change. */
  take(deed: Deed, item: number): Actor | undefined {
    const cause = this.expected.get(`${deed} ${item}`);
    this.forget(deed, [item]);
    return cause && this.clock.monotonic() <= cause.until
      ? cause.actor
      : undefined;
  }
}
