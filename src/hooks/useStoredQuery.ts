import type { SerializedError } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';

import type { ApiError } from '../api/apiClient';
import { selectClockOffsetMs } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { readResponse, writeResponse, type StoredResponse } from '../store/responseStorage';

type Query<Data> = {
  currentData?: Data;
  fulfilledTimeStamp?: number;
  error?: ApiError | SerializedError;
  refetch(): unknown;
};

export type StoredQuery<Data> = Pick<Query<Data>, 'error' | 'refetch'> & {
  /** The latest response, from this launch or an earlier one. */
  data?: Data;
  fetchedAt?: Date;
};

/** Keeps the last response of `query` on the phone under `key`, which must identify its arguments. */
export function useStoredQuery<Data>(key: string, query: Query<Data>): StoredQuery<Data> {
  const dispatch = useAppDispatch();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const { currentData, fulfilledTimeStamp, refetch } = query;
  const [stored, setStored] = useState<{ key: string; response?: StoredResponse<Data> }>();

  useEffect(() => {
    void dispatch(readResponse<Data>(key)).then((response) => setStored({ key, response }));
  }, [dispatch, key]);

  useEffect(() => {
    if (currentData === undefined || !fulfilledTimeStamp) return;
    const response = { data: currentData, timestamp: fulfilledTimeStamp };
    void dispatch(writeResponse(key, response)).then(() =>
      setStored((current) => (current?.key === key ? { key, response } : current)),
    );
  }, [dispatch, key, currentData, fulfilledTimeStamp]);

  const isStorageRead = stored?.key === key;
  const storedResponse = isStorageRead ? stored.response : undefined;
  const timestamp = currentData === undefined ? storedResponse?.timestamp : fulfilledTimeStamp;
  return {
    data: currentData ?? storedResponse?.data,
    fetchedAt: timestamp ? new Date(timestamp + clockOffsetMs) : undefined,
    // Offline, the request fails before the stored copy is read. The error must not show first.
    error: isStorageRead ? query.error : undefined,
    refetch,
  };
}
