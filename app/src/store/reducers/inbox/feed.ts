import type { PayloadAction } from '@reduxjs/toolkit';
import type { Notification } from '@remote-alarm/protocol';

import { createSlice, current } from '@reduxjs/toolkit';
import {
  idSchema,
  notificationSchema,
  PAGE_SIZE,
  timeSchema,
} from '@remote-alarm/protocol';
import { z } from 'zod';

import { accountCleared, siteRemoved } from '@/store/accountEvents';
import { persisted } from '@/store/persisted';

export const CACHED_ALERTS = 4 * PAGE_SIZE;
/** Stands for every site where a site id is expected. No id looks like it. */
export const ALL_SITES = '*';

const ISO_MINUTE = 'YYYY-MM-DDThh:mm'.length;

const storedSchema = z.object({
  /** When the list was last known to be right. Null until it has been fetched once. */
  asOf: timeSchema.nullable(),
  /** Every alert from this arrival number up is held. 0 means the whole inbox. */
  floor: z.int(),
  /** Newest first. Below the floor it keeps only unread alarms. */
  recent: z.array(notificationSchema),
  /** Read here, and not yet marked in the relay. */
  unsentReads: z.array(idSchema),
});

export interface FeedState extends z.infer<typeof storedSchema> {
  /** Pages that the user scrolled to. They are never stored. */
  older: Notification[];
  /** How far down `older` is whole, by site id or for `ALL_SITES`. */
  olderFloors: Record<string, number>;
}

/** A run of alerts with no gap, down to `floor`. */
export interface Stretch {
  floor: number;
  items: Notification[];
}

const initialState: FeedState = {
  asOf: null,
  floor: 0,
  older: [],
  olderFloors: {},
  recent: [],
  unsentReads: [],
};

export const isUnreadAlarm = ({ read, severity }: Notification) =>
  severity === 'alarm' && !read;

/** Newest first, each once. Nothing becomes unread again, so a slow fetch cannot undo a tap. */
export function mergeAlerts(...lists: Notification[][]) {
  const byId = new Map<string, Notification>();
  for (const alert of lists.flat()) {
    const held = byId.get(alert.id);
    // A relay restored from a backup gives old ids to new alerts.
    if (!held?.read || held.eventId !== alert.eventId) {
      byId.set(alert.id, alert);
    }
  }
  return [...byId.values()].sort((a, b) => b.seq - a.seq);
}

function keepRecent(state: FeedState, alerts: Notification[]) {
  const overflow = alerts.splice(CACHED_ALERTS);
  state.recent = [
    ...alerts,
    ...overflow.filter(isUnreadAlarm).slice(0, PAGE_SIZE),
  ];
  if (overflow[0]) {
    state.floor = Math.max(state.floor, overflow[0].seq + 1);
    if (Object.keys(state.olderFloors).length > 0) {
      state.older = mergeAlerts(current(state).older, overflow);
    }
  }
}

function markRead(state: FeedState, matches: (alert: Notification) => boolean) {
  for (const alert of [...state.recent, ...state.older].filter(matches)) {
    alert.read = true;
  }
}

const feedSlice = createSlice({
  extraReducers: (builder) =>
    builder
      .addCase(accountCleared, () => initialState)
      .addCase(siteRemoved, (state, { payload: { siteId } }) => {
        const elsewhere = (alert: Notification) => alert.siteId !== siteId;
        state.older = state.older.filter(elsewhere);
        state.recent = state.recent.filter(elsewhere);
      }),
  initialState,
  name: 'inbox',
  reducers: {
    alertArrived(state, { payload }: PayloadAction<Notification>) {
      keepRecent(state, mergeAlerts(current(state).recent, [payload]));
    },
    alertRead(state, { payload: id }: PayloadAction<string>) {
      markRead(state, (alert) => alert.id === id);
      state.unsentReads = [...state.unsentReads, id].slice(-CACHED_ALERTS);
    },
    allAlertsRead(
      state,
      { payload }: PayloadAction<{ siteId?: string; upTo: number }>,
    ) {
      markRead(
        state,
        ({ seq, siteId }) =>
          seq <= payload.upTo && siteId === (payload.siteId ?? siteId),
      );
    },
    inboxConfirmed(state, { payload: asOf }: PayloadAction<string>) {
      // Shown to the minute, and every change rewrites the stored row.
      if (state.asOf?.slice(0, ISO_MINUTE) !== asOf.slice(0, ISO_MINUTE)) {
        state.asOf = asOf;
      }
    },
    /** Replaces the alerts named in `stale`, and keeps any that were pushed meanwhile. */
    inboxFetched(
      state,
      { payload }: PayloadAction<Stretch & { asOf: string; stale: string[] }>,
    ) {
      const fetched = new Set(payload.items.map(({ id }) => id));
      const stale = new Set(payload.stale);
      const kept = current(state).recent.filter(
        ({ id }) => fetched.has(id) || !stale.has(id),
      );
      const { asOf, floor } = payload;
      Object.assign(state, { asOf, floor, older: [], olderFloors: {} });
      keepRecent(state, mergeAlerts(kept, payload.items));
    },
    olderAlertsFetched(
      state,
      { payload }: PayloadAction<Stretch & { scope: string }>,
    ) {
      state.older = mergeAlerts(current(state).older, payload.items);
      state.olderFloors[payload.scope] = payload.floor;
    },
    readsSent(state, { payload: ids }: PayloadAction<string[]>) {
      state.unsentReads = state.unsentReads.filter((id) => !ids.includes(id));
    },
  },
});

export const {
  alertArrived,
  alertRead,
  allAlertsRead,
  inboxConfirmed,
  inboxFetched,
  olderAlertsFetched,
  readsSent,
} = feedSlice.actions;

export const feedReducer = () =>
  persisted(
    { key: 'inbox', schema: storedSchema, version: 1 },
    feedSlice.reducer,
  );
