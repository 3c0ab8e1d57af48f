/** The last copy of server responses that screens show offline. */
import type { AppThunk } from './types';

const KEY_PREFIX = 'responses/';

export type StoredResponse<Data> = { data: Data; timestamp: number };

export function readResponse<Data>(
  key: string,
): AppThunk<Promise<StoredResponse<Data> | undefined>> {
  return (_dispatch, _getState, { accountStorage }) => accountStorage.readValue(KEY_PREFIX + key);
}

/** A failed write is ignored: it only leaves an older copy in place. */
export function writeResponse(
  key: string,
  response: StoredResponse<unknown>,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { accountStorage }) =>
    accountStorage.writeValue(KEY_PREFIX + key, response).catch(() => undefined);
}
