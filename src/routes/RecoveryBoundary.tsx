import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RecoveryView } from '../components/RecoveryView';
import { useAppDispatch } from '../store/hooks';
import { lockReset } from '../store/lockSlice';
import { signingEnded } from '../store/signingSlice';

/**
 * Shows the recovery view after a rendering error. The idle timer is unmounted meanwhile, so a retry
 * starts locked, as a cold start does.
 */
export function RecoveryBoundary({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();

  function lockApp() {
    dispatch(signingEnded());
    dispatch(lockReset());
  }

  return (
    <ErrorBoundary FallbackComponent={RecoveryView} onError={lockApp}>
      {children}
    </ErrorBoundary>
  );
}
