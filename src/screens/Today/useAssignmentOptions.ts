import { useTranslation } from 'react-i18next';

import { NO_ROOM_ICON, ROOM_ICONS } from './roomIcons';
import type { Option } from '../../components/OptionsDialog';
import { useStaffOptions } from '../../components/useStaffOptions';
import { isInBuilding } from '../../store/boardSlice';
import { useAppSelector } from '../../store/hooks';
import { selectVisits } from '../../store/pendingVisitsSlice';

/** The rooms in use, each with its occupants, and then "No room yet". */
export function useRoomOptions(): Option<string | null>[] {
  const { t } = useTranslation();
  const rooms = useAppSelector(state => state.board.rooms);
  const occupants = useAppSelector(selectVisits).filter(isInBuilding);
  const roomOptions = rooms
    .filter(room => !room.archived)
    .map(room => ({
      value: room.id,
      label: room.name,
      icon: ROOM_ICONS[room.kind],
      detail:
        occupants
          .filter(visit => visit.room_id === room.id)
          .map(visit => visit.customer_name)
          .join(', ') || t('today.rooms.free'),
    }));
  return [
    ...roomOptions,
    { value: null, label: t('today.rooms.none'), icon: NO_ROOM_ICON },
  ];
}

/** Only a walk-in can be left to any clinician; an appointment always has a staff member. */
export function useVisitStaffOptions(
  isWalkIn: boolean,
): Option<string | null>[] {
  const { t } = useTranslation();
  const staffOptions = useStaffOptions();
  return isWalkIn
    ? [{ value: null, label: t('today.anyClinician') }, ...staffOptions]
    : staffOptions;
}
