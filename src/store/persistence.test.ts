import { millisecondsInHour } from 'date-fns/constants';
import { AppState } from 'react-native';

import { startClock } from './clockSlice';
import { serverUnreachable } from './connectionSlice';
import { recordChartOpened } from './recentCustomersSlice';
import {
  returnToDeviceGate,
  selectHasSessions,
  startSession,
} from './sessionSlice';
import { FakeBackend } from '../../dev/testing/FakeBackend';
import { createFakeDeviceServices } from '../../dev/testing/fakeDeviceServices';
import {
  buildProfile,
  buildSignInResult,
} from '../../dev/testing/fixtures/session';
import { createTestRuntime } from '../../dev/testing/renderWithApp';
import { loadRuntime, type Runtime } from '../App';
import { sendRequest } from '../services/api/sendRequest';
import { signOut } from '../services/api/signOut';
import type { DeviceServices } from '../services/device/DeviceServices';

const THROTTLE_SETTLE_MS = 10_000;
const customer = {
  id: 'customer-1',
  chart_no: '1',
  name: 'Mira Holt',
  birth_date: null,
  phone: null,
};

/** A device with a session, a cached customer, a draft and a queued file. */
async function createUsedRuntime() {
  const runtime = await createTestRuntime();
  const { device, encryptedStorage } = runtime.services;
  await runtime.store.dispatch(sendRequest({ url: '/auth/profile' }));
  runtime.store.dispatch(recordChartOpened(customer));
  await encryptedStorage.setItem('draft.1', 'Unsaved note');
  await device.files.writeFile('photo-1', 'AAAA');
  await jest.advanceTimersByTimeAsync(THROTTLE_SETTLE_MS);
  return { ...runtime, device };
}

function getCachedCustomers({ store }: Runtime) {
  return store.getState().recentCustomers.customers;
}

async function expectFreshInstall({
  keychain,
  keyValueStorage,
  files,
}: DeviceServices) {
  expect((await keychain.getAllKeys()).sort()).toEqual([
    'data-key',
    'device-secret',
  ]);
  expect(await keyValueStorage.getAllKeys()).toEqual(['key-check']);
  expect(await files.listFiles()).toEqual([]);
}

afterEach(() => jest.clearAllTimers());

describe('the cache', () => {
  test('survives a restart', async () => {
    const { device } = await createUsedRuntime();

    expect(getCachedCustomers(await loadRuntime(device))).toEqual([customer]);
  });

  test('is written once for a burst of changes', async () => {
    const { store, device } = await createUsedRuntime();
    const setItem = jest.spyOn(device.keyValueStorage, 'setItem');

    for (let index = 0; index < 20; index += 1) {
      store.dispatch(recordChartOpened({ ...customer, id: String(index) }));
      await jest.advanceTimersByTimeAsync(10);
    }
    await jest.advanceTimersByTimeAsync(2_000);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('expires 12 hours after the last contact, though a restart rewrites it', async () => {
    const { device } = await createUsedRuntime();
    jest.setSystemTime(Date.now() + 7 * millisecondsInHour);
    await loadRuntime(device);
    await jest.advanceTimersByTimeAsync(THROTTLE_SETTLE_MS);

    jest.setSystemTime(Date.now() + 5 * millisecondsInHour);

    expect(getCachedCustomers(await loadRuntime(device))).toEqual([]);
  });

  test('expires in memory on return to the foreground', async () => {
    const runtime = await createUsedRuntime();
    jest.setSystemTime(Date.now() + 12 * millisecondsInHour);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

    expect(getCachedCustomers(runtime)).toEqual([]);
  });

  test('expires while the app stays offline in the foreground', async () => {
    const runtime = await createUsedRuntime();
    runtime.store.dispatch(serverUnreachable());
    runtime.store.dispatch(startClock());
    jest.setSystemTime(Date.now() + 12 * millisecondsInHour);

    await jest.advanceTimersByTimeAsync(1_000);

    expect(getCachedCustomers(runtime)).toEqual([]);
  });

  test('stays while someone else is signed in', async () => {
    const runtime = await createUsedRuntime();
    await runtime.store.dispatch(
      startSession(buildSignInResult(buildProfile({ staff_id: 'colleague' }))),
    );

    await runtime.store.dispatch(signOut(runtime.profile.staff_id));

    expect(getCachedCustomers(runtime)).toEqual([customer]);
  });

  test('takes no write after the last sign-out', async () => {
    const { store, services, profile } = await createUsedRuntime();
    await store.dispatch(signOut(profile.staff_id));

    await services.cache.writeEntry('chart.1', customer);

    expect(await services.cache.listKeys()).toEqual([]);
  });

  test('is erased at the last sign-out', async () => {
    const runtime = await createUsedRuntime();

    await runtime.store.dispatch(signOut(runtime.profile.staff_id));
    await jest.advanceTimersByTimeAsync(THROTTLE_SETTLE_MS);

    expect(getCachedCustomers(runtime)).toEqual([]);
    expect(await runtime.services.cache.listKeys()).toEqual([]);
  });
});

describe('drafts and queued files', () => {
  test('survive a membership revocation', async () => {
    const { store, backend, services, device } = await createUsedRuntime();
    backend.setError('GET /rooms', 403, 'revoked', {
      revoked_scope: 'membership',
    });

    await store.dispatch(sendRequest({ url: '/rooms' }));

    expect(await services.encryptedStorage.getItem('draft.1')).toBe(
      'Unsaved note',
    );
    expect(await device.files.listFiles()).toEqual(['photo-1']);
  });

  test('survive a lost approval that is not a revocation', async () => {
    const { store, services } = await createUsedRuntime();

    await store.dispatch(returnToDeviceGate());

    expect(await services.encryptedStorage.getItem('draft.1')).toBe(
      'Unsaved note',
    );
  });
});

describe('a device revocation', () => {
  async function revokeDevice({
    store,
    backend,
  }: Runtime & { backend: FakeBackend }) {
    backend.setError('GET /rooms', 403, 'revoked', { revoked_scope: 'device' });
    await Promise.all(
      [1, 2].map(() => store.dispatch(sendRequest({ url: '/rooms' }))),
    );
    await jest.advanceTimersByTimeAsync(THROTTLE_SETTLE_MS);
  }

  test('erases storage, files and tokens', async () => {
    const runtime = await createUsedRuntime();

    await revokeDevice(runtime);

    await expectFreshInstall(runtime.device);
    expect(getCachedCustomers(runtime)).toEqual([]);
  });

  test('replaces the data key', async () => {
    const runtime = await createUsedRuntime();
    const { keychain } = runtime.device;
    const previousKey = await keychain.getItem('data-key');

    await revokeDevice(runtime);

    expect(await keychain.getItem('data-key')).not.toBe(previousKey);
  });

  test('keeps the device secret', async () => {
    const runtime = await createUsedRuntime();

    await revokeDevice(runtime);

    expect(await runtime.device.keychain.getItem('device-secret')).toBe(
      runtime.services.identity.secret,
    );
  });
});

describe('start-up', () => {
  test.each([
    ['a restored backup', 'keychain'],
    ['an iOS reinstall', 'keyValueStorage'],
  ] as const)('treats %s as a fresh install', async (_case, lostStorage) => {
    const { device } = await createUsedRuntime();
    const emptyDevice = createFakeDeviceServices(new FakeBackend());
    const restoredDevice = {
      ...device,
      [lostStorage]: emptyDevice[lostStorage],
    };

    await loadRuntime(restoredDevice);

    await expectFreshInstall(restoredDevice);
  });

  test.each(['keychain', 'keyValueStorage'] as const)(
    'erases nothing after a %s read error',
    async failingStorage => {
      const { device } = await createUsedRuntime();
      jest
        .spyOn(device[failingStorage], 'getItem')
        .mockRejectedValueOnce(new Error('read failed'));
      await expect(loadRuntime(device)).rejects.toThrow('read failed');

      const { services } = await loadRuntime(device);

      expect(await services.encryptedStorage.getItem('draft.1')).toBe(
        'Unsaved note',
      );
    },
  );
});

describe('an unreadable session', () => {
  test('that does not decrypt starts signed out, without tokens', async () => {
    const { device, profile } = await createUsedRuntime();
    await device.keyValueStorage.setItem('session', 'corrupt');

    const { store, services } = await loadRuntime(device);

    expect(selectHasSessions(store.getState())).toBe(false);
    expect(await services.tokenStore.getTokens(profile.staff_id)).toBeNull();
  });

  test('of another shape starts signed out', async () => {
    const { device, services } = await createUsedRuntime();
    await services.encryptedStorage.setItem('session', '{"profiles":[]}');

    const { store } = await loadRuntime(device);

    expect(selectHasSessions(store.getState())).toBe(false);
  });

  test('keeps drafts', async () => {
    const { device } = await createUsedRuntime();
    await device.keyValueStorage.setItem('session', 'corrupt');

    const { services } = await loadRuntime(device);

    expect(await services.encryptedStorage.getItem('draft.1')).toBe(
      'Unsaved note',
    );
  });
});
