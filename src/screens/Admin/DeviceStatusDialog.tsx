import { useTranslation } from 'react-i18next';

import { MutationDialog } from './MutationDialog';
import { Notice } from '../../components/Notice';
import {
  type Device,
  type SetDeviceStatusApiArg,
  useSetDeviceStatusMutation,
} from '../../services/api';

interface DeviceStatusDialogProps {
  device: Device;
  status: SetDeviceStatusApiArg['body']['status'];
  onClose(): void;
}

export function DeviceStatusDialog({
  device,
  status,
  onClose,
}: DeviceStatusDialogProps) {
  const { t } = useTranslation();
  const [setDeviceStatus] = useSetDeviceStatusMutation();
  const textKey = `admin.devices.decisions.${status}` as const;
  return (
    <MutationDialog
      isDestructive={status !== 'approved'}
      icon={status === 'approved' ? 'cellphone-check' : 'cellphone-remove'}
      title={t(`${textKey}.title`, { name: device.label })}
      message={t(`${textKey}.message`, { code: device.device_code })}
      confirmLabel={t(`${textKey}.confirm`)}
      successMessage={t(`${textKey}.success`, { name: device.label })}
      sendMutation={() => setDeviceStatus({ id: device.id, body: { status } })}
      onClose={onClose}
    >
      {status === 'revoked' && (
        <Notice
          tone="warning"
          message={t('admin.devices.unsentPhotosWarning')}
        />
      )}
    </MutationDialog>
  );
}
