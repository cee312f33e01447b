import type { StoreLocation } from './store';

import { migrate } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite, storeFile } from './sqlite';

export async function openStore(location: StoreLocation) {
  if (
    'databaseUrl' in location &&
    !/^postgres(ql)?:\/\//.test(location.databaseUrl)
  ) {
    throw new Error('The database URL must start with postgres://');
  }
  const store =
    'dataDir' in location
      ? openSqlite(storeFile(location.dataDir))
      : openPostgres(location.databaseUrl);
  try {
    await migrate(store);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}
