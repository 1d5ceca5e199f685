import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { Appointment, AppointmentStatus } from '../../services/api';
import { type Tone, visitStatusTones } from '../../styles';

const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  booked: 'neutral',
  arrived: 'success',
  cancelled: 'error',
  no_show: 'error',
};

interface AppointmentStatusBadgeProps {
  appointment: Pick<Appointment, 'status' | 'visit_status'>;
}

/** The appointment's status or, once the customer has arrived, the visit's. */
export function AppointmentStatusBadge({
  appointment: { status, visit_status },
}: AppointmentStatusBadgeProps) {
  const { t } = useTranslation();
  return status === 'arrived' && visit_status ? (
    <Badge
      label={t(`common.visitStatuses.${visit_status}`)}
      tone={visitStatusTones[visit_status]}
    />
  ) : (
    <Badge
      label={t(`appointments.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
