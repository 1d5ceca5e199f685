import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { appLocked, selectIsLocked } from '../../store/lockSlice';

/** React Native provides this global, but its types omit it. */
declare const performance: { now(): number };

const IDLE_TIMEOUT_MS = 5 * millisecondsInMinute;
const CHECK_INTERVAL_MS = 1_000;

/** The wall clock can be set back, and the monotonic clock can stop while the device sleeps. */
interface Timestamp {
  wallClockMs: number;
  monotonicMs: number;
}

function getTimestamp(): Timestamp {
  return { wallClockMs: Date.now(), monotonicMs: performance.now() };
}

function measureElapsedMs(start: Timestamp): number {
  const now = getTimestamp();
  return Math.max(
    Math.abs(now.wallClockMs - start.wallClockMs),
    now.monotonicMs - start.monotonicMs,
  );
}

/**
 * Locks the app after IDLE_TIMEOUT_MS, and returns the function that records activity.
 * It compares timestamps, because timers stop in the background.
 */
export function useIdleLock(): () => void {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  /** Null while locked. */
  const lastActivityAt = useRef<Timestamp | null>(null);

  const lockIfIdle = useCallback(() => {
    if (
      lastActivityAt.current !== null &&
      measureElapsedMs(lastActivityAt.current) >= IDLE_TIMEOUT_MS
    ) {
      dispatch(appLocked('idle'));
    }
  }, [dispatch]);

  useEffect(() => {
    if (isLocked) {
      return;
    }
    lastActivityAt.current = getTimestamp();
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
    lastActivityAt.current &&= getTimestamp();
  }, [lockIfIdle]);
}
