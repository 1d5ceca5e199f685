import { useEffect } from 'react';

import {
  isUploadRejected,
  restoreConsentUploads,
  uploadConsent,
} from './consentUploads';
import { useAppServices } from '../../../services/AppServices';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const RETRY_BASE_DELAY_MS = 1_000;
const RETRY_MAX_DELAY_MS = 30_000;

function getRetryDelayMs(failureCount: number): number {
  return failureCount === 0
    ? 0
    : Math.min(RETRY_BASE_DELAY_MS * 2 ** failureCount, RETRY_MAX_DELAY_MS);
}

/** Uploads the signed PDFs on this device, with back-off, while a staff member is signed in. */
export function useConsentUploads(): void {
  const dispatch = useAppDispatch();
  const { documents } = useAppServices().device;
  const uploadsById = useAppSelector(state => state.consentUploads);

  useEffect(() => {
    dispatch(restoreConsentUploads());
    documents.deleteSharedPdfs();
  }, [dispatch, documents]);

  useEffect(() => {
    const [nextUpload] = Object.values(uploadsById)
      .filter(upload => !upload.isUploading && !isUploadRejected(upload))
      .sort((left, right) => left.failureCount - right.failureCount);
    if (!nextUpload) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(uploadConsent(nextUpload.id)),
      getRetryDelayMs(nextUpload.failureCount),
    );
    return () => clearTimeout(timer);
  }, [dispatch, uploadsById]);
}
