/** Screens read the server snapshot with the pending mutations applied on top. */
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import { shallowEqual } from 'react-redux';

import { selectPendingMutations } from './queueSlice';
import { selectUser } from './sessionSlice';
import type { RootState } from './types';
import type { RecordKind } from '../api/generated';
import { applyMutation } from '../domain/mutations';
import type { RecordOf } from '../domain/records';
import { compareStrings } from '../domain/text';

type RecordsById<Kind extends RecordKind> = Record<string, RecordOf<Kind>>;

function createRecordsSelector<Kind extends RecordKind>(
  kind: Kind,
): (state: RootState) => RecordsById<Kind> {
  const selectTable = (state: RootState): RecordsById<Kind> => state.snapshot.tables[kind];
  // A mutation of another kind leaves the result's identity, and so its screens, untouched.
  const selectMutationsOfKind = createSelector(
    [selectPendingMutations],
    (mutations) => mutations.filter((mutation) => mutation.kind === kind),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );

  return createSelector([selectTable, selectMutationsOfKind], (table, mutations) => {
    const records = { ...table };
    for (const mutation of mutations) {
      const record = applyMutation(records[mutation.record.id], mutation);
      if (record) records[record.id] = record;
      else delete records[mutation.record.id];
    }
    return records;
  });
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

/** Newest first. Timestamps are in UTC, so they sort as text. */
export const selectActivities = createSelector([selectActivitiesById], (activities) =>
  Object.values(activities).sort(
    (first, second) => compareStrings(second.at, first.at) || compareStrings(first.id, second.id),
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
