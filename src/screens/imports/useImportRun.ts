import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';

import { importApi, importUploadProgressed, sendImport, type ImportRequest } from './importApi';
import type { ApiError } from '../../api/apiClient';
import { api, type ImportResult } from '../../api/generated';
import { useActionListener, useAppDispatch } from '../../store/hooks';
import { syncRequested } from '../../sync/events';
import { pullChanges } from '../../sync/pullChanges';

export type ImportRun =
  | { stage: 'review'; error?: ApiError }
  | { stage: 'upload'; uploadRatio: number }
  | { stage: 'pull'; result: ImportResult }
  | { stage: 'done'; result: ImportResult; isPulled: boolean };

export function useImportRun(): {
  run: ImportRun;
  startImport(request: ImportRequest): Promise<void>;
} {
  const dispatch = useAppDispatch();
  const [run, setRun] = useState<ImportRun>({ stage: 'review' });
  const isStarted = useRef(false);

  useActionListener(importUploadProgressed, (uploadRatio) =>
    setRun((current) => (current.stage === 'upload' ? { stage: 'upload', uploadRatio } : current)),
  );

  async function startImport(request: ImportRequest): Promise<void> {
    if (isStarted.current) return;
    isStarted.current = true;
    setRun({ stage: 'upload', uploadRatio: 0 });
    const { data: result, error } = await dispatch(sendImport(request, { dryRun: false }));

    // A request whose response was lost may have been committed too.
    dispatch(api.util.invalidateTags(['imports']));
    dispatch(syncRequested());
    if (error) {
      isStarted.current = false;
      setRun({ stage: 'review', error });
      dispatch(importApi.util.invalidateTags(['importPreview']));
      return;
    }

    setRun({ stage: 'pull', result });
    // The sync scheduler reports a storage failure, and retries the pull.
    const isPulled = await dispatch(pullChanges()).catch(() => false);
    void notificationAsync(NotificationFeedbackType.Success);
    setRun({ stage: 'done', result, isPulled });
  }

  return { run, startImport };
}
