import { create, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads an array from repeated keys, and ignores the default `key[]` form.
    paramsSerializer: { indexes: null },
    // Gives a timeout its own code, ETIMEDOUT.
    transitional: { clarifyTimeoutError: true },
  });
}
