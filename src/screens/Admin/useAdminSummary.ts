import { SETUP_STEPS } from './sections';
import { type AdminSummary, useGetAdminSummaryQuery } from '../../services/api';
import { usePermission } from '../../store/hooks';

/** Undefined while loading, and for every role but the administrator's. */
export function useAdminSummary(): AdminSummary | undefined {
  const canAdminister = usePermission('administer');
  return useGetAdminSummaryQuery(undefined, { skip: !canAdminister })
    .currentData;
}

/** The access requests and devices that await a decision. */
export function usePendingRequestCount(): number {
  const summary = useAdminSummary();
  return summary
    ? summary.pending_access_request_count + summary.pending_device_count
    : 0;
}

export function useRemainingSetupStepCount(): number {
  const summary = useAdminSummary();
  return summary ? SETUP_STEPS.filter(step => !summary[step.flag]).length : 0;
}
