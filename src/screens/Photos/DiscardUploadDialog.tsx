import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';

interface DiscardUploadDialogProps {
  title: string;
  message: string;
  /** Why the photo cannot be discarded. It disables the confirmation. */
  disabledReason?: string;
  onConfirm(): void;
  onClose(): void;
}

export function DiscardUploadDialog({
  disabledReason,
  ...dialogProps
}: DiscardUploadDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      icon="trash-can-outline"
      confirmLabel={t('photos.uploads.discard')}
      disabled={disabledReason !== undefined}
    >
      {disabledReason !== undefined && (
        <Notice tone="neutral" icon="lock-outline" message={disabledReason} />
      )}
    </ConfirmDialog>
  );
}
