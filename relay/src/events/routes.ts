import type {
  PanelEvent,
  SiteEvent,
  ZoneActivity,
} from '@remote-alarm/protocol';
import type { Context } from '../context';
import type { Api } from '../http/api';

import {
  EVENT_TYPES,
  idSchema,
  itemNumberSchema,
  pageOf,
  siteEventSchema,
  zoneActivitySchema,
} from '@remote-alarm/protocol';
import { z } from 'zod';

import { idParams } from '../http/api';
import { findItem } from '../panels/items';
import { notFound } from '../shared/failures';
import { pageQuerySchema, rangeOf, toPage } from '../shared/paging';
import { ownSite } from '../sites/ownSite';
import {
  selectEvent,
  selectPage,
  selectPageOfType,
  selectPageOfZone,
} from './queries';

const typeListSchema = z
  .union([z.string(), z.array(z.string())])
  .transform((typed) => [
    ...new Set(
      `${typed}`
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    ),
  ])
  .pipe(
    z.array(
      z.enum(
        [...EVENT_TYPES, 'unknown'],
        `An event type is one of ${EVENT_TYPES.join(', ')}`,
      ),
    ),
  );

const toEvent =
  (siteId: string) =>
  ({ body, seq }: { body: string; seq: number }): SiteEvent => ({
    seq,
    siteId,
    ...(JSON.parse(body) as PanelEvent),
  });

export function eventRoutes(api: Api, { store }: Context) {
  api.get(
    '/sites/:id/events',
    {
      schema: {
        params: idParams,
        querystring: pageQuerySchema.extend({
          type: typeListSchema.optional(),
        }),
        response: { 200: pageOf(siteEventSchema) },
        summary: 'Read the event log',
      },
    },
    async ({ params, query, sender }) => {
      const { panelId } = await ownSite(store, sender, params.id);
      const range = { ...rangeOf(query), panelId };
      // A page of each type, merged, is a seek in an index however rare the types are.
      const pages = query.type?.length
        ? query.type.map((type) => selectPageOfType(store, { ...range, type }))
        : [selectPage(store, range)];
      const rows = (await Promise.all(pages))
        .flat()
        .sort((a, b) => b.seq - a.seq);
      return toPage(rows, toEvent(params.id));
    },
  );

  api.get(
    '/sites/:id/events/:eventId',
    {
      schema: {
        params: idParams.extend({ eventId: idSchema }),
        response: { 200: siteEventSchema },
        summary: 'Read one event',
      },
    },
    async ({ params, sender }) => {
      const { panelId } = await ownSite(store, sender, params.id);
      const [row] = await selectEvent(store, { id: params.eventId, panelId });
      if (!row) {
        throw notFound('event');
      }
      return toEvent(params.id)(row);
    },
  );

  api.get(
    '/sites/:id/zones/:n/history',
    {
      schema: {
        params: idParams.extend({
          n: z.coerce.number().pipe(itemNumberSchema),
        }),
        querystring: pageQuerySchema,
        response: { 200: pageOf(zoneActivitySchema) },
        summary: "Read a zone's history",
      },
    },
    async ({ params: { id: siteId, n: zone }, query, sender }) => {
      const { panelId } = await ownSite(store, sender, siteId);
      const rows = await selectPageOfZone(store, {
        ...rangeOf(query),
        panelId,
        zone,
      });
      if (
        rows.length === 0 &&
        !(await findItem(store, panelId, 'zones', zone))
      ) {
        throw notFound('zone');
      }
      return toPage(rows, (row): ZoneActivity => {
        const { at, id, zoneState = 'unknown' } = toEvent(siteId)(row);
        return {
          at,
          id,
          seq: row.seq,
          siteId,
          state: zoneState,
          zoneNumber: zone,
        };
      });
    },
  );
}
