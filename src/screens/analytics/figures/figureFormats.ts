import type { TFunction } from 'i18next';

import type { UnitSystem } from '../../../api/generated';
import { convertForDisplay, getUnitSymbol, type MetricUnit } from '../../../domain/units';
import type { NumberFormats } from '../../../i18n/numberFormats';

export type FigureName =
  | 'savingsEur'
  | 'yieldKgPerM2'
  | 'costPerKgEur'
  | 'revenueEur'
  | 'marginEur'
  | 'waterLPerM2'
  | 'waterSavedL'
  | 'co2eKg'
  | 'co2SavedKg'
  | 'laborMin';

/** The decimals follow the size of a value, so that a small one never reads as 0. */
export type FigureFormats = NumberFormats & {
  /** For interpolation into labels such as "Cost per {{weightUnit}}". */
  units: { weightUnit: string; areaUnit: string };
  formatDecimal(value: number): string;
  formatAmount(value: number, unit: MetricUnit): string;
  /** In the metric system, to the gram below 1,000 kg. */
  formatHarvest(weightKg: number): string;
  /** A price per `unit`, without the unit. */
  formatPrice(amountEur: number, unit: 'kg' | 'm²'): string;
  formatLabor(minutes: number): string;
  /** Ignores the sign. */
  formatPercent(percent: number): string;
  formatFigure(name: FigureName, value: number | null): string;
};

export const MISSING_VALUE = '–';
const UNIT_SEPARATOR = '\u00a0';

const SMALLEST_VALUE = 0.0001;

/** Splits a formatted figure before its trailing unit, which is empty for "€2.00". */
export function splitUnit(text: string): { number: string; unit: string } {
  // Some locale data groups digits with the same character, so only the last one counts.
  const index = text.includes(UNIT_SEPARATOR) ? text.lastIndexOf(UNIT_SEPARATOR) : text.length;
  return { number: text.slice(0, index), unit: text.slice(index) };
}

function getFractionDigits(value: number): number {
  const size = Math.abs(value);
  if (size >= 100) return 0;
  if (size >= 10) return 1;
  if (size >= 0.1) return 2;
  return size >= 0.01 ? 3 : 4;
}

function isTooSmall(value: number): boolean {
  return value > 0 && value < SMALLEST_VALUE;
}

export function createFigureFormats(
  t: TFunction,
  base: NumberFormats,
  system: UnitSystem,
): FigureFormats {
  const formats: FigureFormats = {
    ...base,
    units: { weightUnit: getUnitSymbol('kg', system), areaUnit: getUnitSymbol('m²', system) },
    formatDecimal: (value) =>
      isTooSmall(value)
        ? `<${base.formatNumber(SMALLEST_VALUE, 4)}`
        : base.formatNumber(value, getFractionDigits(value)),
    formatAmount: (value, unit) =>
      formats.formatDecimal(convertForDisplay(value, unit, system)) +
      UNIT_SEPARATOR +
      getUnitSymbol(unit, system),
    formatHarvest: (weightKg) =>
      system === 'metric' && weightKg >= 1 && weightKg < 1000
        ? base.formatQuantity(weightKg, 'kg')
        : formats.formatAmount(weightKg, 'kg'),
    formatPrice(amountEur, unit) {
      const price = convertForDisplay(amountEur, `€/${unit}`, system);
      if (isTooSmall(price)) return `<${base.formatMoney(SMALLEST_VALUE, 4)}`;
      return base.formatMoney(price, price !== 0 && Math.abs(price) < 0.01 ? 4 : 2);
    },
    formatLabor(minutes) {
      if (minutes >= 60)
        return `${base.formatNumber(minutes / 60, minutes < 6000 ? 1 : 0)}${UNIT_SEPARATOR}h`;
      return `${formats.formatDecimal(minutes < 10 ? minutes : Math.round(minutes))}${UNIT_SEPARATOR}min`;
    },
    formatPercent(percent) {
      const size = Math.abs(percent);
      // Rounding would turn a small difference into none, and a near total one into all.
      if (size > 0 && size < 1) return t('analytics.percent', { number: '<1' });
      if (size > 99 && size < 100) return t('analytics.percent', { number: '>99' });
      return t('analytics.percent', { number: base.formatNumber(size, 0) });
    },
    formatFigure(name, value) {
      if (value === null) return MISSING_VALUE;
      switch (name) {
        case 'savingsEur':
        case 'revenueEur':
        case 'marginEur':
          return base.formatMoney(value);
        case 'costPerKgEur':
          return formats.formatPrice(value, 'kg');
        case 'yieldKgPerM2':
          return formats.formatAmount(value, 'kg/m²');
        case 'waterLPerM2':
          return formats.formatAmount(value, 'L/m²');
        case 'waterSavedL':
          return formats.formatAmount(value, 'L');
        case 'co2eKg':
        case 'co2SavedKg':
          return formats.formatAmount(value, 'kg');
        case 'laborMin':
          return formats.formatLabor(value);
      }
    },
  };
  return formats;
}
