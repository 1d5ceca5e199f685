import {
  type ApiError,
  type ConsentSummary,
  toApiError,
} from '../../../services/api';
import { downloadBytes } from '../../../services/api/downloadBytes';
import type { AppThunk } from '../../../store/types';

/** Downloads the PDF and opens the share sheet. Resolves to the failure, if any. */
export function shareConsentPdf({
  id,
  status,
}: ConsentSummary): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, _getState, { device }) => {
    try {
      const pdf = await dispatch(downloadBytes(`/consents/${id}/pdf`));
      // The file name holds no customer name, because other apps keep it in their history.
      await device.documents.sharePdf(
        `consent-${status}-${id.slice(0, 8)}.pdf`,
        pdf,
      );
      return undefined;
    } catch (caught) {
      return toApiError(caught);
    }
  };
}
