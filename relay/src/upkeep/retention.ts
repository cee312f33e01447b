import type { Writer } from '../context';
import type { Sql } from '../store/store';

import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '@remote-alarm/protocol';

import { isRead } from '../alerts/notification';
import { commit } from '../delivery/commit';
import { changePanel } from '../panels/panelChange';
import {
  BATCH,
  deleteCommands,
  deleteEvents,
  deleteGuesses,
  deleteNotices,
  deleteNotifications,
  selectPanelAges,
  selectSiteAges,
} from './queries';

async function inBatches(
  deleteBatch: () => Promise<undefined | unknown[]>,
  stopped = () => false,
) {
  let more = true;
  while (more && !stopped()) {
    more = (await deleteBatch())?.length === BATCH;
  }
}

export const purgeEvents = (
  { store }: Writer,
  panelId: string,
  cutoff: number,
  stopped?: () => boolean,
) =>
  inBatches(
    () =>
      store.write('ordinary', (sql) => deleteEvents(sql, { cutoff, panelId })),
    stopped,
  );

const purgeAlertBatch = (
  writer: Writer,
  { id, panelId }: { id: string; panelId: string },
  cutoff: number,
) =>
  commit(writer, 'ordinary', (tx) =>
    changePanel(tx, panelId, async (change) => {
      const site = await change.site(id);
      const deleted = await deleteNotifications(tx.sql, { cutoff, siteId: id });
      const unread = site
        ? deleted.filter((row) => !isRead(row, site)).length
        : 0;
      if (site && unread > 0) {
        site.unreadCount -= unread;
        change.edited(site);
      }
      return deleted;
    }),
  );

export const purgeAlerts = (
  writer: Writer,
  site: { id: string; panelId: string },
  cutoff: number,
  stopped?: () => boolean,
) => inBatches(() => purgeAlertBatch(writer, site, cutoff), stopped);

async function* withOldRows(
  sql: Sql,
  selectAges: typeof selectSiteAges,
  cutoff: number,
) {
  for (let from: string | undefined = ''; from !== undefined;) {
    const rows: Awaited<ReturnType<typeof selectAges>> = await selectAges(sql, {
      afterId: from,
    });
    yield* rows.filter(
      ({ oldestAt }) => oldestAt !== null && oldestAt < cutoff,
    );
    from = rows.at(BATCH - 1)?.id;
    await setImmediate();
  }
}

export async function purgeOldRows(
  writer: Writer,
  retentionDays: number,
  stopped: () => boolean,
) {
  const { clock, store } = writer;
  const cutoff = clock.now() - retentionDays * DAY_MS;
  const yesterday = clock.now() - DAY_MS;

  for await (const site of withOldRows(store, selectSiteAges, cutoff)) {
    await purgeAlerts(writer, site, cutoff, stopped);
  }
  for await (const { panelId } of withOldRows(store, selectPanelAges, cutoff)) {
    await purgeEvents(writer, panelId, cutoff, stopped);
  }
  for (const [deleteBatch, before] of [
    [deleteCommands, cutoff],
    [deleteGuesses, yesterday],
    [deleteNotices, yesterday],
  ] as const) {
    await inBatches(
      () =>
        store.write<unknown[]>('ordinary', (sql) =>
          deleteBatch(sql, { cutoff: before }),
        ),
      stopped,
    );
  }
}
