/**
 * Rows are stored in chunks of consecutive revisions. A new row goes to the last chunk, so a save
 * never rewrites the history, and no chunk nears the 2 MB that Android can read in one value.
 */
import keyBy from 'lodash/keyBy';

import type { JsonStorage } from './jsonStorage';
import type { RecordKind } from '../api/generated';
import { compareActivities } from '../domain/activityOrder';
import {
  diffTables,
  RECORD_KINDS,
  type Row,
  type TableDiff,
  type Tables,
} from '../domain/snapshot';

const CURSOR_KEY = 'cursor';
const REVISIONS_PER_CHUNK: Record<RecordKind, number> = { plot: 20, activity: 100, task: 100 };

function getChunkKeyPrefix(kind: RecordKind): string {
  return `snapshot/${kind}/`;
}

/** Removes the cursor with any unreadable chunk, so that the next pull fetches its rows again. */
async function readRows<Kind extends RecordKind>(
  storage: JsonStorage,
  kind: Kind,
): Promise<Row<Kind>[]> {
  const keys = await storage.listKeys(getChunkKeyPrefix(kind));
  const chunks = await storage.readValues<Row<Kind>[]>(keys);
  const unreadableKeys = keys.filter((_key, index) => !Array.isArray(chunks[index]));
  if (unreadableKeys.length > 0) await storage.removeValues([CURSOR_KEY, ...unreadableKeys]);
  return chunks.filter(Array.isArray).flat();
}

/** The cursor is null before the first pull, and when a chunk is unreadable and must be pulled. */
export async function readSnapshot(
  storage: JsonStorage,
): Promise<{ tables: Tables; cursor: number | null }> {
  const [plots, activities, tasks] = await Promise.all([
    readRows(storage, 'plot'),
    readRows(storage, 'activity'),
    readRows(storage, 'task'),
  ]);
  const activityTable = keyBy(activities, 'id');
  return {
    tables: {
      plot: keyBy(plots, 'id'),
      activity: activityTable,
      task: keyBy(tasks, 'id'),
      sortedActivities: Object.values(activityTable).sort(compareActivities),
    },
    cursor: (await storage.readValue<number>(CURSOR_KEY)) ?? null,
  };
}

export function writeCursor(storage: JsonStorage, cursor: number | null): Promise<void> {
  return storage.writeValue(CURSOR_KEY, cursor);
}

async function writeChangedChunks(
  storage: JsonStorage,
  kind: RecordKind,
  { removedRows, addedRows }: TableDiff<Row>,
  nextRows: Row[],
): Promise<void> {
  const chunkSize = REVISIONS_PER_CHUNK[kind];
  const getChunkIndex = (row: Row): number => Math.floor(row.revision / chunkSize);
  const chunks = new Map<number, Row[]>(
    [...removedRows, ...addedRows]
      .map(getChunkIndex)
      .sort((first, second) => first - second)
      .map((index) => [index, []]),
  );
  for (const row of nextRows) chunks.get(getChunkIndex(row))?.push(row);

  // A row leaves its old chunk before it enters the new one, so it is never stored twice. If the
  // app stops in between, the cursor has not advanced and the row is pulled again.
  const indexesWithRemovals = new Set(removedRows.map(getChunkIndex));
  const extendedChunks: [key: string, rows: Row[]][] = [];
  for (const [index, rows] of chunks) {
    const key = getChunkKeyPrefix(kind) + index;
    if (!indexesWithRemovals.has(index)) extendedChunks.push([key, rows]);
    else await (rows.length > 0 ? storage.writeValue(key, rows) : storage.removeValues([key]));
  }
  await storage.writeValues(extendedChunks);
}

/** Without `changedIds`, every row is compared. */
export async function writeTableChanges(
  storage: JsonStorage,
  previous: Tables,
  next: Tables,
  changedIds?: string[],
): Promise<void> {
  for (const kind of RECORD_KINDS) {
    if (previous[kind] === next[kind]) continue;
    const ids = changedIds ?? [...Object.keys(previous[kind]), ...Object.keys(next[kind])];
    const diff = diffTables<Row>(previous[kind], next[kind], ids);
    const nextRows = kind === 'activity' ? next.sortedActivities : Object.values<Row>(next[kind]);
    await writeChangedChunks(storage, kind, diff, nextRows);
  }
}
