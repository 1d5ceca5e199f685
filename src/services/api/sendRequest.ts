import type { AxiosRequestConfig } from 'axios';

import { type ApiError, toApiError } from './ApiError';
import { measureClockOffset } from '../../store/clockSlice';
import { serverReached, serverUnreachable } from '../../store/connectionSlice';
import {
  endSession,
  eraseRevokedDevice,
  sessionContacted,
} from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';

export type RequestResult =
  { data: unknown; error?: undefined } | { data?: undefined; error: ApiError };

/**
 * Sends a request, and applies what its outcome says about the connection, the clock and the
 * session. Screens use the generated hooks; this is for uploads, downloads and other sessions.
 * `staffId` defaults to the staff member who is active when the request starts.
 */
export function sendRequest(
  config: AxiosRequestConfig,
  staffId?: string | null,
): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState, { apiClient }) => {
    const sessionStaffId =
      staffId === undefined ? getState().session.activeStaffId : staffId;
    try {
      const response = await apiClient.sendRequest(config, sessionStaffId);
      dispatch(serverReached());
      dispatch(measureClockOffset(response.headers.date));
      // Only reads refresh the data. A refused PIN, which also succeeds as a request, extends nothing.
      if (sessionStaffId !== null && response.config.method === 'get') {
        dispatch(
          sessionContacted({ staffId: sessionStaffId, deviceTime: Date.now() }),
        );
      }
      return { data: response.status === 204 ? undefined : response.data };
    } catch (caught) {
      const error = toApiError(caught);
      if (error.status !== undefined) {
        dispatch(serverReached());
      } else if (error.code === 'offline' && !config.signal?.aborted) {
        dispatch(serverUnreachable());
      }
      if (error.revoked_scope === 'device') {
        await dispatch(eraseRevokedDevice());
      } else if (
        sessionStaffId !== null &&
        (error.code === 'revoked' || error.code === 'session_ended')
      ) {
        await dispatch(endSession(sessionStaffId, error.code));
      }
      return { error };
    }
  };
}
