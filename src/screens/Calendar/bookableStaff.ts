import type { StaffMember } from '../../services/api';

/** Desk staff are free all day, so their time is offered only if `staff` has nobody who treats customers. */
export function listBookableStaff(staff: StaffMember[]): StaffMember[] {
  const treatingStaff = staff.filter(
    ({ role, is_director }) =>
      is_director || role === 'clinician' || role === 'nurse',
  );
  return treatingStaff.length > 0 ? treatingStaff : staff;
}
