import { formatBirthDateInput, parseBirthDate } from './birthDate';
import type { FormattedFields } from '../../components/ConflictNotice';
import { i18n } from '../../i18n';
import { type CustomerDetails, schemas } from '../../services/api';
import type { IsoDate } from '../../utils/dates';
import { validateWithSchema } from '../../utils/validation';

/** `birth_date` is the typed text, and `alerts` may hold blank rows. */
export type CustomerFormValues = Omit<CustomerDetails, 'birth_date'> & {
  birth_date: string;
};

export function toFormValues(customer: CustomerDetails): CustomerFormValues {
  const { name, sex, phone, memo, alerts } = customer;
  const birth_date = formatBirthDateInput(customer.birth_date);
  return { name, birth_date, sex, phone, memo, alerts };
}

/** Starts a new customer from the text of a search, which is a name unless it has digits. */
export function buildNewFormValues(searchText: string): CustomerFormValues {
  const text = searchText.trim();
  const isWholePhone = /^\+?(\W*\d){7,}$/.test(text);
  return {
    name: /\d/.test(text) ? '' : text,
    birth_date: '',
    sex: 'unknown',
    phone: isWholePhone ? text : '',
    memo: '',
    alerts: null,
  };
}

export function toCustomerDetails(
  values: CustomerFormValues,
  today: IsoDate,
): CustomerDetails {
  return {
    ...values,
    name: values.name.trim().replace(/\s+/g, ' '),
    birth_date: parseBirthDate(values.birth_date, today).date,
    alerts: values.alerts?.map(alert => alert.trim()).filter(Boolean) ?? null,
  };
}

export function validateCustomerForm(
  values: CustomerFormValues,
  today: IsoDate,
): Record<string, string> {
  const details = toCustomerDetails(values, today);
  const errors = validateWithSchema(schemas.UpdateCustomerBody, details);
  const birthDateError = parseBirthDate(values.birth_date, today).error;
  if (birthDateError) {
    errors.birth_date = i18n.t(`customers.birthDateErrors.${birthDateError}`);
  }
  // Only blank rows would otherwise be saved as "none known".
  if (values.alerts?.length && details.alerts?.length === 0) {
    errors.alerts = i18n.t('customers.alerts.blank');
  }
  return errors;
}

function formatAlerts(alerts: string[] | null): string {
  if (alerts === null) {
    return i18n.t('customers.alerts.notAsked');
  }
  return alerts.join('; ') || i18n.t('customers.alerts.noneKnown');
}

export function formatCustomerFields(
  values: CustomerFormValues,
): FormattedFields<CustomerFormValues> {
  const { t } = i18n;
  return {
    name: { label: t('customers.fields.name'), text: values.name },
    birth_date: {
      label: t('customers.fields.birthDate'),
      text: values.birth_date,
    },
    sex: {
      label: t('customers.fields.sex'),
      text: t(`customers.sexes.${values.sex}`),
    },
    phone: { label: t('customers.fields.phone'), text: values.phone },
    memo: { label: t('customers.fields.memo'), text: values.memo },
    alerts: {
      label: t('customers.alerts.label'),
      text: formatAlerts(values.alerts),
    },
  };
}
