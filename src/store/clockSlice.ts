import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';

import type { AppThunk, RootState } from './types';

const TICK_CHECK_INTERVAL_MS = 1_000;
/** The Date header has a resolution of one second and arrives after the network's delay. */
const OFFSET_TOLERANCE_MS = 3_000;

interface ClockState {
  /** The server's time minus the device's. */
  offsetMs: number;
  /** The start of the server's current minute, in epoch milliseconds. Every on-screen timer reads it. */
  currentMinute: number;
}

function truncateToMinute(epochMs: number): number {
  return epochMs - (epochMs % millisecondsInMinute);
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: (): ClockState => ({
    offsetMs: 0,
    currentMinute: truncateToMinute(Date.now()),
  }),
  reducers: {
    clockUpdated(
      state,
      { payload }: PayloadAction<{ deviceTime: number; offsetMs: number }>,
    ) {
      state.offsetMs = payload.offsetMs;
      state.currentMinute = truncateToMinute(
        payload.deviceTime + payload.offsetMs,
      );
    },
  },
});

export const { clockUpdated } = clockSlice.actions;

/** Returns the server's exact time in epoch milliseconds. Not a selector: it changes on every call. */
export function getServerTime(state: RootState): number {
  return Date.now() + state.clock.offsetMs;
}

export function measureClockOffset(dateHeader: unknown): AppThunk {
  return (dispatch, getState) => {
    const deviceTime = Date.now();
    const offsetMs = Date.parse(String(dateHeader)) - deviceTime;
    if (Math.abs(offsetMs - getState().clock.offsetMs) > OFFSET_TOLERANCE_MS) {
      dispatch(clockUpdated({ deviceTime, offsetMs }));
    }
  };
}

/** Advances `currentMinute`, also after time in the background. Returns the function that stops it. */
export function startClock(): AppThunk<() => void> {
  return (dispatch, getState) => {
    const timer = setInterval(() => {
      const { currentMinute, offsetMs } = getState().clock;
      if (truncateToMinute(getServerTime(getState())) !== currentMinute) {
        dispatch(clockUpdated({ deviceTime: Date.now(), offsetMs }));
      }
    }, TICK_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  };
}
