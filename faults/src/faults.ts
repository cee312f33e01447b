import type { Dice } from './dice';
import type { Service } from './service';
import type { Site, System } from './system';

import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { WALL_USER } from '@remote-alarm/bridge';
import { until } from '@remote-alarm/testkit';

type Fault = { kind: string; run(): Promise<void> };

/** Half the kills wait for a command to reach the panel, when the most is in flight. */
function kill(
  name: string,
  victim: Service,
  { activity }: Site,
  roll: Dice,
): Fault {
  const [aimed, afterMs, downMs] = [
    roll.oneIn(2),
    roll.between(0, 20),
    roll.between(0, 500),
  ];
  return {
    kind: `kill ${name}`,
    async run() {
      if (aimed) {
        await once(activity, 'write', {
          signal: AbortSignal.timeout(1000),
        }).catch(() => undefined);
        await sleep(afterMs);
      }
      await victim.kill();
      await sleep(downMs);
      victim.start();
      // Long enough for it to come back and do some work before it is killed again.
      await sleep(2500);
    },
  };
}

function spoil(name: string, link: Site['link'], roll: Dice): Fault {
  const kind = roll.pick([
    'cut',
    'delay',
    'stall',
    'stall then cut',
    'lose replies on',
  ]);
  const direction = roll.pick(['fromRelay', 'toRelay', undefined] as const);
  const only =
    name === 'bridge'
      ? undefined
      : roll.pick(['http', 'socket', undefined] as const);
  const delayMs = roll.between(50, 1200);
  // Now and then it outlasts the app's own deadline and timeout.
  const lastsMs = roll.oneIn(40)
    ? roll.between(10_000, 17_000)
    : roll.between(200, 3000);
  return {
    kind: `${kind} ${name} link`,
    async run() {
      if (kind === 'cut') {
        link.cut({ only });
      } else if (kind === 'delay') {
        link.delay(delayMs);
      } else if (kind === 'lose replies on') {
        link.stall({ direction: 'fromRelay', only });
      } else {
        link.stall({ direction, only });
      }
      await sleep(lastsMs);
      if (kind === 'stall then cut' || kind === 'lose replies on') {
        link.cut({ only });
      }
      link.restore();
    },
  };
}

/** Overlapping faults, one at a time on each target. Resolves, with their kinds, once all have ended. */
export async function inflictFaults(system: System, count: number, roll: Dice) {
  const { appLink, relay, scriptLink, sites } = system;
  const targets: [object, weight: number, () => Fault][] = [
    [relay, 2, () => kill('relay', relay, roll.pick(sites), roll)],
    [appLink, 2, () => spoil('app', appLink, roll)],
    [scriptLink, 2, () => spoil('script', scriptLink, roll)],
    ...sites.flatMap((site) => [
      [site.bridge, 1, () => kill('bridge', site.bridge, site, roll)],
      [site.link, 3, () => spoil('bridge', site.link, roll)],
    ]),
  ];
  const weighted = targets.flatMap((target) => Array(target[1]).fill(target));
  const running = new Map<object, Promise<void>>();
  const kinds: string[] = [];

  while (kinds.length < count) {
    const [target, , make] = roll.pick(weighted);
    const { kind, run } = make();
    kinds.push(kind);
    running.set(target, Promise.resolve(running.get(target)).then(run));
    await sleep(roll.between(400, 1400));
  }
  await Promise.all(running.values());
  await until(relay.port, `the relay to return ${relay.troubles}`);
  return kinds;
}

/** Hides a last change from the app, so that no later push can put it right by luck. */
export async function changeUnseen({ appLink, script, sites }: System) {
  const [{ id, standIn }] = sites;
  const { number, on } = standIn.status.outputs[0];
  appLink.stall({ direction: 'fromRelay', only: 'socket' });
  standIn.switchOutput(number, !on, WALL_USER);
  await until(
    async () =>
      (await script.site(id)).outputs[0].on === standIn.status.outputs[0].on,
    'the relay to hear of the last change',
    60_000,
  );
  appLink.cut({ only: 'socket' });
  appLink.restore();
}
