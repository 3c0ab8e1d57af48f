import type { Task } from '../../domain/records';

type Row = { task: Task; projectedDate?: string };

export type ListItem =
  | { kind: 'heading'; title: string; summary?: string }
  | (Row & { kind: 'task'; isFirst: boolean; isLast: boolean });

/** Returns the items that draw `rows` as one card. */
export function buildCardItems(rows: Row[]): ListItem[] {
  return rows.map((row, index) => ({
    ...row,
    kind: 'task',
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}
