import type { StoreOptions } from '../relayStore';

import { print } from '../output';
import { storeCommand, withAdmin } from '../relayStore';

export const backupCommand = () =>
  storeCommand('backup', 'write a consistent copy of the SQLite store')
    .argument('<file>', 'the copy to make')
    .action(async (file: string, options: StoreOptions) => {
      await withAdmin(options, (admin) => admin.backup(file));
      print(`Saved ${file}`);
    });

export const restoreCommand = () =>
  storeCommand(
    'restore',
    'replace the SQLite store with a backup, and end every sign-in',
  )
    .argument('<file>', 'a copy made by backup')
    .action(async (file: string, options: StoreOptions) => {
      await withAdmin(options, (admin) => admin.restore(file));
      print(`Restored ${file}. Everybody must sign in again.`);
    });
