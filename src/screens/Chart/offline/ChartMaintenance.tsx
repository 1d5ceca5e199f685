import { useEffect } from 'react';

import { sendChartOpenings } from './chartOpenings';
import { useAppServices } from '../../../services/AppServices';
import {
  useAppDispatch,
  useAppSelector,
  useClinicToday,
  useIsOffline,
} from '../../../store/hooks';
import { removeExpiredDrafts } from '../notes/noteDrafts';

/** Runs whether or not a chart is open: retries unsent openings, and removes expired drafts daily. */
export function ChartMaintenance() {
  const dispatch = useAppDispatch();
  const { encryptedStorage } = useAppServices();
  const isOffline = useIsOffline();
  const currentMinute = useAppSelector(state => state.clock.currentMinute);
  const today = useClinicToday();

  useEffect(() => {
    if (!isOffline) {
      dispatch(sendChartOpenings());
    }
  }, [dispatch, isOffline, currentMinute]);

  useEffect(() => {
    removeExpiredDrafts(encryptedStorage);
  }, [encryptedStorage, today]);

  return null;
}
