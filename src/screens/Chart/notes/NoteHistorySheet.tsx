import { useTranslation } from 'react-i18next';

import { NoteQuote } from './NoteQuote';
import { Sheet } from '../../../components/Sheet';
import { api, type ChartNote } from '../../../services/api';
import { usePagedQuery } from '../../../services/api/usePagedQuery';
import { ChartList } from '../ChartList';
import { useFormatInstant } from '../useFormatInstant';

interface NoteHistorySheetProps {
  note: ChartNote;
  onClose(): void;
}

export function NoteHistorySheet({ note, onClose }: NoteHistorySheetProps) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const query = usePagedQuery(api.endpoints.listChartNoteVersions, {
    id: note.id,
  });
  return (
    <Sheet
      title={t('chart.notes.historyTitle')}
      isScrollable={false}
      onClose={onClose}
    >
      <ChartList
        query={query}
        header={
          <NoteQuote
            caption={t('chart.notes.currentVersion', {
              time: formatInstant(note.edited_at ?? note.created_at),
            })}
            body={note.body}
          />
        }
        renderItem={version => (
          <NoteQuote
            caption={t('chart.notes.earlierVersion', {
              time: formatInstant(version.written_at),
            })}
            body={version.body}
          />
        )}
      />
    </Sheet>
  );
}
