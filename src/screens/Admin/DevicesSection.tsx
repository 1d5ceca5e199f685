import { useTranslation } from 'react-i18next';

import { DeviceRequestRow } from './DeviceRequestRow';
import { DeviceRow } from './DeviceRow';
import { useAdminSummary } from './useAdminSummary';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsList } from '../../components/SettingsList';
import { useListDevicesQuery } from '../../services/api';

export function DevicesSection() {
  const { t } = useTranslation();
  // last_seen_at changes without a stream event.
  const query = useListDevicesQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const summary = useAdminSummary();
  return (
    <SettingsList
      query={query}
      items={query.data}
      header={
        <SectionHeader
          title={t('admin.devices.title')}
          description={
            summary
              ? t('admin.devices.descriptionWithCode', {
                  code: summary.clinic_code,
                })
              : t('admin.devices.description')
          }
        />
      }
      renderItem={device =>
        device.status === 'pending' ? (
          <DeviceRequestRow device={device} />
        ) : (
          <DeviceRow device={device} />
        )
      }
    />
  );
}
