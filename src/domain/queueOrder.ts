import type { Mutation } from './mutations';

/**
 * A post publishes its linked activity as the server has it at that moment, so it keeps its
 * position among all of that activity's mutations.
 */
function isDependentOn(mutation: Mutation, earlier: Mutation): boolean {
  if (mutation.parentIds.includes(earlier.record.id)) {
    return earlier.operation === 'create' || mutation.kind === 'post';
  }
  if (earlier.parentIds.includes(mutation.record.id)) {
    return mutation.operation === 'delete' || earlier.kind === 'post';
  }
  return mutation.record.id === earlier.record.id;
}

/** Returns the first mutation that waits for no photo, undo deadline or earlier mutation. */
export function findSendableMutation(
  queue: Mutation[],
  { now, skippedIds }: { now: number; skippedIds: ReadonlySet<number> },
): Mutation | undefined {
  const undoableRecordIds = queue
    .filter(({ undoDeadline = 0 }) => undoDeadline > now)
    .map(({ record }) => record.id);
  return queue.find(
    (mutation, index) =>
      !skippedIds.has(mutation.id) &&
      mutation.pendingPhotoUrls.length === 0 &&
      !undoableRecordIds.includes(mutation.record.id) &&
      !queue.slice(0, index).some((earlier) => isDependentOn(mutation, earlier)),
  );
}
