import type { Option } from 'commander';

import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

function isOn(variable: string, value: string) {
  const { data } = z.stringbool().safeParse(value);
  if (data === undefined) {
    throw new Error(`${variable} must be true or false`);
  }
  return data;
}

function checkValue(option: Option) {
  const { argChoices, parseArg = (typed: string) => typed } = option;
  option.argParser<unknown>((typed, previous) => {
    // A script's unset variable must not quietly pick another store, or turn TLS off.
    if (!typed.trim()) {
      throw new InvalidArgumentError('It must not be empty.');
    }
    return parseArg(argChoices ? typed.trim().toLowerCase() : typed, previous);
  });
}

/** A command whose every option can also be set as REMOTE_ALARM_<OPTION>. */
export class EnvironmentCommand extends Command {
  override addOption(option: Option) {
    const variable = `REMOTE_ALARM_${option.name().toUpperCase().replaceAll('-', '_')}`;
    // Commander takes any value as "on", even "false", and an empty one as given.
    const value = process.env[variable]?.trim();
    if (value && (!option.isBoolean() || isOn(variable, value))) {
      process.env[variable] = value;
    } else {
      Reflect.deleteProperty(process.env, variable);
    }
    if (option.required) {
      checkValue(option);
    }
    return super.addOption(option.env(variable));
  }
}
