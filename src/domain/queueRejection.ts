import union from 'lodash/union';

import { applyMutation, type Mutation, type MutationDraft } from './mutations';

const PARENT_REJECTED_CODE = 'parent_rejected';

export function convertToDraft({
  id: _id,
  rejectionCode: _code,
  ...draft
}: Mutation): MutationDraft {
  return draft;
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
 * For a record that the server does not have: merges its mutations into one rejected mutation, or
 * none if they end in a delete, and rejects the mutations that refer to the record.
 */
function rejectRecord(mutations: Mutation[], rejected: Mutation, code: string): Mutation[] {
  const sameRecord = mutations.filter(({ record }) => record.id === rejected.record.id);
  const base = sameRecord.find(({ operation }) => operation === 'create') ?? rejected;
  const record = sameRecord
    .filter(({ operation }) => operation !== 'create')
    .reduce<Mutation['record'] | undefined>(applyMutation, base.record);
  const merged = {
    ...base,
    record,
    rejectionCode: base.rejectionCode ?? code,
    addedPhotoUrls: union(...sameRecord.map(({ addedPhotoUrls }) => addedPhotoUrls)),
    pendingPhotoUrls: union(...sameRecord.map(({ pendingPhotoUrls }) => pendingPhotoUrls)),
  } as Mutation;

  const remaining = mutations.flatMap((item) => {
    if (item === base && record) return [merged];
    return sameRecord.includes(item) ? [] : [item];
  });
  return base.operation === 'create' ? rejectChildren(remaining, base.record.id) : remaining;
}

function rejectChildren(mutations: Mutation[], parentId: string): Mutation[] {
  let result = mutations;
  for (const child of mutations) {
    if (child.rejectionCode || !child.parentIds.includes(parentId)) continue;
    if (child.operation === 'create') result = rejectRecord(result, child, PARENT_REJECTED_CODE);
    if (child.operation === 'update') result = rejectUpdate(result, child, PARENT_REJECTED_CODE);
  }
  return result;
}

/** Also rejects the later posts that link the record, which would publish its previous version. */
function rejectUpdate(mutations: Mutation[], rejected: Mutation, code: string): Mutation[] {
  return mutations.map((item) => {
    if (item === rejected) return { ...item, rejectionCode: code };
    const isLinkingPost =
      item.kind === 'post' && item.id > rejected.id && item.parentIds.includes(rejected.record.id);
    return isLinkingPost ? { ...item, rejectionCode: PARENT_REJECTED_CODE } : item;
  });
}

/** Rejects only the added photos. The other changes of the update stay queued. */
function rejectAddedPhotos(
  mutations: Mutation[],
  rejected: Mutation,
  code: string,
): (Mutation | MutationDraft)[] {
  return [
    ...mutations.map((item) =>
      item === rejected ? { ...item, addedPhotoUrls: [], pendingPhotoUrls: [] } : item,
    ),
    { ...convertToDraft(rejected), changedFields: [], removedPhotoUrls: [], rejectionCode: code },
  ];
}

/** Returns the queue after the server has refused mutationId with `code`. */
export function rejectMutation(
  mutations: Mutation[],
  mutationId: number,
  code: string,
): (Mutation | MutationDraft)[] {
  const rejected = mutations.find(({ id }) => id === mutationId);
  if (!rejected || rejected.operation === 'delete') {
    return mutations.filter((item) => item !== rejected);
  }
  if (rejected.operation === 'create' || code === `${rejected.kind}_not_found`) {
    return rejectRecord(mutations, rejected, code);
  }
  if (code === 'too_many_photos') return rejectAddedPhotos(mutations, rejected, code);
  return rejectUpdate(mutations, rejected, code);
}
