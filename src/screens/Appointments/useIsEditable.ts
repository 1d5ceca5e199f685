import type { Appointment } from '../../services/api';
import { useAppSelector } from '../../store/hooks';

/** Whether the server would accept a change to `appointment` in the current minute. */
export function useIsEditable({ editable_until }: Appointment): boolean {
  return useAppSelector(
    state =>
      editable_until !== null &&
      state.clock.currentMinute < Date.parse(editable_until),
  );
}
