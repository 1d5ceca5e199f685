import { PermissionsAndroid, Platform } from 'react-native';

import { requestLocalNetworkAccess } from './localNetwork';

function simulateAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
}

afterEach(() => jest.restoreAllMocks());

test('Android 17 is asked for the permission', async () => {
  const requestSpy = simulateAndroid(37);

  await requestLocalNetworkAccess();

  expect(requestSpy).toHaveBeenCalledWith(
    'android.permission.ACCESS_LOCAL_NETWORK',
  );
});

test('Android 16 is not asked', async () => {
  const requestSpy = simulateAndroid(36);

  await requestLocalNetworkAccess();

  expect(requestSpy).not.toHaveBeenCalled();
});
