import { useEffect } from 'react';

import { SignedInApp } from './SignedInApp';
import { DeviceGateScreen, SignInScreen } from '../screens/Access';
import { startClock } from '../store/clockSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectActiveProfile } from '../store/sessionSlice';

/** Chooses between the device gate, sign-in and the app. */
export function AppRoutes() {
  const dispatch = useAppDispatch();
  const isDeviceApproved = useAppSelector(
    state => state.session.approvedClinicName !== null,
  );
  const profile = useAppSelector(selectActiveProfile);

  useEffect(() => dispatch(startClock()), [dispatch]);

  if (!isDeviceApproved) {
    return <DeviceGateScreen />;
  }
  if (!profile) {
    return <SignInScreen />;
  }
  return <SignedInApp key={profile.staff_id} profile={profile} />;
}
