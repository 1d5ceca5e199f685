import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted, sessionUnlocked } from './sessionSlice';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface ToastState {
  current: (Toast & { id: string }) | null;
}

const initialState: ToastState = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: {
      prepare: (toast: Toast) => ({ payload: { ...toast, id: nanoid() } }),
      reducer: (_state, { payload }: PayloadAction<ToastState['current']>) => ({
        current: payload,
      }),
    },
    hideToast: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, () => initialState)
      .addCase(sessionUnlocked, () => initialState)
      .addCase(sessionEnded, () => initialState),
});

export const { showToast, hideToast } = toastSlice.actions;
