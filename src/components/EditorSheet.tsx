import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from './ErrorNotice';
import { OfflineNotice } from './OfflineNotice';
import { Sheet } from './Sheet';
import { useIsOffline } from '../store/hooks';

interface EditorSheetProps<Values> {
  title: string;
  form: FormikProps<Values>;
  /** Replaces "Save". */
  actionLabel?: string;
  error: unknown;
  onReload(): void;
  onClose(): void;
  children: ReactNode;
}

/** The Sheet around a record's form, with its Save button and notices. */
export function EditorSheet<Values>({
  form,
  actionLabel,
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
        isOffline ? (
          <OfflineNotice />
        ) : (
          <ErrorNotice
            error={error}
            onRetry={form.submitForm}
            onReload={onReload}
          />
        )
      }
    />
  );
}
