import type { DriverFactory } from '@remote-alarm/bridge';

import {
  STAND_IN_LAYOUTS,
  standInDriver,
  StandInPanel,
  startBridge,
  startControlServer,
} from '@remote-alarm/bridge';
import {
  panelIdSchema,
  relayAddressSchema,
  systemClock,
  userCodeSchema,
} from '@remote-alarm/protocol';
import { Option } from 'commander';

import { EnvironmentCommand } from '../environment';
import { defaultFolder, parsedBy, portNumber } from '../options';
import { addOrisecOptions, loadOrisecDriver } from '../orisec';
import { print } from '../output';
import { bridgeSecret, panelCode } from '../secrets';
import { createLog, logLevelOption, stopRequested } from '../service';

type BridgeOptions = Parameters<typeof loadOrisecDriver>[0] & {
  controlPort?: number;
  data?: string;
  driver: keyof typeof DRIVERS;
  layout: (typeof STAND_IN_LAYOUTS)[number];
  logLevel: string;
  panel: string;
  relay: string;
};

interface LoadedDriver {
  close?(): Promise<void>;
  driver: DriverFactory;
}

async function loadStandIn(
  { controlPort, layout }: BridgeOptions,
  code: string,
): Promise<LoadedDriver> {
  const panel = new StandInPanel({
    clock: systemClock,
    layout,
    userCode: userCodeSchema.parse(code),
  });
  const control =
    controlPort === undefined
      ? undefined
      : await startControlServer({
          panels: { [layout]: panel },
          port: controlPort,
        });
  if (control) {
    print(`The stand-in's controls are at ${control.url}`);
  }
  return {
    async close() {
      await control?.close();
      panel.stop();
    },
    driver: standInDriver(panel),
  };
}

const DRIVERS = {
  orisec: async (
    options: BridgeOptions,
    code: string,
  ): Promise<LoadedDriver> => ({
    driver: await loadOrisecDriver(options, code),
  }),
  'stand-in': loadStandIn,
};

async function runBridge(options: BridgeOptions) {
  const { data, logLevel, panel, relay } = options;
  const secret = await bridgeSecret();
  const code = await panelCode();
  const stopping = stopRequested();
  const loaded = await DRIVERS[options.driver](options, code);
  const bridge = await startBridge({
    dataDir: data ?? defaultFolder(`bridge-${panel}`),
    driver: loaded.driver,
    log: createLog(logLevel),
    panelId: panel,
    relayUrl: relay,
    secret,
  });
  const failure = await Promise.race([stopping, bridge.failed]);
  await bridge.stop();
  await loaded.close?.();
  if (failure) {
    throw failure;
  }
}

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
        .choices(Object.keys(DRIVERS))
        .makeOptionMandatory(),
    )
    .option(
      '--data <dir>',
      'folder of the outbox (default: ~/.remote-alarm/bridge-<panel-id>)',
    )
    .addOption(
      new Option('--layout <name>', 'stand-in: its zones and areas')
        .choices(STAND_IN_LAYOUTS)
        .default('home'),
    )
    .option(
      '--control-port <number>',
      'stand-in: serve its controls on this port',
      portNumber,
    )
    .addOption(logLevelOption());
  addOrisecOptions(command);
  return command.action(runBridge);
}
