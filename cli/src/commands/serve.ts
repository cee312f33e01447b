import type { StoreOptions } from '../relayStore';

import { Option } from 'commander';

import {
  listenAddress,
  logLevelOption,
  portNumber,
  wholeNumber,
} from '../options';
import { storeCommand } from '../relayStore';

export interface ServeOptions extends StoreOptions {
  behindProxy?: boolean;
  host: string;
  logLevel: string;
  port: number;
  retentionDays?: number;
  tlsCert?: string;
  tlsKey?: string;
}

export const serveCommand = () =>
  storeCommand('serve', 'run the relay, with the web app at /app/')
    .option(
      '--host <address>',
      'address to listen on',
      listenAddress,
      '127.0.0.1',
    )
    .option('--port <number>', 'port to listen on', portNumber, 8080)
    .option('--tls-cert <file>', 'certificate chain, in PEM')
    .option('--tls-key <file>', 'private key, in PEM')
    .addOption(
      new Option('--behind-proxy', 'a proxy in front ends TLS').conflicts([
        'tlsCert',
        'tlsKey',
      ]),
    )
    .option(
      '--retention-days <days>',
      'how long events are kept (default: 400)',
      wholeNumber(1, 36_500),
    )
    .addOption(logLevelOption())
    .action(async (options: ServeOptions) =>
      (await import('../onDemand/runRelay')).runRelay(options),
    );
