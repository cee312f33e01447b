import type { StoreOptions } from '../relayStore';

import { readFile } from 'node:fs/promises';
import { Option } from 'commander';

import { portNumber, wholeNumber } from '../options';
import { print } from '../output';
import { loadRelay, storeCommand, storeLocation } from '../relayStore';
import { createLog, logLevelOption, stopRequested } from '../service';
import { findWebRoot } from '../webRoot';

interface ServeOptions extends StoreOptions {
  behindProxy?: boolean;
  host: string;
  logLevel: string;
  port: number;
  retentionDays?: number;
  tlsCert?: string;
  tlsKey?: string;
}

async function readTls({ tlsCert, tlsKey }: ServeOptions) {
  if (!tlsCert && !tlsKey) {
    return undefined;
  }
  if (!tlsCert || !tlsKey) {
    throw new Error('TLS needs both --tls-cert and --tls-key');
  }
  return {
    cert: await readFile(tlsCert, 'utf8'),
    key: await readFile(tlsKey, 'utf8'),
  };
}

async function serve(options: ServeOptions) {
  const { behindProxy, host, logLevel, port, retentionDays } = options;
  const stopping = stopRequested();
  const tls = await readTls(options);
  const { startRelay } = await loadRelay();
  const relay = await startRelay({
    behindProxy,
    clusterKey: process.env.REMOTE_ALARM_CLUSTER_KEY?.trim() || undefined,
    host,
    log: createLog(logLevel),
    port,
    retentionDays,
    store: storeLocation(options),
    tls,
    webRoot: findWebRoot(),
  });
  print(`The relay is listening on ${relay.url}`);
  await stopping;
  await relay.close();
}

export const serveCommand = () =>
  storeCommand('serve', 'run the relay, with the web app at /app/')
    .option('--host <address>', 'address to listen on', '127.0.0.1')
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
    .action(serve);
