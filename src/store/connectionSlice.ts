import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  /** Derived from our own requests: a LAN without internet may still reach the server. */
  isOffline: boolean;
  isStreamLive: boolean;
  /** Epoch milliseconds on the device's clock. */
  lastContactAt: number | null;
}

const initialState: ConnectionState = {
  isOffline: false,
  isStreamLive: false,
  lastContactAt: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverReached(state, { payload: deviceTime }: PayloadAction<number>) {
      state.isOffline = false;
      state.lastContactAt = deviceTime;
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
