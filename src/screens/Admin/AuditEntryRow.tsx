import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeAuditEntry,
  describeChangedColumns,
} from './describeAuditEntry';
import { useTimestampFormatter } from './useTimestampFormatter';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import type { AuditEntry } from '../../services/api';
import type { Tone } from '../../styles';

const ACTION_ICONS: Record<
  AuditEntry['action'],
  { icon: IconName; tone: Tone }
> = {
  insert: { icon: 'plus', tone: 'success' },
  update: { icon: 'pencil-outline', tone: 'info' },
  delete: { icon: 'trash-can-outline', tone: 'error' },
  read: { icon: 'eye-outline', tone: 'neutral' },
  export: { icon: 'share-variant-outline', tone: 'warning' },
};

export const AuditEntryRow = memo(({ entry }: { entry: AuditEntry }) => {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const timestamp = formatTimestamp(entry.occurred_at);
  const fields = describeChangedColumns(entry);
  const details = [
    timestamp.charAt(0).toUpperCase() + timestamp.slice(1),
    entry.device_label,
    fields && t('admin.auditLog.changedFields', { fields }),
  ];
  return (
    <ListRow
      leading={<IconCircle size={36} {...ACTION_ICONS[entry.action]} />}
      title={describeAuditEntry(entry)}
      titleVariant="bodyStrong"
      detail={details.filter(Boolean).join(' · ')}
    />
  );
});
