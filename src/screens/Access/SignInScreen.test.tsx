import { screen } from '@testing-library/react-native';

import { SignInScreen } from './SignInScreen';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { renderWithApp } from '../../../dev/testing/renderWithApp';

async function submitSignIn(backend) {
  const { user } = await renderWithApp(<SignInScreen />, { backend });
  await user.type(screen.getByLabelText('Staff ID'), 'leo');
  await user.type(screen.getByLabelText('Password'), 'secret');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('a wrong password is an inline error', async () => {
  const backend = new FakeBackend();
  backend.setError('POST /auth/login', 401, 'invalid_credentials');

  await submitSignIn(backend);

  expect(
    await screen.findByText('The staff ID or password is wrong.'),
  ).toBeOnTheScreen();
});

test('a groupware outage has its own message', async () => {
  const backend = new FakeBackend();
  backend.setError('POST /auth/login', 502, 'groupware_unavailable');

  await submitSignIn(backend);

  expect(
    await screen.findByText(/The groupware isn’t answering/),
  ).toBeOnTheScreen();
});

test('a timeout offers a retry', async () => {
  const backend = new FakeBackend();
  backend.setResponder('POST /auth/login', () => 'timeout');

  await submitSignIn(backend);

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});
