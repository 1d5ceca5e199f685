import { i18n } from '../../i18n';
import {
  api,
  getErrorMessage,
  toApiError,
  UNKNOWN_OUTCOME_CODES,
  type Visit,
} from '../../services/api';
import { visitReceived, visitRemoved } from '../../store/boardSlice';
import {
  visitChangeSettled,
  visitChangeStarted,
} from '../../store/pendingVisitsSlice';
import { showToast } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';

/** After these errors the stored visit may differ from the one on screen. */
const REFETCH_CODES = ['stale', 'not_found', 'timeout', 'offline'];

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
export function sendOptimistically(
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
