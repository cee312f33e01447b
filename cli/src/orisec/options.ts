import type { Command } from 'commander';

import { InvalidArgumentError } from 'commander';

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

/** Loaded on demand, so that other commands start without the driver. */
export const loadOrisecDriver = async (flags: OrisecFlags, code: string) =>
  (await import('./panelOptions')).driverFromFlags(flags, code);
