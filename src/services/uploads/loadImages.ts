import { base64 } from '@scure/base';

import type { AppThunk } from '../../store/types';
import { selectUpload } from '../../store/uploadsSlice';
import type { PhotoVariant } from '../api';
import { readUploadJpeg } from './uploadStorage';
import { downloadBytes } from '../api/downloadBytes';

const PNG_FIRST_BYTE = 0x89;

/** Decrypts a photo of the upload queue into the image cache, and returns its URI. */
export function readQueuedImage(
  photoId: string,
  variant: PhotoVariant,
): AppThunk<Promise<string>> {
  return async (_dispatch, getState, services) => {
    const upload = selectUpload(getState(), photoId);
    if (!upload) {
      throw new Error(`Photo ${photoId} is not in the upload queue`);
    }
    const base64Jpeg = await readUploadJpeg(services, upload, variant);
    return services.imageCache.setImage(photoId, variant, base64Jpeg);
  };
}

/** Downloads a stored photo into the image cache, and returns its URI. */
export function downloadPhotoImage(
  photoId: string,
  variant: PhotoVariant,
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { imageCache }) => {
    const bytes = await dispatch(
      downloadBytes(`/photos/${photoId}/${variant}`, signal),
    );
    return imageCache.setImage(photoId, variant, base64.encode(bytes));
  };
}

/** Returns the URI of a JPEG or PNG that the desktop program attached to a procedure record. */
export function downloadAttachmentImage(
  procedureRecordId: string,
  key: string,
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  return async dispatch => {
    const bytes = await dispatch(
      downloadBytes(
        `/procedure-records/${procedureRecordId}/attachments/content?key=${encodeURIComponent(key)}`,
        signal,
      ),
    );
    const subtype = bytes[0] === PNG_FIRST_BYTE ? 'png' : 'jpeg';
    return `data:image/${subtype};base64,${base64.encode(bytes)}`;
  };
}
