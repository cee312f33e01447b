import type { Clock } from '@remote-alarm/protocol';
import type { Writer } from '../context';
import type { Store, StoreLocation } from '../store/store';

import { systemClock } from '@remote-alarm/protocol';

import { backUp, restore } from '../store/backup';
import { openStore } from '../store/openStore';
import {
  addPanel,
  listPanels,
  removePanel,
  rotateSecret,
  setAccessCode,
} from './panels';
import {
  addUser,
  listUsers,
  removeUser,
  setPassword,
  signOutUser,
} from './users';

/** The operator's tools. A running relay learns of their changes from stored notices. */
export async function openAdmin(
  location: StoreLocation,
  { clock = systemClock }: { clock?: Clock } = {},
) {
  // Opened at first use, because `restore` must work on a store that no longer opens.
  let opening: Promise<Store> | undefined;

  const withStore =
    <Args extends unknown[], Result>(
      task: (writer: Writer, ...args: Args) => Promise<Result>,
    ) =>
    async (...args: Args) => {
      const store = await (opening ??= openStore(location));
      return task({ clock, publish: () => undefined, store }, ...args);
    };

  async function close() {
    const store = await opening?.catch(() => undefined);
    opening = undefined;
    await store?.close();
  }

  function dataDirOr(tool: string) {
    if ('databaseUrl' in location) {
      throw new Error(`This works on SQLite only. For PostgreSQL use ${tool}`);
    }
    return location.dataDir;
  }

  return {
    addPanel: withStore(addPanel),
    addUser: withStore(addUser),
    backup: async (file: string) => backUp(dataDirOr('pg_dump'), file),
    close,
    listPanels: withStore(listPanels),
    listUsers: withStore(listUsers),
    removePanel: withStore(removePanel),
    removeUser: withStore(removeUser),
    async restore(file: string) {
      const dataDir = dataDirOr('pg_restore');
      await close();
      await restore(dataDir, file, `.replaced-${clock.now()}`);
    },
    rotateSecret: withStore(rotateSecret),
    setAccessCode: withStore(setAccessCode),
    setPassword: withStore(setPassword),
    signOutUser: withStore(signOutUser),
  };
}

export type Admin = Awaited<ReturnType<typeof openAdmin>>;
