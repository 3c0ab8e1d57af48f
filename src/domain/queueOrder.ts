import type { Mutation } from './mutations';

function isDependentOn(mutation: Mutation, earlier: Mutation): boolean {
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
