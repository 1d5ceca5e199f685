import type { Page } from '@playwright/test';

/** Returns everything that the preview has stored, by key. Files have the prefix `files/`. */
export function readStoredData(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const storedData: Record<string, string> = {
      ...localStorage,
      ...sessionStorage,
    };
    for (const cacheName of await caches.keys()) {
      const cache = await caches.open(cacheName);
      for (const request of await cache.keys()) {
        const bytes = await (await cache.match(request))?.arrayBuffer();
        storedData[`files${new URL(request.url).pathname}`] = new TextDecoder(
          'latin1',
        ).decode(bytes);
      }
    }
    return storedData;
  });
}

export async function listStoredKeys(page: Page): Promise<string[]> {
  return Object.keys(await readStoredData(page)).sort();
}

/** Makes the server unreachable while the page itself can still load. Returns the function that reverts it. */
export async function blockServer(page: Page): Promise<() => Promise<void>> {
  await page.route('**/api/**', route => route.abort());
  return () => page.unroute('**/api/**');
}
