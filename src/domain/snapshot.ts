import compact from 'lodash/compact';

import { replaceActivities } from './activityOrder';
import type { RecordOf } from './records';
import type { RecordKind } from '../api/generated';

export const RECORD_KINDS: readonly RecordKind[] = ['plot', 'activity', 'task'];

export type Row<Kind extends RecordKind = RecordKind> = RecordOf<Kind> & { revision: number };

/** The last rows received from the server, by id. */
export type TablesByKind = { [Kind in RecordKind]: Record<string, Row<Kind>> };

export type Tables = TablesByKind & {
  /** An index of the activity table, newest first. */
  sortedActivities: Row<'activity'>[];
};

export type ServerChanges = {
  rows: Partial<Record<RecordKind, Row[]>>;
  deleted: { kind: RecordKind; id: string }[];
};

export const EMPTY_TABLES: Tables = { plot: {}, activity: {}, task: {}, sortedActivities: [] };

export function listChangedIds({ rows, deleted }: ServerChanges): string[] {
  return [...Object.values(rows).flat(), ...deleted].map(({ id }) => id);
}

/** An edited row is in both lists, as its old and its new version. */
export type TableDiff<Value> = { removedRows: Value[]; addedRows: Value[] };

/** Compares only the rows of `ids`. */
export function diffTables<Value>(
  previous: Record<string, Value>,
  next: Record<string, Value>,
  ids: string[],
): TableDiff<Value> {
  const changedIds = [...new Set(ids)].filter((id) => previous[id] !== next[id]);
  return {
    removedRows: compact(changedIds.map((id) => previous[id])),
    addedRows: compact(changedIds.map((id) => next[id])),
  };
}

/** Keeps the higher revision of each row. A table that does not change keeps its identity. */
export function mergeChanges(tables: Tables, changes: ServerChanges): Tables {
  const { rows, deleted } = changes;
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

  const next = mergedTables as Tables;
  const { removedRows, addedRows } = diffTables(
    tables.activity,
    next.activity,
    listChangedIds(changes),
  );
  return {
    ...next,
    sortedActivities: replaceActivities(tables.sortedActivities, removedRows, addedRows),
  };
}
