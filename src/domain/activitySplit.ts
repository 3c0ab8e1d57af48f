import range from 'lodash/range';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

import { convertToCents } from './money';
import type { Activity, Plot } from './records';
import { STORED_DECIMALS } from './units';

/** A share of this many rounding steps is within 1% of its exact value. */
const MIN_STEP_COUNT = 100;

/** Largest remainder method: the integer shares add up to `total`. */
function splitInteger(total: number, weights: number[]): number[] {
  const totalWeight = sum(weights);
  const exactShares = weights.map((weight) => total * (weight / totalWeight));
  const shares = exactShares.map(Math.floor);
  const roundedUpIndexes = sortBy(
    range(shares.length),
    (index) => -((exactShares[index] ?? 0) % 1),
  ).slice(0, total - sum(shares));
  return shares.map((share, index) => (roundedUpIndexes.includes(index) ? share + 1 : share));
}

/** Uses the fewest decimals that hold `quantity` and keep the smallest share accurate. */
function splitQuantity(quantity: number, weights: number[]): number[] {
  const smallestShare = (quantity * Math.min(...weights)) / sum(weights);
  const decimals =
    range(STORED_DECIMALS).find(
      (count) =>
        round(quantity, count) === quantity && smallestShare * 10 ** count >= MIN_STEP_COUNT,
    ) ?? STORED_DECIMALS;
  const scale = 10 ** decimals;
  return splitInteger(Math.round(quantity * scale), weights).map((share) => share / scale);
}

/**
 * Returns one activity per plot, with quantity, labor and costs split by area. The first keeps the
 * id, the photos and `shared`, so that one entry publishes one post.
 */
export function splitActivity(
  activity: Activity,
  plots: Plot[],
  generateId: () => string,
): Activity[] {
  const areas = plots.map((plot) => plot.areaM2);
  const quantities = splitQuantity(activity.quantity ?? 0, areas);
  const laborMinutes = splitInteger(activity.laborMin, areas);
  const costShares = activity.costs.map(({ label, amountEur }) => ({
    label,
    cents: splitInteger(convertToCents(amountEur), areas),
  }));

  return plots.map((plot, index) => ({
    ...activity,
    ...(index > 0 && { id: generateId(), photoUrls: [], shared: false }),
    plotId: plot.id,
    // The server refuses a quantity of 0.
    quantity: quantities[index] || null,
    laborMin: laborMinutes[index] ?? 0,
    costs: costShares.map(({ label, cents }) => ({ label, amountEur: (cents[index] ?? 0) / 100 })),
  }));
}
