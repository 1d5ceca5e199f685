import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { appLocked, selectIsLocked } from '../../store/lockSlice';

const IDLE_TIMEOUT_MS = 5 * millisecondsInMinute;
const CHECK_INTERVAL_MS = 1_000;

/**
 * Locks the app after IDLE_TIMEOUT_MS, and returns the function that records activity.
 * It compares timestamps, because timers stop in the background.
 */
export function useIdleLock(): () => void {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  /** Null while locked. */
  const lastActivityAt = useRef<number | null>(null);

  const lockIfIdle = useCallback(() => {
    // The absolute value also locks when the device's clock is set back.
    if (
      lastActivityAt.current !== null &&
      Math.abs(Date.now() - lastActivityAt.current) >= IDLE_TIMEOUT_MS
    ) {
      dispatch(appLocked('idle'));
    }
  }, [dispatch]);

  useEffect(() => {
    if (isLocked) {
      return;
    }
    lastActivityAt.current = Date.now();
    const timer = setInterval(lockIfIdle, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', lockIfIdle);
    return () => {
      lastActivityAt.current = null;
      clearInterval(timer);
      subscription.remove();
    };
  }, [isLocked, lockIfIdle]);

  return useCallback(() => {
    lockIfIdle();
    lastActivityAt.current &&= Date.now();
  }, [lockIfIdle]);
}
