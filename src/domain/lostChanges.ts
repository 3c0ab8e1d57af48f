import omit from 'lodash/omit';

import { buildSaveMutation, type MutationDraft, type RecordChange } from './mutations';
import { RECORD_KINDS, type Row, type Tables } from './snapshot';

export type RestoredServer = {
  tables: Tables;
  deletedIds: Set<string>;
  /** The last revision in the backup. Unknown when the operator did not run finish-restore. */
  backupRevision?: number;
};

/** Returns, as rejected mutations, the records and edits that a restored server no longer has. */
export function findLostChanges(
  phoneTables: Tables,
  { tables, deletedIds, backupRevision = Infinity }: RestoredServer,
): MutationDraft[] {
  return RECORD_KINDS.flatMap((kind) =>
    Object.values<Row>(phoneTables[kind]).flatMap((row) => {
      const original = tables[kind][row.id];
      // Another phone's write since the restore raises original.revision without restoring `row`.
      const isInBackup = original && row.revision <= Math.min(original.revision, backupRevision);
      if (isInBackup || deletedIds.has(row.id)) return [];

      const record = omit(row, 'revision');
      const draft = buildSaveMutation({ kind, record, original } as RecordChange);
      return draft ? [{ ...draft, rejectionCode: 'missing_on_server' }] : [];
    }),
  );
}
