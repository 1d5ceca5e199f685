import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { checkPassword } from './credentialChecks';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { bindTextField } from '../../components/formFields';
import { TextField } from '../../components/TextField';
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
      <TextField
        {...bindTextField(form, 'password')}
        label={t('access.signIn.password')}
        icon="lock-outline"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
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
