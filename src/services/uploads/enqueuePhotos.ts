import { v4 as generateUuid } from 'uuid';

import { processUploadQueue } from './uploadQueue';
import { deleteUpload, saveUpload } from './uploadStorage';
import { getServerTime } from '../../store/clockSlice';
import type { AppThunk } from '../../store/types';
import { uploadQueued } from '../../store/uploadsSlice';
import type { NewPhoto } from '../api';
import type { FileStorage } from '../device/FileStorage';
import type { TemporaryImage } from '../device/ImageServices';

export const MAX_PHOTOS_PER_BATCH = 20;

const IMAGE_OPTIONS = { maxEdgePixels: 2560, qualityPercent: 80 };
const THUMBNAIL_OPTIONS = { maxEdgePixels: 400, qualityPercent: 80 };
/** Enough for one full-resolution temporary image, its resized copies and their ciphertext. */
const MIN_FREE_BYTE_COUNT = 30 * 1024 * 1024;

/** The chart, photographer and details that each photo of a batch is bound to. */
export interface PhotoBatch {
  customerName: string;
  details: Omit<NewPhoto, 'id' | 'taken_at'>;
  /** The `taken_at` of an image without a valid `takenAtMs`. The default is the current time. */
  defaultTakenAt?: string;
}

export type EnqueueFailure = 'disk_full' | 'unreadable_image' | 'over_limit';

export interface EnqueueResult {
  queuedIds: string[];
  /** One entry for each image that was not queued. */
  failures: EnqueueFailure[];
}

export async function isDiskFull(files: FileStorage): Promise<boolean> {
  return (await files.getFreeByteCount()) < MIN_FREE_BYTE_COUNT;
}

function getTakenAt(
  { takenAtMs = 0 }: TemporaryImage,
  batch: PhotoBatch,
  nowMs: number,
): string {
  // A camera whose clock was never set writes a zero date, and a wrong clock may write a future one.
  return takenAtMs > 0 && takenAtMs <= nowMs
    ? new Date(takenAtMs).toISOString()
    : (batch.defaultTakenAt ?? new Date(nowMs).toISOString());
}

function enqueuePhoto(
  image: TemporaryImage,
  batch: PhotoBatch,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, services) => {
    const { images } = services.device;
    const details = {
      ...batch.details,
      id: generateUuid(),
      taken_at: getTakenAt(image, batch, getServerTime(getState())),
    };
    const manifest = await saveUpload(services, details, batch.customerName, {
      image: await images.encodeJpeg(image.uri, IMAGE_OPTIONS),
      thumbnail: await images.encodeJpeg(image.uri, THUMBNAIL_OPTIONS),
    });
    if (getState().session.approvedClinicName === null) {
      // The erasure that follows a revocation may have run before this write.
      await deleteUpload(services, details.id);
      throw new Error(
        `The device was revoked while photo ${details.id} was saved`,
      );
    }
    dispatch(uploadQueued(manifest));
    dispatch(processUploadQueue());
    return details.id;
  };
}

/** Resizes, encrypts and queues temporary images, and deletes each of them whatever the outcome. */
export function enqueuePhotos(
  images: TemporaryImage[],
  batch: PhotoBatch,
): AppThunk<Promise<EnqueueResult>> {
  return async (dispatch, _getState, { device }) => {
    const result: EnqueueResult = { queuedIds: [], failures: [] };
    for (const [index, image] of images.entries()) {
      try {
        if (index < MAX_PHOTOS_PER_BATCH) {
          result.queuedIds.push(await dispatch(enqueuePhoto(image, batch)));
        } else {
          result.failures.push('over_limit');
        }
      } catch {
        result.failures.push(
          (await isDiskFull(device.files)) ? 'disk_full' : 'unreadable_image',
        );
      }
      // A failure must not lose the rest of the batch. The next launch repeats the deletion.
      await device.images
        .deleteTemporaryImage(image.uri)
        .catch(() => undefined);
    }
    return result;
  };
}
