import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { bindTextField } from '../../../components/formFields';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { TextField } from '../../../components/TextField';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import {
  type ConsentSummary,
  schemas,
  useVoidConsentMutation,
} from '../../../services/api';
import { useIsOffline } from '../../../store/hooks';
import { validateWithSchema } from '../../../utils/validation';

interface VoidConsentDialogProps {
  summary: ConsentSummary;
  onClose(): void;
}

export function VoidConsentDialog({
  summary,
  onClose,
}: VoidConsentDialogProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [voidConsent, { error }] = useVoidConsentMutation();
  const form = useFormik({
    initialValues: { reason: '' },
    validate: values => validateWithSchema(schemas.VoidConsentBody, values),
    async onSubmit(body) {
      const result = await voidConsent({
        id: summary.id,
        'If-Unmodified-Since': summary.updated_at,
        body,
      });
      if (!result.error) {
        onClose();
      }
    },
  });
  const { requestClose, discardDialog } = useDiscardGuard(form.dirty, onClose);
  return (
    <>
      <ConfirmDialog
        icon="file-cancel-outline"
        title={t('consent.void.title')}
        message={t('consent.void.message')}
        confirmLabel={t('consent.void.confirm')}
        isDestructive
        disabled={isOffline}
        loading={form.isSubmitting}
        onConfirm={form.submitForm}
        onClose={requestClose}
      >
        <TextField
          label={t('consent.void.reason')}
          multiline
          {...bindTextField(form, 'reason')}
        />
        {isOffline ? (
          <OfflineNotice />
        ) : (
          <ErrorNotice error={error} onRetry={form.submitForm} />
        )}
      </ConfirmDialog>
      {discardDialog}
    </>
  );
}
