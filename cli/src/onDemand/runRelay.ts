import type { ServeOptions } from '../commands/serve';

import { startRelay } from '@remote-alarm/relay';

import { print } from '../output';
import { storeLocation } from '../relayStore';
import { createLog, stopRequested } from './service';
import { readTls } from './tlsFiles';
import { findWebRoot } from './webRoot';

export async function runRelay(options: ServeOptions) {
  const { behindProxy, host, logLevel, port, retentionDays } = options;
  const stopping = stopRequested();
  const tls = await readTls(options);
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
