import type { Cancel, CommandOf, Verdict } from '@remote-alarm/protocol';
import type { CommandContext } from '../../../panelDriver';
import type { Reading } from '../panel/mirror';
import type { Parts } from '../parts';
import type { Link } from '../session/session';
import type { FogWiring } from './wiring';

import { fogTestBlock, refusal, toIso } from '@remote-alarm/protocol';

import { outputCommand } from '../codec/requests';
import { switchOutput } from '../commands/outputs';
import { itemsOf } from '../panel/items';
import { outputsRead } from '../panel/layout';
import { ignoreLinkFault } from '../session/faults';
import { Rank } from '../session/session';
import { REPLY_TIMEOUT_MS } from '../session/wire';
import { fogUnitStatus, isOutputOn } from './wiring';

/** Fog pours out while a reply is awaited, so the first tries wait only briefly. */
const FIRST_PATIENCE_MS = 300;
const TRIES_BEFORE_ALERT = 4;

/**
 * Fires fog, and sees to it that the fire output goes off again: on time, whatever has become
 * of the command, of the relay or of the link to the panel, and at the bridge's stop and start.
 */
export class FogControl {
  /** The units whose fire output may be on, each with the timer that ends its test. */
  private readonly firing = new Map<FogWiring, Cancel | undefined>();
  /** An earlier run may have died with these firing. */
  private readonly unchecked: Set<FogWiring>;

  constructor(
    private readonly units: readonly FogWiring[],
    private readonly parts: Parts,
  ) {
    this.unchecked = new Set(units);
  }

  async execute(
    { action, seconds = 0, unitId }: CommandOf<'fog'>['payload'],
    context: CommandContext,
  ): Promise<Verdict> {
    const unit = this.units.find(({ id }) => id === unitId);
    if (!unit) {
      return refusal('notAllowed', 'The panel has no such fog unit');
    }
    if (action === 'test') {
      return this.test(unit, seconds, context);
    }
    if (action === 'disable') {
      this.cutShort(unit);
    }
    if (unit.enableOutput === undefined) {
      return refusal('unsupported', `${unit.name} has no enable output wired`);
    }
    const request = { number: unit.enableOutput, on: action === 'enable' };
    return switchOutput(this.parts, request, context);
  }

  observe(reading: Reading): void {
    for (const unit of this.unchecked) {
      const on = isOutputOn(reading, unit.fireOutput);
      if (on !== undefined) {
        this.unchecked.delete(unit);
      }
      if (on) {
        this.parts.inBackground(this.switchOff(unit));
      }
    }
  }

  async stop(): Promise<void> {
    for (const [unit, cancelTimer] of this.firing) {
      cancelTimer?.();
      await this.switchOff(unit, TRIES_BEFORE_ALERT);
    }
  }

  private cutShort(unit: FogWiring): void {
    const cancelTimer = this.firing.get(unit);
    if (cancelTimer) {
      cancelTimer();
      this.parts.inBackground(this.switchOff(unit));
    }
  }

  private async switchOff(unit: FogWiring, tries = Infinity): Promise<void> {
    const { clock, record, session } = this.parts;
    // One object for this burst, so that a slow loop cannot end the next test early.
    const burst = () => undefined;
    this.firing.set(unit, burst);
    const isDue = () => this.firing.get(unit) === burst;
    const canTry = () => isDue() && !session.closed && !session.rejection;

    for (let tried = 0; tried < tries && canTry(); tried += 1) {
      const patience = Math.min(
        FIRST_PATIENCE_MS * 2 ** tried,
        REPLY_TIMEOUT_MS,
      );
      const startedAt = clock.monotonic();
      const isOff = await session
        .turn(Rank.fogOff, (link) => this.tryOff(link, unit), patience)
        .catch(ignoreLinkFault);
      if (isOff && isDue()) {
        this.firing.delete(unit);
        return;
      }
      if (tried + 1 === TRIES_BEFORE_ALERT || session.rejection) {
        const text = `${unit.name} may still be firing: the panel has not switched off output ${unit.fireOutput}`;
        await record([{ at: toIso(clock.now()), text, type: 'fault' }]);
      }
      await session.sleep(startedAt + patience - clock.monotonic());
    }
  }

  private test(unit: FogWiring, seconds: number, context: CommandContext) {
    const { clock, inBackground } = this.parts;
    return switchOutput(
      this.parts,
      { number: unit.fireOutput, on: true },
      context,
      {
        check: (reading) => {
          const status = fogUnitStatus(unit, reading);
          const block = fogTestBlock(
            this.firing.has(unit) ? { ...status, status: 'firing' } : status,
          );
          return block ? refusal('notAllowed', block) : undefined;
        },
        onWrite: () => {
          const end = () => inBackground(this.switchOff(unit));
          this.firing.set(unit, clock.after(seconds * 1000, end));
        },
      },
    );
  }

  /** Works while the rest of the driver counts the panel as gone. */
  private async tryOff(link: Link, { fireOutput }: FogWiring) {
    const { mirror } = this.parts;
    await link.prepare();
    if ((await link.send(outputCommand(fireOutput, false))) !== 'taken') {
      return false;
    }
    if (mirror.reading) {
      return isOutputOn(await mirror.glance(link), fireOutput) === false;
    }
    const wanted = outputsRead(fireOutput);
    return itemsOf(wanted, await link.read([wanted]))[fireOutput - 1] === 0;
  }
}
