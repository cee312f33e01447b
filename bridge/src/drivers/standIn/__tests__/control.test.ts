import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';

import { startControlServer } from '..';
import { standIn } from './rig';

async function control() {
  const home = standIn().panel;
  const van = standIn({ layout: 'vehicle' }).panel;
  const { close, url } = await startControlServer({
    panels: { home, van },
    port: 0,
  });
  onTestFinished(close);

  // Not fetch, which would not let a test set Host.
  async function call(path, body, headers = {}) {
    const sent = request(url + path, {
      headers: { 'content-type': 'application/json', ...headers },
      method: body === undefined ? 'GET' : 'POST',
    }).end(typeof body === 'object' ? JSON.stringify(body) : body);
    const [reply] = await once(sent, 'response');
    const content = await text(reply);
    const isJson = reply.headers['content-type'].includes('json');
    return {
      body: isJson ? JSON.parse(content) : content,
      status: reply.statusCode,
    };
  }
  return { call, home, url, van };
}

test('each call has changed the panel by the time it returns', async () => {
  const { call, url } = await control();
  await call('/panel', { reply: 'silent' });
  await call('/wall', { action: 'partSet', level: 'B' });
  await call('/zones/3', { state: 'open' });
  await call('/fog/fog-1', { canister: 'missing' });

  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect((await call('/panel')).body).toMatchObject({
    areas: [{ alarm: true, partSetLevel: 'B' }, { alarm: false }],
    commands: [],
    fogUnits: [{ canister: 'missing' }],
    keys: [],
    reply: 'silent',
  });
});

test('each panel has its own paths and page', async () => {
  const { call, home, van } = await control();
  const asCurlSendsIt = { 'content-type': 'application/x-www-form-urlencoded' };
  await call('/van/wall', { action: 'set' }, asCurlSendsIt);
  expect(van.status.areas[0].arm).toBe('set');
  expect(home.status.areas[0].arm).toBe('unset');
  expect((await call('/van')).body).toContain('"current":"van"');
  expect((await call('/')).body).toContain('"current":"home"');
});

test.each([
  ['/panel', '{"reply":', 400, /JSON/],
  ['/panel', { exitSecond: 5 }, 400, /exitSecond/],
  ['/panel', { exitSeconds: -1, mains: false }, 400, /^exitSeconds/],
  ['/panel', { reply: 'x'.repeat(5000) }, 413, /too large/],
  ['/zones/3', { state: 'ajar' }, 400, /^state/],
  ['/zones/hall', { state: 'open' }, 400, /number/],
  ['/zones/99', { state: 'open' }, 409, /no zone 99/],
  ['/zones/7', { state: 'omitted' }, 409, /cannot be omitted/],
  ['/wall', { action: 'set', areaIds: [9] }, 409, /no area 9/],
  ['/wall', { action: 'set', level: 'A' }, 400, /^level/],
  ['/fog/fog-9', { fluidPct: 5 }, 409, /no fog unit fog-9/],
  ['/siren', {}, 404, /The calls are/],
])(
  'a bad call to %s names its cause (%#)',
  async (path, body, status, cause) => {
    const { call, home } = await control();
    const before = home.inspect();
    expect(await call(path, body)).toMatchObject({
      body: { message: expect.stringMatching(cause) },
      status,
    });
    expect(home.inspect()).toEqual(before);
  },
);

test('a wall set with a window open names the window', async () => {
  const { call, home } = await control();
  home.setZone(3, 'open');
  const { body } = await call('/wall', { action: 'set' });
  expect(body.message).toBe('Some zones are open: Kitchen window');
});

test.each([
  { origin: 'https://other.example' },
  { origin: 'http://127.0.0.1:1' },
  { origin: 'null' },
  { host: 'other.example' },
  { host: 'other.example', origin: 'http://other.example' },
])('a request with %j is refused', async (headers) => {
  const { call, home, url } = await control();
  expect((await call('/panel', undefined, headers)).status).toBe(403);
  expect((await call('/wall', { action: 'set' }, headers)).status).toBe(403);
  expect(home.status.areas[0].arm).toBe('unset');
  expect((await call('/panel', {}, { origin: url })).status).toBe(200);
});
