import { useTranslation } from 'react-i18next';

import { CustomerRow } from './CustomerRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Customer } from '../../services/api';

interface DuplicatesDialogProps {
  duplicates: Customer[];
  isEditing: boolean;
  onSelect(customer: Customer): void;
  onSaveAnyway(): void;
  onClose(): void;
}

export function DuplicatesDialog({
  duplicates,
  isEditing,
  onSelect,
  onSaveAnyway,
  onClose,
}: DuplicatesDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="account-multiple-outline"
      tone="warning"
      title={t('customers.duplicates.title')}
      message={t(
        `customers.duplicates.${isEditing ? 'editMessage' : 'createMessage'}`,
      )}
      confirmLabel={t(
        `customers.duplicates.${isEditing ? 'saveAnyway' : 'createAnyway'}`,
      )}
      cancelLabel={t('customers.duplicates.goBack')}
      onConfirm={onSaveAnyway}
      onClose={onClose}
    >
      {duplicates.map(customer => (
        <CustomerRow
          key={customer.id}
          customer={customer}
          onPress={() => onSelect(customer)}
        />
      ))}
    </ConfirmDialog>
  );
}
