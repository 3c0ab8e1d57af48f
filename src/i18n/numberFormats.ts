import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';

import type { QuantityUnit, UnitSystem } from '../api/generated';
import {
  convertForDisplay,
  convertFromMetric,
  getAreaUnit,
  getUnitSymbol,
  M2_PER_HECTARE,
  type MetricUnit,
} from '../domain/units';

const NO_BREAK_SPACE = '\u00a0';

/** Measures take metric values, and show them in the user's unit system. */
export type NumberFormats = {
  formatNumber(value: number, maxFractionDigits?: number): string;
  formatMoney(amountEur: number, fractionDigits?: number): string;
  formatUnitPrice(amountEur: number, unit: 'kg' | 'm²'): string;
  formatMeasure(value: number, unit: MetricUnit, maxFractionDigits?: number): string;
  /** An activity's quantity, in the unit it was entered in. */
  formatQuantity(quantity: number, unit: QuantityUnit): string;
  /** In g below 1 kg. */
  formatWeight(weightKg: number): string;
  /** "24 × 350 g" */
  formatCountedWeight(itemCount: number, totalWeightKg: number): string;
  /** In hectares or acres from one upward. */
  formatArea(areaM2: number): string;
  formatDuration(minutes: number): string;
};

export function createNumberFormats(
  t: TFunction,
  locale: string,
  system: UnitSystem,
): NumberFormats {
  const getDecimalFormat = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const getMoneyFormat = memoize(
    (digits: number) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: 'EUR',
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );

  function getFractionDigits(value: number, unit: MetricUnit): number {
    return convertForDisplay(value, unit, system) < 100 ? 2 : 0;
  }

  const formats: NumberFormats = {
    formatNumber: (value, maxFractionDigits = 2) =>
      getDecimalFormat(maxFractionDigits).format(value),
    formatMoney: (amountEur, fractionDigits = 2) =>
      getMoneyFormat(fractionDigits).format(amountEur),
    formatUnitPrice(amountEur, unit) {
      const amount = formats.formatMoney(convertForDisplay(amountEur, `€/${unit}`, system));
      return `${amount}/${getUnitSymbol(unit, system)}`;
    },
    formatMeasure(value, unit, maxFractionDigits) {
      const number = formats.formatNumber(
        convertForDisplay(value, unit, system),
        maxFractionDigits,
      );
      return number + NO_BREAK_SPACE + getUnitSymbol(unit, system);
    },
    formatQuantity: (quantity, unit) =>
      unit === 'unit'
        ? t('common.unitCount', { count: quantity, number: formats.formatNumber(quantity) })
        : formats.formatMeasure(quantity, unit, system === 'metric' ? 3 : 2),
    formatWeight: (weightKg) =>
      weightKg > 0 && convertFromMetric(weightKg, 'kg', system) < 1
        ? formats.formatMeasure(weightKg * 1000, 'g', 1)
        : formats.formatMeasure(weightKg, 'kg', getFractionDigits(weightKg, 'kg')),
    formatCountedWeight: (itemCount, totalWeightKg) =>
      [formats.formatNumber(itemCount), '×', formats.formatWeight(totalWeightKg / itemCount)].join(
        NO_BREAK_SPACE,
      ),
    formatArea: (areaM2) =>
      getAreaUnit(areaM2, system) === 'ha'
        ? formats.formatMeasure(areaM2 / M2_PER_HECTARE, 'ha')
        : formats.formatMeasure(areaM2, 'm²', getFractionDigits(areaM2, 'm²')),
    formatDuration(totalMinutes) {
      const roundedMinutes = Math.round(totalMinutes);
      const hours = Math.floor(roundedMinutes / 60);
      const minutes = roundedMinutes % 60;
      const parts = hours === 0 ? [minutes, 'min'] : [formats.formatNumber(hours), 'h'];
      if (hours > 0 && minutes > 0) parts.push(String(minutes).padStart(2, '0'));
      return parts.join(NO_BREAK_SPACE);
    },
  };
  return formats;
}
