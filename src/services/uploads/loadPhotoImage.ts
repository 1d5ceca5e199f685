import { base64 } from '@scure/base';

import type { AppThunk } from '../../store/types';
import { selectUpload } from '../../store/uploadsSlice';
import type { PhotoVariant } from '../api';
import { readUploadJpeg } from './uploadStorage';
import { downloadBytes } from '../api/downloadBytes';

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
    const bytes = await dispatch(
      downloadBytes(`/photos/${photoId}/${variant}`, signal),
    );
    return services.imageCache.setImage(photoId, variant, base64.encode(bytes));
  };
}
