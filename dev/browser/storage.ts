import type { StringStorage } from '../../src/services/device/DeviceServices';

export function createBrowserStorage(
  storage: Storage,
  prefix: string,
): StringStorage {
  return {
    getItem: async key => storage.getItem(prefix + key),
    setItem: async (key, value) => storage.setItem(prefix + key, value),
    removeItem: async key => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(storage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
