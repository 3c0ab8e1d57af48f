import omit from 'lodash/omit';

import { buildSaveMutation, type MutationDraft, type RecordChange } from './mutations';
import { RECORD_KINDS, type Row, type Tables } from './snapshot';

/** Returns, as rejected mutations, the records and edits that a restored server no longer has. */
export function findLostChanges(
  phoneTables: Tables,
  serverTables: Tables,
  deletedIds: ReadonlySet<string>,
): MutationDraft[] {
  return RECORD_KINDS.flatMap((kind) =>
    Object.values<Row>(phoneTables[kind]).flatMap((row) => {
      const original = serverTables[kind][row.id];
      if (deletedIds.has(row.id) || (original && original.revision >= row.revision)) return [];

      const record = omit(row, 'revision');
      const draft = buildSaveMutation({ kind, record, original } as RecordChange);
      return draft ? [{ ...draft, rejectionCode: 'missing_on_server' }] : [];
    }),
  );
}
