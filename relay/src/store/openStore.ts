import type { StoreLocation } from './store';

import { migrate } from './migrations';
import { openSqlite, storeFile } from './sqlite';

async function openServer(databaseUrl: string) {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Error('The database URL must start with postgres://');
  }
  // The host may be left out, to mean the server's local socket.
  if (!URL.canParse(databaseUrl.replace('@/', '@local/'))) {
    throw new Error(
      'The database URL cannot be read. Percent-encode any #, / or ? in its password',
    );
  }
  // Loaded on demand, so that a command on SQLite does not wait for the driver.
  const { openPostgres } = await import('./postgres');
  return openPostgres(databaseUrl);
}

export async function openStore(location: StoreLocation) {
  const store =
    'dataDir' in location
      ? openSqlite(storeFile(location.dataDir))
      : await openServer(location.databaseUrl);
  try {
    await migrate(store);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}
