import type { FakeBackend } from './FakeBackend';
import { createFakeDocuments } from './fakeDocuments';
import { createMemoryFiles } from './fakeFiles';
import { FakeImageServices } from './FakeImageServices';
import type {
  DeviceServices,
  StringStorage,
} from '../../src/services/device/DeviceServices';

function createMemoryStorage(): StringStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

/** In-memory services. Passing the same object to a second runtime simulates a restart. */
export function createFakeDeviceServices(backend: FakeBackend): DeviceServices {
  return {
    serverUrl: 'https://server.test',
    httpAdapter: backend.httpAdapter,
    keychain: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    documents: createFakeDocuments(),
    files: createMemoryFiles(),
    images: new FakeImageServices(),
    getDeviceDetails: async () => ({
      uniqueId: 'test-device',
      model: 'Test tablet',
    }),
    requestLocalNetworkAccess: async () => {},
    subscribeToReconnect: () => () => {},
    openSocket: backend.openSocket,
    openSettings: jest.fn(),
  };
}
