import type { Clock } from '@remote-alarm/protocol';
import type { Logger } from 'pino';
import type { Delivery } from './delivery/deliveries';
import type { Limits } from './limits';
import type { Store } from './store/store';

/** What it takes to change the store. The command line has no more than this. */
export interface Writer {
  clock: Clock;
  publish(deliveries: readonly Delivery[]): void;
  store: Store;
}

/** What the subjects of a running relay share. */
export interface Context extends Writer {
  limits: Limits;
  log: Logger;
  /** Panels whose latest news the store refused. Their stored state must not pass for live. */
  unrecorded: Set<string>;
}
