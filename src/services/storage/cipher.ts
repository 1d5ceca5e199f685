import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { hex, utf8 } from '@scure/base';

import { createSecret, loadOrCreateSecret } from './secrets';
import type { StringStorage } from '../device/DeviceServices';

export const DATA_KEY_NAME = 'data-key';

/** `context` is authenticated, so ciphertext that is moved to another context does not decrypt. */
export interface Cipher {
  encrypt(plaintext: Uint8Array, context: string): Uint8Array;
  /** Throws if the key, the context or the ciphertext differs. */
  decrypt(ciphertext: Uint8Array, context: string): Uint8Array;
  /** Makes all existing ciphertext unreadable. */
  replaceKey(): Promise<void>;
}

export async function loadCipher(keychain: StringStorage): Promise<Cipher> {
  let key = hex.decode(await loadOrCreateSecret(keychain, DATA_KEY_NAME));
  const createAead = (context: string) =>
    managedNonce(xchacha20poly1305)(key, utf8.decode(context));
  return {
    encrypt: (plaintext, context) => createAead(context).encrypt(plaintext),
    decrypt: (ciphertext, context) => createAead(context).decrypt(ciphertext),
    async replaceKey() {
      key = hex.decode(await createSecret(keychain, DATA_KEY_NAME));
    },
  };
}
