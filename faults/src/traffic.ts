import type { Dice } from './dice';
import type { Site, System } from './system';

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { WALL_USER } from '@remote-alarm/bridge';
import { COMMAND_START_MS, toIso } from '@remote-alarm/protocol';

import { USER_CODE, writeFor } from './premises';

/** The script and the app each have an area and outputs, so a write at the panel tells whose it is. */
const SCRIPT = { area: 1, outputs: [1, 3] };
const APP = { area: 2, outputs: [2] };
const ALWAYS_WATCHED_ZONES = [7, 8];
/** An Orisec log cannot tell two like alarms within one second apart. */
const ALARM_GAP_MS = 2000;

export interface Sent {
  /** The relay answered the POST with 202. */
  accepted?: boolean;
  /** What the app told its user. */
  appOutcome?: { status: string };
  id?: string;
  issuedAt: number;
  notAfter: number;
  site: Site;
  write: string;
}

function anyCommand({ area, outputs }, { standIn }: Site, roll: Dice) {
  const areaIds = [area];
  const number = roll.pick(outputs);
  const on = !standIn.status.outputs[number - 1].on;
  return roll.pick([
    { kind: 'output', payload: { number, on } },
    { kind: 'output', payload: { number, on } },
    { kind: 'set', payload: { areaIds } },
    {
      kind: 'partSet',
      payload: { areaIds, level: roll.pick(['A', 'B', 'C']) },
    },
    { kind: 'unset', payload: { areaIds, userCode: USER_CODE } },
    { kind: 'reset', payload: { areaIds, userCode: USER_CODE } },
  ]);
}

/** Commands from the script and the app, and life on the premises, until the result is called. */
export function startTraffic(
  { app, script, sites }: System,
  sent: Sent[],
  roll: Dice,
) {
  let flowing = true;
  const underWay: Promise<unknown>[] = [];
  const lastAlarms = new Map<string, number>();

  function note(site: Site, command, lifeMs: number): Sent | undefined {
    const [write, issuedAt] = [writeFor(command), Date.now()];
    // A like command that is still alive could take the blame for this one's write.
    const twin = sent.findLast(
      (each) => each.site === site && each.write === write,
    );
    if (twin && twin.notAfter > issuedAt) {
      return undefined;
    }
    sent.push({ issuedAt, notAfter: issuedAt + lifeMs, site, write });
    return sent.at(-1);
  }

  /** Deadlines are short, so that many pass during a fault. Each POST is then sent again. */
  async function scripted(site: Site) {
    const command = anyCommand(SCRIPT, site, roll);
    const resendMs = roll.between(200, 800);
    const entry = note(site, command, roll.between(500, 1500));
    if (!entry) {
      return;
    }
    entry.id = randomUUID();
    const { id, issuedAt, notAfter } = entry;
    const body = {
      ...command,
      id,
      issuedAt: toIso(issuedAt),
      notAfter: toIso(notAfter),
    };
    const post = async () => {
      const reply = await script
        .call('POST', `/sites/${site.id}/commands`, body)
        .catch(() => undefined);
      entry.accepted ||= reply?.status === 202;
    };
    await post();
    await sleep(resendMs);
    // With the output switched back, a second run would have something to do, and so would show.
    if (command.kind === 'output') {
      site.standIn.switchOutput(
        command.payload.number,
        !command.payload.on,
        WALL_USER,
      );
    }
    await post();
  }

  async function tapped(site: Site) {
    const command = anyCommand(APP, site, roll);
    const entry = note(site, command, COMMAND_START_MS);
    if (entry) {
      const outcome = await app.commands.send(site.id, command);
      Object.assign(entry, { appOutcome: outcome, id: outcome.id });
    }
  }

  function happen({ name, standIn }: Site) {
    const zone = roll.pick(ALWAYS_WATCHED_ZONES);
    const sensor = `${name} ${zone}`;
    const request = { actor: WALL_USER, areaIds: [roll.pick([1, 1, 2])] };
    roll.pick([
      () => {
        if (Date.now() - (lastAlarms.get(sensor) ?? 0) > ALARM_GAP_MS) {
          lastAlarms.set(sensor, Date.now());
          standIn.setZone(zone, 'active');
          standIn.setZone(zone, 'closed');
        }
      },
      () => {
        standIn.unset(request);
        standIn.reset(request);
      },
      () =>
        roll.oneIn(2)
          ? standIn.set(request)
          : standIn.configure({ mains: roll.oneIn(2) }),
    ])();
  }

  const flows = [
    [scripted, 120],
    [tapped, 500],
    [happen, 250],
  ].map(async ([act, pauseMs]) => {
    while (flowing) {
      underWay.push(act(roll.pick(sites)));
      await sleep(roll.between(pauseMs / 2, pauseMs * 1.5));
    }
  });

  return async function stop() {
    flowing = false;
    await Promise.all(flows);
    await Promise.all(underWay);
  };
}
