import type { ActivityTotals } from '../../domain/activityTotals';
import { joinDetails } from '../../domain/text';
import type { Formats } from '../../hooks/useFormat';

/** Returns the totals above 0, such as "4.2 kg · €18.40 · 35 min". */
export function formatTotals(
  { harvestKg, waterL, costEur, laborMin }: ActivityTotals,
  format: Formats,
): string {
  return joinDetails([
    // formatWeight rounds from 1 kg upward, and a total must equal the sum of its rows.
    harvestKg > 0 &&
      (harvestKg < 1 ? format.formatWeight(harvestKg) : format.formatQuantity(harvestKg, 'kg')),
    waterL > 0 && format.formatQuantity(waterL, 'L'),
    costEur > 0 && format.formatMoney(costEur),
    laborMin > 0 && format.formatDuration(laborMin),
  ]);
}
