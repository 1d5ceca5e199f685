import { useEffect } from 'react';

import { SessionNavigator } from './SessionNavigator';
import { useConsentUploads } from '../screens/Consent';
import { api, type Profile, useGetProfileQuery } from '../services/api';
import { useAppServices } from '../services/AppServices';
import { startEventStream } from '../services/stream/eventStream';
import { useAppDispatch } from '../store/hooks';
import { profileReceived } from '../store/sessionSlice';

/** One staff member's app. Unmounting it discards their navigation, socket, cached queries and images. */
export function SignedInApp({ profile }: { profile: Profile }) {
  const dispatch = useAppDispatch();
  const { imageCache } = useAppServices();
  const { data: latestProfile } = useGetProfileQuery();

  useEffect(() => {
    if (latestProfile) {
      dispatch(profileReceived(latestProfile));
    }
  }, [dispatch, latestProfile]);

  useEffect(() => {
    const stopEventStream = dispatch(startEventStream(profile.staff_id));
    return () => {
      stopEventStream();
      dispatch(api.util.resetApiState());
    };
  }, [dispatch, profile.staff_id]);

  useEffect(() => () => imageCache.clear(), [imageCache]);

  useConsentUploads();

  return <SessionNavigator />;
}
