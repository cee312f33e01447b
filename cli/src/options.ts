import type { z } from 'zod';

import { statSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';

/** Not relative to the working folder, so that every command finds the same data. */
export const defaultFolder = (name: string) =>
  join(homedir(), '.remote-alarm', name);

export function dataFolder(typed: string) {
  if (/^~(?:[/\\]|$)/.test(typed)) {
    throw new InvalidArgumentError(
      'Write the path in full: only a shell expands ~.',
    );
  }
  if (statSync(typed, { throwIfNoEntry: false })?.isFile()) {
    throw new InvalidArgumentError('It must be a folder, not a file.');
  }
  return typed;
}

export function listenAddress(typed: string) {
  const host = typed.trim().replace(/^\[(.*)]$/, '$1');
  if (!isIPv6(host) && !/^[\w.-]+$/.test(host)) {
    throw new InvalidArgumentError(
      'It must be an address alone, such as 0.0.0.0. The port goes in --port.',
    );
  }
  return host;
}

export const wholeNumber = (min: number, max: number) => (typed: string) => {
  const value = /^\s*\d+\s*$/.test(typed) ? Number(typed) : Number.NaN;
  if (!(value >= min && value <= max)) {
    throw new InvalidArgumentError(
      `It must be a whole number from ${min} to ${max}.`,
    );
  }
  return value;
};

export const portNumber = wholeNumber(0, 65_535);

export const parsedBy =
  <Value>(schema: z.ZodType<Value>) =>
  (typed: string) => {
    const result = schema.safeParse(typed);
    if (!result.success) {
      throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    }
    return result.data;
  };

export const logLevelOption = () =>
  new Option('--log-level <level>', 'least severe log line to write')
    .choices(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info');
