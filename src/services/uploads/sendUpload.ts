import type { AppThunk } from '../../store/types';
import {
  uploadDeferred,
  uploadFinished,
  uploadProgressed,
  uploadRefused,
  uploadRemoved,
} from '../../store/uploadsSlice';
import { api, type ApiError, type PhotoVariant, schemas } from '../api';
import type { UploadManifest } from './uploadManifest';
import { deleteUpload, readUploadJpeg } from './uploadStorage';
import { UPLOAD_TIMEOUT_MS } from '../api/apiClient';
import { type RequestResult, sendRequest } from '../api/sendRequest';

const TRANSIENT_STATUSES = [401, 408, 429];
/** These refuse the session that sent the photo, not the photo. */
const SESSION_ERROR_CODES = ['revoked', 'membership_required'];

function isTransient({ code, status }: ApiError): boolean {
  return (
    status === undefined ||
    status >= 500 ||
    TRANSIENT_STATUSES.includes(status) ||
    SESSION_ERROR_CODES.includes(code)
  );
}

function postPhoto(
  { details }: UploadManifest,
  base64Jpegs: Record<PhotoVariant, string>,
  staffId: string,
): AppThunk<Promise<RequestResult>> {
  return async (dispatch, _getState, { device }) => {
    const form = new FormData();
    form.append('details', JSON.stringify(details));
    device.images.appendJpegPart(form, 'image', base64Jpegs.image);
    device.images.appendJpegPart(form, 'thumbnail', base64Jpegs.thumbnail);
    // axios throttles progress events, so the last one can follow the response.
    let isSettled = false;
    const result = await dispatch(
      sendRequest(
        {
          method: 'POST',
          url: '/photos',
          data: form,
          // Outside a browser, axios would label a FormData body as URL-encoded.
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress({ progress = 0 }) {
            if (!isSettled) {
              dispatch(
                uploadProgressed({
                  id: details.id,
                  percent: Math.floor(progress * 100),
                }),
              );
            }
          },
        },
        staffId,
      ),
    );
    isSettled = true;
    return result;
  };
}

/** Makes one attempt in the session of `staffId`. The device keeps its copy until the server confirms. */
export function sendUpload(
  manifest: UploadManifest,
  staffId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { id } = manifest.details;
    dispatch(uploadProgressed({ id, percent: 0 }));
    let base64Jpegs: Record<PhotoVariant, string>;
    try {
      base64Jpegs = {
        image: await readUploadJpeg(services, manifest, 'image'),
        thumbnail: await readUploadJpeg(services, manifest, 'thumbnail'),
      };
    } catch {
      dispatch(uploadRefused({ id, errorCode: 'upload_unreadable' }));
      return;
    }

    const { data, error } = await dispatch(
      postPhoto(manifest, base64Jpegs, staffId),
    );
    // A captive portal also answers 200, so only this photo's record counts as confirmation.
    const photo = schemas.UploadPhotoResponse.safeParse(data).data;
    if (photo?.id === id) {
      services.imageCache.setImage(id, 'thumbnail', base64Jpegs.thumbnail);
      dispatch(uploadFinished({ photo, finishedAt: Date.now() }));
      dispatch(api.util.invalidateTags(['photo']));
      await deleteUpload(services, id);
    } else if (error?.code === 'photo_deleted') {
      await dispatch(discardUpload(id));
    } else if (error && !isTransient(error)) {
      dispatch(uploadRefused({ id, errorCode: error.code }));
    } else {
      dispatch(
        uploadDeferred({
          id,
          errorCode: error?.code ?? 'unexpected',
          failedAt: Date.now(),
        }),
      );
    }
  };
}

export function discardUpload(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(uploadRemoved(id));
    await deleteUpload(services, id);
  };
}
