import { sendRequest } from './sendRequest';
import { sessionEnded } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';

/** Signs out on the device at once. If the server is unreachable, its session expires unused. */
export function signOut(staffId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, tokenStore }) => {
    dispatch(sessionEnded({ staffId, reason: null }));
    const headers = await apiClient.getAuthHeaders(staffId);
    await tokenStore.deleteTokens(staffId);
    await dispatch(
      sendRequest({ method: 'POST', url: '/auth/logout', headers }, null),
    );
  };
}
