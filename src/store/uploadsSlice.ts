import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { RootState } from './types';
import type { Photo } from '../services/api/generated/endpoints';
import type {
  StoredUploads,
  UploadManifest,
} from '../services/uploads/uploadManifest';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface Upload extends UploadManifest {
  status: 'queued' | 'uploading' | 'done' | 'failed';
  progressPercent: number;
  failureCount: number;
  /** Device time, in epoch milliseconds, before which a queued upload is not sent. */
  retryAt: number;
  /** The API error code of the last attempt. */
  errorCode?: string;
  /** Present once the status is `done`. */
  result?: { photo: Photo; finishedAt: number };
}

interface UploadsState {
  isRestored: boolean;
  uploadsById: Record<string, Upload>;
  unreadableIds: StoredUploads['unreadableIds'];
}

const initialState: UploadsState = {
  isRestored: false,
  uploadsById: {},
  unreadableIds: [],
};

const QUEUED_STATE = {
  status: 'queued',
  progressPercent: 0,
  failureCount: 0,
  retryAt: 0,
  errorCode: undefined,
} as const;

/** Mirrors the queue that services/uploads keeps on the device, and adds each upload's status. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsRestored(state, { payload }: PayloadAction<StoredUploads>) {
      state.isRestored = true;
      state.unreadableIds = payload.unreadableIds.filter(
        id => !(id in state.uploadsById),
      );
      for (const manifest of payload.manifests) {
        state.uploadsById[manifest.details.id] ??= {
          ...manifest,
          ...QUEUED_STATE,
        };
      }
    },
    uploadQueued(state, { payload }: PayloadAction<UploadManifest>) {
      state.uploadsById[payload.details.id] = { ...payload, ...QUEUED_STATE };
    },
    uploadProgressed(
      state,
      { payload }: PayloadAction<{ id: string; percent: number }>,
    ) {
      const upload = state.uploadsById[payload.id];
      if (upload) {
        upload.status = 'uploading';
        upload.progressPercent = payload.percent;
      }
    },
    uploadFinished(
      state,
      { payload }: PayloadAction<{ photo: Photo; finishedAt: number }>,
    ) {
      const upload = state.uploadsById[payload.photo.id];
      if (upload) {
        upload.status = 'done';
        upload.errorCode = undefined;
        upload.result = payload;
      }
    },
    uploadDeferred(
      state,
      {
        payload,
      }: PayloadAction<{ id: string; errorCode: string; failedAt: number }>,
    ) {
      const upload = state.uploadsById[payload.id];
      if (!upload) {
        return;
      }
      const delayMs = Math.min(
        INITIAL_RETRY_DELAY_MS * 2 ** upload.failureCount,
        MAX_RETRY_DELAY_MS,
      );
      upload.status = 'queued';
      upload.errorCode = payload.errorCode;
      upload.failureCount += 1;
      // While the server is unreachable, one attempt stands for the whole queue.
      const deferredUploads =
        payload.errorCode === 'offline'
          ? Object.values(state.uploadsById)
          : [upload];
      for (const deferredUpload of deferredUploads) {
        deferredUpload.retryAt = payload.failedAt + delayMs;
      }
    },
    uploadRefused(
      state,
      { payload }: PayloadAction<{ id: string; errorCode: string }>,
    ) {
      const upload = state.uploadsById[payload.id];
      if (upload) {
        upload.status = 'failed';
        upload.errorCode = payload.errorCode;
      }
    },
    uploadRequeued(state, { payload: id }: PayloadAction<string>) {
      const upload = state.uploadsById[id];
      if (upload?.status === 'failed' || upload?.status === 'queued') {
        Object.assign(upload, QUEUED_STATE);
      }
    },
    retryDelaysCleared(state) {
      for (const upload of Object.values(state.uploadsById)) {
        upload.failureCount = 0;
        upload.retryAt = 0;
      }
    },
    uploadRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state.uploadsById[id];
      state.unreadableIds = state.unreadableIds.filter(
        unreadableId => unreadableId !== id,
      );
    },
  },
});

export const {
  uploadsRestored,
  uploadQueued,
  uploadProgressed,
  uploadFinished,
  uploadDeferred,
  uploadRefused,
  uploadRequeued,
  retryDelaysCleared,
  uploadRemoved,
} = uploadsSlice.actions;

export function selectUpload(state: RootState, id: string): Upload | undefined {
  return state.uploads.uploadsById[id];
}

export function selectUnreadableUploadIds(state: RootState): string[] {
  return state.uploads.unreadableIds;
}

/** Oldest first. */
export const selectUploads = createSelector(
  (state: RootState) => state.uploads.uploadsById,
  uploadsById =>
    Object.values(uploadsById).sort(
      (left, right) =>
        Date.parse(left.details.taken_at) - Date.parse(right.details.taken_at),
    ),
);

export const selectPendingUploads = createSelector(selectUploads, uploads =>
  uploads.filter(upload => upload.status !== 'done'),
);

/** The number of photos that the server does not have yet, unreadable ones included. */
export function selectUnsentCount(state: RootState): number {
  return (
    selectUnreadableUploadIds(state).length + selectPendingUploads(state).length
  );
}
