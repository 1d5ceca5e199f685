import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationDialog } from './MutationDialog';
import { RoleDialog } from './RoleDialog';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OptionsDialog } from '../../components/OptionsDialog';
import {
  type Membership,
  useResetMembershipPinMutation,
  useRevokeMembershipMutation,
  useSetDirectorMutation,
} from '../../services/api';
import { useProfile } from '../../store/hooks';

const ACTIONS = [
  { value: 'changeRole', icon: 'account-edit-outline' },
  { value: 'makeDirector', icon: 'star-outline' },
  { value: 'resetPin', icon: 'lock-reset' },
  { value: 'revoke', icon: 'account-cancel-outline', isDestructive: true },
] as const;

type Action = (typeof ACTIONS)[number]['value'];

export function MembershipRow({ membership }: { membership: Membership }) {
  const { t } = useTranslation();
  const { id, display_name: name } = membership;
  const isSelf = useProfile().staff_id === id;
  const [setDirector] = useSetDirectorMutation();
  const [resetPin] = useResetMembershipPinMutation();
  const [revokeMembership] = useRevokeMembershipMutation();
  const [dialogName, setDialogName] = useState<Action | 'actions'>();
  const closeDialog = () => setDialogName(undefined);

  const mutations = {
    makeDirector: () => setDirector({ body: { staff_id: id } }),
    resetPin: () => resetPin({ id }),
    revoke: () => revokeMembership({ id }),
  };
  const detail = t(
    membership.is_active ? 'admin.staff.detail' : 'admin.staff.revokedDetail',
    {
      role: t(`common.roles.${membership.role}`),
      staffId: membership.groupware_staff_id,
    },
  );

  function renderDialog(shownName: Action | 'actions') {
    if (shownName === 'actions') {
      const options = ACTIONS.filter(
        action => action.value !== 'makeDirector' || !membership.is_director,
      ).map(action => ({
        ...action,
        label: t(`admin.staff.${action.value}.label`),
      }));
      return (
        <OptionsDialog<Action>
          title={name}
          message={detail}
          options={options}
          onSelect={setDialogName}
          onClose={closeDialog}
        />
      );
    }
    if (shownName === 'changeRole') {
      return <RoleDialog membership={membership} onClose={closeDialog} />;
    }
    return (
      <MutationDialog
        isDestructive={shownName === 'revoke'}
        icon={ACTIONS.find(action => action.value === shownName)?.icon}
        title={t(`admin.staff.${shownName}.title`, { name })}
        message={t(`admin.staff.${shownName}.message`)}
        confirmLabel={t(`admin.staff.${shownName}.label`)}
        successMessage={t(`admin.staff.${shownName}.success`, { name })}
        sendMutation={mutations[shownName]}
        onClose={closeDialog}
      >
        {isSelf && shownName !== 'makeDirector' && (
          <Notice tone="warning" message={t('admin.staff.signsYouOut')} />
        )}
      </MutationDialog>
    );
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      detail={detail}
      badges={
        <>
          {isSelf && (
            <Badge
              tone="neutral"
              hasEdge={false}
              label={t('admin.staff.you')}
            />
          )}
          {membership.is_director && (
            <Badge tone="event" label={t('admin.staff.director')} />
          )}
          {membership.is_active && !membership.has_pin && (
            <Badge tone="warning" label={t('admin.staff.noPin')} />
          )}
          {!membership.is_active && (
            <Badge tone="error" label={t('admin.staff.revoked')} />
          )}
        </>
      }
      onPress={
        membership.is_active ? () => setDialogName('actions') : undefined
      }
    >
      {dialogName && renderDialog(dialogName)}
    </ListRow>
  );
}
