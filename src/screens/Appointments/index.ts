export { AppointmentEditor } from './AppointmentEditor';
export { AppointmentStatusBadge } from './AppointmentStatusBadge';
export { CancelAppointmentDialog } from './CancelAppointmentDialog';
export { ProcedureField } from './ProcedureField';
