import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { DialogProps } from '../../components/Dialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useAppDispatch, useIsOffline } from '../../store/hooks';
import { showToast } from '../../store/toastSlice';

interface MutationDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  sendMutation(): Promise<{ error?: unknown }>;
  onReload?(): void;
  onSuccess?(): void;
}

/** Confirms a write. It closes with a toast on success, and stays open with the error otherwise. */
export function MutationDialog({
  successMessage,
  sendMutation,
  onReload,
  onSuccess,
  children,
  ...dialogProps
}: MutationDialogProps) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<unknown>();

  async function confirmMutation() {
    setIsSending(true);
    const result = await sendMutation();
    setIsSending(false);
    setError(result.error);
    if (!result.error) {
      dispatch(showToast({ message: successMessage }));
      dialogProps.onClose();
      onSuccess?.();
    }
  }

  function reloadRecord() {
    setError(undefined);
    onReload?.();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      disabled={isOffline}
      loading={isSending}
      onConfirm={confirmMutation}
    >
      {children}
      {isOffline ? (
        <OfflineNotice />
      ) : (
        <ErrorNotice error={error} onReload={onReload && reloadRecord} />
      )}
    </ConfirmDialog>
  );
}
