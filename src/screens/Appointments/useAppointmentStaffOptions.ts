import { useStaffOptions } from '../../components/useStaffOptions';
import type { Appointment } from '../../services/api';

/** The active staff, and the staff member of `appointment`, who may have left the clinic. */
export function useAppointmentStaffOptions(
  appointment: Appointment | undefined,
) {
  const options = useStaffOptions();
  return !appointment ||
    options.some(option => option.value === appointment.staff_id)
    ? options
    : [
        ...options,
        { value: appointment.staff_id, label: appointment.staff_name },
      ];
}
