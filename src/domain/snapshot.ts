import type { RecordOf } from './records';
import type { RecordKind } from '../api/generated';

export const RECORD_KINDS: readonly RecordKind[] = ['plot', 'activity', 'task'];

export type Row<Kind extends RecordKind = RecordKind> = RecordOf<Kind> & { revision: number };

/** The last rows received from the server, by id. */
export type Tables = { [Kind in RecordKind]: Record<string, Row<Kind>> };

export type ServerChanges = {
  rows: Partial<Record<RecordKind, Row[]>>;
  deleted: { kind: RecordKind; id: string }[];
};

export const EMPTY_TABLES: Tables = { plot: {}, activity: {}, task: {} };

/** Keeps the higher revision of each row. A table that does not change keeps its identity. */
export function mergeChanges(tables: Tables, { rows, deleted }: ServerChanges): Tables {
  const mergedTables: Record<RecordKind, Record<string, Row>> = { ...tables };
  for (const kind of RECORD_KINDS) {
    const table = mergedTables[kind];
    const newerRows = (rows[kind] ?? []).filter(
      (row) => row.revision > (table[row.id]?.revision ?? 0),
    );
    const deletedRows = deleted.filter((item) => item.kind === kind && item.id in table);
    if (newerRows.length === 0 && deletedRows.length === 0) continue;

    const mergedTable = { ...table };
    for (const row of newerRows) mergedTable[row.id] = row;
    for (const { id } of deletedRows) delete mergedTable[id];
    mergedTables[kind] = mergedTable;
  }
  return mergedTables as Tables;
}
