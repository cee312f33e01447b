import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS)
    : [];
  return [
    ...versions
      .sort((a, b) => b - a)
      .map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    ...process.env.PATH.split(':'),
  ].find((folder) => existsSync(join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function serverUser() {
  const idOf = (option) =>
    Number(execFileSync('id', [option, 'nobody'], { encoding: 'utf8' }));
  return process.getuid() === 0 ? { gid: idOf('-g'), uid: idOf('-u') } : {};
}

async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

export const NOT_INSTALLED =
  'PostgreSQL is not installed. On Debian: apt-get install postgresql';

/** A throw-away server on loopback. Undefined if PostgreSQL is not installed. */
export async function startPostgres({ fsync }) {
  const programs = findPrograms();
  if (!programs) {
    return undefined;
  }
  const user = serverUser();
  const folder = mkdtempSync(join(tmpdir(), 'remote-alarm-postgres-'));
  const data = join(folder, 'data');
  const password = randomUUID();
  const port = await freePort();
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', data, ...args], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  function stop() {
    if (existsSync(join(data, 'postmaster.pid'))) {
      run('pg_ctl', 'stop', '--wait', '--mode=immediate');
    }
    rmSync(folder, { force: true, recursive: true });
  }

  try {
    writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
    chownSync(folder, user.uid ?? -1, user.gid ?? -1);
    run(
      'initdb',
      '--username=relay',
      '--pwfile=password',
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    );
    const settings = `-p ${port} -h 127.0.0.1 -k '' -c fsync=${fsync} -c max_connections=300`;
    run(
      'pg_ctl',
      'start',
      '--wait',
      '--log',
      join(folder, 'log'),
      '-o',
      settings,
    );
  } catch (error) {
    stop();
    throw error;
  }
  return {
    stop,
    url: `postgres://relay:${password}@127.0.0.1:${port}/postgres`,
  };
}
