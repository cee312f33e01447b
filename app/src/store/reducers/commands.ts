import type { PayloadAction } from '@reduxjs/toolkit';
import type { Command, CommandOf } from '@remote-alarm/protocol';

import { createSelector, createSlice } from '@reduxjs/toolkit';

import { accountCleared, siteRemoved } from '../accountEvents';

type CodedKind = 'reset' | 'unset';

/** A command as the store may hold it: without its user code. */
export type PendingCommand = (
  | Exclude<Command, CommandOf<CodedKind>>
  | { kind: CodedKind; payload: { areaIds?: number[] } }
) & { id: string; siteId: string };

const initialState = { pending: [] as PendingCommand[] };

const commandsSlice = createSlice({
  extraReducers: (builder) =>
    builder
      .addCase(accountCleared, () => initialState)
      .addCase(siteRemoved, (state, { payload }) => {
        state.pending = state.pending.filter(
          ({ siteId }) => siteId !== payload.siteId,
        );
      }),
  initialState,
  name: 'commands',
  reducers: {
    commandEnded(state, { payload }: PayloadAction<string>) {
      state.pending = state.pending.filter(({ id }) => id !== payload);
    },
    commandSent: {
      // The code is left behind here, so that not even an action carries it.
      prepare: (id: string, siteId: string, command: Command) => ({
        payload:
          command.kind === 'unset' || command.kind === 'reset'
            ? {
                id,
                kind: command.kind,
                payload: { areaIds: command.payload.areaIds },
                siteId,
              }
            : { ...command, id, siteId },
      }),
      reducer(state, { payload }: PayloadAction<PendingCommand>) {
        state.pending.push(payload);
      },
    },
  },
});

export const { commandEnded, commandSent } = commandsSlice.actions;
export const commandsReducer = () => commandsSlice.reducer;

type Root = { commands: typeof initialState };

/** Oldest first. */
export const selectPendingCommands = createSelector(
  [({ commands }: Root) => commands.pending, (_: Root, id: string) => id],
  (pending, siteId) => pending.filter((command) => command.siteId === siteId),
);

/** The state that an output has been asked to take, until the outcome comes. */
export const selectPendingOutput = (
  state: Root,
  siteId: string,
  number: number,
) =>
  selectPendingCommands(state, siteId)
    .filter((command) => command.kind === 'output')
    .find(({ payload }) => payload.number === number)?.payload.on;

/** The action that a fog unit has been asked for, until the outcome comes. */
export const selectPendingFog = (state: Root, siteId: string, unitId: string) =>
  selectPendingCommands(state, siteId)
    .filter((command) => command.kind === 'fog')
    .find(({ payload }) => payload.unitId === unitId)?.payload.action;
