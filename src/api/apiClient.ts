import { isAxiosError, type AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { ErrorResponse, FieldError } from './generated';

export type ApiError = {
  /** Null when no response arrived. */
  status: number | null;
  code: string;
  fields: FieldError[];
};

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export type ApiClient = {
  /** Reports a failed request in the result, and never throws for one. */
  sendRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>>;
  /** Aborts the requests in flight, and every later one. */
  abortRequests(): void;
};

type ApiClientOptions = {
  httpClient: AxiosInstance;
  token: string | null;
  onResponse: (dateHeader: string | undefined) => void;
  onUnreachable: () => void;
  onUnauthorized: () => void;
};

function convertToApiError({
  response,
  code,
}: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  if (!response) {
    return { status: null, code: code === 'ETIMEDOUT' ? 'timeout' : 'network_error', fields: [] };
  }
  // A proxy's error page has no JSON body.
  return {
    status: response.status,
    code: response.data?.code ?? 'unknown',
    fields: response.data?.fields ?? [],
  };
}

/** Creates the client of one session. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { httpClient, token, onResponse, onUnreachable, onUnauthorized } = options;
  const abortController = new AbortController();

  return {
    async sendRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>> {
      try {
        const response = await httpClient.request<Data>({
          ...config,
          headers: { ...config.headers, ...buildAuthHeaders(token) },
          signal: abortController.signal,
        });
        onResponse(response.headers.date);
        return { data: response.data };
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        if (error.response) onResponse(error.response.headers.date);
        else onUnreachable();
        if (token && error.response?.status === 401) onUnauthorized();
        return { error: convertToApiError(error) };
      }
    },

    abortRequests: () => abortController.abort(),
  };
}

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}
