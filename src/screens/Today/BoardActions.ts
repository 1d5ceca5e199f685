import { useNavigation } from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';

import { changeVisit } from './visitCommands';
import type { Room, Visit, VisitStatus } from '../../services/api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** The open dialog or sheet. `visit` is the version that the user saw when it opened. */
export type BoardDialog =
  | { kind: 'walkIn' | 'newAppointment' | 'date' | 'events' }
  | { kind: 'actions' | 'staff' | 'consent' | 'nextVisit'; visit: Visit }
  | { kind: 'room'; visit: Visit; status: VisitStatus }
  | { kind: 'editAppointment' | 'cancelAppointment'; appointmentId: string };

export interface BoardActions {
  openDialog(dialog: BoardDialog): void;
  openChart(visit: Visit): void;
  moveToStatus(visit: Visit, status: VisitStatus): void;
  moveToRoom(visit: Visit, roomId: string | null): void;
}

export const BoardActionsContext = createContext<BoardActions | null>(null);

export function useBoardActions(): BoardActions {
  const actions = use(BoardActionsContext);
  if (!actions) {
    throw new Error('useBoardActions requires a BoardActionsContext provider');
  }
  return actions;
}

function isCareRoom(room: Room): boolean {
  return room.kind !== 'reception' && room.kind !== 'waiting';
}

/** Check-in offers a room, and so does starting treatment outside a consult, treatment or recovery room. */
function shouldOfferRoom(
  visit: Visit,
  status: VisitStatus,
  rooms: Room[],
): boolean {
  if (visit.status === 'expected' && status === 'waiting') {
    return rooms.some(room => !room.archived);
  }
  const careRooms = rooms.filter(room => !room.archived && isCareRoom(room));
  return (
    visit.status === 'waiting' &&
    status === 'in_progress' &&
    careRooms.length > 0 &&
    !careRooms.some(room => room.id === visit.room_id)
  );
}

/** Returns the context value. It is stable, so that opening a dialog renders no card. */
export function useBoardActionsValue(
  openDialog: BoardActions['openDialog'],
): BoardActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const rooms = useAppSelector(state => state.board.rooms);
  return useMemo(
    () => ({
      openDialog,
      openChart: visit =>
        navigation.navigate('Chart', { customerId: visit.customer_id }),
      moveToStatus: (visit, status) =>
        shouldOfferRoom(visit, status, rooms)
          ? openDialog({ kind: 'room', visit, status })
          : dispatch(changeVisit(visit, { status })),
      moveToRoom: (visit, roomId) =>
        dispatch(changeVisit(visit, { room_id: roomId })),
    }),
    [dispatch, navigation, openDialog, rooms],
  );
}
