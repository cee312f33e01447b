import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import type { PersistedState } from 'redux-persist';
import type { ZodObject } from 'zod';
import type { RowReading } from './storedRow';

import { isAnyOf } from '@reduxjs/toolkit';
import { systemClock } from '@remote-alarm/protocol';
import { PERSIST, persistReducer } from 'redux-persist';

import { accountCleared, siteRemoved } from './accountEvents';
import { readRow, writeRow } from './storedRow';

/** The launch goes ahead after this long, and the stored state joins it when it comes. */
const LAUNCH_PATIENCE_MS = 2000;

interface Options {
  key: string;
  /** Its fields are the ones that are stored. */
  schema: ZodObject;
  /** The pause before each changed field is written. */
  throttleMs?: number;
  version: number;
}

type Fields = Record<string, unknown>;
type Rehydrate = (key: string, stored: Fields) => void;

const isRemoval = isAnyOf(accountCleared, siteRemoved);

/**
 * Stores some of a slice's fields. Left to itself, redux-persist answers a failed or slow read by
 * writing the initial state over the row, so here nothing is written until the row has been read.
 */
export function persisted<State extends object>(
  { key, schema, throttleMs = 100, version }: Options,
  reducer: Reducer<State>,
): Reducer<State> {
  const row = { key: `state:${key}`, schema, version };
  const fields = Object.keys(schema.shape);
  const initial = reducer(undefined, { type: 'persisted/initial' });
  const isUntouched = (state: object, field: string) =>
    (state as Fields)[field] === (initial as Fields)[field];

  let found: 'unread' | RowReading<Fields>['found'] = 'unread';
  let firstRead: Promise<void> | undefined;
  let rehydrate: Rehydrate | undefined;
  /** Replayed on a late read, so that it cannot bring back what was removed meanwhile. */
  const removals: UnknownAction[] = [];
  const isRead = () => found === 'data' || found === 'nothing';

  async function read(deliver: (stored: Fields) => void) {
    const reading = await readRow(row);
    if (!isRead()) {
      found = reading.found;
      if (reading.data) {
        deliver(reading.data);
      }
    }
  }

  const deliverLate = (stored: Fields) => rehydrate?.(key, stored);

  const readForLaunch = () =>
    new Promise<Fields | undefined>((launch) => {
      let deliver: (stored: Fields) => void = launch;
      const stopWaiting = systemClock.after(LAUNCH_PATIENCE_MS, () => {
        deliver = deliverLate;
        launch(undefined);
      });
      firstRead = read((stored) => deliver(stored)).then(() => {
        stopWaiting();
        launch(undefined);
      });
    });

  /** A row is given up only for new data, and only if a second read is no better. */
  async function mayReplace(state: Fields) {
    const cleared = removals.some(accountCleared.match);
    if (!cleared && fields.every((field) => isUntouched(state, field))) {
      return false;
    }
    await firstRead;
    await read(deliverLate);
    if (found === 'damage' || (found === 'failure' && cleared)) {
      found = 'nothing';
    }
    return isRead();
  }

  let latest: object = initial;
  async function write() {
    if (isRead() || (await mayReplace(latest as Fields))) {
      const state = latest as Fields;
      const stored = fields.map((field) => [field, state[field]]);
      await writeRow(row, Object.fromEntries(stored));
    }
  }

  const persisting = persistReducer<State>(
    {
      getStoredState: () => readForLaunch() as Promise<PersistedState>,
      key,
      serialize: false,
      stateReconciler(stored: State, _before: State, current: State) {
        const restored = removals
          .splice(0)
          .reduce(reducer, { ...initial, ...stored }) as Fields;
        const wanted = fields
          .filter((field) => isUntouched(current, field))
          .map((field) => [field, restored[field]]);
        return { ...current, ...Object.fromEntries(wanted) };
      },
      storage: { getItem: readForLaunch, removeItem: write, setItem: write },
      throttle: throttleMs,
      timeout: 0,
      whitelist: fields,
    },
    reducer,
  ) as unknown as Reducer<State>;

  return (state, action) => {
    if (action.type === PERSIST) {
      rehydrate = action.rehydrate as Rehydrate;
    } else if (isRemoval(action) && !isRead()) {
      removals.push(action);
    }
    const next = persisting(state, action);
    latest = next;
    return next;
  };
}
