import { millisecondsInWeek } from 'date-fns/constants';

import type { StringStorage } from '../../../services/device/DeviceServices';
import { createTaskQueue } from '../createTaskQueue';

const KEY_PREFIX = 'draft.note.';

export interface NoteDraft {
  body: string;
  /** The ID that a new note or addendum is saved with, so that a repeated save adds no duplicate. */
  newNoteId?: string;
  /** For an edit, the note's `updated_at` when the edit began. */
  baseUpdatedAt?: string;
}

interface StoredDraft extends NoteDraft {
  /** Epoch milliseconds on the device's clock. */
  savedAt: number;
}

// Every keystroke writes, so storage calls must not overtake each other.
const enqueueTask = createTaskQueue();

/** `noteId` is the note being edited or given an addendum. It is absent for a new note. */
export function buildDraftKey(
  authorId: string,
  customerId: string,
  noteId = 'new',
): string {
  return `${KEY_PREFIX}${authorId}.${customerId}.${noteId}`;
}

/** Resolves to null if there is no draft, or it has expired. */
export function readDraft(
  storage: StringStorage,
  key: string,
): Promise<NoteDraft | null> {
  return enqueueTask(async () => {
    const draft: StoredDraft | null = JSON.parse(
      (await storage.getItem(key)) ?? 'null',
    );
    if (draft && Date.now() - draft.savedAt >= millisecondsInWeek) {
      await storage.removeItem(key);
      return null;
    }
    return draft;
  });
}

export function writeDraft(
  storage: StringStorage,
  key: string,
  draft: NoteDraft,
): Promise<void> {
  const storedDraft: StoredDraft = { ...draft, savedAt: Date.now() };
  return enqueueTask(() => storage.setItem(key, JSON.stringify(storedDraft)));
}

export function removeDraft(
  storage: StringStorage,
  key: string,
): Promise<void> {
  return enqueueTask(() => storage.removeItem(key));
}

export async function listDraftKeys(storage: StringStorage): Promise<string[]> {
  const keys = await enqueueTask(() => storage.getAllKeys());
  return keys.filter(key => key.startsWith(KEY_PREFIX));
}

export async function removeExpiredDrafts(
  storage: StringStorage,
): Promise<void> {
  const keys = await listDraftKeys(storage);
  await Promise.allSettled(keys.map(key => readDraft(storage, key)));
}
