import type {
  Profile,
  ScheduleEvent,
  ScheduleEventKind,
} from '../../services/api';

export function listCreatableKinds({
  permissions,
}: Profile): ScheduleEventKind[] {
  const kinds: ScheduleEventKind[] = ['personal'];
  if (permissions.includes('edit_clinic_events')) {
    kinds.push('clinic_event');
  }
  if (permissions.includes('edit_director_absences')) {
    kinds.push('director_absence');
  }
  return kinds;
}

/** Decides whether to offer the editor. The server enforces the rule. */
export function canEditEvent(
  { kind, owner_staff_id }: ScheduleEvent,
  profile: Profile,
): boolean {
  if (
    kind !== 'personal' &&
    profile.permissions.includes('edit_clinic_events')
  ) {
    return true;
  }
  const isOwner =
    owner_staff_id === null || owner_staff_id === profile.staff_id;
  return isOwner && listCreatableKinds(profile).includes(kind);
}
