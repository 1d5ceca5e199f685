import { useTranslation } from 'react-i18next';

import { MembershipRow } from './MembershipRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsList } from '../../components/SettingsList';
import { useListMembershipsQuery } from '../../services/api';

export function StaffSection() {
  const { t } = useTranslation();
  const query = useListMembershipsQuery();
  return (
    <SettingsList
      query={query}
      items={query.data}
      header={
        <SectionHeader
          title={t('admin.staff.title')}
          description={t('admin.staff.description')}
        />
      }
      renderItem={membership => <MembershipRow membership={membership} />}
    />
  );
}
