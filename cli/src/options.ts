import type { z } from 'zod';

import { homedir } from 'node:os';
import { join } from 'node:path';
import { InvalidArgumentError } from 'commander';

/** Not relative to the working folder, so that every command finds the same data. */
export const defaultFolder = (name: string) =>
  join(homedir(), '.remote-alarm', name);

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
