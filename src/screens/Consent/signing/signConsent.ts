import { base64 } from '@scure/base';

import { buildConsentPdf } from '../../../services/pdf';
import { getServerTime } from '../../../store/clockSlice';
import { signingPhaseChanged } from '../../../store/signingSlice';
import type { AppThunk } from '../../../store/types';
import { queueConsentUpload } from '../uploads/consentUploads';
import {
  deletePendingConsent,
  savePendingConsent,
} from '../uploads/pendingConsentStorage';

function waitForNextFrame(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => resolve()));
}

/** Builds the PDF once, stores it encrypted, and queues its upload. */
export function signConsent(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, encryptedStorage }) => {
    const { draft, checkedItems, strokes, phase } = getState().signing;
    if (!draft || phase === 'saving' || phase === 'signed') {
      return;
    }
    const { id, snapshot } = draft;
    const signature = {
      signed_at: new Date(getServerTime(getState())).toISOString(),
      checked_items: checkedItems,
      strokes,
    };
    dispatch(signingPhaseChanged({ draftId: id, phase: 'saving' }));
    // With its fonts cached, the build blocks the thread for seconds, so the spinner renders first.
    await waitForNextFrame();
    try {
      const pdf = await buildConsentPdf(device.documents, {
        id,
        snapshot,
        signature,
      });
      const consent = {
        id,
        customerId: draft.customer_id,
        title: snapshot.title,
        signature,
      };
      await savePendingConsent(encryptedStorage, consent, base64.encode(pdf));
      if (getState().session.approvedClinicName === null) {
        // The erasure that follows a revocation may have run before this write.
        return await deletePendingConsent(encryptedStorage, id);
      }
      dispatch(queueConsentUpload(consent));
      dispatch(signingPhaseChanged({ draftId: id, phase: 'signed' }));
    } catch {
      dispatch(signingPhaseChanged({ draftId: id, phase: 'failed' }));
    }
  };
}
