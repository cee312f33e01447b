import type { openAdmin, StoreLocation } from '@remote-alarm/relay';

import { Option } from 'commander';

import { EnvironmentCommand } from './environment';
import { defaultFolder } from './options';

export interface StoreOptions {
  data: string;
  databaseUrl?: string;
}

export type Admin = Awaited<ReturnType<typeof openAdmin>>;

/** Loaded on demand, so that a bridge never loads a database. */
export const loadRelay = () => import('@remote-alarm/relay');

/** A command that works on the relay's store. */
export const storeCommand = (name: string, description: string) =>
  new EnvironmentCommand(name)
    .description(description)
    .option(
      '--data <dir>',
      'folder of the SQLite store',
      defaultFolder('relay'),
    )
    .addOption(
      new Option(
        '--database-url <url>',
        'PostgreSQL database, in place of SQLite',
      ).conflicts('data'),
    );

export const storeLocation = ({
  data,
  databaseUrl,
}: StoreOptions): StoreLocation =>
  databaseUrl ? { databaseUrl } : { dataDir: data };

export async function withAdmin<Result>(
  options: StoreOptions,
  work: (admin: Admin) => Promise<Result>,
) {
  const admin = await (await loadRelay()).openAdmin(storeLocation(options));
  try {
    return await work(admin);
  } finally {
    await admin.close();
  }
}
