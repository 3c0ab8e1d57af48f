import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { buildAuthHeaders } from '../api/apiClient';
import { api } from '../api/generated';
import { describeError } from '../i18n/describeError';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSession } from '../store/sessionSlice';

/** `url` is a path of the API, requested with GET. */
type ExportRequest = { url: string; params?: object; fileName: string; mimeType: string };

export type FileExport = {
  isExporting: boolean;
  /** From 0 to 1. Null until the first bytes arrive, and without a Content-Length. */
  progress: number | null;
  /** The user's text for the last failure. */
  errorMessage?: string;
  /** Resolves to true when the share sheet has opened and is known to have closed. */
  exportFile(request: ExportRequest): Promise<boolean>;
  cancelExport(): void;
};

function getErrorCode(status: number | null): string {
  if (status === null) return 'download_failed';
  if (status === 429) return 'rate_limited';
  return status >= 500 ? 'service_unavailable' : 'unknown';
}

/** Downloads an authenticated response to a file and opens the share sheet. Unmounting cancels. */
export function useFileExport(): FileExport {
  const { t } = useTranslation();
  const { downloads, httpClient } = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectSession)?.token ?? null;
  const abortController = useRef<AbortController>(null);
  const [isExporting, setIsExporting] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [errorCode, setErrorCode] = useState<string>();

  useEffect(() => () => abortController.current?.abort(), []);

  async function shareResponse(request: ExportRequest, signal: AbortSignal): Promise<boolean> {
    const { url, params, fileName, mimeType } = request;
    const result = await downloads.downloadFile({
      url: httpClient.getUri({ url, params }),
      headers: buildAuthHeaders(token),
      fileName,
      signal,
      onProgress: setProgress,
    });
    if (signal.aborted) return false;
    if ('errorStatus' in result) {
      // The download bypasses the API client, which ends the session when GET /me fails too.
      if (result.errorStatus === 401) dispatch(api.util.invalidateTags(['me']));
      setErrorCode(getErrorCode(result.errorStatus));
      return false;
    }
    await downloads.shareFile({ uri: result.uri, fileName, mimeType });
    // On iOS, the share sheet can still be open. A Modal that is unmounted under it stays presented,
    // empty, and blocks every touch.
    return Platform.OS !== 'ios';
  }

  async function exportFile(request: ExportRequest): Promise<boolean> {
    if (abortController.current) return false;
    abortController.current = new AbortController();
    setErrorCode(undefined);
    setProgress(null);
    setIsExporting(true);
    try {
      return await shareResponse(request, abortController.current.signal);
    } catch {
      setErrorCode('unknown');
      return false;
    } finally {
      abortController.current = null;
      setIsExporting(false);
    }
  }

  return {
    isExporting,
    progress,
    errorMessage: errorCode && describeError(t, { code: errorCode }),
    exportFile,
    cancelExport: () => abortController.current?.abort(),
  };
}
