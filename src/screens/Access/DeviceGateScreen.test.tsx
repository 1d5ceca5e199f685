import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { DeviceGateScreen } from './DeviceGateScreen';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { createFakeDeviceServices } from '../../../dev/testing/fakeDeviceServices';
import { AppProviders, loadRuntime } from '../../App';

const REQUEST_ROUTE = 'POST /devices/requests';

const replyWithStatus = status => () => ({
  body: { status, clinic_name: 'Riverside' },
});
const replyUnregistered = () => ({
  status: 404,
  body: { code: 'not_found', message: '' },
});
const findRequestButton = () =>
  screen.findByRole('button', { name: 'Request registration' });

async function renderGate(responder) {
  const backend = new FakeBackend();
  const runtime = await loadRuntime(createFakeDeviceServices(backend));
  const { code } = runtime.services.identity;
  const setStatusResponder = next =>
    backend.setResponder(`GET /devices/${code}`, next);
  setStatusResponder(responder);
  await render(
    <AppProviders runtime={runtime}>
      <DeviceGateScreen />
    </AppProviders>,
  );
  return { backend, code, setStatusResponder, store: runtime.store };
}

test('an unregistered device shows its code', async () => {
  const { code } = await renderGate(replyUnregistered);

  await screen.findByText('Not registered');

  expect(screen.getByText(code)).toBeOnTheScreen();
});

test('requesting registration makes the status pending', async () => {
  const { backend, setStatusResponder } = await renderGate(replyUnregistered);
  const button = await findRequestButton();
  backend.setResponder(REQUEST_ROUTE, replyWithStatus('pending'));
  setStatusResponder(replyWithStatus('pending'));

  await userEvent.press(button);

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('a pending device cannot request again', async () => {
  await renderGate(replyWithStatus('pending'));

  await screen.findByText('Pending');

  expect(
    screen.queryByRole('button', { name: 'Request registration' }),
  ).toBeNull();
});

test.each([
  ['rejected', 'Rejected'],
  ['revoked', 'Revoked'],
])('a %s device can request again', async (status, label) => {
  await renderGate(replyWithStatus(status));

  await screen.findByText(label);

  expect(await findRequestButton()).toBeEnabled();
});

test('an approved device leaves the gate', async () => {
  const { store } = await renderGate(replyWithStatus('approved'));

  await waitFor(() =>
    expect(store.getState().session.approvedClinicName).toBe('Riverside'),
  );
});

test.each(['offline', 'timeout'])('%s offers a retry', async failure => {
  await renderGate(() => failure);

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('a server with several clinics asks for the clinic code', async () => {
  const { backend } = await renderGate(replyUnregistered);
  backend.setError(REQUEST_ROUTE, 422, 'clinic_code_required');

  await userEvent.press(await findRequestButton());

  expect(await screen.findByLabelText('Clinic code')).toBeOnTheScreen();
});

test('an unknown clinic code is an error on its field', async () => {
  const { backend } = await renderGate(replyUnregistered);
  backend.setError(REQUEST_ROUTE, 422, 'clinic_code_required');
  await userEvent.press(await findRequestButton());
  await userEvent.type(await screen.findByLabelText('Clinic code'), 'WRONG');
  backend.setError(REQUEST_ROUTE, 422, 'clinic_code_unknown');

  await userEvent.press(await findRequestButton());

  expect(await screen.findByText(/No clinic has this code/)).toBeOnTheScreen();
});

test('a rate-limited request says to wait', async () => {
  const { backend } = await renderGate(replyUnregistered);
  backend.setError(REQUEST_ROUTE, 429, 'rate_limited');

  await userEvent.press(await findRequestButton());

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
});
