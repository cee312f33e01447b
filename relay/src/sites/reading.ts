import type {
  Pulse,
  Sender,
  SiteDetail,
  SiteList,
} from '@remote-alarm/protocol';
import type { Context } from '../context';

import { toIso } from '@remote-alarm/protocol';

import { lastNotificationSeq } from '../alerts/inbox';
import { listItems } from '../panels/items';
import { isoOrNull, toSite } from '../panels/siteView';
import { notFound } from '../shared/failures';
import { storeUnavailable } from '../store/store';
import { selectSiteVersions, selectSiteView, selectSiteViews } from './queries';

type ViewRow = Awaited<ReturnType<typeof selectSiteView>>[number];

const viewOf = (row: ViewRow) =>
  toSite(row, { ...row, version: row.panelVersion });

function upToDate<Row extends { panelId: string }>(
  { unrecorded }: Context,
  rows: Row[],
) {
  if (rows.some(({ panelId }) => unrecorded.has(panelId))) {
    throw storeUnavailable("it could not record a panel's latest state");
  }
  return rows;
}

export async function listSites(
  context: Context,
  { userId }: Sender,
): Promise<SiteList> {
  const rows = upToDate(
    context,
    await selectSiteViews(context.store, { userId }),
  );
  return { serverTime: toIso(context.clock.now()), sites: rows.map(viewOf) };
}

export async function readSite(
  context: Context,
  { userId }: Sender,
  id: string,
): Promise<SiteDetail> {
  const [row] = upToDate(
    context,
    await selectSiteView(context.store, { id, userId }),
  );
  if (!row) {
    throw notFound('site');
  }
  return {
    ...viewOf(row),
    ...(await listItems(context.store, row.panelId, id)),
  };
}

export async function readPulse(
  context: Context,
  userId: string,
): Promise<Pulse> {
  const rows = upToDate(
    context,
    await selectSiteVersions(context.store, { userId }),
  );
  return {
    notificationSeq: await lastNotificationSeq(context.store, userId),
    serverTime: toIso(context.clock.now()),
    sites: rows.map(({ detailVersion, eventSeq, id, lastSeen, version }) => ({
      detailVersion,
      eventSeq,
      id,
      lastSeen: isoOrNull(lastSeen),
      version,
    })),
  };
}
