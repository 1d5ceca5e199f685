import { useTranslation } from 'react-i18next';

import { useRoomOptions, useVisitStaffOptions } from './useAssignmentOptions';
import { changeVisit } from './visitCommands';
import { OptionsDialog } from '../../components/OptionsDialog';
import type { Visit, VisitStatus } from '../../services/api';
import { useAppDispatch } from '../../store/hooks';

interface AssignmentDialogProps {
  visit: Visit;
  onClose(): void;
}

/** Moves the visit to `status` in the chosen room. */
export function RoomDialog({
  visit,
  status,
  onClose,
}: AssignmentDialogProps & { status: VisitStatus }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stepTitleKey =
    status === 'waiting'
      ? 'today.rooms.titles.waiting'
      : 'today.rooms.titles.in_progress';
  const isStep = status !== visit.status;
  return (
    <OptionsDialog
      title={t(isStep ? stepTitleKey : 'today.rooms.titles.move', {
        name: visit.customer_name,
      })}
      message={t('today.rooms.prompt')}
      options={useRoomOptions()}
      selectedValue={isStep ? undefined : visit.room_id}
      onSelect={roomId =>
        dispatch(changeVisit(visit, { status, room_id: roomId }))
      }
      onClose={onClose}
    />
  );
}

export function StaffDialog({ visit, onClose }: AssignmentDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const options = useVisitStaffOptions(visit.appointment_id === null);
  return (
    <OptionsDialog
      title={t('today.staffTitle', { name: visit.customer_name })}
      options={options}
      selectedValue={visit.staff_id}
      onSelect={staffId =>
        dispatch(
          changeVisit(visit, {
            staff_id: staffId,
            staff_name: options.find(option => option.value === staffId)?.label,
          }),
        )
      }
      onClose={onClose}
    />
  );
}
