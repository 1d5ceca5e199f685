import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { AppState, BackHandler } from 'react-native';

import { LockGuard } from './LockGuard';
import { buildProfile } from '../../../dev/testing/fixtures/session';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { TextField } from '../../components/TextField';
import type { Profile } from '../../services/api';
import { appLocked, lockRestrictionChanged } from '../../store/lockSlice';

function renderGuardedField(profile?: Profile) {
  return renderWithApp(
    <LockGuard>
      <TextField label="Note" />
    </LockGuard>,
    { profile },
  );
}

async function renderLockScreen(profile?: Profile) {
  const runtime = await renderGuardedField(profile);
  await act(() => runtime.store.dispatch(appLocked('manual')));
  return runtime;
}

function advanceMinutes(minuteCount: number) {
  return act(() =>
    jest.advanceTimersByTime(minuteCount * millisecondsInMinute),
  );
}

async function enterPin() {
  for (const digit of '246810') {
    await fireEvent.press(screen.getByRole('button', { name: digit }));
  }
}

test('five idle minutes hide the app from the accessibility tree', async () => {
  await renderGuardedField();

  await advanceMinutes(5);

  expect(
    screen.getByText('Locked after 5 minutes without activity'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('typing restarts the idle timer', async () => {
  await renderGuardedField();
  await advanceMinutes(4);

  await fireEvent.changeText(screen.getByLabelText('Note'), 'a');
  await advanceMinutes(4);

  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

test('time in the background counts as idle', async () => {
  await renderGuardedField();
  jest.setSystemTime(Date.now() + 5 * millisecondsInMinute);

  await act(() =>
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'),
  );

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('setting the clock back does not delay the lock', async () => {
  await renderGuardedField();
  await advanceMinutes(4);

  jest.setSystemTime(Date.now() - 4 * millisecondsInMinute);
  await advanceMinutes(1);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('the lock consumes the back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLockScreen();
  const listener = addEventListener.mock.lastCall?.[1];

  expect(await act(() => listener?.())).toBe(true);
});

test('a member without a PIN unlocks with the password', async () => {
  const { backend, user } = await renderLockScreen(
    buildProfile({ has_pin: false }),
  );
  backend.setResponder('POST /auth/password/verify', () => ({ status: 204 }));

  await user.type(screen.getByLabelText('Password'), 'secret');
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
});

test('an abandoned PIN replacement returns to the PIN prompt', async () => {
  const { backend, user } = await renderLockScreen();
  backend.setResponder('POST /auth/password/verify', () => ({ status: 204 }));
  await user.press(screen.getByRole('button', { name: 'Forgot PIN?' }));
  await user.type(screen.getByLabelText('Password'), 'secret');
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText('Choose a PIN');

  await advanceMinutes(2);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

describe('a restricted lock', () => {
  async function renderRestrictedLock() {
    const runtime = await renderLockScreen();
    await act(() => runtime.store.dispatch(lockRestrictionChanged(true)));
    return runtime;
  }

  test('offers no other user', async () => {
    await renderRestrictedLock();

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByText('Sign in as someone else')).toBeNull();
  });

  test('asks for the password after the last wrong PIN', async () => {
    const { backend } = await renderRestrictedLock();
    backend.setResponse('POST /auth/pin/verify', {
      is_correct: false,
      remaining_attempt_count: 0,
    });

    await enterPin();

    expect(await screen.findByText(/Too many wrong PINs/)).toBeOnTheScreen();
  });
});
