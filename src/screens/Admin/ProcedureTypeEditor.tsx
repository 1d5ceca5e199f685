import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationDialog } from './MutationDialog';
import { requireRecord } from './requireRecord';
import { Button } from '../../components/Button';
import { EditorSheet } from '../../components/EditorSheet';
import { bindTextField } from '../../components/formFields';
import { TextField } from '../../components/TextField';
import { i18n } from '../../i18n';
import {
  type ProcedureType,
  schemas,
  useCreateProcedureTypeMutation,
  useDeleteProcedureTypeMutation,
  useLazyListProcedureTypesQuery,
  useUpdateProcedureTypeMutation,
} from '../../services/api';
import { useSaveRecord } from '../../services/api/useSaveRecord';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { validateWithSchema } from '../../utils/validation';

interface FormValues {
  name: string;
  default_duration_min: string;
}

const NEW_VALUES: FormValues = { name: '', default_duration_min: '30' };

const DURATION_RANGE = {
  minimum: schemas.updateProcedureTypeBodyDefaultDurationMinMin,
  maximum: schemas.updateProcedureTypeBodyDefaultDurationMinMax,
};

function toFormValues({
  name,
  default_duration_min,
}: ProcedureType): FormValues {
  return { name, default_duration_min: String(default_duration_min) };
}

function toRequestBody({ name, default_duration_min }: FormValues) {
  return {
    name,
    default_duration_min: Number(default_duration_min.normalize('NFKC')),
  };
}

function validateValues(values: FormValues) {
  const errors = validateWithSchema(
    schemas.UpdateProcedureTypeBody,
    toRequestBody(values),
  );
  if (errors.default_duration_min) {
    errors.default_duration_min = i18n.t(
      'admin.procedureTypes.durationError',
      DURATION_RANGE,
    );
  }
  return errors;
}

interface ProcedureTypeEditorProps {
  procedureType: ProcedureType | undefined;
  onClose(): void;
}

export function ProcedureTypeEditor({
  procedureType,
  onClose,
}: ProcedureTypeEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createProcedureType] = useCreateProcedureTypeMutation();
  const [updateProcedureType] = useUpdateProcedureTypeMutation();
  const [deleteProcedureType] = useDeleteProcedureTypeMutation();
  const [fetchProcedureTypes] = useLazyListProcedureTypesQuery();
  const [isDeleting, setIsDeleting] = useState(false);
  const { saveRecord, reloadRecord, error } = useSaveRecord({
    record: procedureType,
    toFormValues,
    createRecord: (id, values) =>
      createProcedureType({ body: { id, ...toRequestBody(values) } }).unwrap(),
    updateRecord: (id, updatedAt, values) =>
      updateProcedureType({
        id,
        'If-Unmodified-Since': updatedAt,
        body: toRequestBody(values),
      }).unwrap(),
    fetchRecord: async id =>
      requireRecord(await fetchProcedureTypes().unwrap(), id),
  });
  const form = useFormik({
    initialValues: procedureType ? toFormValues(procedureType) : NEW_VALUES,
    validate: validateValues,
    async onSubmit(values) {
      if (await saveRecord(values)) {
        dispatch(
          showToast({
            message: t('admin.saved', { name: values.name.trim() }),
          }),
        );
        onClose();
      }
    },
  });

  return (
    <>
      <EditorSheet
        title={t(
          procedureType
            ? 'admin.procedureTypes.editTitle'
            : 'admin.procedureTypes.newTitle',
        )}
        form={form}
        error={error}
        onReload={() => reloadRecord(form)}
        onClose={onClose}
      >
        <TextField
          {...bindTextField(form, 'name')}
          label={t('admin.name')}
          placeholder={t('admin.procedureTypes.namePlaceholder')}
        />
        <TextField
          {...bindTextField(form, 'default_duration_min')}
          label={t('admin.procedureTypes.duration')}
          hint={t('admin.procedureTypes.durationHint')}
          icon="timer-outline"
          inputMode="numeric"
          selectTextOnFocus
        />
        {procedureType && (
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t('admin.procedureTypes.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </EditorSheet>
      {procedureType && isDeleting && (
        <MutationDialog
          isDestructive
          icon="trash-can-outline"
          title={t('admin.procedureTypes.deleteTitle', {
            name: procedureType.name,
          })}
          message={t('admin.procedureTypes.deleteMessage')}
          confirmLabel={t('common.delete')}
          successMessage={t('admin.procedureTypes.deleted', {
            name: procedureType.name,
          })}
          sendMutation={() => deleteProcedureType({ id: procedureType.id })}
          onSuccess={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
