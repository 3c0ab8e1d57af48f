import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Mutation } from '../domain/mutations';

/** Each save is a new object. One on several plots has an activity for each. */
export type ActivitySave = { activityIds: string[] };

type QueueState = {
  mutations: Mutation[];
  lastMutationId: number;
  /** The last save that created an activity or changed its date, until a tab is focused again. */
  lastActivitySave?: ActivitySave;
};

const initialState: QueueState = { mutations: [], lastMutationId: 0 };

function setsActivityDate({ kind, operation, changedFields, rejectionCode }: Mutation): boolean {
  return (
    kind === 'activity' &&
    !rejectionCode &&
    (operation === 'create' || changedFields.includes('at'))
  );
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueStored(queue, { payload: mutations }: PayloadAction<Mutation[]>) {
      const { lastMutationId } = queue;
      const activityIds = mutations
        .filter((mutation) => mutation.id > lastMutationId && setsActivityDate(mutation))
        .map(({ record }) => record.id);
      if (activityIds.length > 0) queue.lastActivitySave = { activityIds };
      queue.mutations = mutations;
      queue.lastMutationId = Math.max(lastMutationId, mutations.at(-1)?.id ?? 0);
    },
    activitySaveExpired(queue) {
      queue.lastActivitySave = undefined;
    },
  },
  selectors: {
    selectMutations: (queue) => queue.mutations,
    selectLastActivitySave: (queue) => queue.lastActivitySave,
  },
});

export const { queueStored, activitySaveExpired } = queueSlice.actions;
export const { selectMutations, selectLastActivitySave } = queueSlice.selectors;

export const selectPendingMutations = createSelector([selectMutations], (mutations) =>
  mutations.filter(({ rejectionCode }) => !rejectionCode),
);

export const selectRejectedMutations = createSelector([selectMutations], (mutations) =>
  mutations.filter(({ rejectionCode }) => rejectionCode),
);

/** Newest first. */
export const selectQueuedPosts = createSelector([selectPendingMutations], (mutations) =>
  mutations.flatMap(({ kind, record }) => (kind === 'post' ? [record] : [])).reverse(),
);

export const selectPendingRecordIds = createSelector(
  [selectPendingMutations],
  (mutations) => new Set(mutations.map(({ record }) => record.id)),
);

export const selectPendingCount = createSelector([selectPendingRecordIds], (ids) => ids.size);
