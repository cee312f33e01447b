import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestClock } from '@remote-alarm/testkit/clock';
import { pino } from 'pino';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { toPanelEvent } from '../eventRules';
import { Outbox } from '../outbox';

vi.mock('node:fs', { spy: true });
const realFs = await vi.importActual<typeof fs>('node:fs');
afterEach(() => vi.resetAllMocks());

const FORMAT_1 = new URL('fixtures/format1.jsonl', import.meta.url);

function folder({ limit = 20_000 } = {}) {
  const dataDir = fs.mkdtempSync(join(tmpdir(), 'outbox-'));
  const clock = createTestClock();
  const log = pino({ enabled: false });
  const file = join(dataDir, 'outbox-HOME01.jsonl');
  const opened = [];
  onTestFinished(() => {
    opened.forEach((outbox) => outbox.close());
    fs.rmSync(dataDir, { force: true, recursive: true });
  });
  async function open(panelId = 'HOME01') {
    const outbox = await Outbox.open({ clock, dataDir, limit, log, panelId });
    opened.push(outbox);
    return outbox;
  }
  /** What a bridge would find if this one were killed now. */
  function afterCrash() {
    const panelId = `CRASH${opened.length}`;
    fs.copyFileSync(file, join(dataDir, `outbox-${panelId}.jsonl`));
    return open(panelId);
  }
  function save(outbox, types, checkpoint?) {
    const at = '2027-01-06T02:10:00.000Z';
    const events = types.map((named) =>
      toPanelEvent({ at, text: named, type: named.split(' ')[0] }, clock),
    );
    outbox.add(events, checkpoint);
    outbox.sync();
    return events;
  }
  return { afterCrash, clock, file, open, save };
}

const texts = (outbox) => outbox.oldest(Infinity).map(({ text }) => text);

function fillDisk() {
  vi.mocked(fs.writeFileSync).mockImplementation((target, content) => {
    realFs.writeFileSync(target, (content as Buffer).subarray(0, 9));
    throw Object.assign(new Error('no space left on device'), {
      code: 'ENOSPC',
    });
  });
  return () => vi.mocked(fs.writeFileSync).mockReset();
}

test('opens a format 1 file', async () => {
  const { file, open } = folder();
  fs.copyFileSync(FORMAT_1, file);
  const outbox = await open();
  expect(outbox.oldest(10)).toMatchObject([
    { id: 'waiting-zone', zoneState: 'active' },
    { at: '2027-01-06T02:10:00.000Z', id: 'waiting-alarm', type: 'alarm' },
    { actor: { name: 'ann@example.com', via: 'app' }, id: 'waiting-unset' },
  ]);
  expect(outbox.checkpoint).toEqual({ logged: 4 });
});

test.each([
  ['{"outboxFormat":2}\n{"events":"new"}\n', /newer version \(format 2\)/],
  ['a shopping list\n', /is not an outbox/],
])('refuses %j and leaves it alone', async (content, message) => {
  const { file, open } = folder();
  fs.writeFileSync(file, content);
  await expect(open()).rejects.toThrow(message);
  expect(fs.readFileSync(file, 'utf8')).toBe(content);
});

test('keeps unconfirmed events and the checkpoint through a crash', async () => {
  const { afterCrash, open, save } = folder();
  const outbox = await open();
  const confirmed = save(outbox, ['set'], { logged: 1 });
  save(outbox, ['zone', 'alarm'], { logged: 3 });
  save(outbox, ['power']);
  outbox.remove(confirmed);
  const reopened = await afterCrash();
  expect(reopened.oldest(10)).toEqual(outbox.oldest(10));
  expect(texts(reopened)).toEqual(['zone', 'alarm', 'power']);
  expect(reopened.checkpoint).toEqual({ logged: 3 });
});

test('a write torn at any byte keeps its events and checkpoint together', async () => {
  const { file, open, save } = folder();
  const outbox = await open();
  save(outbox, ['set'], 1);
  const intact = fs.statSync(file).size;
  save(outbox, ['alarm é'], 2);
  outbox.close();
  const whole = fs.readFileSync(file);
  for (let size = intact; size <= whole.length; size += 1) {
    fs.writeFileSync(file, whole.subarray(0, size));
    const torn = await open();
    const survived = size >= whole.length - 1;
    expect([texts(torn), torn.checkpoint]).toEqual(
      survived ? [['set', 'alarm é'], 2] : [['set'], 1],
    );
    torn.close();
  }
});

test('a damaged line costs neither the lines after it nor the next write', async () => {
  const { afterCrash, file, open, save } = folder();
  const fixture = fs.readFileSync(FORMAT_1, 'utf8');
  fs.writeFileSync(file, `${fixture.replace('"waiting-zone"', '\0\0')}{"eve`);
  save(await open(), ['tamper']);
  expect(texts(await afterCrash())).toEqual([
    'House unset by ann@example.com from the app',
    'tamper',
  ]);
});

test('the file stays small as events pass through it', async () => {
  const { afterCrash, file, open, save } = folder();
  const outbox = await open();
  save(outbox, ['alarm']);
  for (let round = 1; round <= 100; round += 1) {
    outbox.remove(save(outbox, Array(200).fill('zone'), round));
  }
  expect(fs.statSync(file).size).toBeLessThan(1_100_000);
  const reopened = await afterCrash();
  expect([texts(reopened), reopened.checkpoint]).toEqual([['alarm'], 100]);
});

test('a second bridge is refused until the first lets go', async () => {
  const { open } = folder();
  const first = await open();
  await expect(open()).rejects.toThrow(/Another bridge is already using/);
  await expect(open('OFFICE01')).resolves.toBeInstanceOf(Outbox);
  first.close();
  await expect(open()).resolves.toBeInstanceOf(Outbox);
});

test('at the limit chatter goes first and alarms last, and the loss is told', async () => {
  const { afterCrash, open, save } = folder({ limit: 3 });
  const outbox = await open();
  save(outbox, ['alarm 1', 'zone 1', 'set 1', 'output 1']);
  expect(texts(outbox)).toEqual(['alarm 1', 'set 1', 'output 1']);
  save(outbox, ['tamper 1', 'alarm 2']);
  save(outbox, ['zone 2', 'power 1']);
  const reopened = await afterCrash();
  expect(texts(reopened)).toEqual(['alarm 1', 'tamper 1', 'alarm 2']);

  reopened.remove(reopened.oldest(3));
  expect(texts(reopened)).toEqual([expect.stringContaining('dropped 5 ')]);
  reopened.remove(reopened.oldest(3));
  expect(texts(reopened)).toEqual([]);
});

test('on a full disk events still go out, with one warning, and are saved later', async () => {
  const { afterCrash, clock, open, save } = folder();
  const outbox = await open();
  save(outbox, ['set'], 1);
  const freeDisk = fillDisk();
  save(outbox, ['alarm'], 2);
  clock.jump(5000);
  save(outbox, ['tamper'], 3);
  const held = ['set', 'alarm', expect.stringMatching(/its disk/), 'tamper'];
  expect(texts(outbox)).toEqual(held);

  freeDisk();
  expect(texts(await afterCrash())).toEqual(['set']);
  clock.jump(5000);
  save(outbox, ['unset'], 4);
  expect(texts(await afterCrash())).toEqual([...held, 'unset']);
});

test('starts on a full disk without harming what it had saved', async () => {
  const { file, open } = folder();
  fs.copyFileSync(FORMAT_1, file);
  fillDisk();
  expect(texts(await open())).toHaveLength(4);
  expect(fs.readFileSync(file)).toEqual(fs.readFileSync(FORMAT_1));
});

test('an event with fields that the relay would refuse loses only those', () => {
  const odd = {
    areaId: 0,
    at: 'soon',
    text: 'Fire\0!',
    type: 'alarm',
  } as const;
  const event = toPanelEvent({ ...odd, zoneNumber: 7 }, createTestClock());
  expect(event).toEqual({
    at: expect.stringMatching(/^\d{4}-.*Z$/),
    id: expect.any(String),
    text: 'Fire !',
    type: 'alarm',
    zoneNumber: 7,
  });
});
