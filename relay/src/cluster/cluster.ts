import type { Delivery } from '../delivery/deliveries';

import { randomInt } from 'node:crypto';

import { holdDataDir } from '../store/sqlite';

/** This node's place among those that share the store. */
export interface Cluster {
  /** Passes deliveries to every other node, in order and at most once. */
  forward(deliveries: readonly Delivery[]): void;
  leave(): Promise<void>;
  liveNodeIds(): Promise<number[]>;
  nodeId: number;
}

export const newNodeId = () => randomInt(1, 2 ** 31);

/** SQLite serves one node, so any other that the store remembers is dead. */
export function standAlone(dataDir: string): Cluster {
  const release = holdDataDir(dataDir);
  const nodeId = newNodeId();
  return {
    forward: () => undefined,
    leave: async () => release(),
    liveNodeIds: async () => [nodeId],
    nodeId,
  };
}
