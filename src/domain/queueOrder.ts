import union from 'lodash/union';

import { applyMutation, type Mutation } from './mutations';

const PARENT_REJECTED_CODE = 'parent_rejected';

function dependsOn(mutation: Mutation, earlier: Mutation): boolean {
  return (
    mutation.record.id === earlier.record.id ||
    (earlier.operation === 'create' && mutation.parentIds.includes(earlier.record.id)) ||
    (mutation.operation === 'delete' && earlier.parentIds.includes(mutation.record.id))
  );
}

/** Returns the first mutation that waits for no photo, undo deadline or earlier mutation. */
export function findSendableMutation(
  queue: Mutation[],
  { now, skippedIds }: { now: number; skippedIds: ReadonlySet<number> },
): Mutation | undefined {
  return queue.find(
    (mutation, index) =>
      !skippedIds.has(mutation.id) &&
      mutation.pendingPhotoUrls.length === 0 &&
      (mutation.undoDeadline ?? 0) <= now &&
      !queue.slice(0, index).some((earlier) => dependsOn(mutation, earlier)),
  );
}

/** Returns the mutations refused only because of `recordIds`, directly or through one another. */
export function findRejectedDependents(mutations: Mutation[], recordIds: string[]): Mutation[] {
  const children = mutations.filter(
    ({ rejectionCode, parentIds }) =>
      rejectionCode === PARENT_REJECTED_CODE && parentIds.some((id) => recordIds.includes(id)),
  );
  if (children.length === 0) return [];
  const childIds = children.map(({ record }) => record.id);
  return union(children, findRejectedDependents(mutations, childIds));
}

/**
 * Marks `rejected` as refused. A refused create absorbs the later edits of its record, so that one
 * entry holds everything the grower typed, and takes the mutations that refer to the record with it.
 */
export function rejectMutation(
  mutations: Mutation[],
  rejected: Mutation,
  rejectionCode: string,
): Mutation[] {
  if (rejected.operation === 'delete') return mutations.filter(({ id }) => id !== rejected.id);
  if (rejected.operation === 'update') {
    return mutations.map((item) => (item.id === rejected.id ? { ...item, rejectionCode } : item));
  }

  const sameRecord = mutations.filter(({ record }) => record.id === rejected.record.id);
  const record = sameRecord.reduce<Mutation['record'] | undefined>(applyMutation, undefined);
  const merged = {
    ...rejected,
    record,
    rejectionCode,
    addedPhotoUrls: union(...sameRecord.map(({ addedPhotoUrls }) => addedPhotoUrls)),
    pendingPhotoUrls: union(...sameRecord.map(({ pendingPhotoUrls }) => pendingPhotoUrls)),
  } as Mutation;

  const remaining = mutations.flatMap((item) => {
    if (item.id === rejected.id && record) return [merged];
    return sameRecord.includes(item) ? [] : [item];
  });
  return remaining
    .filter((item) => !item.rejectionCode && item.parentIds.includes(rejected.record.id))
    .filter(({ operation }) => operation !== 'delete')
    .reduce((result, child) => rejectMutation(result, child, PARENT_REJECTED_CODE), remaining);
}
