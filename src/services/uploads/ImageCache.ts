import type { PhotoVariant } from '../api/generated/endpoints';

/** About 300 thumbnails and a dozen full-size photos. */
const DEFAULT_MAX_CHARACTER_COUNT = 24 * 1024 * 1024;

/**
 * Keeps recently shown photos in memory as `data:` URIs, evicting the least recently used. Android's
 * Image would write a network image to disk, whatever its Cache-Control header says.
 */
export class ImageCache {
  private readonly urisByKey = new Map<string, string>();
  private characterCount = 0;

  constructor(
    private readonly maxCharacterCount = DEFAULT_MAX_CHARACTER_COUNT,
  ) {}

  getImage(photoId: string, variant: PhotoVariant): string | undefined {
    const key = `${photoId}/${variant}`;
    const uri = this.urisByKey.get(key);
    if (uri !== undefined) {
      // A Map iterates in insertion order, so this makes the entry the last to be evicted.
      this.urisByKey.delete(key);
      this.urisByKey.set(key, uri);
    }
    return uri;
  }

  /** Returns the image's `data:` URI. */
  setImage(photoId: string, variant: PhotoVariant, base64Jpeg: string): string {
    const key = `${photoId}/${variant}`;
    const uri = `data:image/jpeg;base64,${base64Jpeg}`;
    this.deleteEntry(key);
    this.urisByKey.set(key, uri);
    this.characterCount += uri.length;
    for (const oldestKey of this.urisByKey.keys()) {
      if (this.characterCount <= this.maxCharacterCount) {
        break;
      }
      this.deleteEntry(oldestKey);
    }
    return uri;
  }

  clear(): void {
    this.urisByKey.clear();
    this.characterCount = 0;
  }

  private deleteEntry(key: string): void {
    this.characterCount -= this.urisByKey.get(key)?.length ?? 0;
    this.urisByKey.delete(key);
  }
}
