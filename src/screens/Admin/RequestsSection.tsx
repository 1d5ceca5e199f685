import { useTranslation } from 'react-i18next';

import { AccessRequestRow } from './AccessRequestRow';
import { DeviceRequestRow } from './DeviceRequestRow';
import { SECTION_ICONS } from './sections';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsList } from '../../components/SettingsList';
import { StateView } from '../../components/StateView';
import {
  useListAccessRequestsQuery,
  useListDevicesQuery,
} from '../../services/api';

export function RequestsSection() {
  const { t } = useTranslation();
  const requestsQuery = useListAccessRequestsQuery();
  const devicesQuery = useListDevicesQuery();
  const pendingDevices = devicesQuery.data?.filter(
    device => device.status === 'pending',
  );
  return (
    <SettingsList
      query={{
        error: requestsQuery.error ?? devicesQuery.error,
        refetch: () =>
          Promise.all([requestsQuery.refetch(), devicesQuery.refetch()]),
      }}
      items={
        requestsQuery.data &&
        pendingDevices && [...requestsQuery.data, ...pendingDevices]
      }
      header={
        <SectionHeader
          title={t('admin.requests.title')}
          description={t('admin.requests.description')}
        />
      }
      emptyState={
        <StateView
          icon={SECTION_ICONS.requests}
          title={t('admin.requests.emptyTitle')}
          message={t('admin.requests.emptyMessage')}
        />
      }
      renderItem={item =>
        'device_code' in item ? (
          <DeviceRequestRow device={item} />
        ) : (
          <AccessRequestRow request={item} />
        )
      }
    />
  );
}
