import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { bindTextField, getFieldError } from '../../components/formFields';
import { OfflineNotice } from '../../components/OfflineNotice';
import { RoleField } from '../../components/RoleField';
import { TextField } from '../../components/TextField';
import {
  type Role,
  schemas,
  useCreateAccessRequestMutation,
} from '../../services/api';
import { useIsOffline } from '../../store/hooks';
import { validateWithSchema } from '../../utils/validation';

const formSchema = schemas.CreateAccessRequestBody.omit({ id: true });

export function AccessRequestForm() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [id] = useState(() => generateUuid());
  const [createRequest, { error, isSuccess }] =
    useCreateAccessRequestMutation();

  const form = useFormik<{ role: Role | undefined; note: string }>({
    initialValues: { role: undefined, note: '' },
    validate: values => validateWithSchema(formSchema, values),
    onSubmit: values =>
      createRequest({ body: { id, ...formSchema.parse(values) } }),
  });

  return (
    <>
      <RoleField
        value={form.values.role}
        error={getFieldError(form, 'role')}
        onChange={role => form.setFieldValue('role', role)}
      />
      <TextField
        {...bindTextField(form, 'note')}
        label={t('requests.note')}
        hint={t('requests.noteHint')}
        multiline
      />
      {isOffline ? (
        <OfflineNotice />
      ) : (
        <ErrorNotice error={error} onRetry={form.submitForm} />
      )}
      <Button
        label={t('requests.send')}
        disabled={isOffline}
        loading={form.isSubmitting || isSuccess}
        onPress={form.submitForm}
      />
    </>
  );
}
