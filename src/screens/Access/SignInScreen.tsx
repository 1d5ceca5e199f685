import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WelcomePage } from './WelcomePage';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { bindTextField } from '../../components/formFields';
import type { InputHandle } from '../../components/InputBox';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { translateErrorCode } from '../../i18n';
import { api, schemas, toApiError } from '../../services/api';
import { useAppServices } from '../../services/AppServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { returnToDeviceGate, startSession } from '../../store/sessionSlice';
import { colors } from '../../styles';
import { validateWithSchema } from '../../utils/validation';

const formSchema = schemas.SignInBody.pick({
  groupware_staff_id: true,
  password: true,
});

interface SignInScreenProps {
  /** Given when others are signed in. Called after a sign-in, and by the Back button. */
  onClose?(): void;
}

export function SignInScreen({ onClose }: SignInScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { identity } = useAppServices();
  const endReason = useAppSelector(state => state.session.endReason);
  const passwordInput = useRef<InputHandle>(null);
  const [error, setError] = useState<unknown>();

  const form = useFormik({
    initialValues: { groupware_staff_id: '', password: '' },
    validate: values => validateWithSchema(formSchema, values),
    async onSubmit(values) {
      setError(undefined);
      const body = {
        ...values,
        device_code: identity.code,
        device_secret: identity.secret,
      };
      try {
        // An untracked request keeps the tokens out of the store.
        const result = await dispatch(
          api.endpoints.signIn.initiate({ body }, { track: false }),
        ).unwrap();
        await dispatch(startSession(result));
        onClose?.();
      } catch (caught) {
        setError(caught);
        if (toApiError(caught).code === 'device_not_approved') {
          await dispatch(returnToDeviceGate());
        }
      }
    },
  });

  return (
    <WelcomePage
      title={t('access.signIn.title')}
      message={t('access.signIn.message')}
    >
      {endReason !== null && !onClose && (
        <Notice tone="warning" message={translateErrorCode(endReason)} />
      )}
      <TextField
        {...bindTextField(form, 'groupware_staff_id')}
        label={t('access.signIn.staffId')}
        icon="account-outline"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        {...bindTextField(form, 'password')}
        ref={passwordInput}
        onSubmitEditing={() => form.submitForm()}
      />
      <ErrorNotice error={error} onRetry={form.submitForm} />
      <Button
        label={t('access.signIn.submit')}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {onClose && (
        <Button variant="outlined" label={t('common.back')} onPress={onClose} />
      )}
      <Text variant="caption" color={colors.textSecondary}>
        {t('access.signIn.newStaff')}
      </Text>
    </WelcomePage>
  );
}
