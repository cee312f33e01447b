import type { Command } from 'commander';
import type { OrisecFlags } from './options';

import { Option } from 'commander';

import { EnvironmentCommand } from '../environment';
import { addPanelOptions } from './options';

export function probeCommand(): Command {
  const command = new EnvironmentCommand('probe')
    .description(
      'read a panel once and print what it has; needs REMOTE_ALARM_PANEL_CODE',
    )
    .addOption(
      new Option('--driver <name>', 'make of panel')
        .choices(['orisec'])
        .default('orisec'),
    );
  return addPanelOptions(command).action(async (flags: OrisecFlags) =>
    (await import('./runProbe')).runProbe(flags),
  );
}
