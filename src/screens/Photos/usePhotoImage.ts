import { useCallback } from 'react';

import { type ImageDownload, useImageDownload } from './useImageDownload';
import type { PhotoVariant } from '../../services/api';
import { useAppServices } from '../../services/AppServices';
import {
  downloadPhotoImage,
  readQueuedImage,
} from '../../services/uploads/loadImages';
import { useAppSelector } from '../../store/hooks';
import { selectUpload } from '../../store/uploadsSlice';

/** Loads a photo while its view is mounted. The view needs a `key`, because the arguments may not change. */
export function usePhotoImage(
  photoId: string,
  variant: PhotoVariant,
): ImageDownload {
  const { imageCache } = useAppServices();
  const isQueued = useAppSelector(
    state => (selectUpload(state, photoId)?.status ?? 'done') !== 'done',
  );
  const loadImage = useCallback(
    (signal: AbortSignal) =>
      isQueued
        ? readQueuedImage(photoId, variant)
        : downloadPhotoImage(photoId, variant, signal),
    [isQueued, photoId, variant],
  );
  return useImageDownload(loadImage, imageCache.getImage(photoId, variant));
}
