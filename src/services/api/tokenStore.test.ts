import { createTokenStore } from './tokenStore';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { createFakeDeviceServices } from '../../../dev/testing/fakeDeviceServices';

test('a read in flight does not restore deleted tokens', async () => {
  const { keychain } = createFakeDeviceServices(new FakeBackend());
  await createTokenStore(keychain).saveTokens('staff-1', {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
  });
  const tokenStore = createTokenStore(keychain);

  await Promise.all([
    tokenStore.getTokens('staff-1'),
    tokenStore.deleteTokens('staff-1'),
  ]);

  expect(await tokenStore.getTokens('staff-1')).toBeNull();
});
