import { combineReducers, configureStore, createSlice } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';
import { persistStore } from 'redux-persist';
import { z } from 'zod';

import { device } from '../../../jest/device';
import { accountCleared } from '../accountEvents';
import { persisted } from '../persisted';

const KEY = 'state:notes';
const initialState = { colour: 'plain', draft: '', words: [] };
const { actions, reducer } = createSlice({
  extraReducers: (builder) =>
    builder.addCase(accountCleared, () => initialState),
  initialState,
  name: 'notes',
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
});
const schema = z.object({ colour: z.string(), words: z.array(z.string()) });

const rowText = (data, version = 1) => JSON.stringify({ data, version });
const KEPT = { colour: 'blue', words: ['kept'] };
const stored = () => JSON.parse(device.storage.rows.get(KEY)).data;

let persistor;
afterEach(() => persistor.flush());

async function launch() {
  const notes = persisted(
    { key: 'notes', schema, throttleMs: 0, version: 1 },
    reducer,
  );
  const store = configureStore({
    middleware: () => [],
    reducer: combineReducers({ notes }),
  });
  await new Promise((ready) => (persistor = persistStore(store, null, ready)));
  return {
    change: (fields) => store.dispatch(actions.changed(fields)),
    flush: persistor.flush,
    notes: () => store.getState().notes,
    store,
  };
}

test("the schema's fields outlast a relaunch, and no others", async () => {
  const first = await launch();
  first.change({ ...KEPT, draft: 'passing' });
  await first.flush();

  expect((await launch()).notes()).toMatchObject({ ...KEPT, draft: '' });
});

test.each([
  ['cut short', '{"data":{"col'],
  ['of the wrong shape', rowText({ colour: 7, words: [] })],
])('a row that is %s is left until there is new data', async (_, text) => {
  device.storage.rows.set(KEY, text);

  const app = await launch();
  await app.flush();
  expect(app.notes()).toMatchObject(initialState);
  expect(device.storage.rows.get(KEY)).toBe(text);

  app.change({ colour: 'red' });
  await app.flush();
  expect(stored().colour).toBe('red');
});

test('a row from a newer release is never overwritten', async () => {
  device.storage.rows.set(KEY, rowText(KEPT, 2));

  const app = await launch();
  app.change({ colour: 'red' });
  await app.flush();

  expect(app.notes().words).toEqual([]);
  expect(device.storage.rows.get(KEY)).toBe(rowText(KEPT, 2));
});

test('a row that cannot be read is not written, and joins the state once it can be', async () => {
  device.storage.rows.set(KEY, rowText(KEPT));
  device.storage.setFaults({ failReads: /notes/ });

  const app = await launch();
  app.change({ colour: 'red' });
  await app.flush();
  expect(stored()).toEqual(KEPT);

  device.storage.setFaults({});
  app.change({ colour: 'green' });
  await app.flush();
  expect(stored()).toEqual({ colour: 'green', words: ['kept'] });
});

test('a slow read does not hold up the launch, and what changed meanwhile stays', async () => {
  device.storage.rows.set(KEY, rowText(KEPT));
  const release = device.storage.holdReads(/notes/);

  const app = await launch();
  app.change({ colour: 'red' });
  const flushed = app.flush();
  expect(stored()).toEqual(KEPT);

  release();
  await flushed;
  expect(app.notes()).toMatchObject({ colour: 'red', words: ['kept'] });
  expect(stored()).toEqual({ colour: 'red', words: ['kept'] });
});

test('a slow read cannot bring back an account that was cleared meanwhile', async () => {
  device.storage.rows.set(KEY, rowText(KEPT));
  const release = device.storage.holdReads(/notes/);

  const app = await launch();
  app.store.dispatch(accountCleared());
  release();

  await waitFor(() => expect(stored().words).toEqual([]));
  expect(app.notes()).toMatchObject(initialState);
});
