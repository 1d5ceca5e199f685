import { millisecondsInWeek } from 'date-fns/constants';

import {
  buildDraftKey,
  listDraftKeys,
  readDraft,
  removeExpiredDrafts,
  writeDraft,
} from './noteDrafts';
import { createTestRuntime } from '../../../../dev/testing/renderWithApp';

const KEY = buildDraftKey('author-id', 'customer-id');

async function storeDraft() {
  const { services } = await createTestRuntime();
  await writeDraft(services.encryptedStorage, KEY, { body: 'Left cheek.' });
  return services.encryptedStorage;
}

test('a draft is readable until its seventh day ends', async () => {
  const storage = await storeDraft();

  jest.setSystemTime(Date.now() + millisecondsInWeek - 1);

  expect(await readDraft(storage, KEY)).toMatchObject({ body: 'Left cheek.' });
});

test('a draft is removed after seven days', async () => {
  const storage = await storeDraft();
  jest.setSystemTime(Date.now() + millisecondsInWeek);

  await removeExpiredDrafts(storage);

  expect(await listDraftKeys(storage)).toEqual([]);
});
