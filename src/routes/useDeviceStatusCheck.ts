import { useEffect } from 'react';

import { schemas } from '../services/api';
import { sendRequest } from '../services/api/sendRequest';
import { useAppServices } from '../services/AppServices';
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

/** Learns of a revocation without a session's requests, as on a lost tablet that stays locked. */
export function useDeviceStatusCheck(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const { device } = useAppServices();
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const startCheck = () => dispatch(checkDeviceStatus());
    startCheck();
    const timer = setInterval(startCheck, POLL_INTERVAL_MS);
    const unsubscribe = device.subscribeToReconnect(startCheck);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [device, dispatch, isEnabled]);
}
