import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildDraftKey, type NoteDraft, removeDraft } from './noteDrafts';
import { NoteErrorNotice } from './NoteErrorNotice';
import { NoteQuote } from './NoteQuote';
import { useNoteForm } from './useNoteForm';
import { useStoredDraft } from './useStoredDraft';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { type ChartNote, useGetChartNoteQuery } from '../../../services/api';
import { useAppServices } from '../../../services/AppServices';
import { useProfile } from '../../../store/hooks';
import { joinFacts } from '../chartText';
import { useFormatInstant } from '../useFormatInstant';

interface NoteEditorProps {
  customerId: string;
  /** The note as it was when the editor opened. */
  note: ChartNote;
  isAddendum: boolean;
  onClose(): void;
}

interface NoteSheetProps extends NoteEditorProps {
  draftKey: string;
  draft: NoteDraft | null;
  onUseAsAddendum(body: string): void;
}

function NoteSheet({
  customerId,
  note,
  isAddendum,
  draftKey,
  draft,
  onClose,
  onUseAsAddendum,
}: NoteSheetProps) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const { encryptedStorage } = useAppServices();
  const { currentData: latestNote = note } = useGetChartNoteQuery({
    id: note.id,
  });
  const { bodyField, saveAction, error, isDirty, draftHint, reloadNote } =
    useNoteForm({
      customerId,
      draftKey,
      draft,
      editedNote: isAddendum ? undefined : note,
      addendumToId: isAddendum ? note.id : undefined,
      onSaved: onClose,
    });
  const hasChangedElsewhere =
    latestNote.updated_at !== (draft?.baseUpdatedAt ?? note.updated_at) &&
    latestNote.body !== bodyField.value.trim();
  const editHint = isAddendum
    ? undefined
    : t('chart.notes.editableUntil', {
        time: formatInstant(note.editable_until, 'short'),
      });

  function discardAndClose() {
    removeDraft(encryptedStorage, draftKey);
    onClose();
  }

  return (
    <Sheet
      title={t(
        isAddendum ? 'chart.notes.addAddendum' : 'chart.notes.editTitle',
      )}
      isDirty={isDirty}
      onClose={discardAndClose}
      action={{
        ...saveAction,
        label: t(isAddendum ? 'chart.notes.saveAddendum' : 'chart.notes.save'),
      }}
      notice={
        <>
          <NoteErrorNotice
            error={error}
            onRetry={saveAction.onPress}
            onReload={reloadNote}
            lateEditAction={{
              label: t('chart.notes.useAsAddendum'),
              onPress: () => onUseAsAddendum(bodyField.value),
            }}
          />
          <OfflineNotice />
        </>
      }
    >
      {isAddendum && (
        <NoteQuote
          caption={joinFacts(note.author_name, formatInstant(note.created_at))}
          body={latestNote.body}
        />
      )}
      {!isAddendum && hasChangedElsewhere && (
        <NoteQuote
          caption={t('chart.notes.currentText')}
          body={latestNote.body}
        />
      )}
      <TextField
        {...bodyField}
        label={t(isAddendum ? 'chart.notes.addendum' : 'chart.notes.editLabel')}
        hint={draftHint ?? editHint}
        numberOfLines={8}
        autoFocus
      />
    </Sheet>
  );
}

/** Edits a note or adds an addendum. Both share one draft, so a late edit can become an addendum. */
export function NoteEditor(props: NoteEditorProps) {
  const draftKey = buildDraftKey(
    useProfile().staff_id,
    props.customerId,
    props.note.id,
  );
  const storedDraft = useStoredDraft(draftKey);
  const [addendumDraft, setAddendumDraft] = useState<NoteDraft>();
  const isAddendum = props.isAddendum || addendumDraft !== undefined;
  return storedDraft === undefined ? null : (
    <NoteSheet
      {...props}
      key={addendumDraft ? 'converted' : 'stored'}
      isAddendum={isAddendum}
      draftKey={draftKey}
      draft={addendumDraft ?? storedDraft}
      onUseAsAddendum={body => setAddendumDraft({ body })}
    />
  );
}
