import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuard {
  /** Calls `onClose`, after a confirmation if `isDirty`. */
  requestClose(): void;
  /** Render it after the sheet or dialog that it guards. */
  discardDialog: ReactNode;
}

export function useDiscardGuard(
  isDirty: boolean,
  onClose: () => void,
): DiscardGuard {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    requestClose: () => (isDirty ? setIsConfirming(true) : onClose()),
    discardDialog: isConfirming && (
      <ConfirmDialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.keep')}
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
