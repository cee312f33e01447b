import type { Store } from './store';

import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import Database from 'better-sqlite3';

import { SQLITE } from './dialects';
import { GroupCommit } from './groupCommit';
import { LOCK_PATIENCE_MS, storeUnavailable } from './store';

const PROBLEMS: Record<string, string> = {
  BUSY: 'another program has locked it',
  CANTOPEN: 'its file cannot be opened',
  CORRUPT: 'its file is damaged',
  FULL: 'the disk is full',
  IOERR: 'the disk is full or failing',
  NOTADB: 'its file is not a database',
  READONLY: 'its file is read-only',
};

const kindOf = (error: unknown) =>
  error instanceof Database.SqliteError ? error.code.split('_')[1] : undefined;

function explained(error: unknown) {
  const problem = PROBLEMS[kindOf(error) ?? ''];
  return problem ? storeUnavailable(problem, error) : error;
}

export const storeFile = (dataDir: string) => join(dataDir, 'relay.sqlite');

/** SQLite gives its log files the mode of the database, so they are private too. */
function openPrivately(file: string, timeout: number) {
  mkdirSync(dirname(file), { mode: 0o700, recursive: true });
  // Closing any descriptor of a file drops this process's locks on it.
  if (!existsSync(file)) {
    closeSync(openSync(file, 'a', 0o600));
  }
  return new Database(file, { timeout });
}

function connect(file: string) {
  const db = openPrivately(file, LOCK_PATIENCE_MS);
  try {
    db.pragma('journal_mode = WAL');
    // A reopened WAL database falls back to NORMAL, which can lose a commit in a power cut.
    db.pragma('synchronous = FULL');
    db.pragma('fullfsync = ON');
    db.pragma('foreign_keys = ON');
    db.pragma('temp_store = MEMORY');
    db.pragma('busy_timeout = 1');
    return db;
  } catch (error) {
    db.close();
    throw explained(error);
  }
}

export function openSqlite(file: string): Store {
  const db = connect(file);
  const statements = new Map<string, Database.Statement>();

  function execute(text: string, values: unknown[]) {
    try {
      let statement = statements.get(text);
      if (!statement) {
        statement = db.prepare(text);
        statements.set(text, statement);
      }
      if (statement.reader) {
        return statement.all(values);
      }
      statement.run(values);
      return [];
    } catch (error) {
      throw explained(error);
    }
  }

  const writer = new GroupCommit({
    dialect: SQLITE,
    exec: (text) => execute(text, []),
    inTransaction: () => db.inTransaction,
    isLockedOut: (error) =>
      error instanceof Error && kindOf(error.cause) === 'BUSY',
    run: async (text, values) => execute(text, values),
  });

  return {
    async close() {
      await writer.idle();
      db.close();
    },
    dialect: SQLITE,
    async run(text, values) {
      while (db.inTransaction) {
        await setImmediate();
      }
      return execute(text, values);
    },
    write: (lane, job) => writer.write(lane, job),
  };
}

/** Keeps other relays out of the folder. The system lets go if this process dies. */
export function holdDataDir(dataDir: string) {
  const lock = openPrivately(join(dataDir, 'relay.lock'), 0);
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    throw kindOf(error) === 'BUSY'
      ? new Error(`A relay is running on ${dataDir}. Stop it first`)
      : explained(error);
  }
  return () => void lock.close();
}
