import { describeStatus } from './appointmentText';
import { Badge } from '../../components/Badge';
import type { Appointment } from '../../services/api';

interface AppointmentStatusBadgeProps {
  appointment: Pick<Appointment, 'status' | 'visit_status'>;
}

export function AppointmentStatusBadge({
  appointment,
}: AppointmentStatusBadgeProps) {
  return <Badge {...describeStatus(appointment)} />;
}
