import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import type { CustomerFormValues } from './customerForm';
import { Notice } from '../../components/Notice';
import { i18n } from '../../i18n';

function formatAlerts(alerts: string[] | null): string {
  if (alerts === null) {
    return i18n.t('customers.alerts.notAsked');
  }
  return alerts.join('; ') || i18n.t('customers.alerts.noneKnown');
}

/** Returns each field's text by the translation key of its label. */
function formatFields(values: CustomerFormValues): Record<string, string> {
  return {
    'customers.fields.name': values.name,
    'customers.fields.birthDate': values.birth_date,
    'customers.fields.phone': values.phone,
    'customers.fields.sex': i18n.t(`customers.sexes.${values.sex}`),
    'customers.alerts.label': formatAlerts(values.alerts),
    'customers.fields.memo': values.memo,
  };
}

interface ConflictNoticeProps {
  form: FormikProps<CustomerFormValues>;
  /** The values when the form opened. A reload replaces `form.initialValues`. */
  openedValues: CustomerFormValues;
}

/** After a reload, shows the other writer's values in the fields that the user has edited too. */
export function ConflictNotice({ form, openedValues }: ConflictNoticeProps) {
  const { t } = useTranslation();
  const openedTexts = formatFields(openedValues);
  const typedTexts = formatFields(form.values);
  const lines = Object.entries(formatFields(form.initialValues))
    .filter(
      ([key, text]) => text !== openedTexts[key] && text !== typedTexts[key],
    )
    .map(([key, text]) =>
      t('customers.conflict.field', {
        label: t(key),
        text: text || t('customers.conflict.blank'),
      }),
    );
  return lines.length === 0 ? null : (
    <Notice
      tone="warning"
      message={[t('customers.conflict.message'), ...lines].join('\n')}
    />
  );
}
