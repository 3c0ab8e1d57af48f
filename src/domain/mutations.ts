import compact from 'lodash/compact';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import union from 'lodash/union';

import type { QueuedKind, QueuedPost, RecordOf } from './records';
import type { PostCreate } from '../api/generated';

type AnyRecord = RecordOf<QueuedKind>;

/** A record with its kind, which narrows the record's type. */
export type TaggedRecord = {
  [Kind in QueuedKind]: { kind: Kind; record: RecordOf<Kind> };
}[QueuedKind];

/** A record to save. `original` is what the form opened with, and is absent for a new record. */
export type RecordChange = {
  [Kind in QueuedKind]: {
    kind: Kind;
    record: RecordOf<Kind>;
    original?: Kind extends 'post' ? never : RecordOf<Kind>;
  };
}[QueuedKind];

/** `record` is the whole record as the grower saved it, whatever the operation sends. */
export type MutationDraft = TaggedRecord & {
  operation: 'create' | 'update' | 'delete';
  changedFields: string[];
  addedPhotoUrls: string[];
  removedPhotoUrls: string[];
  /** The added photos that the server does not have yet. */
  pendingPhotoUrls: string[];
  /** The records that this one refers to, before and after the change. */
  parentIds: string[];
  /** Epoch milliseconds until which a delete can be undone. */
  undoDeadline?: number;
  /** Set once the server has refused the mutation, which then shows under "Not saved". */
  rejectionCode?: string;
};

/** Ids ascend in queue order. */
export type Mutation = MutationDraft & { id: number };

/** Fields that are sent together, so that `quantity` and `unit` never come from two devices. */
const COUPLED_FIELDS: Record<QueuedKind, string[][]> = {
  plot: [
    ['centroid', 'polygon', 'isLocationDefaulted'],
    ['areaM2', 'areaUnit'],
  ],
  activity: [
    ['type', 'quantity', 'unit', 'itemCount'],
    ['lat', 'lng'],
  ],
  task: [],
  post: [],
};

function getPhotoUrls(record: AnyRecord | undefined): string[] {
  return record && 'photoUrls' in record ? record.photoUrls : [];
}

function getParentIds(record: AnyRecord | undefined): string[] {
  if (record && 'plotId' in record) return compact([record.plotId]);
  return record && 'groups' in record ? compact([record.activityId]) : [];
}

function findChangedFields(kind: QueuedKind, record: AnyRecord, original: AnyRecord): string[] {
  const changedFields = (Object.keys(record) as (keyof AnyRecord)[]).filter(
    (field) => !isEqual(record[field], original[field]),
  );
  const changedGroups = COUPLED_FIELDS[kind].filter((group) =>
    changedFields.some((field) => group.includes(field)),
  );
  return union<string>(changedFields, ...changedGroups);
}

/** Returns null when the change leaves the record as it was. */
export function buildSaveMutation({
  original,
  ...taggedRecord
}: RecordChange): MutationDraft | null {
  const { kind, record } = taggedRecord;
  const changedFields = original ? findChangedFields(kind, record, original) : [];
  if (original && changedFields.length === 0) return null;

  const addedPhotoUrls = difference(getPhotoUrls(record), getPhotoUrls(original));
  return {
    ...taggedRecord,
    operation: original ? 'update' : 'create',
    // Photos are sent one by one, so that neither of two devices erases the other's.
    changedFields: difference(changedFields, ['photoUrls']),
    addedPhotoUrls,
    removedPhotoUrls: difference(getPhotoUrls(original), getPhotoUrls(record)),
    pendingPhotoUrls: addedPhotoUrls,
    parentIds: union(getParentIds(record), getParentIds(original)),
  };
}

export function buildDeleteMutation(
  taggedRecord: TaggedRecord,
  undoDeadline: number,
): MutationDraft {
  return {
    ...taggedRecord,
    operation: 'delete',
    changedFields: [],
    addedPhotoUrls: [],
    removedPhotoUrls: [],
    pendingPhotoUrls: [],
    parentIds: getParentIds(taggedRecord.record),
    undoDeadline,
  };
}

function buildPostBody({ id, text, photoUrls, activityId, groups }: QueuedPost): PostCreate {
  return { id, text, photoUrls, activityId, groupIds: groups.map((group) => group.id) };
}

export function buildRequestBody(mutation: Mutation): object | undefined {
  if (mutation.operation === 'delete') return undefined;
  if (mutation.kind === 'post') return buildPostBody(mutation.record);

  const { operation, record, changedFields, addedPhotoUrls, removedPhotoUrls } = mutation;
  if (operation === 'create') return record;
  return {
    ...pick(record, changedFields),
    ...(addedPhotoUrls.length > 0 && { addedPhotoUrls }),
    ...(removedPhotoUrls.length > 0 && { removedPhotoUrls }),
  };
}

/** Returns the record after the mutation, or undefined when it does not exist then. */
export function applyMutation<Value extends AnyRecord>(
  record: Value | undefined,
  mutation: Mutation,
): Value | undefined {
  if (mutation.operation === 'create') return record ?? (mutation.record as Value);
  if (mutation.operation === 'delete' || !record) return undefined;

  const photoUrls = difference(
    union(getPhotoUrls(record), mutation.addedPhotoUrls),
    mutation.removedPhotoUrls,
  );
  return {
    ...record,
    ...pick(mutation.record, mutation.changedFields),
    ...('photoUrls' in record && { photoUrls }),
  };
}

export function markPhotoUploaded(mutation: Mutation, photoUrl: string): Mutation {
  return { ...mutation, pendingPhotoUrls: difference(mutation.pendingPhotoUrls, [photoUrl]) };
}

export function removePhoto(mutation: Mutation, photoUrl: string): Mutation {
  return {
    ...markPhotoUploaded(mutation, photoUrl),
    addedPhotoUrls: difference(mutation.addedPhotoUrls, [photoUrl]),
    record: {
      ...mutation.record,
      photoUrls: difference(getPhotoUrls(mutation.record), [photoUrl]),
    },
  } as Mutation;
}
