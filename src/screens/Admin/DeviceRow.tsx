import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceNameEditor } from './DeviceNameEditor';
import { DeviceStatusDialog } from './DeviceStatusDialog';
import { useTimestampFormatter } from './useTimestampFormatter';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { type Option, OptionsDialog } from '../../components/OptionsDialog';
import type { Device } from '../../services/api';

type DialogName = 'actions' | 'rename' | 'revoke';

export function DeviceRow({ device }: { device: Device }) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const [dialogName, setDialogName] = useState<DialogName>();
  const closeDialog = () => setDialogName(undefined);
  const isApproved = device.status === 'approved';

  const lastSeen = device.last_seen_at
    ? t('admin.devices.lastSeen', {
        time: formatTimestamp(device.last_seen_at),
      })
    : t('admin.devices.neverSeen');
  const detail = `${device.device_code} · ${lastSeen}`;
  const actions: Option<DialogName>[] = [
    {
      value: 'rename',
      label: t('admin.devices.rename'),
      icon: 'pencil-outline',
    },
  ];
  if (isApproved) {
    actions.push({
      value: 'revoke',
      label: t('admin.devices.decisions.revoked.confirm'),
      detail: device.is_current ? t('admin.errors.current_device') : undefined,
      icon: 'cellphone-remove',
      isDestructive: true,
      disabled: device.is_current,
    });
  }

  return (
    <ListRow
      leading={
        <IconCircle
          size={44}
          icon="tablet"
          tone={isApproved ? 'primary' : 'neutral'}
        />
      }
      title={device.label}
      detail={detail}
      badges={
        <>
          <Badge
            tone={isApproved ? 'success' : 'error'}
            label={t(`admin.devices.statuses.${device.status}`)}
          />
          {device.is_current && (
            <Badge
              tone="neutral"
              hasEdge={false}
              label={t('admin.devices.current')}
            />
          )}
        </>
      }
      onPress={() => setDialogName('actions')}
    >
      {dialogName === 'actions' && (
        <OptionsDialog<DialogName>
          title={device.label}
          message={detail}
          options={actions}
          onSelect={setDialogName}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'rename' && (
        <DeviceNameEditor device={device} onClose={closeDialog} />
      )}
      {dialogName === 'revoke' && (
        <DeviceStatusDialog
          device={device}
          status="revoked"
          onClose={closeDialog}
        />
      )}
    </ListRow>
  );
}
