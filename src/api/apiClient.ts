import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import type { FieldError } from './generated';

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
  /** `clockOffsetMs` is the server's clock minus the phone's, if the Date header is usable. */
  onResponse: (clockOffsetMs: number | null) => void;
  onUnreachable: () => void;
  /** Receives the error code of a 401 response. */
  onUnauthorized: (code: string) => void;
};

const MAX_CLOCK_SAMPLE_DURATION_MS = 10_000;

/** A proxy or a captive portal can respond with any status, regardless of the request. */
const INTERMEDIARY_ERROR: ApiError = { status: 502, code: 'service_unavailable', fields: [] };

function isImage({ headers }: AxiosResponse): boolean {
  return String(headers['content-type']).startsWith('image/');
}

function isFromApi(response: AxiosResponse): boolean {
  const { status, data } = response;
  if (status >= 300) return typeof data?.code === 'string';
  // axios leaves a body that is not JSON as a string.
  return status === 202 || status === 204 || typeof data !== 'string' || isImage(response);
}

/** The Date header is stale on a cached image, and when the app was suspended during the request. */
function measureClockOffsetMs(response: AxiosResponse, startTime: number): number | null {
  const now = Date.now();
  const serverTime = Date.parse(response.headers.date);
  const isStale = isImage(response) || now - startTime > MAX_CLOCK_SAMPLE_DURATION_MS;
  return isStale || Number.isNaN(serverTime) ? null : serverTime - now;
}

/** Creates the client of one session. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { httpClient, token, onResponse, onUnreachable, onUnauthorized } = options;
  const abortController = new AbortController();

  return {
    async sendRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>> {
      const startTime = Date.now();
      let response: AxiosResponse;
      try {
        response = await httpClient.request({
          ...config,
          headers: { ...config.headers, ...buildAuthHeaders(token) },
          signal: abortController.signal,
        });
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        if (!error.response) {
          onUnreachable();
          const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error';
          return { error: { status: null, code, fields: [] } };
        }
        response = error.response;
      }

      if (!isFromApi(response)) return { error: INTERMEDIARY_ERROR };
      onResponse(measureClockOffsetMs(response, startTime));

      const { status, data } = response;
      if (status < 300) return { data };
      if (token && status === 401) onUnauthorized(data.code);
      return { error: { status, code: data.code, fields: data.fields ?? [] } };
    },

    abortRequests: () => abortController.abort(),
  };
}

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}
