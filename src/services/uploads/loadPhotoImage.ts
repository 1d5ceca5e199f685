import { base64, utf8 } from '@scure/base';
import type { AxiosResponseHeaders } from 'axios';

import type { AppThunk } from '../../store/types';
import { selectUpload } from '../../store/uploadsSlice';
import type { PhotoVariant } from '../api';
import { sendRequest } from '../api/sendRequest';
import { readUploadJpeg } from './uploadStorage';

/** An error also arrives as bytes, and the token refresh needs its code. */
function parseErrorBody(
  data: ArrayBuffer,
  headers: AxiosResponseHeaders,
): unknown {
  return headers['content-type'] === 'application/json'
    ? JSON.parse(utf8.encode(new Uint8Array(data)))
    : data;
}

/** Reads a photo from the upload queue or the server into the image cache, and returns its URI. */
export function loadPhotoImage(
  photoId: string,
  variant: PhotoVariant,
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, services) => {
    const upload = selectUpload(getState(), photoId);
    if (upload && upload.status !== 'done') {
      return services.imageCache.setImage(
        photoId,
        variant,
        await readUploadJpeg(services, upload, variant),
      );
    }
    const { data, error } = await dispatch(
      sendRequest({
        url: `/photos/${photoId}/${variant}`,
        responseType: 'arraybuffer',
        transformResponse: parseErrorBody,
        signal,
      }),
    );
    if (error) {
      throw error;
    }
    return services.imageCache.setImage(
      photoId,
      variant,
      base64.encode(new Uint8Array(data as ArrayBuffer)),
    );
  };
}
