import {
  deletePendingConsent,
  listPendingConsentIds,
  type PendingConsent,
  readPendingConsent,
  readPendingPdf,
} from './pendingConsentStorage';
import { api, toApiError } from '../../../services/api';
import { UPLOAD_TIMEOUT_MS } from '../../../services/api/apiClient';
import { sendRequest } from '../../../services/api/sendRequest';
import {
  type ConsentUpload,
  consentUploadFailed,
  consentUploadQueued,
  consentUploadRemoved,
  consentUploadStarted,
} from '../../../store/consentUploadsSlice';
import type { AppThunk } from '../../../store/types';

const REJECTION_STATUSES = [404, 409, 413, 422];

/** True if the server refused the document itself, so an automatic retry would fail again. */
export function isUploadRejected({ error }: ConsentUpload): boolean {
  return REJECTION_STATUSES.includes(error?.status ?? 0);
}

export function queueConsentUpload({
  id,
  customerId,
  title,
  signature,
}: Omit<PendingConsent, 'chunkCount'>) {
  return consentUploadQueued({
    id,
    customerId,
    title,
    signedAt: signature.signed_at,
  });
}

/** Queues the PDFs that an earlier run stored. An unreadable one stays stored and does not block the others. */
export function restoreConsentUploads(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { encryptedStorage }) => {
    const ids = await listPendingConsentIds(encryptedStorage);
    await Promise.allSettled(
      ids.map(async id =>
        dispatch(
          queueConsentUpload(await readPendingConsent(encryptedStorage, id)),
        ),
      ),
    );
  };
}

export function removeConsentUpload(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { encryptedStorage }) => {
    await deletePendingConsent(encryptedStorage, id);
    dispatch(consentUploadRemoved(id));
  };
}

/** Sends the stored bytes, so every attempt carries the same PDF. */
export function uploadConsent(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, encryptedStorage }) => {
    const upload = getState().consentUploads[id];
    if (!upload || upload.isUploading) {
      return;
    }
    dispatch(consentUploadStarted(id));
    try {
      const consent = await readPendingConsent(encryptedStorage, id);
      const form = new FormData();
      form.append('signature', JSON.stringify(consent.signature));
      const base64Pdf = await readPendingPdf(encryptedStorage, consent);
      device.documents.appendPdfPart(form, 'pdf', base64Pdf);
      const { error } = await dispatch(
        sendRequest({
          method: 'POST',
          url: `/consents/${id}/pdf`,
          data: form,
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
        }),
      );
      if (error) {
        throw error;
      }
      dispatch(api.util.invalidateTags(['consent_document']));
      await dispatch(removeConsentUpload(id));
    } catch (caught) {
      dispatch(consentUploadFailed({ id, error: toApiError(caught) }));
    }
  };
}
