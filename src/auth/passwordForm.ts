import { z } from 'zod/v3';

import type { ApiError } from '../api/apiClient';
import { limits } from '../domain/limits.generated';

export const newPasswordSchema = z
  .string()
  .min(limits.MIN_PASSWORD_LENGTH, 'onboarding.credentials.passwordTooShort');

const TRANSLATED_CODES = ['password_too_long', 'incorrect_password', 'current_password_required'];

/** Returns the i18n key for the server's refusal of the password in `fieldName`, if there is one. */
export function findPasswordErrorKey(
  { fields = [] }: Partial<Pick<ApiError, 'code' | 'fields'>>,
  fieldName: string,
): string | undefined {
  const code = fields.find(({ field }) => field === fieldName)?.code;
  if (code === undefined) return undefined;
  return TRANSLATED_CODES.includes(code)
    ? `errors.${code}`
    : 'onboarding.credentials.passwordTooShort';
}
