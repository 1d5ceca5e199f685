import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { checkPassword } from './credentialChecks';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { bindTextField } from '../../components/formFields';
import { PasswordField } from '../../components/PasswordField';
import { schemas } from '../../services/api';
import { useAppDispatch } from '../../store/hooks';
import { validateWithSchema } from '../../utils/validation';

interface PasswordFormProps {
  staffId: string;
  onVerified(password: string): void;
}

export function PasswordForm({ staffId, onVerified }: PasswordFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [error, setError] = useState<unknown>();
  const form = useFormik({
    initialValues: { password: '' },
    validate: values => validateWithSchema(schemas.VerifyPasswordBody, values),
    async onSubmit({ password }) {
      setError(undefined);
      await dispatch(checkPassword(staffId, password)).then(
        () => onVerified(password),
        setError,
      );
    },
  });
  return (
    <>
      <PasswordField
        {...bindTextField(form, 'password')}
        onSubmitEditing={() => form.submitForm()}
      />
      <ErrorNotice error={error} onRetry={form.submitForm} />
      <Button
        label={t('lock.password.submit')}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
