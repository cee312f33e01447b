import { expect, test } from 'vitest';

import {
  checkApp,
  checkEvents,
  checkOutcomes,
  checkWrites,
  eventually,
} from './checks';
import { dice } from './dice';
import { changeUnseen, inflictFaults } from './faults';
import { startSystem } from './system';
import { startTraffic } from './traffic';

const FAULTS = Number(process.env.FAULTS ?? 20);
const SEED = Number(process.env.FAULT_SEED ?? 1);
/** The system is left to recover, and is checked, after each round. */
const ROUND = 50;

function tally(names: string[]) {
  const counts = [...new Set(names)]
    .sort()
    .map((name) => `${names.filter((each) => each === name).length} ${name}`);
  return counts.join(', ');
}

test(`nothing is lost, repeated or late under ${FAULTS} faults from seed ${SEED}`, async () => {
  const system = await startSystem();
  const { relay, script, sites } = system;
  const [faultDice, trafficDice] = [dice(2 * SEED), dice(2 * SEED + 1)];
  const faults = [];
  const sent = [];
  const outcomes = new Map();

  while (faults.length < FAULTS) {
    const sentBefore = sent.length;
    const stopTraffic = startTraffic(system, sent, trafficDice);
    faults.push(
      ...(await inflictFaults(
        system,
        Math.min(ROUND, FAULTS - faults.length),
        faultDice,
      )),
    );
    await stopTraffic();
    await changeUnseen(system);

    const broken = await eventually(async () => [
      ...(await checkOutcomes(system, sent.slice(sentBefore), outcomes)),
      ...(await checkEvents(system)),
      ...(await checkApp(system)),
    ]);
    expect([
      ...[relay, ...sites.map(({ bridge }) => bridge)].flatMap(
        ({ troubles }) => troubles,
      ),
      ...sites.flatMap((site) => checkWrites(site, sent, outcomes)),
      ...broken,
    ]).toEqual([]);

    // The script's socket does not dial again by itself once its token has run out.
    script.socket.connect();
    script.forgetPushes();
    process.stdout.write(`${faults.length} faults survived\n`);
  }

  const results = [...outcomes.values()].map(
    ({ reason, status }) => reason ?? status,
  );
  const [writes, alarms] = ['writes', 'alarms'].map(
    (list) => sites.flatMap((site) => site[list]).length,
  );
  process.stdout.write(
    `Faults: ${tally(faults)}\nOutcomes: ${tally(results)}\nAt the panels: ${writes} writes, ${alarms} alarms\n`,
  );
  // A run in which nothing got through would prove nothing.
  expect(results).toContain('acked');
  expect(Math.min(writes, alarms)).toBeGreaterThan(0);
});
