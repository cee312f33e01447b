import type { DriverFactory, OrisecOptions } from '@remote-alarm/bridge';
import type { Command } from 'commander';

import { orisecDriver, resolvePanelAddress } from '@remote-alarm/bridge';
import { InvalidArgumentError } from 'commander';

import { readFogUnits } from './settingsFile';

export interface OrisecFlags {
  address?: string;
  settings?: string;
  timeZone?: string;
}

function timeZoneName(typed: string): string {
  try {
    const format = new Intl.DateTimeFormat('en', { timeZone: typed.trim() });
    return format.resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError(
      'It must be a time zone such as Europe/London.',
    );
  }
}

export const addPanelOptions = (command: Command) =>
  command
    .option(
      '--address <host:port>',
      "orisec: the panel's network module (default port: 20202)",
    )
    .option(
      '--settings <file>',
      'orisec: the file that says how fog units are wired',
    );

export const addOrisecOptions = (command: Command) =>
  addPanelOptions(command).option(
    '--time-zone <name>',
    "orisec: the time zone of the panel's clock (default: this machine's)",
    timeZoneName,
  );

export async function loadPanelOptions({
  address,
  settings,
  timeZone,
}: OrisecFlags): Promise<Omit<OrisecOptions, 'code'>> {
  if (!address) {
    throw new Error("The panel's address is missing. Give --address HOST:PORT");
  }
  return {
    address: await resolvePanelAddress(address),
    fogUnits: settings ? await readFogUnits(settings) : [],
    timeZone,
  };
}

export const loadOrisecDriver = async (
  flags: OrisecFlags,
  code: string,
): Promise<DriverFactory> =>
  orisecDriver({ ...(await loadPanelOptions(flags)), code });
