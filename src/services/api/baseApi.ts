import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { ApiError } from './ApiError';
import { type RequestResult, sendRequest } from './sendRequest';

interface EndpointRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

const baseQuery: BaseQueryFn<EndpointRequest, unknown, ApiError> = (
  { body, ...config },
  { dispatch, signal },
) =>
  dispatch<Promise<RequestResult>>(
    sendRequest({ ...config, data: body, signal }),
  );

/** The generated endpoints are injected into this API. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  catchSchemaFailure: (): ApiError => ({ code: 'unexpected' }),
});
