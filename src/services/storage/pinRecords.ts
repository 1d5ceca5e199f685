import { equalBytes, randomBytes } from '@noble/ciphers/utils.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { z } from 'zod';

import { parseJson } from '../../utils/parseJson';
import type { StringStorage } from '../device/DeviceServices';

/**
 * Hermes has no JIT, and an unlock waits for this. No affordable cost protects a million
 * possible PINs from a search, so the verifier relies on the keychain and the attempt limit.
 */
const KDF_ITERATION_COUNT = 2_000;
const SALT_BYTE_COUNT = 16;

const verifierSchema = z.object({ salt: z.hex(), hash: z.hex() });
const recordSchema = z.object({
  /** Null until the server has accepted the PIN on this device. */
  verifier: verifierSchema.nullable(),
  failureCount: z.number(),
});

export type PinVerifier = z.infer<typeof verifierSchema>;
export type PinRecord = z.infer<typeof recordSchema>;

const buildKey = (staffId: string) => `pin.${staffId}`;

function hashPin(pin: string, salt: Uint8Array): Uint8Array {
  return pbkdf2(sha256, pin, salt, { c: KDF_ITERATION_COUNT });
}

export function createVerifier(pin: string): PinVerifier {
  const salt = randomBytes(SALT_BYTE_COUNT);
  return { salt: hex.encode(salt), hash: hex.encode(hashPin(pin, salt)) };
}

export function matchesVerifier(
  pin: string,
  { salt, hash }: PinVerifier,
): boolean {
  return equalBytes(hashPin(pin, hex.decode(salt)), hex.decode(hash));
}

export async function loadPinRecord(
  keychain: StringStorage,
  staffId: string,
): Promise<PinRecord> {
  const json = await keychain.getItem(buildKey(staffId));
  return parseJson(json, recordSchema) ?? { verifier: null, failureCount: 0 };
}

export function savePinRecord(
  keychain: StringStorage,
  staffId: string,
  record: PinRecord,
): Promise<void> {
  return keychain.setItem(buildKey(staffId), JSON.stringify(record));
}

export function deletePinRecord(
  keychain: StringStorage,
  staffId: string,
): Promise<void> {
  return keychain.removeItem(buildKey(staffId));
}
