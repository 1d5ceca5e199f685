import { z } from 'zod';

import { schemas } from '../../../services/api';
import type { StringStorage } from '../../../services/device/DeviceServices';

const RECORD_PREFIX = 'consent.record.';
/** Keeps each value below the size limit of the encrypted storage. */
const CHUNK_LENGTH = 500_000;

const pendingConsentSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  title: z.string(),
  signature: schemas.UploadConsentPdfBody.shape.signature,
  chunkCount: z.number(),
});

export type PendingConsent = z.infer<typeof pendingConsentSchema>;

function getChunkKey(id: string, index: number): string {
  return `consent.pdf.${id}.${index}`;
}

async function readValue(storage: StringStorage, key: string): Promise<string> {
  const value = await storage.getItem(key);
  if (value === null) {
    throw new Error(`Storage key ${key} is absent`);
  }
  return value;
}

/** Writes the record last, so a record that exists always has its whole PDF. */
export async function savePendingConsent(
  storage: StringStorage,
  consent: Omit<PendingConsent, 'chunkCount'>,
  base64Pdf: string,
): Promise<void> {
  const chunkCount = Math.ceil(base64Pdf.length / CHUNK_LENGTH);
  for (let index = 0; index < chunkCount; index++) {
    await storage.setItem(
      getChunkKey(consent.id, index),
      base64Pdf.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
    );
  }
  await storage.setItem(
    RECORD_PREFIX + consent.id,
    JSON.stringify({ ...consent, chunkCount }),
  );
}

export async function listPendingConsentIds(
  storage: StringStorage,
): Promise<string[]> {
  return (await storage.getAllKeys())
    .filter(key => key.startsWith(RECORD_PREFIX))
    .map(key => key.slice(RECORD_PREFIX.length));
}

export async function readPendingConsent(
  storage: StringStorage,
  id: string,
): Promise<PendingConsent> {
  const json = await readValue(storage, RECORD_PREFIX + id);
  return pendingConsentSchema.parse(JSON.parse(json));
}

/** Returns the PDF in base64. */
export async function readPendingPdf(
  storage: StringStorage,
  { id, chunkCount }: PendingConsent,
): Promise<string> {
  const chunks = await Promise.all(
    Array.from({ length: chunkCount }, (_value, index) =>
      readValue(storage, getChunkKey(id, index)),
    ),
  );
  return chunks.join('');
}

export async function deletePendingConsent(
  storage: StringStorage,
  id: string,
): Promise<void> {
  await storage.removeItem(RECORD_PREFIX + id);
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(`consent.pdf.${id}.`)) {
      await storage.removeItem(key);
    }
  }
}
