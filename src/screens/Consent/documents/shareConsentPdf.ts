import { i18n } from '../../../i18n';
import {
  type ApiError,
  type ConsentSummary,
  toApiError,
} from '../../../services/api';
import { downloadBytes } from '../../../services/api/downloadBytes';
import { markPdfVoid } from '../../../services/pdf';
import { selectIsLocked } from '../../../store/lockSlice';
import type { AppThunk } from '../../../store/types';
import { formatInstant } from '../formatting';

const VOID_MARK_FAILED: ApiError = { code: 'void_mark_failed' };

function formatVoidCaption(voidedAt: string | null, timezone: string): string {
  return voidedAt === null
    ? i18n.t('consent.void.captionWithoutTime')
    : i18n.t('consent.void.caption', {
        time: formatInstant(voidedAt, timezone),
      });
}

/**
 * Downloads the PDF and opens the share sheet. Resolves to the failure, if any.
 * The stored file never changes, so a voided document is shared only as a marked copy.
 */
export function shareConsentPdf(
  { id, status, voided_at: voidedAt }: ConsentSummary,
  timezone: string,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState, { device: { documents } }) => {
    try {
      let pdf = await dispatch(downloadBytes(`/consents/${id}/pdf`));
      if (status === 'voided') {
        const caption = formatVoidCaption(voidedAt, timezone);
        pdf = await markPdfVoid(documents, pdf, caption).catch(() =>
          Promise.reject(VOID_MARK_FAILED),
        );
      }
      // The share sheet is a system window, which the lock screen cannot cover.
      if (selectIsLocked(getState())) {
        return undefined;
      }
      // The file name holds no customer name, because other apps keep it in their history.
      await documents.sharePdf(`consent-${status}-${id.slice(0, 8)}.pdf`, pdf);
      return undefined;
    } catch (caught) {
      return toApiError(caught);
    }
  };
}
