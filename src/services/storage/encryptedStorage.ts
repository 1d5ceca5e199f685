import { base64, utf8 } from '@scure/base';

import type { Cipher } from './cipher';
import type { StringStorage } from '../device/DeviceServices';

/**
 * Encrypts values, but not keys: a key may hold IDs, never a name. Keep a value under 700 kB,
 * which is 1 MB once encoded.
 */
export function createEncryptedStorage(
  storage: StringStorage,
  cipher: Cipher,
): StringStorage {
  return {
    async getItem(key) {
      const storedValue = await storage.getItem(key);
      return storedValue === null
        ? null
        : utf8.encode(cipher.decrypt(base64.decode(storedValue), key));
    },
    setItem: async (key, value) =>
      storage.setItem(
        key,
        base64.encode(cipher.encrypt(utf8.decode(value), key)),
      ),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
