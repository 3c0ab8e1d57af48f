import { createAction } from '@reduxjs/toolkit';

import type { ApiResult } from '../../api/apiClient';
import { api, type ImportResult } from '../../api/generated';
import type { ImportAnswers } from '../../domain/importAnswers';
import { limits } from '../../domain/limits.generated';
import type { PickedDocument } from '../../services/types';
import { selectIsOffline } from '../../store/connectionSlice';
import type { AppDispatch } from '../../store/createSessionStore';
import { selectPendingMutations } from '../../store/queueSlice';
import type { AppThunk, RootState } from '../../store/types';
import { synchronizeRecords } from '../../sync/synchronize';

export type ImportRequest = { file: PickedDocument; answers: ImportAnswers };

const IMPORT_TIMEOUT_MS = 300_000;

/** The payload is the share of the request that has been sent, from 0 to 1. */
export const importUploadProgressed = createAction<number>('imports/uploadProgressed');

function selectHasPendingPlot(state: RootState): boolean {
  return selectPendingMutations(state).some(
    ({ kind, operation }) => kind === 'plot' && operation !== 'delete',
  );
}

function buildErrorResult(code: string): ApiResult<never> {
  return { error: { status: null, code, fields: [] } };
}

export function sendImport(
  { file, answers }: ImportRequest,
  { dryRun }: { dryRun: boolean },
): AppThunk<Promise<ApiResult<ImportResult>>> {
  return async (dispatch, getState, { apiClient, services }) => {
    if ((file.size ?? 0) > limits.MAX_IMPORT_BYTES) return buildErrorResult('file_too_large');

    // The server would refuse the id of a queued plot, and create a second plot with its name.
    if (selectHasPendingPlot(getState())) await dispatch(synchronizeRecords());
    if (selectHasPendingPlot(getState())) {
      return buildErrorResult(selectIsOffline(getState()) ? 'network_error' : 'plot_pending');
    }

    const { plotId, type, ...options } = answers;
    const formData = new FormData();
    services.documents.appendDocument(formData, 'file', file);
    formData.append('dryRun', String(dryRun));
    formData.append('options', JSON.stringify(options));
    if (plotId) formData.append('plotId', plotId);
    if (type) formData.append('type', type);

    return apiClient.sendRequest({
      method: 'POST',
      url: '/imports',
      data: formData,
      // Android's HTTP stack refuses the URL-encoded type that axios would set.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: IMPORT_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => dispatch(importUploadProgressed(progress)),
    });
  };
}

export const importApi = api.enhanceEndpoints({ addTagTypes: ['importPreview'] }).injectEndpoints({
  endpoints: (build) => ({
    previewImport: build.query<ImportResult, ImportRequest>({
      queryFn: (request, { dispatch }) =>
        (dispatch as AppDispatch)(sendImport(request, { dryRun: true })),
      providesTags: ['importPreview'],
      keepUnusedDataFor: 0,
    }),
  }),
});
