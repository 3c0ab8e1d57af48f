import compact from 'lodash/compact';
import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';

import type { JsonStorage } from './jsonStorage';
import type { Mutation } from '../domain/mutations';

// One key per mutation: a save writes only itself, and a corrupt value affects no other.
export const QUEUE_KEY_PREFIX = 'queue/';

function getMutationKey(mutation: Mutation): string {
  return QUEUE_KEY_PREFIX + mutation.id;
}

export async function readQueue(
  storage: JsonStorage,
): Promise<{ mutations: Mutation[]; lastMutationId: number }> {
  const keys = await storage.listKeys(QUEUE_KEY_PREFIX);
  const values = await storage.readValues<Mutation>(keys);
  return {
    // The undo toast is not shown again after a restart, so its deadline is dropped.
    mutations: compact(values)
      .map((mutation) => ({ ...mutation, undoDeadline: undefined }))
      .sort((first, second) => first.id - second.id),
    // From the keys, so that a mutation whose read failed is not overwritten.
    lastMutationId: Math.max(0, ...keys.map((key) => Number(key.slice(QUEUE_KEY_PREFIX.length)))),
  };
}

/** Additions are written before removals, so that an interruption loses nothing. */
export async function writeQueueChanges(
  storage: JsonStorage,
  previous: Mutation[],
  next: Mutation[],
): Promise<void> {
  await storage.writeValues(
    difference(next, previous).map((mutation) => [getMutationKey(mutation), mutation]),
  );
  await storage.removeValues(differenceBy(previous, next, 'id').map(getMutationKey));
}
