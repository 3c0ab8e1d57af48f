/** Screens read the server snapshot with the pending mutations applied on top. */
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import { shallowEqual } from 'react-redux';

import { selectPendingMutations } from './queueSlice';
import { selectUser } from './sessionSlice';
import type { RootState } from './types';
import type { RecordKind } from '../api/generated';
import { replaceActivities } from '../domain/activityOrder';
import { applyMutation } from '../domain/mutations';
import type { Activity, RecordOf } from '../domain/records';
import type { TablesByKind } from '../domain/snapshot';
import { compareStrings } from '../domain/text';

type RecordsById<Kind extends RecordKind> = Record<string, RecordOf<Kind>>;

/** The records that differ from the snapshot, by id. A deleted one is undefined. */
type PendingRecords<Kind extends RecordKind> = Map<string, RecordOf<Kind> | undefined>;

const selectTables = (state: RootState): TablesByKind => state.snapshot.tables;

function createPendingRecordsSelector<Kind extends RecordKind>(
  kind: Kind,
): (state: RootState) => PendingRecords<Kind> {
  const selectTable = (state: RootState): RecordsById<Kind> => selectTables(state)[kind];
  // A mutation of another kind leaves the result's identity, and so its screens, untouched.
  const selectMutationsOfKind = createSelector(
    [selectPendingMutations],
    (mutations) => mutations.filter((mutation) => mutation.kind === kind),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );

  return createSelector([selectTable, selectMutationsOfKind], (table, mutations) => {
    const records: PendingRecords<Kind> = new Map();
    for (const mutation of mutations) {
      const { id } = mutation.record;
      const record = applyMutation(records.has(id) ? records.get(id) : table[id], mutation);
      if (isEqual(record, table[id])) records.delete(id);
      else records.set(id, record);
    }
    return records;
  });
}

function createRecordsSelector<Kind extends RecordKind>(
  kind: Kind,
): (state: RootState) => RecordsById<Kind> {
  const selectTable = (state: RootState): RecordsById<Kind> => selectTables(state)[kind];
  return createSelector(
    [selectTable, createPendingRecordsSelector(kind)],
    (table, pendingRecords) => {
      if (pendingRecords.size === 0) return table;
      const records = { ...table };
      for (const [id, record] of pendingRecords) {
        if (record) records[id] = record;
        else delete records[id];
      }
      return records;
    },
  );
}

export const selectPlotsById = createRecordsSelector('plot');
export const selectActivitiesById = createRecordsSelector('activity');
export const selectTasksById = createRecordsSelector('task');

/** Oldest first, archived plots included. */
export const selectPlots = createSelector([selectPlotsById], (plots) =>
  Object.values(plots).sort((first, second) => compareStrings(first.createdAt, second.createdAt)),
);

export const selectActivePlots = createSelector([selectPlots], (plots) =>
  plots.filter((plot) => !plot.archived),
);

export const selectDefaultPlot = createSelector(
  [selectActivePlots],
  (plots) => maxBy(plots, (plot) => plot.madeDefaultAt) ?? plots[0],
);

const selectPendingActivities = createPendingRecordsSelector('activity');

/** Unlike selectActivitiesById, this does not copy the table while a mutation is pending. */
export function selectActivityById(state: RootState, id: string): Activity | undefined {
  const pendingActivities = selectPendingActivities(state);
  return pendingActivities.has(id) ? pendingActivities.get(id) : state.snapshot.tables.activity[id];
}

/** Newest first. */
export const selectActivities = createSelector(
  [
    (state: RootState) => state.snapshot.tables.activity,
    (state: RootState) => state.snapshot.tables.sortedActivities,
    selectPendingActivities,
  ],
  (table, sortedActivities, pendingActivities) =>
    replaceActivities<Activity>(
      sortedActivities,
      compact([...pendingActivities.keys()].map((id) => table[id])),
      compact([...pendingActivities.values()]),
    ),
);

/** The grower's crops: recently logged ones first, then those of the plots and the profile. */
export const selectOwnCropIds = createSelector(
  [selectActivities, selectPlots, selectUser],
  (activities, plots, user) =>
    uniq([
      ...compact(activities.map((activity) => activity.crop)),
      ...plots.flatMap((plot) => plot.crops),
      ...user.cropTypes,
    ]),
);
