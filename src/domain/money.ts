import sumBy from 'lodash/sumBy';

import type { CostLine } from '../api/generated';

export function convertToCents(amountEur: number): number {
  return Math.round(amountEur * 100);
}

/** Adds whole cents, which binary floats hold exactly. */
export function sumCostsEur(costs: CostLine[]): number {
  return sumBy(costs, ({ amountEur }) => convertToCents(amountEur)) / 100;
}
