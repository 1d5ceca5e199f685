import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictNotice, type FormattedFields } from './ConflictNotice';
import { SaveNotice } from './SaveNotice';
import { Sheet } from './Sheet';
import { useIsOffline } from '../store/hooks';

interface EditorSheetProps<Values> {
  title: string;
  form: FormikProps<Values>;
  /** Replaces "Save". */
  actionLabel?: string;
  /** Formats the other writer's values, which are shown after a reload. */
  formatFields?(values: Values): FormattedFields<Values>;
  error: unknown;
  onReload(): void;
  onClose(): void;
  children: ReactNode;
}

/** The Sheet around a record's form, with its Save button and notices. */
export function EditorSheet<Values extends object>({
  form,
  actionLabel,
  formatFields,
  error,
  onReload,
  ...sheetProps
}: EditorSheetProps<Values>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Sheet
      {...sheetProps}
      isDirty={form.dirty}
      action={{
        label: actionLabel ?? t('common.save'),
        onPress: form.submitForm,
        disabled: isOffline,
        loading: form.isSubmitting,
      }}
      notice={
        <>
          {formatFields && (
            <ConflictNotice form={form} formatFields={formatFields} />
          )}
          <SaveNotice
            error={error}
            onRetry={form.submitForm}
            onReload={onReload}
          />
        </>
      }
    />
  );
}
