import { sendUpload } from './sendUpload';
import { deleteOrphanChunks, loadStoredUploads } from './uploadStorage';
import type { AppThunk, RootState } from '../../store/types';
import {
  retryDelaysCleared,
  selectUploads,
  uploadRemoved,
  uploadRequeued,
  uploadsRestored,
} from '../../store/uploadsSlice';

const CHECK_INTERVAL_MS = 1_000;
/** How long a finished upload keeps its status, which also covers the refetch of the photo lists. */
const DONE_STATUS_DURATION_MS = 30_000;

/** Any member's session on the device may upload, also while the app is locked. */
function selectUploaderId({ session }: RootState): string | undefined {
  return Object.values(session.profilesByStaffId).find(
    profile => profile.role !== null,
  )?.staff_id;
}

/** Sends the due uploads one at a time, oldest first. It does nothing while one is being sent. */
export function processUploadQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const uploads = selectUploads(getState());
    const staffId = selectUploaderId(getState());
    const dueUpload = uploads.find(
      upload => upload.status === 'queued' && upload.retryAt <= Date.now(),
    );
    if (
      dueUpload &&
      staffId &&
      !uploads.some(upload => upload.status === 'uploading')
    ) {
      await dispatch(sendUpload(dueUpload, staffId));
      await dispatch(processUploadQueue());
    }
  };
}

export function retryUpload(id: string): AppThunk {
  return dispatch => {
    dispatch(uploadRequeued(id));
    dispatch(processUploadQueue());
  };
}

/** Reads the stored queue again, and sends the photos that have become readable. */
export function retryUnreadableUploads(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(uploadsRestored(await loadStoredUploads(services)));
    dispatch(processUploadQueue());
  };
}

function restoreUploads(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    if (getState().uploads.isRestored) {
      return;
    }
    dispatch(uploadsRestored(await loadStoredUploads(services)));
    await services.device.images.deleteAllTemporaryImages();
    await deleteOrphanChunks(services);
    dispatch(processUploadQueue());
  };
}

/** Restores the stored queue and keeps sending it. Returns the function that stops it. */
export function startUploadQueue(): AppThunk<() => void> {
  return (dispatch, getState, { device }) => {
    let wasOffline = false;

    function resumeUploads() {
      dispatch(retryDelaysCleared());
      dispatch(processUploadQueue());
    }

    function checkQueue() {
      for (const { details, result } of selectUploads(getState())) {
        if (
          result &&
          Date.now() - result.finishedAt > DONE_STATUS_DURATION_MS
        ) {
          dispatch(uploadRemoved(details.id));
        }
      }
      const { isOffline } = getState().connection;
      if (wasOffline && !isOffline) {
        resumeUploads();
      } else {
        dispatch(processUploadQueue());
      }
      wasOffline = isOffline;
    }

    dispatch(restoreUploads());
    const timer = setInterval(checkQueue, CHECK_INTERVAL_MS);
    const unsubscribe = device.subscribeToReconnect(resumeUploads);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  };
}
