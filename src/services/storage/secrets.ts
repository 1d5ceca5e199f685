import { randomBytes } from '@noble/ciphers/utils.js';
import { hex } from '@scure/base';

import type { StringStorage } from '../device/DeviceServices';

const SECRET_BYTE_COUNT = 32;

/** Returns a random hex secret, created on first use. A read failure rejects and replaces nothing. */
export async function loadOrCreateSecret(
  keychain: StringStorage,
  key: string,
): Promise<string> {
  const storedSecret = await keychain.getItem(key);
  if (storedSecret !== null) {
    return storedSecret;
  }
  const secret = hex.encode(randomBytes(SECRET_BYTE_COUNT));
  await keychain.setItem(key, secret);
  return secret;
}
