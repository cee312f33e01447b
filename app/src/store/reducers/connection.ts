import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

/** `connecting` is the first try after an unlock or a resume: not live, but no cause for alarm. */
export type LinkStatus = 'connecting' | 'down' | 'live';
export type Reachability =
  'connecting' | 'live' | 'phoneOffline' | 'relayUnreachable';

interface ConnectionState {
  foreground: boolean;
  link: LinkStatus;
  network: boolean;
}

const initialState: ConnectionState = {
  foreground: true,
  link: 'connecting',
  network: true,
};

const connectionSlice = createSlice({
  initialState,
  name: 'connection',
  reducers: {
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.foreground = payload;
    },
    linkChanged(state, { payload }: PayloadAction<LinkStatus>) {
      state.link = payload;
    },
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.network = payload;
    },
  },
});

export const { foregroundChanged, linkChanged, networkChanged } =
  connectionSlice.actions;
export const connectionReducer = () => connectionSlice.reducer;

type Root = { connection: ConnectionState };

export const selectIsLinkUp = ({ connection }: Root) =>
  connection.link === 'live';

export function selectReachability({ connection }: Root): Reachability {
  if (connection.link === 'live') {
    // A resumed app is shown as it was last drawn, so that frame must not claim to be live.
    return connection.foreground ? 'live' : 'connecting';
  }
  if (!connection.network) {
    return 'phoneOffline';
  }
  return connection.link === 'down' ? 'relayUnreachable' : 'connecting';
}

export const isCutOff = (reachability: Reachability) =>
  reachability === 'phoneOffline' || reachability === 'relayUnreachable';
