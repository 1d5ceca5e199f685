import { utf8 } from '@scure/base';
import type { AxiosResponseHeaders } from 'axios';

import { sendRequest } from './sendRequest';
import type { AppThunk } from '../../store/types';

/** An error also arrives as bytes, and the token refresh needs its code. */
function parseErrorBody(data: unknown, headers: AxiosResponseHeaders): unknown {
  return headers['content-type'] === 'application/json'
    ? JSON.parse(utf8.encode(new Uint8Array(data as ArrayBuffer)))
    : data;
}

/** Returns a binary response body, or rejects with an ApiError. */
export function downloadBytes(
  url: string,
  signal?: AbortSignal,
): AppThunk<Promise<Uint8Array>> {
  return async dispatch => {
    const { data, error } = await dispatch(
      sendRequest({
        url,
        responseType: 'arraybuffer',
        transformResponse: parseErrorBody,
        signal,
      }),
    );
    if (error) {
      throw error;
    }
    return new Uint8Array(data as ArrayBuffer);
  };
}
