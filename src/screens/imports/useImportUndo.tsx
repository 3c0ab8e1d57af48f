import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportFormat } from './useImportFormat';
import { api } from '../../api/generated';
import { AlertDialog } from '../../components/AlertDialog';
import { useShowToast } from '../../hooks/useShowToast';
import { describeError } from '../../i18n/describeError';
import { useAppDispatch } from '../../store/hooks';
import { syncRequested } from '../../sync/events';

type UndoTarget = { id: string | null; importedCount: number };

type ImportUndo = {
  isUndoing: boolean;
  openDialog(): void;
  /** Render this beside the button. */
  dialog: ReactNode;
};

export function useImportUndo(
  { id, importedCount }: UndoTarget,
  onUndone?: () => void,
): ImportUndo {
  const { t } = useTranslation();
  const { buildPluralValues } = useImportFormat();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [sendUndo, { isLoading, isSuccess }] = api.useUndoImportMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function undoImport(importId: string): Promise<void> {
    const { error } = await sendUndo({ id: importId });
    // A repeated request, or one from another device, has already removed a missing import.
    if (error && error.code !== 'import_not_found') {
      showToast({ kind: 'error', message: describeError(t, error) });
      return;
    }
    dispatch(syncRequested());
    showToast({ message: t('imports.undo.done') });
    onUndone?.();
  }

  return {
    isUndoing: isLoading || isSuccess,
    openDialog: () => setIsDialogOpen(true),
    dialog: isDialogOpen && id !== null && (
      <AlertDialog
        icon="arrow-undo-outline"
        isDestructive
        title={t('imports.undo.title')}
        message={t('imports.undo.message', buildPluralValues(importedCount))}
        confirmLabel={t('imports.undo.action')}
        cancelLabel={t('imports.undo.cancel')}
        onConfirm={() => void undoImport(id)}
        onClose={() => setIsDialogOpen(false)}
      />
    ),
  };
}
