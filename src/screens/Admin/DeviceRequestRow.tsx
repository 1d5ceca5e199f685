import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Decision, DecisionButtons } from './DecisionButtons';
import { DeviceStatusDialog } from './DeviceStatusDialog';
import { useTimestampFormatter } from './useTimestampFormatter';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import type { Device } from '../../services/api';

export function DeviceRequestRow({ device }: { device: Device }) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const [decision, setDecision] = useState<Decision>();
  return (
    <ListRow
      leading={<IconCircle size={44} icon="tablet" tone="warning" />}
      title={device.label}
      badges={
        <Badge tone="warning" label={t('admin.devices.statuses.pending')} />
      }
      detail={t('admin.requests.deviceDetail', {
        code: device.device_code,
        time: formatTimestamp(device.requested_at),
      })}
    >
      <DecisionButtons name={device.label} onDecide={setDecision} />
      {decision && (
        <DeviceStatusDialog
          device={device}
          status={decision}
          onClose={() => setDecision(undefined)}
        />
      )}
    </ListRow>
  );
}
