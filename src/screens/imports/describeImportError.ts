import type { SerializedError } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

import type { ApiError } from '../../api/apiClient';
import { limits } from '../../domain/limits.generated';
import type { Formats } from '../../hooks/useFormat';
import { describeError } from '../../i18n/describeError';

export type ImportError = ApiError | SerializedError;

const FILE_ERROR_CODES = [
  'unsupported_file',
  'malformed_csv',
  'empty_file',
  'file_too_large',
  'too_many_rows',
  'too_many_columns',
] as const;

/** Returns the code of an error that only another file can resolve. */
export function findFileErrorCode(
  error: ImportError,
): (typeof FILE_ERROR_CODES)[number] | undefined {
  if (error.code === 'body_too_large') return 'file_too_large';
  const codes = [error.code, ...('fields' in error ? error.fields.map(({ code }) => code) : [])];
  return FILE_ERROR_CODES.find((code) => codes.includes(code));
}

export function formatLimits({
  formatNumber,
}: Formats): Record<'megabytes' | 'rows' | 'columns', string> {
  return {
    megabytes: formatNumber(limits.MAX_IMPORT_BYTES / 2 ** 20),
    rows: formatNumber(limits.MAX_IMPORT_ROWS),
    columns: formatNumber(limits.MAX_IMPORT_COLUMNS),
  };
}

export function describeImportError(t: TFunction, formats: Formats, error: ImportError): string {
  const fileErrorCode = findFileErrorCode(error);
  if (fileErrorCode === 'malformed_csv') {
    // The field of this error is "file.<row>".
    const row = 'fields' in error ? error.fields[0]?.field.split('.')[1] : undefined;
    return t('imports.fileErrors.malformed_csv.message', { row });
  }
  if (fileErrorCode) return t(`imports.fileErrors.${fileErrorCode}.message`, formatLimits(formats));
  return error.code === 'plot_pending' ? t('imports.review.plotPending') : describeError(t, error);
}
