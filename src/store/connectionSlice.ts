import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  /** Derived from our own requests: a LAN without internet may still reach the server. */
  isOffline: boolean;
  isStreamLive: boolean;
}

const initialState: ConnectionState = {
  isOffline: false,
  isStreamLive: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverReached(state) {
      state.isOffline = false;
    },
    serverUnreachable(state) {
      state.isOffline = true;
    },
    streamStatusChanged(state, { payload: isLive }: PayloadAction<boolean>) {
      state.isStreamLive = isLive;
    },
  },
});

export const { serverReached, serverUnreachable, streamStatusChanged } =
  connectionSlice.actions;
