import { isAxiosError } from 'axios';

import { translateErrorCode } from '../../i18n';
import type { Error as ErrorBody } from './generated/endpoints';

/** The server's error, or one of the app's own codes: `timeout`, `offline` and `unexpected`. */
export type ApiError = Omit<ErrorBody, 'message'> & { status?: number };

/** The server may have committed a request that fails with one of these codes. */
export const UNKNOWN_OUTCOME_CODES = ['timeout', 'offline'];

// A proxy answers with these when the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

function hasCode(value: unknown): value is ApiError {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string'
  );
}

/** Normalizes anything that a request, a query or `unwrap()` can fail with. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return hasCode(error) && !(error instanceof Error)
      ? error
      : { code: 'unexpected' };
  }
  if (!error.response) {
    return { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'offline' };
  }
  const { data, status } = error.response;
  if (hasCode(data)) {
    return { ...data, status };
  }
  return GATEWAY_STATUSES.includes(status)
    ? { code: 'offline' }
    : { code: 'unexpected', status };
}

export function getErrorMessage(error: unknown): string {
  return translateErrorCode(toApiError(error).code);
}
