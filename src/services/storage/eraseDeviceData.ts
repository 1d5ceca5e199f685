import { type Cipher, DATA_KEY_NAME } from './cipher';
import { decryptText, encryptText } from './encryptedStorage';
import { DEVICE_SECRET_KEY } from '../device/deviceIdentity';
import type { DeviceServices, StringStorage } from '../device/DeviceServices';

/** A stored value that decrypts only while the storage and the keychain belong together. */
const KEY_CHECK_KEY = 'key-check';

async function removeItems(
  storage: StringStorage,
  retainedKeys: string[] = [],
) {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(key => !retainedKeys.includes(key))
      .map(key => storage.removeItem(key)),
  );
}

/** Erases every staff member's tokens and PIN record. */
export function eraseCredentials(keychain: StringStorage): Promise<void> {
  return removeItems(keychain, [DEVICE_SECRET_KEY, DATA_KEY_NAME]);
}

/**
 * Erases everything except the device secret. The data key is replaced first and the key check
 * written last, so an interrupted run leaves no readable data and repeats at the next start.
 */
async function eraseDeviceData(
  { keychain, keyValueStorage, files, images }: DeviceServices,
  cipher: Cipher,
): Promise<void> {
  await cipher.replaceKey();
  await eraseCredentials(keychain);
  await removeItems(keyValueStorage);
  await Promise.all(
    (await files.listFiles()).map(name => files.deleteFile(name)),
  );
  await images.deleteAllTemporaryImages();
  await keyValueStorage.setItem(
    KEY_CHECK_KEY,
    encryptText(cipher, '', KEY_CHECK_KEY),
  );
}

/** Concurrent calls share one run, because overlapping runs could disagree on the new key. */
export function createDeviceEraser(
  device: DeviceServices,
  cipher: Cipher,
): () => Promise<void> {
  let pendingRun: Promise<void> | undefined;
  return () => {
    pendingRun ??= eraseDeviceData(device, cipher).finally(() => {
      pendingRun = undefined;
    });
    return pendingRun;
  };
}

/**
 * A restored backup has storage without its keychain, and an iOS reinstall has a keychain without
 * its storage. Both start as a fresh install. A read failure rejects and erases nothing.
 */
export async function eraseOrphanedData(
  device: DeviceServices,
  cipher: Cipher,
): Promise<void> {
  const keyCheck = await device.keyValueStorage.getItem(KEY_CHECK_KEY);
  if (
    keyCheck === null ||
    decryptText(cipher, keyCheck, KEY_CHECK_KEY) === null
  ) {
    await eraseDeviceData(device, cipher);
  }
}
