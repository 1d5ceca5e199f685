import { sha256 } from '@noble/hashes/sha2.js';
import { base32crockford, utf8 } from '@scure/base';

/**
 * Derives the visible code, such as `K7QM-2XWD`. The secret keeps codes distinct when a restored
 * backup repeats `uniqueId`. Crockford's alphabet omits the letters that are easy to misread.
 */
export function deriveDeviceCode(uniqueId: string, secret: string): string {
  const characters = base32crockford.encode(
    sha256(utf8.decode(`${uniqueId}:${secret}`)).subarray(0, 5),
  );
  return `${characters.slice(0, 4)}-${characters.slice(4)}`;
}
