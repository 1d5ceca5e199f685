import { resetGenericPassword } from 'react-native-keychain';

import { keychain } from './keychain';
import { eraseCredentials } from '../../storage/eraseDeviceData';

jest.mock('react-native-keychain', () => ({
  getAllGenericPasswordServices: async () => ['deviceUID', 'tokens.staff-1'],
  resetGenericPassword: jest.fn(),
}));

test('erasing credentials keeps the unique ID of the device', async () => {
  await eraseCredentials(keychain);

  expect(jest.mocked(resetGenericPassword).mock.calls).toEqual([
    [{ service: 'tokens.staff-1' }],
  ]);
});
