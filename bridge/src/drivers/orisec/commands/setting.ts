import type { Verdict } from '@remote-alarm/protocol';
import type { CommandContext } from '../../../panelDriver';
import type { SetMode } from '../codec/requests';
import type { LiveArea, Reading } from '../panel/mirror';
import type { Parts } from '../parts';
import type { Delivery } from '../session/session';
import type { SetPlan, SetRequest } from './setPlan';

import { ACKED, refusal, TIMED_OUT } from '@remote-alarm/protocol';

import { namesOf } from '../../eventWording';
import { armingCommand } from '../codec/requests';
import { openZones } from '../panel/status';
import { ignoreLinkFault } from '../session/faults';
import { onceMoreIfLost, Rank } from '../session/session';
import { omitForSet, settleOmits } from './omits';
import { eachArea, idsOf, readBack } from './readBack';
import { isSetAs, planSet, refuseOpenZones } from './setPlan';

type Attempt = (SetPlan & { delivery?: Delivery }) | Verdict;

/** Not every panel is known to tell the level of a part set. */
const hasBegun = (area: LiveArea, mode: SetMode, reading: Reading) =>
  area.phase === 'exit' ||
  isSetAs(area, mode, reading) ||
  (mode !== 'full' && area.arm === 'partSet' && !area.partSetLevel);

/** Full and part sets, one at a time. Each is written at most once. */
export class Setting {
  private readonly exitModes = new Map<number, SetMode>();
  private running = false;

  constructor(private readonly parts: Parts) {}

  async execute(
    request: SetRequest,
    context: CommandContext,
  ): Promise<Verdict> {
    this.running = true;
    let verdict: undefined | Verdict;
    try {
      verdict = await this.set(request, context);
      return verdict;
    } finally {
      this.running = false;
      if (verdict?.status !== 'acked') {
        await settleOmits(this.parts).catch(ignoreLinkFault);
      }
    }
  }

  /** An exit time that is running when contact returns may be somebody else's. */
  lostContact(): void {
    this.exitModes.clear();
  }

  observe({ areas }: Reading): void {
    for (const { id, phase } of areas) {
      if (phase !== 'exit' && !this.running) {
        this.exitModes.delete(id);
      }
    }
  }

  /** Reads and writes in one turn, so that nothing of ours comes between the two. */
  private attempt(request: SetRequest, { actor, veto }: CommandContext) {
    const { causes, mirror, session } = this.parts;
    return onceMoreIfLost(() =>
      session.turn<Attempt>(Rank.command, async (link) => {
        const reading = await mirror.survey(link);
        const plan = veto() ?? planSet(reading, request, this.exitModes);
        if ('status' in plan || plan.omits.length > 0) {
          return plan;
        }
        const areaIds = idsOf(plan.areas);
        areaIds.forEach((id) => this.exitModes.set(id, request.mode));
        causes.note('set', areaIds, actor);
        const delivery = await link.send(armingCommand(request.mode, areaIds));
        return { ...plan, delivery };
      }),
    );
  }

  private async confirm(
    areaIds: number[],
    mode: SetMode,
    delivery: Delivery,
    { veto }: CommandContext,
  ): Promise<Verdict> {
    const { outcome, reading } = await readBack(this.parts, {
      delivery,
      holds: (seen) =>
        eachArea(seen, areaIds, (area) => hasBegun(area, mode, seen)),
      rank: Rank.command,
    });
    if (outcome !== 'ignored' || !reading) {
      return outcome === 'done' ? ACKED : TIMED_OUT;
    }

    const left = reading.areas.filter(
      (area) => areaIds.includes(area.id) && !hasBegun(area, mode, reading),
    );
    this.parts.causes.forget('set', idsOf(left));
    left.forEach(({ id }) => this.exitModes.delete(id));
    const overtaken = veto();
    if (overtaken?.reason === 'superseded') {
      return overtaken;
    }
    const message = `The panel did not set ${namesOf(left)}`;
    // A refusal promises that nothing changed, and undoing the rest would be an unset without a code.
    if (left.length < areaIds.length) {
      return {
        ...TIMED_OUT,
        message: `${message}, though it took the other areas`,
      };
    }
    const open = openZones(reading, left, mode);
    return open.length > 0
      ? refuseOpenZones(open)
      : refusal('panelRefused', message);
  }

  private async set(request: SetRequest, context: CommandContext) {
    let attempt = await this.attempt(request, context);
    if ('omits' in attempt && !attempt.delivery) {
      attempt =
        (await omitForSet(this.parts, attempt, context)) ??
        (await this.attempt(request, context));
    }
    if ('status' in attempt) {
      return attempt;
    }
    return attempt.delivery
      ? this.confirm(
          idsOf(attempt.areas),
          request.mode,
          attempt.delivery,
          context,
        )
      : refusal('panelRefused', 'The panel did not keep the zones omitted');
  }
}
