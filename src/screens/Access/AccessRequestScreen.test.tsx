import { screen } from '@testing-library/react-native';

import { AccessRequestScreen } from './AccessRequestScreen';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { buildAccessRequest } from '../../../dev/testing/fixtures/admin';
import { buildProfile } from '../../../dev/testing/fixtures/session';
import { renderWithApp } from '../../../dev/testing/renderWithApp';

const findSendButton = () =>
  screen.findByRole('button', { name: 'Send request' });

function renderScreen(accessRequest) {
  const backend = new FakeBackend();
  backend.setResponse('GET /access-requests/current', {
    access_request: accessRequest,
  });
  return renderWithApp(<AccessRequestScreen />, {
    backend,
    profile: buildProfile({ role: null, permissions: [], has_pin: false }),
  });
}

test('a request needs a role', async () => {
  const { user, backend } = await renderScreen(null);

  await user.press(await findSendButton());

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(backend.getRequests('POST /access-requests')).toEqual([]);
});

test('a retry after a timeout repeats the same request', async () => {
  const { user, backend } = await renderScreen(null);
  backend.setResponder('POST /access-requests', () => 'timeout');
  await user.press(await screen.findByRole('button', { name: /^Role/ }));
  await user.press(screen.getByRole('radio', { name: /^Nurse/ }));
  await user.type(screen.getByLabelText('Note'), 'Monday');
  await user.press(await findSendButton());

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  const [first, retry] = backend.getRequests('POST /access-requests');
  expect(first.body).toMatchObject({ role: 'nurse', note: 'Monday' });
  expect(retry.body).toEqual(first.body);
});

test('a pending request hides the form', async () => {
  await renderScreen(buildAccessRequest());

  await screen.findByText('Pending');

  expect(screen.queryByRole('button', { name: 'Send request' })).toBeNull();
});

test('a rejected request can be sent again', async () => {
  await renderScreen(buildAccessRequest({ status: 'rejected' }));

  await screen.findByText('Your request was rejected');

  expect(await findSendButton()).toBeEnabled();
});
