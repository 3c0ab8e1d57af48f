/**
 * Only the last queued mutation of an activity shares it. Otherwise the replay would publish a
 * version that the grower has already corrected, unshared or deleted.
 */
import union from 'lodash/union';

import type { Mutation, MutationDraft } from './mutations';

function isSharingMutation({ kind, record, operation, changedFields }: MutationDraft): boolean {
  return (
    kind === 'activity' &&
    record.shared &&
    (operation === 'create' || changedFields.includes('shared'))
  );
}

/** Returns `mutation` as it is sent. */
export function withholdSharing(mutation: Mutation, queue: Mutation[]): Mutation {
  if (mutation.kind !== 'activity' || !isSharingMutation(mutation)) return mutation;
  const isSuperseded = queue.some(
    ({ id, record }) => id > mutation.id && record.id === mutation.record.id,
  );
  return isSuperseded ? { ...mutation, record: { ...mutation.record, shared: false } } : mutation;
}

/** Makes `draft` send the `shared` field that an earlier mutation in `queue` now withholds. */
export function inheritSharing(draft: MutationDraft, queue: Mutation[]): MutationDraft {
  const isInherited = queue.some(
    (item) => item.record.id === draft.record.id && isSharingMutation(item),
  );
  return isInherited ? { ...draft, changedFields: union(draft.changedFields, ['shared']) } : draft;
}
