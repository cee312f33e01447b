import type { DriverFactory } from '../../panelDriver';
import type { ConnectionSettings } from './connection';
import type { FogWiring } from './fog/wiring';
import type { PanelAddress } from './session/port';

import { refusal } from '@remote-alarm/protocol';

import { Connection } from './connection';
import { udpPorts } from './session/port';

export interface OrisecOptions {
  address: PanelAddress;
  /** The standing user code, with which the panel is read and set. */
  code: string;
  fogUnits?: readonly FogWiring[];
  /** The IANA zone that the panel's clock keeps; this machine's by default. */
  timeZone?: string;
}

/** The driver over any carrier of datagrams. */
export const driverOver =
  (settings: ConnectionSettings): DriverFactory =>
  (tools) => {
    let connection: Connection | undefined;

    return {
      answering: () => connection?.answering ?? false,
      execute: async (command, context) =>
        connection?.execute(command, context) ?? refusal('panelOffline'),
      keypad: {
        close: async () => connection?.keypad.close(),
        open: async (actor) =>
          connection?.keypad.open(actor) ?? refusal('panelOffline'),
        press: async (key, inTime) =>
          connection?.keypad.press(key, inTime) ?? 'lost',
      },
      async start(listener, checkpoint) {
        connection = new Connection(settings, tools, listener, checkpoint);
      },
      stop: async () => connection?.stop(),
    };
  };

export const orisecDriver = ({
  address,
  code,
  fogUnits = [],
  timeZone = 'system',
}: OrisecOptions): DriverFactory =>
  driverOver({ code, fogUnits, openPort: udpPorts(address), timeZone });
