import { base64 } from '@scure/base';

import type { FileStorage } from '../../src/services/device/FileStorage';

/** Keeps files in the Cache API, whose quota is far above localStorage's. */
export function createBrowserFiles(cacheName: string): FileStorage {
  const openCache = () => caches.open(cacheName);
  return {
    async readFile(name) {
      const response = await (await openCache()).match(`/${name}`);
      if (!response) {
        throw new Error(`File ${name} does not exist`);
      }
      return base64.encode(await response.bytes());
    },
    writeFile: async (name, base64Content) =>
      (await openCache()).put(
        `/${name}`,
        new Response(new Uint8Array(base64.decode(base64Content))),
      ),
    async deleteFile(name) {
      await (await openCache()).delete(`/${name}`);
    },
    listFiles: async () =>
      (await (await openCache()).keys()).map(request =>
        new URL(request.url).pathname.slice(1),
      ),
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
