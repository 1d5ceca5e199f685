import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import type { Option } from '../../components/OptionsDialog';
import { NO_ROOM_ICON, ROOM_ICONS } from '../../components/roomIcons';
import { useStaffOptions } from '../../components/useStaffOptions';
import { isInBuilding } from '../../store/boardSlice';
import { useAppSelector } from '../../store/hooks';
import { selectVisits } from '../../store/pendingVisitsSlice';

export interface RoomOption extends Option<string | null> {
  icon: IconName;
  isFree: boolean;
}

/** The rooms in use, each with its occupants, and then "No room yet". */
export function useRoomOptions(): RoomOption[] {
  const { t } = useTranslation();
  const rooms = useAppSelector(state => state.board.rooms);
  const occupants = useAppSelector(selectVisits).filter(isInBuilding);
  const roomOptions = rooms
    .filter(room => !room.archived)
    .map(room => {
      const names = occupants
        .filter(visit => visit.room_id === room.id)
        .map(visit => visit.customer_name);
      const isFree = names.length === 0;
      return {
        value: room.id,
        label: room.name,
        icon: ROOM_ICONS[room.kind],
        isFree,
        detail: isFree ? t('today.rooms.free') : names.join(', '),
      };
    });
  return [
    ...roomOptions,
    {
      value: null,
      label: t('today.rooms.none'),
      icon: NO_ROOM_ICON,
      isFree: false,
    },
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
