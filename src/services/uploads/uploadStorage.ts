import { base64 } from '@scure/base';

import type { NewPhoto, PhotoVariant } from '../api';
import type { AppServices } from '../AppServices';
import {
  type StoredUploads,
  type UploadManifest,
  uploadManifestSchema,
} from './uploadManifest';

const KEY_PREFIX = 'upload.';
/**
 * 192 KiB of bytes, so that each file operation lets the UI thread run between chunks. The length is
 * a multiple of 4, so each chunk is valid base64 by itself.
 */
const CHUNK_BASE64_LENGTH = 256 * 1024;

function buildKey(id: string): string {
  return KEY_PREFIX + id;
}

/** The cipher authenticates this name, so a reordered, missing or substituted chunk is detected. */
function listChunkNames(
  id: string,
  variant: PhotoVariant,
  chunkCount: number,
): string[] {
  return Array.from(
    { length: chunkCount },
    (_, index) => `${buildKey(id)}.${variant}.${index + 1}-of-${chunkCount}`,
  );
}

async function writeChunks(
  { cipher, device }: AppServices,
  id: string,
  variant: PhotoVariant,
  base64Jpeg: string,
): Promise<number> {
  const chunkCount = Math.ceil(base64Jpeg.length / CHUNK_BASE64_LENGTH);
  for (const [index, name] of listChunkNames(
    id,
    variant,
    chunkCount,
  ).entries()) {
    const start = index * CHUNK_BASE64_LENGTH;
    const chunk = base64.decode(
      base64Jpeg.slice(start, start + CHUNK_BASE64_LENGTH),
    );
    await device.files.writeFile(
      name,
      base64.encode(cipher.encrypt(chunk, name)),
    );
  }
  return chunkCount;
}

/** Returns base64 of a queued JPEG. */
export async function readUploadJpeg(
  { cipher, device }: AppServices,
  { details, chunkCounts }: UploadManifest,
  variant: PhotoVariant,
): Promise<string> {
  const chunks: string[] = [];
  for (const name of listChunkNames(
    details.id,
    variant,
    chunkCounts[variant],
  )) {
    const ciphertext = base64.decode(await device.files.readFile(name));
    chunks.push(base64.encode(cipher.decrypt(ciphertext, name)));
  }
  return chunks.join('');
}

/** Writes the manifest last, so a manifest always has all of its chunks. */
export async function saveUpload(
  services: AppServices,
  details: NewPhoto,
  customerName: string,
  base64Jpegs: Record<PhotoVariant, string>,
): Promise<UploadManifest> {
  try {
    const chunkCounts = {
      image: await writeChunks(
        services,
        details.id,
        'image',
        base64Jpegs.image,
      ),
      thumbnail: await writeChunks(
        services,
        details.id,
        'thumbnail',
        base64Jpegs.thumbnail,
      ),
    };
    const manifest = uploadManifestSchema.parse({
      details,
      customerName,
      chunkCounts,
    });
    await services.encryptedStorage.setItem(
      buildKey(details.id),
      JSON.stringify(manifest),
    );
    return manifest;
  } catch (error) {
    await deleteUpload(services, details.id);
    throw error;
  }
}

export async function deleteUpload(
  { device, encryptedStorage }: AppServices,
  id: string,
): Promise<void> {
  await encryptedStorage.removeItem(buildKey(id));
  const names = await device.files.listFiles();
  await Promise.all(
    names
      .filter(name => name.startsWith(buildKey(id)))
      .map(name => device.files.deleteFile(name)),
  );
}

/** An unreadable manifest stays on the device with its chunks, because the failure may be transient. */
export async function loadStoredUploads({
  encryptedStorage,
}: AppServices): Promise<StoredUploads> {
  const uploads: StoredUploads = { manifests: [], unreadableIds: [] };
  const keys = await encryptedStorage.getAllKeys();
  for (const key of keys.filter(name => name.startsWith(KEY_PREFIX))) {
    try {
      const json = String(await encryptedStorage.getItem(key));
      uploads.manifests.push(uploadManifestSchema.parse(JSON.parse(json)));
    } catch {
      uploads.unreadableIds.push(key.slice(KEY_PREFIX.length));
    }
  }
  return uploads;
}

/** Deletes the chunks of an interrupted save or deletion. No save may be in progress. */
export async function deleteOrphanChunks({
  device,
  encryptedStorage,
}: AppServices): Promise<void> {
  const names = await device.files.listFiles();
  const keys = await encryptedStorage.getAllKeys();
  await Promise.all(
    names
      .filter(
        name =>
          name.startsWith(KEY_PREFIX) &&
          !keys.some(key => name.startsWith(`${key}.`)),
      )
      .map(name => device.files.deleteFile(name)),
  );
}
