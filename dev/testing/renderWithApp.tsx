import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { FakeBackend } from './FakeBackend';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { buildProfile, buildSignInResult } from './fixtures/session';
import { AppProviders, loadRuntime, type Runtime } from '../../src/App';
import { ToastHost } from '../../src/components/ToastHost';
import type { Profile } from '../../src/services/api';
import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { ProfileContext } from '../../src/store/hooks';
import {
  deviceApproved,
  sessionUnlocked,
  startSession,
} from '../../src/store/sessionSlice';

const Stack = createNativeStackNavigator();

interface TestOptions {
  backend?: FakeBackend;
  device?: DeviceServices;
  profile?: Profile;
}

interface TestRuntime extends Runtime {
  backend: FakeBackend;
  profile: Profile;
}

/** Builds the real store and services on fakes, signed in as `profile`. */
export async function createTestRuntime({
  backend = new FakeBackend(),
  device = createFakeDeviceServices(backend),
  profile = buildProfile(),
}: TestOptions = {}): Promise<TestRuntime> {
  const runtime = await loadRuntime(device);
  backend.setResponse('GET /auth/profile', profile);
  runtime.store.dispatch(deviceApproved(profile.clinic.name));
  await runtime.store.dispatch(startSession(buildSignInResult(profile)));
  runtime.store.dispatch(sessionUnlocked(profile.staff_id));
  return { ...runtime, backend, profile };
}

/** Renders `element` as a screen of the signed-in app. */
export async function renderWithApp(
  element: ReactElement,
  options?: TestOptions,
) {
  const runtime = await createTestRuntime(options);
  await render(
    <AppProviders runtime={runtime}>
      <ProfileContext value={runtime.profile}>
        <NavigationContainer>
          <Portal.Host>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Test">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </Portal.Host>
          <ToastHost />
        </NavigationContainer>
      </ProfileContext>
    </AppProviders>,
  );
  return { ...runtime, user: userEvent.setup() };
}
