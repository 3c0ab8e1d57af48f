import type { SerializedError } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { useShowToast } from './useShowToast';
import type { ApiError } from '../api/apiClient';
import { api } from '../api/generated';
import type { ApiTag } from '../api/pagedApi';
import { describeError } from '../i18n/describeError';
import { useAppDispatch } from '../store/hooks';

type SuccessEffects = {
  message?: string;
  /** The tags of other routers whose data the request changes. */
  staleTags?: ApiTag[];
};

/** The function shows the outcome of `request` in a toast, and resolves to whether it succeeded. */
export function useRequestFeedback(): (
  request: Promise<{ error?: ApiError | SerializedError }>,
  effects?: SuccessEffects,
) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return async function trackRequest(request, { message, staleTags } = {}) {
    const { error } = await request;
    if (error) {
      showToast({ kind: 'error', message: describeError(t, error) });
      return false;
    }
    if (staleTags) dispatch(api.util.invalidateTags(staleTags));
    if (message) showToast({ message });
    return true;
  };
}
