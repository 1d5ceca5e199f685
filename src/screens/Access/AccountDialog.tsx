import { useTranslation } from 'react-i18next';

import { OptionsDialog } from '../../components/OptionsDialog';
import { signOut } from '../../services/api/signOut';
import { useAppDispatch, useProfile } from '../../store/hooks';
import { appLocked } from '../../store/lockSlice';

export function AccountDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useProfile();
  return (
    <OptionsDialog
      title={profile.display_name}
      message={[
        profile.role && t(`common.roles.${profile.role}`),
        profile.clinic.name,
      ]
        .filter(Boolean)
        .join(' · ')}
      options={[
        {
          value: 'lock',
          label: t('lock.lockNow'),
          detail: t('lock.lockDetail'),
          icon: 'lock-outline',
        },
        {
          value: 'signOut',
          label: t('access.account.signOut'),
          icon: 'logout',
        },
      ]}
      onSelect={value =>
        value === 'signOut'
          ? dispatch(signOut(profile.staff_id))
          : dispatch(appLocked('manual'))
      }
      onClose={onClose}
    />
  );
}
