import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ZodType } from 'zod';

import type { Cipher } from './cipher';
import { decryptText, encryptText } from './encryptedStorage';
import { parseJson } from '../../utils/parseJson';
import type { StringStorage } from '../device/DeviceServices';

const KEY_PREFIX = 'cache.';
const OFFLINE_LIFETIME_MS = 12 * millisecondsInHour;
const CLOCK_ADJUSTMENT_TOLERANCE_MS = 5 * millisecondsInMinute;

interface CacheEntry<Value> {
  value: Value;
  /** Epoch milliseconds on the device's clock. */
  savedAt: number;
}

/** Encrypted JSON values that expire after 12 hours. Keys are plaintext, so they hold IDs only. */
export interface Cache {
  /** Resolves to null if the entry is absent, has expired or does not match `schema`. */
  readEntry<Value>(
    key: string,
    schema: ZodType<Value>,
  ): Promise<CacheEntry<Value> | null>;
  writeEntry(key: string, value: unknown): Promise<void>;
  removeEntry(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
  removeExpiredEntries(): Promise<void>;
  /** Removes every entry and ignores writes until `enableWrites`, so a late response stores nothing. */
  eraseEntries(): Promise<void>;
  enableWrites(): void;
}

/** A `deviceTime` in the future counts as expired, because it means that the clock was set back. */
export function isPastOfflineLifetime(deviceTime: number): boolean {
  const ageMs = Date.now() - deviceTime;
  return !(
    ageMs >= -CLOCK_ADJUSTMENT_TOLERANCE_MS && ageMs < OFFLINE_LIFETIME_MS
  );
}

/** Stores `<savedAt>:<ciphertext>`. `savedAt` is authenticated, and readable without decryption. */
export function createCache(storage: StringStorage, cipher: Cipher): Cache {
  let isWritable = true;

  const removeEntry = (key: string) => storage.removeItem(KEY_PREFIX + key);

  async function listKeys() {
    return (await storage.getAllKeys())
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length));
  }

  async function readUnlessExpired(key: string) {
    const storedValue = await storage.getItem(KEY_PREFIX + key);
    if (storedValue === null) {
      return null;
    }
    const [savedAt, ciphertext = ''] = storedValue.split(':');
    if (isPastOfflineLifetime(Number(savedAt))) {
      await removeEntry(key);
      return null;
    }
    return { savedAt: Number(savedAt), ciphertext };
  }

  return {
    async readEntry(key, schema) {
      const entry = await readUnlessExpired(key);
      if (!entry) {
        return null;
      }
      const { savedAt, ciphertext } = entry;
      const json = decryptText(cipher, ciphertext, `${savedAt}:${key}`);
      const value = parseJson(json, schema);
      if (value === null) {
        await removeEntry(key);
        return null;
      }
      return { value, savedAt };
    },
    async writeEntry(key, value) {
      if (!isWritable) {
        return;
      }
      const savedAt = Date.now();
      const json = JSON.stringify(value);
      await storage.setItem(
        KEY_PREFIX + key,
        `${savedAt}:${encryptText(cipher, json, `${savedAt}:${key}`)}`,
      );
    },
    removeEntry,
    listKeys,
    async removeExpiredEntries() {
      await Promise.all((await listKeys()).map(readUnlessExpired));
    },
    async eraseEntries() {
      isWritable = false;
      await Promise.all((await listKeys()).map(removeEntry));
    },
    enableWrites() {
      isWritable = true;
    },
  };
}
