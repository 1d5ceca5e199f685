import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import { AlertsField } from './AlertsField';
import { parseBirthDate } from './birthDate';
import type { CustomerFormValues } from './customerForm';
import { Field } from '../../components/Field';
import { bindTextField, getFieldError } from '../../components/formFields';
import { Pill, PillRow } from '../../components/Pill';
import { TextField } from '../../components/TextField';
import type { Sex } from '../../services/api';
import { useClinicToday } from '../../store/hooks';
import { formatIsoDate } from '../../utils/dates';

const SEXES: Sex[] = ['female', 'male', 'other', 'unknown'];

interface CustomerFieldsProps {
  form: FormikProps<CustomerFormValues>;
}

export function CustomerFields({ form }: CustomerFieldsProps) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const birthDate = parseBirthDate(form.values.birth_date, today).date;
  return (
    <>
      <TextField
        {...bindTextField(form, 'name')}
        label={t('customers.fields.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={form.initialValues.name === ''}
      />
      <TextField
        {...bindTextField(form, 'birth_date')}
        label={t('customers.fields.birthDate')}
        placeholder={t('customers.fields.birthDatePlaceholder')}
        // Spells out the month, so that a swapped day and month is noticed.
        hint={birthDate ? formatIsoDate(birthDate, 'withYear') : undefined}
        icon="cake-variant-outline"
        inputMode="decimal"
        autoComplete="off"
      />
      <TextField
        {...bindTextField(form, 'phone')}
        label={t('customers.fields.phone')}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="off"
      />
      <Field label={t('customers.fields.sex')}>
        <PillRow role="radiogroup" aria-label={t('customers.fields.sex')}>
          {SEXES.map(sex => (
            <Pill
              key={sex}
              label={t(`customers.sexes.${sex}`)}
              selected={form.values.sex === sex}
              onPress={() => form.setFieldValue('sex', sex)}
            />
          ))}
        </PillRow>
      </Field>
      <AlertsField
        value={form.values.alerts}
        error={getFieldError(form, 'alerts')}
        onChange={alerts => form.setFieldValue('alerts', alerts)}
      />
      <TextField
        {...bindTextField(form, 'memo')}
        label={t('customers.fields.memo')}
        placeholder={t('common.optional')}
        multiline
      />
    </>
  );
}
