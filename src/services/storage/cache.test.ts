import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { createTestRuntime } from '../../../dev/testing/renderWithApp';

async function createCacheWithEntry() {
  const { cache, device } = (await createTestRuntime()).services;
  await cache.writeEntry('chart.1', 'Mira Holt');
  return { cache, storage: device.keyValueStorage };
}

function shiftClock(hourCount: number) {
  jest.setSystemTime(Date.now() + hourCount * millisecondsInHour);
}

test.each([
  [11.9, 'Mira Holt'],
  [12, undefined],
  [-1, undefined],
])('an entry aged %d hours reads as %s', async (hourCount, expectedValue) => {
  const { cache } = await createCacheWithEntry();

  shiftClock(hourCount);

  expect((await cache.readEntry('chart.1', z.string()))?.value).toBe(
    expectedValue,
  );
});

test('an expired entry is removed without being read', async () => {
  const { cache } = await createCacheWithEntry();
  shiftClock(12);

  await cache.removeExpiredEntries();

  expect(await cache.listKeys()).toEqual([]);
});

test('an entry with an altered timestamp does not decrypt', async () => {
  const { cache, storage } = await createCacheWithEntry();
  const storedValue = await storage.getItem('cache.chart.1');
  shiftClock(13);

  await storage.setItem(
    'cache.chart.1',
    String(storedValue).replace(/^\d+/, String(Date.now())),
  );

  expect(await cache.readEntry('chart.1', z.string())).toBeNull();
});

test('an entry of another shape reads as absent', async () => {
  const { cache } = await createCacheWithEntry();

  expect(await cache.readEntry('chart.1', z.number())).toBeNull();
});
