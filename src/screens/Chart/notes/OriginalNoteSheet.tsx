import { useTranslation } from 'react-i18next';

import { NoteQuote } from './NoteQuote';
import { QueryFallback } from '../../../components/QueryFallback';
import { Sheet } from '../../../components/Sheet';
import { useGetChartNoteQuery } from '../../../services/api';
import { joinFacts } from '../chartText';
import { useFormatInstant } from '../useFormatInstant';

interface OriginalNoteSheetProps {
  noteId: string;
  onClose(): void;
}

/** The note that an addendum is linked to, which may be many pages further down the list. */
export function OriginalNoteSheet({ noteId, onClose }: OriginalNoteSheetProps) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const query = useGetChartNoteQuery({ id: noteId });
  const note = query.currentData;
  return (
    <Sheet title={t('chart.notes.originalTitle')} onClose={onClose}>
      {note ? (
        <NoteQuote
          caption={joinFacts(note.author_name, formatInstant(note.created_at))}
          body={note.body}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Sheet>
  );
}
