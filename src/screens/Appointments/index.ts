export { AppointmentEditor } from './AppointmentEditor';
export { AppointmentStatusBadge } from './AppointmentStatusBadge';
export { describeStatus } from './appointmentText';
export { CancelAppointmentDialog } from './CancelAppointmentDialog';
export { ProcedureField } from './ProcedureField';
