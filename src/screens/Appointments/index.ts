export { AppointmentEditor } from './AppointmentEditor';
export { AppointmentStatusBadge } from './AppointmentStatusBadge';
export { CancelAppointmentDialog } from './CancelAppointmentDialog';
export type { AppointmentPrefill } from './formValues';
export { ProcedureField } from './ProcedureField';
