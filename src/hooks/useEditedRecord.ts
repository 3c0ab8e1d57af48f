import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { RecordKind } from '../api/generated';
import { applyMutation } from '../domain/mutations';
import type { RecordOf } from '../domain/records';
import { useAppStore } from '../store/hooks';
import { selectRejectedMutations } from '../store/queueSlice';
import type { RootState } from '../store/types';

/** The route parameters of a form: a record to edit, a "Not saved" entry to fix, or neither. */
export type EditorParams = { recordId?: string; fixedMutationId?: number };

type EditedRecord<Value> = {
  /** The form's initial record. Absent for a new record. */
  initial?: Value;
  /** The base of the save's diff. Absent when the save creates the record. */
  original?: Value;
};

/** Read once on mount, so that a sync during the edit cannot make untouched fields look changed. */
export function useEditedRecord<Value extends RecordOf<RecordKind>>(
  selectRecordsById: (state: RootState) => Record<string, Value>,
  { recordId, fixedMutationId }: EditorParams = {},
): EditedRecord<Value> {
  const store = useAppStore();

  const [editedRecord] = useState((): EditedRecord<Value> => {
    if (recordId === undefined && fixedMutationId === undefined) return {};

    const state = store.getState();
    const rejected = selectRejectedMutations(state).find(({ id }) => id === fixedMutationId);
    const original = selectRecordsById(state)[rejected?.record.id ?? recordId ?? ''];
    if (!rejected) return { initial: original, original };

    // A deleted id never returns, so an edit of a deleted record is saved as a new one.
    const initial = applyMutation(original, rejected) ?? {
      ...(rejected.record as Value),
      id: randomUUID(),
    };
    return { initial, original };
  });
  return editedRecord;
}
