import type pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import type { Delivery } from '../delivery/deliveries';
import type { Sql } from '../store/store';
import type { Cluster } from './cluster';
import type { EnvelopePart } from './envelopes';
import type { NodeKeys } from './keys';

import { setImmediate } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';

import { logFault } from '../shared/failures';
import { openPool } from '../store/postgres';
import { newNodeId } from './cluster';
import { envelopeOpener, seal } from './envelopes';
import { connectAsNode, disconnectNode, selectLiveNodeIds } from './presence';

/** The longest timer: nothing is ever put in the adapter's table, so it needs no cleaning. */
const NEVER_MS = 2 ** 31 - 1;

interface Options {
  databaseUrl: string;
  deliver(deliveries: Delivery[]): void;
  io: Server;
  keys: NodeKeys;
  log: Logger;
  store: Sql;
}

/** Everything crosses the adapter sealed, because the database's operator can listen in. */
export async function joinCluster({
  databaseUrl,
  deliver,
  io,
  keys,
  log,
  store,
}: Options): Promise<Cluster> {
  const nodeId = newNodeId();
  const onFault = (error: unknown) => logFault(log, error);
  let listener = await connectAsNode(databaseUrl, nodeId, keys.label);
  let listenerIsFresh = true;
  let left = false;
  // One connection, so that notifications leave in the order given.
  const sender = openPool(databaseUrl, 1);
  let sent: Promise<unknown> = Promise.resolve();

  // The adapter never gives back a broken listener, which would exhaust a real pool.
  const connections = {
    async connect() {
      if (!listenerIsFresh) {
        listener = await connectAsNode(databaseUrl, nodeId, keys.label);
      }
      listenerIsFresh = false;
      if (left) {
        await disconnectNode(listener);
        return new Promise(() => undefined);
      }
      return Object.assign(listener, { release: () => undefined });
    },
    query(text: string, values: unknown[]) {
      const result = left ? Promise.resolve() : sender.query(text, values);
      sent = result.catch(() => undefined);
      return result;
    },
  };
  const { rows } = await listener.query<{ name: string }>(
    'select current_schema() as name',
  );
  io.adapter(
    createAdapter(connections as unknown as pg.Pool, {
      channelPrefix: `relay-${rows[0]?.name.slice(0, 40)}`,
      cleanupInterval: NEVER_MS,
      errorHandler: onFault,
    }),
  );
  const open = envelopeOpener(keys.seal);
  io.on('envelope', (part: EnvelopePart) => {
    try {
      deliver(open(part));
    } catch (error) {
      onFault(error);
    }
  });
  // The adapter does not say when it is listening; this query queues behind its LISTEN.
  await setImmediate();
  await listener.query('select 1');

  const outgoing: Delivery[] = [];
  let flushing: Promise<void> | undefined;
  async function flush() {
    await setImmediate();
    // What gathers while one envelope is on its way shares the next.
    while (outgoing.length > 0) {
      for (const part of seal(keys.seal, nodeId, outgoing.splice(0))) {
        io.serverSideEmit('envelope', part);
      }
      await sent;
    }
    flushing = undefined;
  }

  return {
    forward(deliveries) {
      deliveries.forEach((delivery) => outgoing.push(delivery));
      if (outgoing.length > 0) {
        flushing ??= flush();
      }
    },
    async leave() {
      await flushing;
      await sent;
      left = true;
      // Stops the adapter's timers, if the relay failed to start and so never closed it.
      await Promise.all(
        [...io._nsps.values()].map(({ adapter }) => adapter.close()),
      );
      listener.removeAllListeners('end');
      await Promise.all([disconnectNode(listener), sender.end()]);
    },
    liveNodeIds: () => selectLiveNodeIds(store),
    nodeId,
  };
}
