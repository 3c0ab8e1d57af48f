import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiClient, ApiError } from './apiClient';

type QueryArguments = { url: string; method?: string; params?: object; body?: unknown };

const sendQuery: BaseQueryFn<QueryArguments, unknown, ApiError> = (
  { body, ...config },
  { extra },
) => (extra as { apiClient: ApiClient }).apiClient.sendRequest({ ...config, data: body });

/** The endpoints are injected by generated.ts. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
