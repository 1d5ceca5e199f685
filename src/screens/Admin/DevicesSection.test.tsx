import { screen } from '@testing-library/react-native';

import { DevicesSection } from './DevicesSection';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import {
  buildAdminProfile,
  buildAdminSummary,
  buildDevice,
} from '../../../dev/testing/fixtures/admin';
import { renderWithApp } from '../../../dev/testing/renderWithApp';

const STATUS_ROUTE = `PUT /devices/${buildDevice().id}/status`;

const getRevokeButton = () =>
  screen.getByRole('button', { name: /Revoke device/ });

function renderSection(devicesResponder) {
  const backend = new FakeBackend();
  backend.setResponder('GET /devices', devicesResponder);
  backend.setResponse('GET /admin-summary', buildAdminSummary());
  return renderWithApp(<DevicesSection />, {
    backend,
    profile: buildAdminProfile(),
  });
}

async function openDeviceActions(device) {
  const app = await renderSection(() => ({ body: [device] }));
  await app.user.press(await screen.findByText(device.label));
  return app;
}

test('revoking warns about unsent photos first', async () => {
  const { user, backend } = await openDeviceActions(buildDevice());

  await user.press(getRevokeButton());

  expect(screen.getByText(/not uploaded yet will be lost/)).toBeOnTheScreen();
  expect(backend.getRequests(STATUS_ROUTE)).toEqual([]);
});

test('the current device cannot be revoked', async () => {
  await openDeviceActions(buildDevice({ is_current: true }));

  expect(getRevokeButton()).toBeDisabled();
});

test('losing the connection disables the confirmation, with the reason', async () => {
  const { user, backend } = await openDeviceActions(buildDevice());
  backend.setResponder(STATUS_ROUTE, () => 'offline');
  backend.setResponder('GET /devices', () => 'offline');
  backend.setResponder('GET /admin-summary', () => 'offline');
  await user.press(getRevokeButton());

  await user.press(getRevokeButton());

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(getRevokeButton()).toBeDisabled();
});

test('a timeout offers a retry', async () => {
  await renderSection(() => 'timeout');

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});
