import { useEffect } from 'react';

import { SessionScreens } from './SessionScreens';
import { useDeviceStatusCheck } from './useDeviceStatusCheck';
import { DeviceGateScreen } from '../screens/Access';
import { LockGuard } from '../screens/Lock';
import { startUploadQueue } from '../services/uploads/uploadQueue';
import { startClock } from '../store/clockSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsLocked } from '../store/lockSlice';
import { selectActiveProfile } from '../store/sessionSlice';

/** Chooses between the device gate and the app behind its lock, which also offers sign-in. */
export function AppRoutes() {
  const dispatch = useAppDispatch();
  const isDeviceApproved = useAppSelector(
    state => state.session.approvedClinicName !== null,
  );
  const isLocked = useAppSelector(selectIsLocked);
  const profile = useAppSelector(state =>
    state.lock.mountedStaffId === null ? undefined : selectActiveProfile(state),
  );

  useEffect(() => dispatch(startClock()), [dispatch]);
  useEffect(() => dispatch(startUploadQueue()), [dispatch]);
  useDeviceStatusCheck(isDeviceApproved && isLocked);

  if (!isDeviceApproved) {
    return <DeviceGateScreen />;
  }
  return (
    <LockGuard>
      {profile && <SessionScreens key={profile.staff_id} profile={profile} />}
    </LockGuard>
  );
}
