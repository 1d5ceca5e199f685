import { type ApiError, schemas } from '../../services/api';
import { sendRequest } from '../../services/api/sendRequest';
import { signOut } from '../../services/api/signOut';
import { isPastOfflineLifetime } from '../../services/storage/cache';
import {
  createVerifier,
  loadPinRecord,
  matchesVerifier,
  type PinRecord,
  savePinRecord,
} from '../../services/storage/pinRecords';
import { profileReceived, sessionContacted } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';

const MAX_PIN_FAILURES = 5;
const UNREACHABLE_CODES = ['offline', 'timeout'];
const OFFLINE_UNLOCK_UNAVAILABLE: ApiError = {
  code: 'offline_unlock_unavailable',
};

export interface PinOutcome {
  isCorrect: boolean;
  remainingAttemptCount: number;
}

/** Records a PIN that the server has accepted, for unlocking offline. */
function rememberPin(staffId: string, pin: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await savePinRecord(device.keychain, staffId, {
      verifier: createVerifier(pin),
      failureCount: 0,
    });
    dispatch(sessionContacted({ staffId, deviceTime: Date.now() }));
  };
}

/** Checks `pin` and resolves to the number of failures in a row, which is 0 for a correct PIN. */
function countFailures(
  staffId: string,
  pin: string,
  keepsSession: boolean,
  record: PinRecord,
): AppThunk<Promise<number>> {
  return async (dispatch, getState, { device }) => {
    const saveFailureCount = async (failureCount: number) => {
      await savePinRecord(device.keychain, staffId, {
        ...record,
        failureCount,
      });
      return failureCount;
    };
    const { connection, session } = getState();
    const verifier = isPastOfflineLifetime(
      session.contactTimesByStaffId[staffId] ?? 0,
    )
      ? null
      : record.verifier;

    if (!connection.isOffline || !verifier) {
      const { data, error } = await dispatch(
        sendRequest(
          {
            method: 'POST',
            url: '/auth/pin/verify',
            data: { pin, keep_session: keepsSession },
          },
          staffId,
        ),
      );
      if (!error) {
        const outcome = schemas.VerifyPinResponse.parse(data);
        if (outcome.is_correct) {
          await dispatch(rememberPin(staffId, pin));
          return 0;
        }
        return saveFailureCount(
          Math.max(
            record.failureCount + 1,
            MAX_PIN_FAILURES - outcome.remaining_attempt_count,
          ),
        );
      }
      if (!UNREACHABLE_CODES.includes(error.code)) {
        throw error;
      }
    }
    if (!verifier) {
      throw OFFLINE_UNLOCK_UNAVAILABLE;
    }
    // Counting before the comparison means that stopping the app gains no attempt.
    const failureCount = await saveFailureCount(record.failureCount + 1);
    return matchesVerifier(pin, verifier) ? saveFailureCount(0) : failureCount;
  };
}

/**
 * Checks a PIN with the server, or with the keychain's verifier if the server is unreachable.
 * The last failure ends the session, unless `keepsSession`. Rejects if no check is possible.
 */
export function checkPin(
  staffId: string,
  pin: string,
  keepsSession: boolean,
): AppThunk<Promise<PinOutcome>> {
  return async (dispatch, _getState, { device }) => {
    const record = await loadPinRecord(device.keychain, staffId);
    const failureCount =
      record.failureCount < MAX_PIN_FAILURES
        ? await dispatch(countFailures(staffId, pin, keepsSession, record))
        : MAX_PIN_FAILURES;
    if (failureCount === MAX_PIN_FAILURES && !keepsSession) {
      await dispatch(signOut(staffId, 'pin_attempts_exhausted'));
    }
    return {
      isCorrect: failureCount === 0,
      remainingAttemptCount: MAX_PIN_FAILURES - failureCount,
    };
  };
}

/** Rejects unless the server accepts `password`. Success restores the PIN attempts. */
export function checkPassword(
  staffId: string,
  password: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const { error } = await dispatch(
      sendRequest(
        { method: 'POST', url: '/auth/password/verify', data: { password } },
        staffId,
      ),
    );
    if (error) {
      throw error;
    }
    const record = await loadPinRecord(device.keychain, staffId);
    await savePinRecord(device.keychain, staffId, {
      ...record,
      failureCount: 0,
    });
  };
}

/** Sets a PIN. Replacing one requires `password`. */
export function savePin(
  staffId: string,
  pin: string,
  password?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { error } = await dispatch(
      sendRequest(
        { method: 'PUT', url: '/auth/pin', data: { pin, password } },
        staffId,
      ),
    );
    // Without a password, this refusal means that a PIN exists, as after a lost response.
    const hasPinAlready =
      password === undefined && error?.code === 'wrong_password';
    if (hasPinAlready) {
      if (!(await dispatch(checkPin(staffId, pin, false))).isCorrect) {
        return dispatch(signOut(staffId, 'pin_already_set'));
      }
    } else if (error) {
      throw error;
    } else {
      await dispatch(rememberPin(staffId, pin));
    }
    const profile = getState().session.profilesByStaffId[staffId];
    if (profile) {
      dispatch(profileReceived({ ...profile, has_pin: true }));
    }
  };
}
