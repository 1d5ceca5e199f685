import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import type { ConsentSummary } from '../../../services/api';
import { useClinicTimezone } from '../../../store/hooks';
import { formatInstant } from '../formatting';

interface DocumentRowProps {
  summary: ConsentSummary;
  onOpen(id: string): void;
}

export const DocumentRow = memo(function DocumentRowView({
  summary,
  onOpen,
}: DocumentRowProps) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const isSigned = summary.status === 'signed';
  const details = [
    summary.procedure_name,
    summary.signed_at && formatInstant(summary.signed_at, timezone),
    t('consent.documents.witness', { name: summary.witness_name }),
  ];
  return (
    <ListRow
      title={summary.title}
      detail={details.filter(Boolean).join(' · ')}
      leading={
        <IconCircle
          icon={isSigned ? 'file-check-outline' : 'file-cancel-outline'}
          tone={isSigned ? 'primary' : 'neutral'}
          size={40}
        />
      }
      badges={
        <Badge
          tone={isSigned ? 'success' : 'error'}
          label={t(`consent.documents.statuses.${summary.status}`)}
        />
      }
      onPress={() => onOpen(summary.id)}
    />
  );
});
