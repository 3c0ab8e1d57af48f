import type { Language } from '../api/generated';

const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DOT_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const SPACE_BEFORE_DIGIT_GROUP = /(\d)\s(?=\d{3}(\D|$))/g;

/**
 * Reads a number with either decimal separator, and returns null for anything else. `1,500` follows
 * `language`: 1500 in English and 1.5 in French.
 */
export function parseNumber(text: string, language: Language): number | null {
  const compactText = text.trim().replace('−', '-').replace(SPACE_BEFORE_DIGIT_GROUP, '$1');
  const isPlain = PLAIN_NUMBER.test(compactText);
  if (COMMA_GROUPED_NUMBER.test(compactText) && (language === 'en' || !isPlain)) {
    return Number(compactText.replaceAll(',', ''));
  }
  if (isPlain) return Number(compactText.replace(',', '.'));
  if (DOT_GROUPED_NUMBER.test(compactText)) {
    return Number(compactText.replaceAll('.', '').replace(',', '.'));
  }
  return null;
}

function localizeDecimalSeparator(text: string, language: Language): string {
  return language === 'fr' ? text.replace('.', ',') : text;
}

/** Returns the text for a number field, which parseNumber reads back as `value`. */
export function formatNumberInput(value: number | null, language: Language): string {
  return value === null ? '' : localizeDecimalSeparator(String(value), language);
}

/** Returns the text for a money field, with 2 decimals. */
export function formatMoneyInput(amountEur: number, language: Language): string {
  return localizeDecimalSeparator(amountEur.toFixed(2), language);
}
