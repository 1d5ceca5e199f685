export { ClinicCalendarScreen } from './ClinicCalendarScreen';
