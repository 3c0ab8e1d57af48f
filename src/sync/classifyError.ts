import type { ApiError } from '../api/apiClient';

export type FailureKind =
  /** No request can succeed until the connection returns. */
  | 'offline'
  /** No request can succeed until the same account signs in again. */
  | 'unauthorized'
  /** This request may succeed later, and others may succeed now. */
  | 'retry'
  /** The server will never accept this request. */
  | 'rejected';

// These statuses do not depend on the request body, so the mutation stays queued.
const TRANSIENT_STATUSES = [408, 429];
const ROUTING_CODES = ['route_not_found', 'method_not_allowed'];

export function classifyError({ status, code }: ApiError): FailureKind {
  if (status === null) return code === 'timeout' ? 'retry' : 'offline';
  if (status === 401) return 'unauthorized';
  const isTransient =
    status >= 500 || TRANSIENT_STATUSES.includes(status) || ROUTING_CODES.includes(code);
  return isTransient ? 'retry' : 'rejected';
}
