import { z } from 'zod';

import type { ApiError } from '../../api/apiClient';
import { limits } from '../../domain/limits.generated';

// The default pattern refuses accented addresses, which the server accepts.
const emailSchema = z
  .string()
  .trim()
  .regex(z.regexes.unicodeEmail, 'onboarding.credentials.invalidEmail');

export const credentialsSchemas = {
  signUp: z.object({
    email: emailSchema,
    password: z.string().min(limits.MIN_PASSWORD_LENGTH, 'onboarding.credentials.passwordTooShort'),
  }),
  signIn: z.object({
    email: emailSchema,
    password: z.string().min(1, 'onboarding.credentials.passwordRequired'),
  }),
};

export type AuthMode = keyof typeof credentialsSchemas;

export type Credentials = z.infer<(typeof credentialsSchemas)[AuthMode]>;

type CredentialError = { name: keyof Credentials; message: string };

/** Returns the field and i18n key for `error`, or undefined when no field caused it. */
export function findCredentialError({
  code,
  fields = [],
}: Partial<Pick<ApiError, 'code' | 'fields'>>): CredentialError | undefined {
  if (code === 'email_taken') return { name: 'email', message: 'errors.email_taken' };
  if (code === 'invalid_credentials') return { name: 'password', message: `errors.${code}` };

  const [fieldError] = fields;
  if (fieldError?.field === 'email') {
    return { name: 'email', message: 'onboarding.credentials.invalidEmail' };
  }
  if (fieldError?.field === 'password') {
    const isTooLong = fieldError.code === 'password_too_long';
    return {
      name: 'password',
      message: isTooLong ? 'errors.password_too_long' : 'onboarding.credentials.passwordTooShort',
    };
  }
  return undefined;
}
