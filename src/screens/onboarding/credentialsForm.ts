import { z } from 'zod/v3';

import type { ApiError } from '../../api/apiClient';
import { findPasswordErrorKey, newPasswordSchema } from '../../auth/passwordForm';

/** Zod's own pattern refuses accented addresses, which the server accepts. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

const emailSchema = z.string().trim().regex(EMAIL_PATTERN, 'onboarding.credentials.invalidEmail');

export const credentialsSchemas = {
  signUp: z.object({
    email: emailSchema,
    password: newPasswordSchema,
  }),
  signIn: z.object({
    email: emailSchema,
    password: z.string().min(1, 'onboarding.credentials.passwordRequired'),
  }),
};

export type AuthMode = keyof typeof credentialsSchemas;

export type CodePurpose = 'signIn' | 'passwordReset';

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
  const message = findPasswordErrorKey({ fields }, 'password');
  return message ? { name: 'password', message } : undefined;
}
