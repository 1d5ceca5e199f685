import { randomBytes } from '@noble/ciphers/utils.js';
import { hex } from '@scure/base';

import type { StringStorage } from '../device/DeviceServices';

const SECRET_BYTE_COUNT = 32;

/** Stores and returns a new random hex secret, replacing any under `key`. */
export async function createSecret(
  keychain: StringStorage,
  key: string,
): Promise<string> {
  const secret = hex.encode(randomBytes(SECRET_BYTE_COUNT));
  await keychain.setItem(key, secret);
  return secret;
}

/** Returns a random hex secret, created on first use. A read failure rejects and replaces nothing. */
export async function loadOrCreateSecret(
  keychain: StringStorage,
  key: string,
): Promise<string> {
  return (await keychain.getItem(key)) ?? createSecret(keychain, key);
}
