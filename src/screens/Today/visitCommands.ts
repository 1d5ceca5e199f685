import { i18n } from '../../i18n';
import {
  api,
  getErrorMessage,
  toApiError,
  type Visit,
} from '../../services/api';
import {
  isInBuilding,
  visitReceived,
  visitRemoved,
} from '../../store/boardSlice';
import { getServerTime } from '../../store/clockSlice';
import {
  visitChangeSettled,
  visitChangeStarted,
} from '../../store/pendingVisitsSlice';
import { selectActiveProfile } from '../../store/sessionSlice';
import { showToast } from '../../store/toastSlice';
import type { AppThunk, RootState } from '../../store/types';
import { toClinicDate } from '../../utils/clinicTime';

export type VisitChanges = Partial<
  Pick<Visit, 'status' | 'room_id' | 'staff_id' | 'staff_name'>
>;

const STEP_TIME_FIELDS = {
  waiting: 'checked_in_at',
  in_progress: 'started_at',
  discharged: 'discharged_at',
} as const;

/** After these errors the stored visit may differ from the one on screen. */
const REFETCH_CODES = ['stale', 'not_found', 'timeout', 'offline'];
/** The server may have committed a request that fails with one of these codes. */
const UNKNOWN_OUTCOME_CODES = ['timeout', 'offline'];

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

/** Stores and returns the latest visit: null if it is deleted, and undefined if the request fails. */
function refetchVisit(id: string): AppThunk<Promise<Visit | null | undefined>> {
  return async dispatch => {
    const { data, error } = await dispatch(
      api.endpoints.getVisit.initiate(
        { id },
        { forceRefetch: true, subscribe: false },
      ),
    );
    if (!error && data) {
      dispatch(visitReceived(data));
      return data;
    }
    if (toApiError(error).code === 'not_found') {
      dispatch(visitRemoved(id));
      return null;
    }
    return undefined;
  };
}

function describeFailure(
  visit: Visit,
  error: unknown,
  latest: Visit | null | undefined,
): string {
  const { code } = toApiError(error);
  const name = visit.customer_name;
  if (code === 'stale' && latest) {
    return i18n.t('today.toasts.stale', {
      name,
      status: i18n.t(`common.visitStatuses.${latest.status}`),
    });
  }
  const isUnconfirmed =
    UNKNOWN_OUTCOME_CODES.includes(code) && latest === undefined;
  return i18n.t(
    isUnconfirmed ? 'today.toasts.unconfirmed' : 'today.toasts.refused',
    { name, reason: getErrorMessage(error) },
  );
}

interface VisitRequest {
  /** What the card shows until the server answers. */
  changes: Partial<Visit>;
  /** Resolves to null if the request deletes the visit. */
  send(): Promise<Visit | null>;
  /** Recognizes the request's result in a refetched visit, after a lost response. */
  isApplied(latest: Visit | null): boolean;
  onSuccess(saved: Visit | null): void;
}

/** Shows the change at once, and reverts it with the reason if it fails. */
function sendOptimistically(
  visit: Visit,
  request: VisitRequest,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(
      visitChangeStarted({ visitId: visit.id, changes: request.changes }),
    );
    try {
      const saved = await request.send();
      dispatch(saved ? visitReceived(saved) : visitRemoved(visit.id));
      request.onSuccess(saved);
    } catch (error) {
      const { code } = toApiError(error);
      const latest = REFETCH_CODES.includes(code)
        ? await dispatch(refetchVisit(visit.id))
        : undefined;
      const isOutcomeUnknown = UNKNOWN_OUTCOME_CODES.includes(code);
      if (
        isOutcomeUnknown &&
        latest !== undefined &&
        request.isApplied(latest)
      ) {
        request.onSuccess(latest);
      } else {
        const retryAction = {
          label: i18n.t('common.tryAgain'),
          onPress: () => dispatch(sendOptimistically(visit, request)),
        };
        dispatch(
          showToast({
            message: describeFailure(visit, error, latest),
            action: isOutcomeUnknown ? retryAction : undefined,
          }),
        );
      }
    } finally {
      dispatch(visitChangeSettled(visit.id));
    }
  };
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
