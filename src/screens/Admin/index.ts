export { AdminScreen } from './AdminScreen';
export { SetupReminder } from './SetupReminder';
export { usePendingRequestCount } from './useAdminSummary';
