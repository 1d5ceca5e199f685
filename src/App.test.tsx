import { render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from './App';
import { FakeBackend } from '../dev/testing/FakeBackend';
import { createFakeDeviceServices } from '../dev/testing/fakeDeviceServices';
import { createTestRuntime } from '../dev/testing/renderWithApp';
import { signOut } from './services/api/signOut';

/** An approved device that holds a draft, and on which nobody is signed in. */
async function createSignedOutDevice() {
  const { backend, profile, services, store } = await createTestRuntime();
  await services.encryptedStorage.setItem('draft.1', 'Unsaved note');
  await store.dispatch(signOut(profile.staff_id));
  const setStatus = (status: string) =>
    backend.setResponse(`GET /devices/${services.identity.code}`, {
      status,
      clinic_name: 'Riverside',
    });
  return { backend, device: services.device, setStatus };
}

async function submitSignIn() {
  await userEvent.type(await screen.findByLabelText('Staff ID'), 'leo');
  await userEvent.type(screen.getByLabelText('Password'), 'secret');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('a retry after a start-up error opens the app', async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const device = createFakeDeviceServices(new FakeBackend());
  jest
    .spyOn(device.keychain, 'getItem')
    .mockRejectedValueOnce(new Error('read failed'));
  await render(<App services={device} />);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Try again' }),
  );

  expect(await screen.findByText('Not registered')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('an unmounted app leaves no AppState listener', async () => {
  const addListenerMock = jest.mocked(AppState.addEventListener).mockClear();
  await render(<App services={createFakeDeviceServices(new FakeBackend())} />);
  await screen.findByText('Not registered');

  await screen.unmount();

  expect(addListenerMock).toHaveBeenCalled();
  addListenerMock.mock.results.forEach(({ value: subscription }) =>
    expect(subscription.remove).toHaveBeenCalled(),
  );
});

describe('a device that learns of its revocation', () => {
  test('at sign-in erases its data', async () => {
    const { backend, device, setStatus } = await createSignedOutDevice();
    setStatus('approved');
    backend.setError('POST /auth/login', 403, 'revoked', {
      revoked_scope: 'device',
    });
    await render(<App services={device} />);
    await screen.findByLabelText('Staff ID');
    // Only the sign-in response reports the revocation.
    setStatus('pending');

    await submitSignIn();

    await screen.findByText('Pending');
    expect(await device.keyValueStorage.getItem('draft.1')).toBeNull();
  });

  test('at the gate erases its data', async () => {
    const { device, setStatus } = await createSignedOutDevice();
    await device.keyValueStorage.removeItem('session');
    setStatus('revoked');

    await render(<App services={device} />);

    await screen.findByText('Revoked');
    expect(await device.keyValueStorage.getItem('draft.1')).toBeNull();
  });

  test('just after its approval ignores the cached approval', async () => {
    const { backend, device, setStatus } = await createSignedOutDevice();
    await device.keyValueStorage.removeItem('session');
    setStatus('approved');
    await render(<App services={device} />);
    await screen.findByLabelText('Staff ID');
    setStatus('pending');
    backend.setError('POST /auth/login', 403, 'revoked', {
      revoked_scope: 'device',
    });

    await submitSignIn();

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });
});
