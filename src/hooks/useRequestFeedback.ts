import type { SerializedError } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { useShowToast, type ToastContent } from './useShowToast';
import type { ApiError } from '../api/apiClient';
import { api } from '../api/generated';
import type { ApiTag } from '../api/pagedApi';
import { describeError } from '../i18n/describeError';
import { useAppDispatch } from '../store/hooks';

export type RequestResult = { error?: ApiError | SerializedError };

type SuccessEffects = {
  message?: string;
  action?: ToastContent['action'];
  /** The tags of other routers whose data the request changes. */
  staleTags?: ApiTag[];
};

/** The function shows the outcome of `request` in a toast, and resolves to whether it succeeded. */
export function useRequestFeedback(): (
  request: Promise<RequestResult>,
  effects?: SuccessEffects,
) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return async function trackRequest(request, { message, action, staleTags } = {}) {
    const { error } = await request;
    if (error) {
      showToast({ kind: 'error', message: describeError(t, error) });
      return false;
    }
    if (staleTags) dispatch(api.util.invalidateTags(staleTags));
    if (message) showToast({ message, action });
    return true;
  };
}
