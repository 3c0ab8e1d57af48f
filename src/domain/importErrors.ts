import type { ImportErrorGroup, ImportRowError } from '../api/generated';

/** `value` is null for an empty cell, and beyond the errors that the server details. */
export type ErrorRange = { firstRow: number; lastRow: number; value: string | null };

/** Merges the consecutive rows of a group that have the same cell value. */
export function listErrorRanges(
  { firstError, rows }: ImportErrorGroup,
  errors: ImportRowError[],
): ErrorRange[] {
  const valuesByRow = new Map(
    errors
      .filter(({ code, field }) => code === firstError.code && field === firstError.field)
      .map(({ row, value }) => [row, value]),
  );
  const ranges: ErrorRange[] = [];
  for (const row of rows) {
    const value = valuesByRow.get(row) ?? null;
    const lastRange = ranges.at(-1);
    if (lastRange?.lastRow === row - 1 && lastRange.value === value) lastRange.lastRow = row;
    else ranges.push({ firstRow: row, lastRow: row, value });
  }
  return ranges;
}
