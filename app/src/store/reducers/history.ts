import type { PayloadAction } from '@reduxjs/toolkit';
import type { SiteEvent } from '@remote-alarm/protocol';

import { createSlice } from '@reduxjs/toolkit';
import { timeSchema } from '@remote-alarm/protocol';
import { z } from 'zod';

import { accountCleared, siteRemoved } from '../accountEvents';
import { persisted } from '../persisted';
import { linkChanged } from './connection';

const chunkNoteSchema = z.object({
  bytes: z.int(),
  newestAt: z.int(),
  number: z.int(),
});
export type ChunkNote = z.infer<typeof chunkNoteSchema>;

/** What is stored of one site's log, so that no chunk need be read to know it. */
const archiveSchema = z.object({
  /** When `seq` was last known to be the site's latest event. */
  asOf: timeSchema.optional(),
  /** Newest first. */
  chunks: z.array(chunkNoteSchema),
  seq: z.int(),
});
export type Archive = z.infer<typeof archiveSchema>;

const schema = z.object({ archives: z.record(z.string(), archiveSchema) });

/** The latest events of a site, heard since launch: all those after `after`, up to `seq`. */
export interface Tail {
  after: number;
  asOf?: string;
  /** Newest first. */
  events: SiteEvent[];
  /** Whether it has been checked against the relay on this connection, with no push missed since. */
  live: boolean;
  seq: number;
}

interface HistoryState extends z.infer<typeof schema> {
  tails: Record<string, Tail>;
}

type ForSite<Payload> = PayloadAction<Payload & { siteId: string }>;

const initialState: HistoryState = { archives: {}, tails: {} };

function forget(state: HistoryState, { payload }: ForSite<unknown>) {
  delete state.archives[payload.siteId];
  delete state.tails[payload.siteId];
}

const slice = createSlice({
  extraReducers: (builder) =>
    builder
      .addCase(accountCleared, () => initialState)
      .addCase(siteRemoved, forget)
      .addCase(linkChanged, (state, { payload }) => {
        for (const tail of Object.values(state.tails)) {
          tail.live &&= payload === 'live';
        }
      }),
  initialState,
  name: 'history',
  reducers: {
    archivesChanged(
      state,
      { payload }: PayloadAction<Record<string, Archive>>,
    ) {
      Object.assign(state.archives, payload);
    },
    logForgotten: forget,
    tailsChanged(state, { payload }: PayloadAction<Record<string, Tail>>) {
      Object.assign(state.tails, payload);
    },
  },
  selectors: {
    selectArchive: (state, siteId: string) => state.archives[siteId],
    selectTail: (state, siteId: string) => state.tails[siteId],
  },
});

export const { archivesChanged, logForgotten, tailsChanged } = slice.actions;
export const { selectArchive, selectTail } = slice.selectors;
export const historyReducer = () =>
  persisted({ key: slice.name, schema, version: 1 }, slice.reducer);
