import type { FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** The notice is pinned above a sheet's buttons, so a long value must not fill the screen. */
const MAX_TEXT_LENGTH = 200;

export type FormattedFields<Values> = Record<
  keyof Values,
  { label: string; text: string }
>;

interface ConflictNoticeProps<Values> {
  form: FormikProps<Values>;
  formatFields(values: Values): FormattedFields<Values>;
}

function truncateText(text: string): string {
  return text.length > MAX_TEXT_LENGTH
    ? `${text.slice(0, MAX_TEXT_LENGTH)}…`
    : text;
}

/**
 * After a reload, shows the other writer's values in the fields that the user has edited too.
 * Keep it mounted for as long as the form, because it holds the values that the form opened with.
 */
export function ConflictNotice<Values extends object>({
  form,
  formatFields,
}: ConflictNoticeProps<Values>) {
  const { t } = useTranslation();
  // A reload replaces form.initialValues with the stored values.
  const storedValues = form.initialValues;
  const [openedValues] = useState(storedValues);
  const differsFromStored = (values: Values, name: keyof Values) =>
    JSON.stringify(values[name]) !== JSON.stringify(storedValues[name]);
  const names = (Object.keys(storedValues) as (keyof Values)[]).filter(
    name =>
      differsFromStored(openedValues, name) &&
      differsFromStored(form.values, name),
  );
  if (names.length === 0) {
    return null;
  }

  const fields = formatFields(storedValues);
  const lines = names.map(name =>
    t('common.conflict.field', {
      label: fields[name].label,
      text: truncateText(fields[name].text) || t('common.conflict.blank'),
    }),
  );
  return (
    <Notice
      tone="warning"
      message={[t('common.conflict.message'), ...lines].join('\n')}
    />
  );
}
