import { useEffect, useState } from 'react';

import { type NoteDraft, readDraft } from './noteDrafts';
import { useAppServices } from '../../../services/AppServices';

/** Reads a draft once. The result is undefined while loading, and null without a readable draft. */
export function useStoredDraft(draftKey: string): NoteDraft | null | undefined {
  const { encryptedStorage } = useAppServices();
  const [draft, setDraft] = useState<NoteDraft | null>();
  useEffect(() => {
    readDraft(encryptedStorage, draftKey).then(setDraft, () => setDraft(null));
  }, [encryptedStorage, draftKey]);
  return draft;
}
