import type { STAND_IN_LAYOUTS } from '@remote-alarm/bridge';
import type { loadOrisecDriver } from '../orisec';

import { panelIdSchema, relayAddressSchema } from '@remote-alarm/protocol';
import { Option } from 'commander';

import { EnvironmentCommand } from '../environment';
import { dataFolder, logLevelOption, parsedBy, portNumber } from '../options';
import { addOrisecOptions } from '../orisec';

// Named here, since importing the drivers would slow every other command.
const DRIVER_NAMES = ['orisec', 'stand-in'] as const;
const LAYOUTS: typeof STAND_IN_LAYOUTS = ['home', 'office', 'vehicle'];

export type BridgeOptions = Parameters<typeof loadOrisecDriver>[0] & {
  controlPort?: number;
  data?: string;
  driver: (typeof DRIVER_NAMES)[number];
  layout: (typeof LAYOUTS)[number];
  logLevel: string;
  panel: string;
  relay: string;
};

export function bridgeCommand() {
  const command = new EnvironmentCommand('bridge')
    .description(
      'link one panel to a relay; needs REMOTE_ALARM_BRIDGE_SECRET and REMOTE_ALARM_PANEL_CODE',
    )
    .requiredOption(
      '--relay <url>',
      "the relay's address",
      parsedBy(relayAddressSchema()),
    )
    .requiredOption(
      '--panel <panel-id>',
      'the ID it was enrolled under',
      parsedBy(panelIdSchema),
    )
    .addOption(
      new Option('--driver <name>', 'make of panel')
        .choices(DRIVER_NAMES)
        .makeOptionMandatory(),
    )
    .option(
      '--data <dir>',
      'folder of the outbox (default: ~/.remote-alarm/bridge-<panel-id>)',
      dataFolder,
    )
    .addOption(
      new Option('--layout <name>', 'stand-in: its zones and areas')
        .choices(LAYOUTS)
        .default('home'),
    )
    .option(
      '--control-port <number>',
      'stand-in: serve its controls on this port',
      portNumber,
    )
    .addOption(logLevelOption());
  addOrisecOptions(command);
  return command.action(async (options: BridgeOptions) => {
    // Otherwise the app would show a pretend panel as set while the real one is not.
    if (
      options.driver === 'stand-in' &&
      command.getOptionValueSource('address') === 'cli'
    ) {
      throw new Error(
        'The stand-in never reaches a real panel. Give --driver orisec, or leave --address out',
      );
    }
    const { runBridge } = await import('../onDemand/runBridge');
    await runBridge(options);
  });
}
