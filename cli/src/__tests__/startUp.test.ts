import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { commandLine } from './commandLine';

/** The bundle names each module's path in a comment. */
async function packagesLoadedBy(line) {
  const { stderr } = await commandLine().run(line.split(' '), {
    env: { NODE_DEBUG: 'esm' },
  });
  const chunks = new Set(stderr.match(/file:\S+\/cli-[\w-]+\/[\w-]+\.js/g));
  const code = [...chunks]
    .map((url) => readFileSync(new URL(url), 'utf8'))
    .join('\n');
  return new Set(code.match(/(?<=^\/\/ node_modules\/)[\w.-]+/gm));
}

test.each([
  ['--help', 'commander', ['fastify', 'kysely', 'luxon', 'pino', 'yaml']],
  ['user list', 'kysely', ['fastify', 'luxon', 'socket.io', 'yaml']],
])('`%s` loads %s and no server or driver', async (line, needed, spared) => {
  const loaded = await packagesLoadedBy(line);
  expect(loaded).toContain(needed);
  expect(spared.filter((name) => loaded.has(name))).toEqual([]);
});
