import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { deviceRevoked } from './sessionSlice';
import type { ApiError } from '../services/api/ApiError';

/** A signed PDF that is stored on this device and not yet on the server. */
export interface ConsentUpload {
  id: string;
  customerId: string;
  title: string;
  signedAt: string;
  isUploading: boolean;
  failureCount: number;
  error?: ApiError;
}

type NewConsentUpload = Pick<
  ConsentUpload,
  'id' | 'customerId' | 'title' | 'signedAt'
>;

const initialState: Record<string, ConsentUpload> = {};

export const consentUploadsSlice = createSlice({
  name: 'consentUploads',
  initialState,
  reducers: {
    consentUploadQueued(state, { payload }: PayloadAction<NewConsentUpload>) {
      state[payload.id] ??= { ...payload, isUploading: false, failureCount: 0 };
    },
    consentUploadStarted(state, { payload: id }: PayloadAction<string>) {
      const upload = state[id];
      if (upload) {
        upload.isUploading = true;
      }
    },
    consentUploadFailed(
      state,
      { payload }: PayloadAction<{ id: string; error: ApiError }>,
    ) {
      const upload = state[payload.id];
      if (upload) {
        upload.isUploading = false;
        upload.failureCount += 1;
        upload.error = payload.error;
      }
    },
    consentUploadRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
  extraReducers: builder => builder.addCase(deviceRevoked, () => initialState),
});

export const {
  consentUploadQueued,
  consentUploadStarted,
  consentUploadFailed,
  consentUploadRemoved,
} = consentUploadsSlice.actions;
