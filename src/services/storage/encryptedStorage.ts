import { base64, utf8 } from '@scure/base';

import type { Cipher } from './cipher';
import type { StringStorage } from '../device/DeviceServices';

export function encryptText(
  cipher: Cipher,
  text: string,
  context: string,
): string {
  return base64.encode(cipher.encrypt(utf8.decode(text), context));
}

/** Returns null if `ciphertext` is corrupt, or was encrypted with another key or `context`. */
export function decryptText(
  cipher: Cipher,
  ciphertext: string,
  context: string,
): string | null {
  try {
    return utf8.encode(cipher.decrypt(base64.decode(ciphertext), context));
  } catch {
    return null;
  }
}

/**
 * Encrypts values, but not keys: a key may hold IDs, never a name. Keep a value under 700 kB,
 * which is 1 MB once encoded. A value that does not decrypt reads as absent.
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
        : decryptText(cipher, storedValue, key);
    },
    setItem: async (key, value) =>
      storage.setItem(key, encryptText(cipher, value, key)),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
