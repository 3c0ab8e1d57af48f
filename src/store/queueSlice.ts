import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Mutation } from '../domain/mutations';

export const queueSlice = createSlice({
  name: 'queue',
  initialState: { mutations: [] as Mutation[], lastMutationId: 0 },
  reducers: {
    queueStored: (queue, { payload: mutations }: PayloadAction<Mutation[]>) => ({
      mutations,
      lastMutationId: Math.max(queue.lastMutationId, mutations.at(-1)?.id ?? 0),
    }),
  },
  selectors: { selectMutations: (queue) => queue.mutations },
});

export const { queueStored } = queueSlice.actions;
export const { selectMutations } = queueSlice.selectors;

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
