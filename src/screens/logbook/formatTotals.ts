import type { ActivityTotals } from '../../domain/activityTotals';
import { joinDetails } from '../../domain/text';
import type { Formats } from '../../hooks/useFormat';

/** formatWeight rounds from 1 kg upward, and a total must equal the sum of its rows. */
export function formatWeightTotal(weightKg: number, format: Formats): string {
  return weightKg < 1 ? format.formatWeight(weightKg) : format.formatQuantity(weightKg, 'kg');
}

/** Returns the totals above 0, such as "4.2 kg · €18.40 · 35 min". */
export function formatTotals(
  { harvestKg, waterL, costEur, laborMin }: ActivityTotals,
  format: Formats,
): string {
  return joinDetails([
    harvestKg > 0 && formatWeightTotal(harvestKg, format),
    waterL > 0 && format.formatQuantity(waterL, 'L'),
    costEur > 0 && format.formatMoney(costEur),
    laborMin > 0 && format.formatDuration(laborMin),
  ]);
}
