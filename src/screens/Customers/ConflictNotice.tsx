import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import type { CustomerFormValues } from './customerForm';
import { Notice } from '../../components/Notice';
import { i18n } from '../../i18n';

/** The notice is pinned above the sheet's buttons, so a long memo must not fill the screen. */
const MAX_TEXT_LENGTH = 200;

function truncateText(text: string): string {
  return text.length > MAX_TEXT_LENGTH
    ? `${text.slice(0, MAX_TEXT_LENGTH)}…`
    : text;
}

function formatAlerts(alerts: string[] | null): string {
  if (alerts === null) {
    return i18n.t('customers.alerts.notAsked');
  }
  return alerts.join('; ') || i18n.t('customers.alerts.noneKnown');
}

/** Returns each field's text by its label. */
function formatFields(values: CustomerFormValues): Record<string, string> {
  return {
    [i18n.t('customers.fields.name')]: values.name,
    [i18n.t('customers.fields.birthDate')]: values.birth_date,
    [i18n.t('customers.fields.phone')]: values.phone,
    [i18n.t('customers.fields.sex')]: i18n.t(`customers.sexes.${values.sex}`),
    [i18n.t('customers.alerts.label')]: formatAlerts(values.alerts),
    [i18n.t('customers.fields.memo')]: values.memo,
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
      ([label, text]) =>
        text !== openedTexts[label] && text !== typedTexts[label],
    )
    .map(([label, text]) =>
      t('customers.conflict.field', {
        label,
        text: truncateText(text) || t('customers.conflict.blank'),
      }),
    );
  return lines.length === 0 ? null : (
    <Notice
      tone="warning"
      message={[t('customers.conflict.message'), ...lines].join('\n')}
    />
  );
}
