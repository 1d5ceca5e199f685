import { screen } from '@testing-library/react-native';

import { RecoveryBoundary } from './RecoveryBoundary';
import { renderWithApp } from '../../dev/testing/renderWithApp';
import { LockGuard } from '../screens/Lock';
import { useAppSelector } from '../store/hooks';

function FailingScreen() {
  if (useAppSelector(state => state.lock.mountedStaffId !== null)) {
    throw new Error('Rendering failed');
  }
  return null;
}

function renderFailingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return renderWithApp(
    <RecoveryBoundary>
      <LockGuard>
        <FailingScreen />
      </LockGuard>
    </RecoveryBoundary>,
  );
}

test('a rendering error shows the recovery view', async () => {
  await renderFailingScreen();

  expect(screen.getByText('Dayward ran into a problem')).toBeOnTheScreen();
});

test('a retry opens the lock screen', async () => {
  const { user } = await renderFailingScreen();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});
