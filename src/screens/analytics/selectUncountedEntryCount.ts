import { selectPendingMutations } from '../../store/queueSlice';
import type { RootState } from '../../store/types';

/** Counts the pending records of the kinds that analytics is computed from. */
export function selectUncountedEntryCount(state: RootState): number {
  const mutations = selectPendingMutations(state).filter(
    ({ kind }) => kind === 'activity' || kind === 'plot',
  );
  return new Set(mutations.map(({ record }) => record.id)).size;
}
