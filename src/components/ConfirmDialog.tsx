import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isDestructive?: boolean;
  disabled?: boolean;
  loading?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  disabled,
  loading,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      tone={isDestructive ? 'error' : 'primary'}
      {...dialogProps}
      actions={
        <>
          <Button
            variant="outlined"
            label={cancelLabel ?? t('common.cancel')}
            onPress={dialogProps.onClose}
          />
          <Button
            variant={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            disabled={disabled}
            loading={loading}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
