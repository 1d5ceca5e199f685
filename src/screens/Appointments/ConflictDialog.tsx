import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EventCard } from '../../components/EventCard';
import { OfflineNotice } from '../../components/OfflineNotice';
import type { ScheduleEvent } from '../../services/api';
import { useIsOffline } from '../../store/hooks';
import { eventKindTones } from '../../styles';

interface ConflictDialogProps {
  /** The customer and time of the appointment. */
  summary: string;
  conflicts: ScheduleEvent[];
  onConfirm(): void;
  onClose(): void;
}

export function ConflictDialog({
  summary,
  conflicts,
  onConfirm,
  onClose,
}: ConflictDialogProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const kind = conflicts.some(event => event.kind === 'director_absence')
    ? 'director_absence'
    : 'clinic_event';
  return (
    <ConfirmDialog
      icon="calendar-alert"
      tone={eventKindTones[kind]}
      title={t(`appointments.conflict.${kind}`)}
      message={summary}
      confirmLabel={t('appointments.conflict.confirm')}
      cancelLabel={t('appointments.conflict.goBack')}
      disabled={isOffline}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {conflicts.map(event => (
        <EventCard key={event.id} event={event} />
      ))}
      <OfflineNotice />
    </ConfirmDialog>
  );
}
