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

export function classifyError({ status, code }: ApiError): FailureKind {
  if (status === null) return code === 'timeout' ? 'retry' : 'offline';
  if (status === 401) return 'unauthorized';
  // 408 and 429 say nothing about the request's content, so dropping it would lose work.
  const isPermanent = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return isPermanent ? 'rejected' : 'retry';
}
