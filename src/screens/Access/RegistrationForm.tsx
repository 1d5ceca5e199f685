import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { bindTextField, getFieldError } from '../../components/formFields';
import { TextField } from '../../components/TextField';
import {
  getErrorMessage,
  schemas,
  toApiError,
  useRequestDeviceRegistrationMutation,
} from '../../services/api';
import { useAppServices } from '../../services/AppServices';
import { validateWithSchema } from '../../utils/validation';

const formSchema = schemas.RequestDeviceRegistrationBody.pick({
  label: true,
  clinic_code: true,
});

/** The clinic code's field shows these itself. */
const CLINIC_CODE_ERRORS = ['clinic_code_required', 'clinic_code_unknown'];

export function RegistrationForm() {
  const { t } = useTranslation();
  const { identity } = useAppServices();
  const [requestRegistration, { error }] =
    useRequestDeviceRegistrationMutation();
  const [needsClinicCode, setNeedsClinicCode] = useState(false);
  const errorCode = toApiError(error).code;

  const form = useFormik({
    initialValues: { label: identity.model, clinic_code: '' },
    validate: values => validateWithSchema(formSchema, values),
    async onSubmit(values) {
      const result = await requestRegistration({
        body: {
          ...values,
          device_code: identity.code,
          device_secret: identity.secret,
        },
      });
      if (toApiError(result.error).code === 'clinic_code_required') {
        setNeedsClinicCode(true);
      }
    },
  });

  return (
    <>
      <TextField
        {...bindTextField(form, 'label')}
        label={t('access.gate.label')}
        hint={t('access.gate.labelHint')}
      />
      {needsClinicCode && (
        <TextField
          {...bindTextField(form, 'clinic_code')}
          label={t('access.gate.clinicCode')}
          hint={t('access.errors.clinic_code_required')}
          error={
            errorCode === 'clinic_code_unknown'
              ? getErrorMessage(error)
              : getFieldError(form, 'clinic_code')
          }
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          enterKeyHint="go"
          onSubmitEditing={() => form.submitForm()}
        />
      )}
      {!(needsClinicCode && CLINIC_CODE_ERRORS.includes(errorCode)) && (
        <ErrorNotice error={error} onRetry={form.submitForm} />
      )}
      <Button
        label={t('access.gate.request')}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
