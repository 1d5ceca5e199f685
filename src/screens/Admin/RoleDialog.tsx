import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationDialog } from './MutationDialog';
import { Notice } from '../../components/Notice';
import { RoleField } from '../../components/RoleField';
import {
  type Membership,
  useSetMembershipRoleMutation,
} from '../../services/api';
import { useProfile } from '../../store/hooks';

interface RoleDialogProps {
  /** The live row. A save is checked against the version that the dialog opened or reloaded with. */
  membership: Membership;
  onClose(): void;
}

export function RoleDialog({ membership, onClose }: RoleDialogProps) {
  const { t } = useTranslation();
  const { id, display_name: name } = membership;
  const isSelf = useProfile().staff_id === id;
  const [setMembershipRole] = useSetMembershipRoleMutation();
  const [updatedAt, setUpdatedAt] = useState(membership.updated_at);
  const [role, setRole] = useState(membership.role);
  return (
    <MutationDialog
      icon="account-edit-outline"
      title={t('admin.staff.changeRole.title', { name })}
      message={t('admin.staff.changeRole.message', {
        role: t(`common.roles.${membership.role}`),
      })}
      confirmLabel={t('common.save')}
      successMessage={t('admin.staff.changeRole.success', {
        name,
        role: t(`common.roles.${role}`),
      })}
      sendMutation={() =>
        setMembershipRole({
          id,
          'If-Unmodified-Since': updatedAt,
          body: { role },
        })
      }
      onReload={() => setUpdatedAt(membership.updated_at)}
      onClose={onClose}
    >
      <RoleField value={role} onChange={setRole} />
      {isSelf && role !== 'admin' && (
        <Notice tone="warning" message={t('admin.staff.losesAdmin')} />
      )}
    </MutationDialog>
  );
}
