import { useEffect } from 'react';

import { schemas } from '../services/api';
import { sendRequest } from '../services/api/sendRequest';
import { useAppDispatch } from '../store/hooks';
import { eraseRevokedDevice } from '../store/sessionSlice';
import type { AppThunk } from '../store/types';

const POLL_INTERVAL_MS = 30_000;

function checkDeviceStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { identity }) => {
    const { data } = await dispatch(
      sendRequest({ url: `/devices/${identity.code}` }, null),
    );
    if (
      schemas.GetDeviceRegistrationResponse.safeParse(data).data?.status ===
      'revoked'
    ) {
      await dispatch(eraseRevokedDevice());
    }
  };
}

/** Learns of a revocation while no session makes requests, as on a lost tablet that stays locked. */
export function useDeviceStatusCheck(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    dispatch(checkDeviceStatus());
    const timer = setInterval(
      () => dispatch(checkDeviceStatus()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch, isEnabled]);
}
