import { useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import {
  type ChartSnapshot,
  restoreSnapshot,
  selectSnapshot,
  selectUnavailableEndpoints,
  storeSnapshot,
  subscribeToChart,
} from './chartCache';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/**
 * Keeps the chart's stored snapshot current, and restores it when the server is unreachable.
 * Returns the snapshot's time for as long as the chart shows restored data.
 */
export function useChartCache(customerId: string): number | undefined {
  const dispatch = useAppDispatch();
  const snapshot = useAppSelector(
    state => selectSnapshot(state, customerId),
    shallowEqual,
  );
  const needsRestore = useAppSelector(
    state => selectUnavailableEndpoints(state, customerId).length > 0,
  );
  const storedSnapshotRef = useRef<ChartSnapshot>(undefined);
  const [snapshotTime, setSnapshotTime] = useState<number>();

  useEffect(
    () => dispatch(subscribeToChart(customerId)),
    [dispatch, customerId],
  );

  useEffect(() => {
    if (snapshot && !shallowEqual(snapshot, storedSnapshotRef.current)) {
      storedSnapshotRef.current = snapshot;
      dispatch(storeSnapshot(snapshot));
    }
  }, [dispatch, snapshot]);

  useEffect(() => {
    if (needsRestore) {
      dispatch(restoreSnapshot(customerId)).then(setSnapshotTime);
    }
  }, [dispatch, customerId, needsRestore]);

  if (snapshot && snapshotTime !== undefined) {
    setSnapshotTime(undefined);
  }
  return snapshotTime;
}
