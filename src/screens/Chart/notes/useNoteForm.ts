import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { type NoteDraft, removeDraft, writeDraft } from './noteDrafts';
import { getFieldError } from '../../../components/formFields';
import {
  api,
  type ChartNote,
  type ChartNoteDetails,
  schemas,
  useCreateChartNoteMutation,
  useLazyGetChartNoteQuery,
  useUpdateChartNoteMutation,
} from '../../../services/api';
import { useSaveRecord } from '../../../services/api/useSaveRecord';
import { useAppServices } from '../../../services/AppServices';
import {
  useAppDispatch,
  useAppSelector,
  useIsOffline,
} from '../../../store/hooks';
import { showToast } from '../../../store/toastSlice';
import { validateWithSchema } from '../../../utils/validation';

interface NoteFormOptions {
  customerId: string;
  draftKey: string;
  draft: NoteDraft | null;
  editedNote?: ChartNote;
  addendumToId?: string;
  onSaved(): void;
}

/** The state of a new note, an edit or an addendum. Each change is stored as a draft. */
export function useNoteForm({
  customerId,
  draftKey,
  draft,
  editedNote,
  addendumToId,
  onSaved,
}: NoteFormOptions) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { encryptedStorage } = useAppServices();
  const [createNote] = useCreateChartNoteMutation();
  const [updateNote] = useUpdateChartNoteMutation();
  const [fetchNote] = useLazyGetChartNoteQuery();
  const [hasDraftFailed, setHasDraftFailed] = useState(false);
  const [newNoteId] = useState(() => draft?.newNoteId ?? generateUuid());
  // A resumed edit keeps its original updated_at, so it cannot overwrite a change made since.
  const baseUpdatedAt = draft?.baseUpdatedAt ?? editedNote?.updated_at;

  const { saveRecord, reloadRecord, error } = useSaveRecord<
    ChartNote,
    ChartNoteDetails
  >({
    record: editedNote && {
      ...editedNote,
      updated_at: baseUpdatedAt ?? editedNote.updated_at,
    },
    newRecordId: newNoteId,
    toFormValues: ({ body }) => ({ body }),
    createRecord: (id, { body }) =>
      createNote({
        id: customerId,
        newChartNote: { id, body, addendum_to_id: addendumToId ?? null },
      }).unwrap(),
    updateRecord: (id, updatedAt, chartNoteDetails) =>
      updateNote({
        id,
        'If-Unmodified-Since': updatedAt,
        chartNoteDetails,
      }).unwrap(),
    fetchRecord: id => fetchNote({ id }).unwrap(),
  });

  const storedBody = editedNote?.body ?? '';
  const form = useFormik<ChartNoteDetails>({
    initialValues: { body: draft?.body ?? storedBody },
    validate: values => validateWithSchema(schemas.UpdateChartNoteBody, values),
    async onSubmit(values) {
      // An unchanged draft may not hold newNoteId yet.
      await storeDraft(values.body);
      if (await saveRecord(values)) {
        await finishSave();
      }
    },
  });

  function storeDraft(body: string) {
    const storageResult =
      body === storedBody
        ? removeDraft(encryptedStorage, draftKey)
        : writeDraft(encryptedStorage, draftKey, {
            body,
            newNoteId,
            baseUpdatedAt,
          });
    return storageResult.then(
      () => setHasDraftFailed(false),
      () => setHasDraftFailed(true),
    );
  }

  function changeBody(body: string) {
    form.setFieldValue('body', body);
    storeDraft(body);
  }

  async function finishSave() {
    await removeDraft(encryptedStorage, draftKey);
    dispatch(showToast({ message: t('chart.notes.saved') }));
    onSaved();
  }

  // The response to a save can be lost. The note's appearance in the list then confirms the save.
  const isListed = useAppSelector(state =>
    api.endpoints.listChartNotes
      .select({ id: customerId })(state)
      .data?.items.some(
        note => note.id === newNoteId && note.body === form.values.body.trim(),
      ),
  );
  const confirmSave = useEffectEvent(finishSave);
  useEffect(() => {
    if (isListed && !form.isSubmitting) {
      confirmSave();
    }
  }, [isListed, form.isSubmitting]);

  const isDirty = form.values.body !== storedBody;
  const draftHint = hasDraftFailed
    ? t('chart.notes.draftFailed')
    : t('chart.notes.draftKept');
  return {
    error,
    isDirty,
    draftHint: isDirty ? draftHint : undefined,
    bodyField: {
      value: form.values.body,
      error: getFieldError(form, 'body'),
      onChangeText: changeBody,
      // Text typed during the request would be discarded with the draft.
      readOnly: form.isSubmitting,
      multiline: true,
    },
    saveAction: {
      onPress: form.submitForm,
      loading: form.isSubmitting,
      disabled: isOffline || !isDirty || form.values.body.trim() === '',
    },
    // A restored draft counts as edited text, which a reload keeps.
    reloadNote: () =>
      reloadRecord({ ...form, initialValues: { body: storedBody } }),
  };
}
