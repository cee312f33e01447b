import type { Writer } from '../context';
import type { Lane, Sql } from '../store/store';
import type { Delivery } from './deliveries';

import { storeNotice } from './notices';

export interface Transaction {
  /** Sent in this order once the transaction is on disk, and never before. */
  deliveries: Delivery[];
  now: number;
  sql: Sql;
}

export async function commit<Result>(
  writer: Writer,
  lane: Lane,
  job: (tx: Transaction) => Promise<Result>,
) {
  let deliveries: Delivery[] = [];
  const result = await writer.store.write(lane, (sql) => {
    deliveries = [];
    return job({ deliveries, now: writer.clock.now(), sql });
  });
  writer.publish(deliveries);
  return result;
}

/** For revocations: the deliveries are stored too, so that no node can miss them. */
export function commitWithNotice<Result>(
  writer: Writer,
  job: (tx: Transaction) => Promise<Result>,
) {
  return commit(writer, 'urgent', async (tx) => {
    const result = await job(tx);
    if (tx.deliveries.length > 0) {
      await storeNotice(tx.sql, tx.deliveries.splice(0), tx.now);
      tx.deliveries.push({ kind: 'readNotices' });
    }
    return result;
  });
}
