import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from './useShowToast';
import type { RecordChange, TaggedRecord } from '../domain/mutations';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/types';
import { deleteRecord, saveRecords, undoDelete } from '../sync/recordCommands';

/** Each command resolves to false, after a toast, when the phone could not store the change. */
type RecordCommands = {
  saveChanges(changes: RecordChange[], fixedMutationId?: number): Promise<boolean>;
  /** Shows `message` in a toast that offers to undo. */
  deleteWithUndo(taggedRecord: TaggedRecord, message: string): Promise<boolean>;
};

export function useRecordCommands(): RecordCommands {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return useMemo((): RecordCommands => {
    async function runCommand(command: AppThunk<Promise<void>>): Promise<boolean> {
      try {
        await dispatch(command);
        return true;
      } catch {
        showToast({ kind: 'error', message: t('common.sync.storageFailed') });
        return false;
      }
    }

    return {
      async saveChanges(changes, fixedMutationId) {
        const isStored = await runCommand(saveRecords(changes, fixedMutationId));
        if (isStored) void notificationAsync(NotificationFeedbackType.Success);
        return isStored;
      },
      async deleteWithUndo(taggedRecord, message) {
        const isStored = await runCommand(deleteRecord(taggedRecord));
        const onPress = (): void => void runCommand(undoDelete(taggedRecord.record.id));
        if (isStored) showToast({ message, action: { label: t('common.undo'), onPress } });
        return isStored;
      },
    };
  }, [dispatch, showToast, t]);
}
