import type { TFunction } from 'i18next';

import type { ApiError } from '../api/apiClient';
import { errors } from './en/errors';

type ErrorCode = keyof typeof errors;

function isTranslatedCode(code: string | undefined): code is ErrorCode {
  return code !== undefined && code in errors;
}

/** Returns the user's text for an API error: that of a field's code if there is one. */
export function describeError(
  t: TFunction,
  error: Partial<Pick<ApiError, 'code' | 'fields'>>,
  fallbackCode: ErrorCode = 'unknown',
): string {
  const codes = [...(error.fields ?? []).map(({ code }) => code), error.code];
  return t(`errors.${codes.find(isTranslatedCode) ?? fallbackCode}`);
}
