import type { Admin, StoreLocation } from '@remote-alarm/relay';

import { resolve } from 'node:path';
import { Option } from 'commander';

import { EnvironmentCommand } from './environment';
import { dataFolder, defaultFolder } from './options';
import { printTable, remark } from './output';

export interface StoreOptions {
  data: string;
  databaseUrl?: string;
}

/** A command that works on the relay's store. */
export const storeCommand = (name: string, description: string) =>
  new EnvironmentCommand(name)
    .description(description)
    .option(
      '--data <dir>',
      'folder of the SQLite store',
      dataFolder,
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
  const { openAdmin } = await import('@remote-alarm/relay/admin');
  const admin = await openAdmin(storeLocation(options));
  try {
    return await work(admin);
  } finally {
    await admin.close();
  }
}

/** An empty list says where it looked: a mistyped folder, or `sudo`, opens a new store. */
export function printList(
  { data, databaseUrl }: StoreOptions,
  headings: string[],
  rows: string[][],
) {
  printTable([headings, ...rows]);
  if (rows.length === 0 && !databaseUrl) {
    remark(`There are none in ${resolve(data)}`);
  }
}
