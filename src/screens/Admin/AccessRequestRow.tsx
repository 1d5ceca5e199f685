import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Decision, DecisionButtons } from './DecisionButtons';
import { MutationDialog } from './MutationDialog';
import { useTimestampFormatter } from './useTimestampFormatter';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RoleField } from '../../components/RoleField';
import { Text } from '../../components/Text';
import {
  type AccessRequest,
  useApproveAccessRequestMutation,
  useRejectAccessRequestMutation,
} from '../../services/api';
import { spacing } from '../../styles';

export function AccessRequestRow({ request }: { request: AccessRequest }) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const [approveRequest] = useApproveAccessRequestMutation();
  const [rejectRequest] = useRejectAccessRequestMutation();
  const [decision, setDecision] = useState<Decision>();
  const [role, setRole] = useState(request.role);
  const { id, display_name: name } = request;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      badges={
        <Badge tone="primary" label={t(`common.roles.${request.role}`)} />
      }
      detail={t('admin.requests.accessDetail', {
        staffId: request.groupware_staff_id,
        time: formatTimestamp(request.requested_at),
      })}
    >
      {request.note !== '' && <Text style={styles.note}>{request.note}</Text>}
      <DecisionButtons name={name} onDecide={setDecision} />
      {decision === 'approved' && (
        <MutationDialog
          icon="account-check-outline"
          title={t('admin.requests.approveAccess.title', { name })}
          message={t('admin.requests.approveAccess.message')}
          confirmLabel={t('admin.requests.approve')}
          successMessage={t('admin.requests.approveAccess.success', { name })}
          sendMutation={() => approveRequest({ id, body: { role } })}
          onClose={() => setDecision(undefined)}
        >
          <RoleField value={role} onChange={setRole} />
        </MutationDialog>
      )}
      {decision === 'rejected' && (
        <MutationDialog
          isDestructive
          icon="account-cancel-outline"
          title={t('admin.requests.rejectAccess.title', { name })}
          message={t('admin.requests.rejectAccess.message')}
          confirmLabel={t('admin.requests.reject')}
          successMessage={t('admin.requests.rejectAccess.success')}
          sendMutation={() => rejectRequest({ id })}
          onClose={() => setDecision(undefined)}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.md },
});
