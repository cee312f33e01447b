import type { Option } from 'commander';

import { Command } from 'commander';
import { z } from 'zod';

function isOn(variable: string, value: string) {
  const { data } = z.stringbool().safeParse(value);
  if (data === undefined) {
    throw new Error(`${variable} must be true or false`);
  }
  return data;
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
    return super.addOption(option.env(variable));
  }
}
