import { createAction, type SerializedError } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';

import type { ApiError } from '../../api/apiClient';
import { api, type PlaceResponse } from '../../api/generated';
import type { PlaceFields } from '../../domain/placeForm';
import { useAppDispatch } from '../../store/hooks';

export const placeSaved = createAction<PlaceResponse>('map/placeSaved');

type SaveResult = { data?: PlaceResponse; error?: ApiError | SerializedError };

type PlaceSaver = Pick<SaveResult, 'error'> & {
  /** Resolves to true once the server has stored `fields`. */
  savePlace(fields: PlaceFields): Promise<boolean>;
};

/** Creates a place when `editedId` is undefined. */
export function useSavePlace(editedId: string | undefined): PlaceSaver {
  const dispatch = useAppDispatch();
  const [id] = useState(() => editedId ?? randomUUID());
  const [error, setError] = useState<SaveResult['error']>();
  const [createPlace] = api.useCreatePlaceMutation();
  const [updatePlace] = api.useUpdatePlaceMutation();
  const hasSaveStarted = useRef(false);

  async function sendFields(fields: PlaceFields): Promise<SaveResult> {
    if (!editedId) {
      const result = await createPlace({ placeCreate: { id, ...fields } });
      // An attempt that timed out may have created the place, and a replay keeps its old fields.
      const isRetry = error !== undefined;
      if (result.error || !isRetry) return result;
    }
    return updatePlace({ id, placeUpdate: fields });
  }

  async function savePlace(fields: PlaceFields): Promise<boolean> {
    if (hasSaveStarted.current) return false;
    hasSaveStarted.current = true;
    const result = await sendFields(fields);
    if (!result.data) {
      hasSaveStarted.current = false;
      setError(result.error);
      return false;
    }
    void notificationAsync(NotificationFeedbackType.Success);
    dispatch(placeSaved(result.data));
    return true;
  }

  return { error, savePlace };
}
