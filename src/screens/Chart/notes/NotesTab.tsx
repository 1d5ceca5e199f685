import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type NoteAction, NoteCard } from './NoteCard';
import { NoteComposer } from './NoteComposer';
import { buildDraftKey, listDraftKeys } from './noteDrafts';
import { NoteEditor } from './NoteEditor';
import { NoteHistorySheet } from './NoteHistorySheet';
import { OriginalNoteSheet } from './OriginalNoteSheet';
import { Notice } from '../../../components/Notice';
import { StateView } from '../../../components/StateView';
import { api } from '../../../services/api';
import { usePagedQuery } from '../../../services/api/usePagedQuery';
import { useAppServices } from '../../../services/AppServices';
import { usePermission, useProfile } from '../../../store/hooks';
import { ChartList } from '../ChartList';

export function NotesTab({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const { encryptedStorage } = useAppServices();
  const { staff_id: staffId } = useProfile();
  const canWrite = usePermission('write_clinical_records');
  const query = usePagedQuery(api.endpoints.listChartNotes, { id: customerId });
  const [action, setAction] = useState<NoteAction>();
  const [draftKeys, setDraftKeys] = useState<string[]>([]);
  const closeSheet = () => setAction(undefined);

  useEffect(() => {
    if (!action) {
      listDraftKeys(encryptedStorage).then(setDraftKeys);
    }
  }, [encryptedStorage, action]);

  return (
    <>
      <ChartList
        query={query}
        header={
          canWrite ? (
            <NoteComposer customerId={customerId} />
          ) : (
            <Notice
              tone="neutral"
              icon="lock-outline"
              message={t('chart.notes.readOnly')}
            />
          )
        }
        renderItem={note => (
          <NoteCard
            note={note}
            hasDraft={draftKeys.includes(
              buildDraftKey(staffId, customerId, note.id),
            )}
            onAction={setAction}
          />
        )}
        emptyState={
          <StateView
            icon="note-text-outline"
            title={t('chart.notes.emptyTitle')}
            message={canWrite ? t('chart.notes.emptyMessage') : undefined}
          />
        }
      />
      {(action?.type === 'edit' || action?.type === 'addendum') && (
        <NoteEditor
          customerId={customerId}
          note={action.note}
          isAddendum={action.type === 'addendum'}
          onClose={closeSheet}
        />
      )}
      {action?.type === 'history' && (
        <NoteHistorySheet note={action.note} onClose={closeSheet} />
      )}
      {action?.type === 'original' && action.note.addendum_to && (
        <OriginalNoteSheet
          noteId={action.note.addendum_to.id}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
