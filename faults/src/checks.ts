import type { Site, System } from './system';
import type { Sent } from './traffic';

import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { alertsByDefault, toIso } from '@remote-alarm/protocol';

import { selectIsLinkUp } from '@/store/reducers/connection';
import { selectFeed } from '@/store/reducers/inbox';
import { selectOutputs, selectSite, selectZones } from '@/store/reducers/sites';

// Each check gives the broken promises that it finds, in words.

/** Between the bridge's last look at the deadline and its datagram, on a busy machine. */
const WRITE_LAG_MS = 500;
/** The app reads the relay's clock over the bad link, to within this. */
const APP_CLOCK_ERROR_MS = 1000;
/** Only these refusals may follow a write, which the panel then ignored. */
const REFUSED_BY_PANEL = new Set(['panelRefused', 'superseded', 'zonesOpen']);
/** Longer than the slowest recovery: a timeout, the app's backoff, then its pulse. */
const RECOVERY_MS = 60_000;
/** A check makes hundreds of requests, and must stay inside the relay's rate limit. */
const RECHECK_MS = 3000;

/** Runs a check until it finds nothing, or the system has had its time to recover. */
export async function eventually(check: () => Promise<string[]>) {
  const giveUpAt = Date.now() + RECOVERY_MS;
  for (;;) {
    const broken = await check().catch((error) => [String(error)]);
    if (broken.length === 0 || Date.now() > giveUpAt) {
      return broken;
    }
    await sleep(RECHECK_MS);
  }
}

const differs = (what: string, found: unknown, truth: unknown) =>
  isDeepStrictEqual(found, truth)
    ? []
    : [`${what}: ${JSON.stringify(found)}, not ${JSON.stringify(truth)}`];

async function everyItem({ script }: System, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await script.call(
      'GET',
      cursor ? `${path}?cursor=${cursor}` : path,
    );
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

/** Every accepted command has one final outcome, and everybody was told that same one. */
export async function checkOutcomes(
  { script }: System,
  sent: Sent[],
  outcomes: Map<Sent, object>,
) {
  const broken: string[] = [];
  const pushes = script.received('command:ack');
  for (const command of sent) {
    const { accepted, appOutcome, id, site } = command;
    const { body, status } = await script.call(
      'GET',
      `/sites/${site.id}/commands/${id}`,
    );
    const told = pushes.filter((push) => push.id === id);
    if (status === 404) {
      if (accepted || told.length > 0 || appOutcome?.status === 'acked') {
        broken.push(`Command ${id} was accepted and then forgotten`);
      }
      continue;
    }
    outcomes.set(command, body);
    if (body.status === 'pending' || told.length > 1) {
      broken.push(
        `Command ${id} is ${body.status} after ${told.length} outcomes`,
      );
    }
    broken.push(
      ...told.flatMap((push) => differs(`Pushed outcome of ${id}`, push, body)),
    );
    if (appOutcome && appOutcome.status !== 'timeout') {
      broken.push(
        ...differs(
          `The app's outcome of ${id}`,
          appOutcome.status,
          body.status,
        ),
      );
    }
  }
  return broken;
}

/** Every write at the panel belongs to a command of its own that was alive and was not refused. */
export function checkWrites(
  site: Site,
  sent: Sent[],
  outcomes: Map<Sent, object>,
) {
  const unspent = new Set(sent.filter((command) => command.site === site));
  return site.writes.flatMap(({ at, sentAfter, write }) => {
    const cause = [...unspent].find((command) => {
      const outcome = outcomes.get(command);
      const lastMoment =
        command.notAfter +
        WRITE_LAG_MS +
        (command.appOutcome ? APP_CLOCK_ERROR_MS : 0);
      return (
        command.write === write &&
        command.issuedAt <= at &&
        sentAfter <= lastMoment &&
        outcome !== undefined &&
        (outcome.status !== 'refused' || REFUSED_BY_PANEL.has(outcome.reason))
      );
    });
    return unspent.delete(cause)
      ? []
      : [
          `${site.name} got ${write} at ${toIso(at)}: twice, late, or though refused`,
        ];
  });
}

/** Each alarm at the panel is in the log once, and each event that alerts is in the inbox once. */
export async function checkEvents(system: System) {
  const inbox = await everyItem(system, '/notifications');
  const broken: string[] = [];
  for (const { alarms, id, name } of system.sites) {
    const log = (await everyItem(system, `/sites/${id}/events`)).reverse();
    const alerts = inbox.filter(({ siteId }) => siteId === id).reverse();
    const logged = log.filter(({ type }) => type === 'alarm');
    const at = alarms.findIndex(
      (alarm, index) => alarm.zoneNumber !== logged[index]?.zoneNumber,
    );
    const tally = (events) => events.map(({ zoneNumber }) => zoneNumber).sort();
    if (!isDeepStrictEqual(tally(logged), tally(alarms))) {
      const from = (events) => JSON.stringify(events.slice(at).slice(0, 2));
      broken.push(
        `${name} logged ${logged.length} of ${alarms.length} alarms: ${from(logged)} for ${from(alarms)}`,
      );
    }
    if (new Set(log.map((event) => event.id)).size < log.length) {
      broken.push(`${name}'s log holds an event twice`);
    }
    if (log.some(({ seq }, index) => seq !== index + 1)) {
      broken.push(`${name}'s log has a gap or a repeat in its numbers`);
    }
    const due = log
      .filter(({ type }) => alertsByDefault(type))
      .map((event) => event.id);
    if (
      !isDeepStrictEqual(
        alerts.map(({ eventId }) => eventId),
        due,
      )
    ) {
      broken.push(
        `${name} has ${alerts.length} alerts for ${due.length} events`,
      );
    }
  }
  return broken;
}

const factsOf = ({ areas, outputs, zones }) => ({
  areas: areas.map(({ alarm, arm, partSetLevel }) => ({
    alarm,
    arm,
    partSetLevel,
  })),
  outputs: outputs.map(({ on }) => on),
  zones: zones.map(({ state }) => state),
});

/** The app, untouched since the faults, is live and shows what the panels and the inbox hold. */
export async function checkApp({ app, script, sites }: System) {
  const { body: newest } = await script.call('GET', '/notifications');
  const state = app.store.getState();
  const idsOf = (alerts) =>
    alerts.slice(0, newest.items.length).map(({ id }) => id);
  const inboxMatches = isDeepStrictEqual(
    idsOf(selectFeed(state).recent),
    idsOf(newest.items),
  );
  return [
    ...differs("The app's link is up", selectIsLinkUp(state), true),
    ...differs("The app's pending commands", state.commands.pending, []),
    ...differs("The app's inbox is the relay's", inboxMatches, true),
    ...sites.flatMap(({ id, name, standIn }) => {
      const site = selectSite(state, id);
      const shown = {
        ...site,
        outputs: selectOutputs(state, id),
        zones: selectZones(state, id),
      };
      return [
        ...differs(`${name} is online in the app`, site.online, true),
        ...differs(
          `${name} in the app`,
          factsOf(shown),
          factsOf(standIn.status),
        ),
      ];
    }),
  ];
}
