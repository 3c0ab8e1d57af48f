/** Identical plots with consecutive numbers, such as the beds of a market garden. */
import type { Plot } from './records';

export const MAX_SERIES_LENGTH = 100;

const TRAILING_NUMBER_PATTERN = /\d{1,6}$/;

/** Counts up from the number that ends `name`, or appends numbers from 1 when it has none. */
export function listSeriesNames(name: string, plotCount: number): string[] {
  if (plotCount === 1) return [name];
  const firstName = TRAILING_NUMBER_PATTERN.test(name) ? name : `${name} 1`;
  return Array.from({ length: plotCount }, (_, index) =>
    firstName.replace(TRAILING_NUMBER_PATTERN, (digits) =>
      String(Number(digits) + index).padStart(digits.length, '0'),
    ),
  );
}

/** Returns `plot` and its copies. They share its centroid, but only the first has its polygon. */
export function buildPlotSeries(plot: Plot, plotCount: number, generateId: () => string): Plot[] {
  return listSeriesNames(plot.name, plotCount).map((name, index) => {
    if (index === 0) return { ...plot, name };
    // The oldest plot is the default one, so the creation times must differ.
    const createdAt = new Date(Date.parse(plot.createdAt) + index).toISOString();
    return { ...plot, id: generateId(), name, createdAt, polygon: null };
  });
}
