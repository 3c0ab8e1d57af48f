/** Zod schemas for number fields. Their error messages are i18n keys. */
import round from 'lodash/round';
import { z } from 'zod/v3';

import { limits } from './limits.generated';
import { parseNumber } from './numbers';
import type { Language } from '../api/generated';

const SMALLEST_QUANTITY = 0.0001;

type NumberKind = 'quantity' | 'money' | 'count' | 'minutes';

function findNumberError(value: number, kind: NumberKind): string | null {
  if (value > limits.MAX_NUMBER) return 'validation.tooLarge';
  if (kind === 'quantity' || kind === 'count') {
    if (value < SMALLEST_QUANTITY) return 'validation.positive';
  }
  if (value < 0) return 'validation.notNegative';
  if (kind === 'count' || kind === 'minutes') {
    if (!Number.isInteger(value)) return 'validation.wholeNumber';
  }
  if (kind === 'money' && round(value, 2) !== value) return 'validation.twoDecimals';
  return null;
}

/** Parses the text of a number field. An empty field gives null. */
export function createOptionalNumberSchema(
  kind: NumberKind,
  language: Language,
): z.ZodType<number | null, z.ZodTypeDef, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseNumber(text, language);
    const message = value === null ? 'validation.number' : findNumberError(value, kind);
    if (message) context.addIssue({ code: 'custom', message, fatal: true });
    return value;
  });
}

export function createNumberSchema(
  kind: NumberKind,
  language: Language,
  requiredMessage = 'validation.required',
): z.ZodType<number, z.ZodTypeDef, string> {
  return createOptionalNumberSchema(kind, language).pipe(z.number({ message: requiredMessage }));
}
