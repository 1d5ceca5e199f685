import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { Portal } from 'react-native-paper';

import { ToastHost } from '../components/ToastHost';
import { api, type Profile, useGetProfileQuery } from '../services/api';
import { startEventStream } from '../services/stream/eventStream';
import { useAppDispatch } from '../store/hooks';
import { profileReceived } from '../store/sessionSlice';
import { navigationTheme } from '../styles';
import { MainStack } from './MainStack';

/** One staff member's app. Unmounting it discards their navigation, socket and cached queries. */
export function SignedInApp({ profile }: { profile: Profile }) {
  const dispatch = useAppDispatch();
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

  return (
    <NavigationContainer theme={navigationTheme}>
      <Portal.Host>
        <MainStack />
      </Portal.Host>
      <ToastHost />
    </NavigationContainer>
  );
}
