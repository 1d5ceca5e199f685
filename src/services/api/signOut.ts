import { sendRequest } from './sendRequest';
import { endSession } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';

/** Signs out on the device at once. If the server is unreachable, its session expires unused. */
export function signOut(
  staffId: string,
  reason: string | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    const headers = await apiClient.getAuthHeaders(staffId).catch(() => null);
    await dispatch(endSession(staffId, reason));
    if (headers) {
      await dispatch(
        sendRequest({ method: 'POST', url: '/auth/logout', headers }, null),
      );
    }
  };
}
