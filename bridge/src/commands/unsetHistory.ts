import type { PanelArea, Verdict } from '@remote-alarm/protocol';
import type { RelayTime } from '../link/relayTime';

import { refusal } from '@remote-alarm/protocol';

const OUT_OF_SIGHT = refusal(
  'superseded',
  'The panel was out of reach after this was asked for, and may have been unset meanwhile',
);

/** Undefined means every area. */
type AreaIds = readonly number[] | undefined;

interface Sighting {
  /** On the monotonic clock, because the relay's time may not be known yet. */
  at: number;
  refusal: Verdict;
}

interface RunningUnset {
  areaIds: AreaIds;
  done: Promise<unknown>;
  issuedAt: number;
  /** Areas seen to unset meanwhile. They are this command's doing only if it is acked. */
  sightings: Map<number, Sighting>;
}

const covers = (areaIds: AreaIds, id: number) => areaIds?.includes(id) ?? true;
const isUnset = ({ arm, phase }: PanelArea) => arm === 'unset' && !phase;

/** When each area was last unset, so that a set that was asked for earlier cannot undo it. */
export class UnsetHistory {
  private areas: readonly PanelArea[] = [];
  /** An unset from the app counts from its tap, so a set tapped just after it still stands. */
  private readonly asked = new Map<number, number>();
  private readonly running = new Set<RunningUnset>();
  private readonly seen = new Map<number, Sighting>();

  constructor(
    private readonly time: RelayTime,
    /** Whether the panel may have been unset while nobody was watching. */
    private outOfSight: boolean,
  ) {}

  /** Learns of unsets at the wall and on the remote keypad. */
  observe(areas: readonly PanelArea[]) {
    const at = this.time.clock.monotonic();
    for (const { id } of areas.filter(isUnset)) {
      const before = this.areas.find((area) => area.id === id);
      if (before && !isUnset(before)) {
        const cause = [...this.running].find((one) => covers(one.areaIds, id));
        const sighting = { at, refusal: refusal('superseded') };
        (cause?.sightings ?? this.seen).set(id, sighting);
      } else if (this.outOfSight) {
        this.seen.set(id, { at, refusal: OUT_OF_SIGHT });
      }
    }
    this.areas = areas;
    this.outOfSight = false;
  }

  panelGone() {
    this.outOfSight = true;
  }

  /** Runs an unset from the app, and remembers it unless the panel refuses. */
  async track(areaIds: AreaIds, issuedAt: number, run: () => Promise<Verdict>) {
    let finish = () => {};
    const done = new Promise<void>((resolve) => (finish = resolve));
    const unset: RunningUnset = {
      areaIds,
      done,
      issuedAt,
      sightings: new Map(),
    };
    this.running.add(unset);
    const verdict = await run();
    this.running.delete(unset);
    if (verdict.status !== 'refused') {
      for (const id of this.idsOf(areaIds)) {
        this.asked.set(id, Math.max(issuedAt, this.asked.get(id) ?? issuedAt));
      }
    }
    if (verdict.status !== 'acked') {
      unset.sightings.forEach((sighting, id) => this.seen.set(id, sighting));
    }
    finish();
    return verdict;
  }

  /** Resolves when the unsets now running in these areas have ended. */
  settled(areaIds: AreaIds) {
    return Promise.all(this.runningIn(areaIds).map(({ done }) => done));
  }

  /** The refusal for a set of these areas, if one of them was unset after it was issued. */
  veto(areaIds: AreaIds, issuedAt: number): undefined | Verdict {
    const ids = this.idsOf(areaIds);
    const laterTap =
      this.runningIn(areaIds).some((unset) => unset.issuedAt > issuedAt) ||
      ids.some((id) => (this.asked.get(id) ?? issuedAt) > issuedAt);
    if (laterTap) {
      return refusal('superseded');
    }
    // One millisecond allows for the rounding of the two clocks.
    const issuedBy =
      this.time.clock.monotonic() - (this.time.earliest() - issuedAt) + 1;
    return ids
      .map((id) => this.seen.get(id))
      .find((sighting) => sighting && sighting.at > issuedBy)?.refusal;
  }

  private idsOf(areaIds: AreaIds) {
    return this.areas.map(({ id }) => id).filter((id) => covers(areaIds, id));
  }

  private runningIn(areaIds: AreaIds) {
    const ids = this.idsOf(areaIds);
    return [...this.running].filter((unset) =>
      ids.some((id) => covers(unset.areaIds, id)),
    );
  }
}
