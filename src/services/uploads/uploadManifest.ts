import { z } from 'zod';

import { UploadPhotoBody } from '../api/generated/schemas';

export const uploadManifestSchema = z.object({
  details: UploadPhotoBody.shape.details,
  customerName: z.string(),
  chunkCounts: z.object({ image: z.number(), thumbnail: z.number() }),
});

/** What the device stores about a queued photo, besides its encrypted chunks. */
export type UploadManifest = z.infer<typeof uploadManifestSchema>;

export interface StoredUploads {
  manifests: UploadManifest[];
  /** The photos whose manifest could not be read, decrypted or parsed. */
  unreadableIds: string[];
}
