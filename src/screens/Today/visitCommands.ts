import { sendOptimistically } from './sendOptimistically';
import { i18n } from '../../i18n';
import { api, type Visit } from '../../services/api';
import { isInBuilding } from '../../store/boardSlice';
import { getServerTime } from '../../store/clockSlice';
import { selectActiveProfile } from '../../store/sessionSlice';
import { showToast } from '../../store/toastSlice';
import type { AppThunk, RootState } from '../../store/types';
import { toClinicDate } from '../../utils/clinicTime';

type VisitChanges = Partial<
  Pick<Visit, 'status' | 'room_id' | 'staff_id' | 'staff_name'>
>;

const STEP_TIME_FIELDS = {
  waiting: 'checked_in_at',
  in_progress: 'started_at',
  discharged: 'discharged_at',
} as const;

export function selectCanUndo(state: RootState, visit: Visit): boolean {
  const profile = selectActiveProfile(state);
  return (
    visit.status !== 'expected' &&
    profile?.permissions.includes('undo_visit_step') === true &&
    visit.date ===
      toClinicDate(state.clock.currentMinute, profile.clinic.timezone)
  );
}

export function isRemovedByUndo(visit: Visit): boolean {
  return (
    visit.previous_status === 'expected' &&
    (visit.appointment_id === null || visit.is_appointment_cancelled)
  );
}

/** Confirms the status that `visit` has reached, and offers to undo it. */
export function announceStep(visit: Visit): AppThunk {
  return (dispatch, getState) => {
    if (visit.status !== 'expected') {
      const undoAction = {
        label: i18n.t('today.actions.undo'),
        onPress: () => dispatch(undoVisitStep(visit)),
      };
      dispatch(
        showToast({
          message: i18n.t(`today.toasts.${visit.status}`, {
            name: visit.customer_name,
          }),
          action: selectCanUndo(getState(), visit) ? undoAction : undefined,
        }),
      );
    }
  };
}

function announceChange(previous: Visit, saved: Visit): AppThunk {
  return (dispatch, getState) => {
    const name = saved.customer_name;
    if (saved.status !== previous.status) {
      dispatch(announceStep(saved));
    } else if (saved.room_id !== previous.room_id) {
      const room = getState().board.rooms.find(
        ({ id }) => id === saved.room_id,
      )?.name;
      const message = room
        ? i18n.t('today.toasts.moved', { name, room })
        : i18n.t('today.toasts.leftRoom', { name });
      const onPress = () =>
        dispatch(changeVisit(saved, { room_id: previous.room_id }));
      dispatch(
        showToast({
          message,
          action: { label: i18n.t('today.actions.undo'), onPress },
        }),
      );
    } else {
      const staff = saved.staff_name ?? i18n.t('today.anyClinician');
      dispatch(
        showToast({
          message: i18n.t('today.toasts.assigned', { name, staff }),
        }),
      );
    }
  };
}

/** `visit` must be the version that the user acted on, so that a newer one gives 409. */
export function changeVisit(
  visit: Visit,
  changes: VisitChanges,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { status, room_id, staff_id } = { ...visit, ...changes };
    const visitDetails = {
      status,
      staff_id,
      room_id: isInBuilding({ status }) ? room_id : null,
    };
    const isApplied = (latest: Visit | null) =>
      latest?.status === status &&
      latest.staff_id === staff_id &&
      latest.room_id === visitDetails.room_id;
    if (
      status === visit.status &&
      room_id === visit.room_id &&
      staff_id === visit.staff_id
    ) {
      return;
    }
    const stepTime =
      status === visit.status || status === 'expected'
        ? {}
        : {
            [STEP_TIME_FIELDS[status]]: new Date(
              getServerTime(getState()),
            ).toISOString(),
          };
    await dispatch(
      sendOptimistically(visit, {
        changes: { ...changes, ...visitDetails, ...stepTime },
        send: () =>
          dispatch(
            api.endpoints.updateVisit.initiate(
              {
                id: visit.id,
                'If-Unmodified-Since': visit.updated_at,
                visitDetails,
              },
              { track: false },
            ),
          ).unwrap(),
        isApplied,
        onSuccess: saved => saved && dispatch(announceChange(visit, saved)),
      }),
    );
  };
}

export function undoVisitStep(visit: Visit): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      sendOptimistically(visit, {
        changes: isRemovedByUndo(visit)
          ? {}
          : { status: visit.previous_status, room_id: visit.previous_room_id },
        async send() {
          const result = await dispatch(
            api.endpoints.undoVisitStep.initiate(
              { id: visit.id, 'If-Unmodified-Since': visit.updated_at },
              { track: false },
            ),
          ).unwrap();
          return result.visit ?? null;
        },
        isApplied: latest =>
          latest === null || latest.status === visit.previous_status,
        onSuccess(saved) {
          const name = visit.customer_name;
          const message = saved
            ? i18n.t('today.toasts.restored', {
                name,
                status: i18n.t(`common.visitStatuses.${saved.status}`),
              })
            : i18n.t('today.toasts.removed', { name });
          dispatch(showToast({ message }));
        },
      }),
    );
}
