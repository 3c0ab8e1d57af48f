import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { useClock } from './useClock';
import { useFormat } from './useFormat';
import { useRecordCommands } from './useRecordCommands';
import { useShowToast } from './useShowToast';
import type { RecordChange } from '../domain/mutations';
import type { Task } from '../domain/records';
import {
  buildNextOccurrence,
  buildReopenedTask,
  getNextOccurrenceId,
} from '../domain/taskRecurrence';
import { isOpenTask } from '../domain/tasks';
import { useAppStore } from '../store/hooks';
import { selectTasksById } from '../store/recordSelectors';
import { deleteRecord } from '../sync/recordCommands';

type TaskCommands = {
  /** Resolves to false when the phone could not store the change. */
  completeTask(task: Task): Promise<boolean>;
  /** Confirms the completion of `task` in a toast that offers to undo it. */
  showCompletionToast(task: Task): void;
  reopenTask(task: Task): Promise<void>;
  skipTask(task: Task): Promise<void>;
  postponeTask(task: Task, dueDate: string): Promise<void>;
  deleteTask(task: Task): Promise<boolean>;
};

export function useTaskCommands(): TaskCommands {
  const { t } = useTranslation();
  const store = useAppStore();
  const getNow = useClock();
  const showToast = useShowToast();
  const { formatDate } = useFormat();
  const { saveChanges, deleteWithUndo } = useRecordCommands();

  function findTask(taskId: string): Task | undefined {
    return selectTasksById(store.getState())[taskId];
  }

  function saveTask(record: Task, original: Task | undefined): Promise<boolean> {
    const changes: RecordChange[] = [{ kind: 'task', record, original }];
    const nextTask = isOpenTask(record) ? null : buildNextOccurrence(record, getNow());
    if (nextTask && !findTask(nextTask.id)) changes.push({ kind: 'task', record: nextTask });
    return saveChanges(changes);
  }

  /** Resolves to null when the phone could not store the change. */
  async function saveReopenedTask(finishedTask: Task): Promise<Task | null> {
    const task = buildReopenedTask(finishedTask, findTask(getNextOccurrenceId(finishedTask.id)));
    if (!(await saveTask(task, findTask(task.id)))) return null;
    if (task.id !== finishedTask.id) {
      await store
        .dispatch(deleteRecord({ kind: 'task', record: finishedTask }))
        .catch(() => showToast({ kind: 'error', message: t('common.sync.storageFailed') }));
    }
    return task;
  }

  function showUndoToast(message: string, undoChange: () => Promise<unknown>): void {
    showToast({ message, action: { label: t('common.undo'), onPress: () => void undoChange() } });
  }

  return {
    completeTask: (task) => saveTask({ ...task, status: 'done' }, task),
    showCompletionToast: (task) =>
      showUndoToast(t('planner.toasts.completed'), () => saveReopenedTask(task)),
    async reopenTask(finishedTask) {
      const task = await saveReopenedTask(finishedTask);
      if (!task) return;
      const isRepeatRemoved =
        finishedTask.repeatEveryDays !== null && task.repeatEveryDays === null;
      const message = t(
        isRepeatRemoved ? 'planner.toasts.reopenedOnce' : 'planner.toasts.reopened',
      );
      showUndoToast(message, () => saveTask({ ...task, status: finishedTask.status }, task));
    },
    async skipTask(task) {
      if (!(await saveTask({ ...task, status: 'skipped' }, task))) return;
      showUndoToast(t('planner.toasts.skipped'), () => saveReopenedTask(task));
    },
    async postponeTask(task, dueDate) {
      const postponedTask = { ...task, dueDate };
      if (!(await saveTask(postponedTask, task))) return;
      const message = t('planner.toasts.postponed', { date: formatDate(parseISO(dueDate)) });
      showUndoToast(message, () => saveTask(task, postponedTask));
    },
    deleteTask: (record) => deleteWithUndo({ kind: 'task', record }, t('planner.toasts.deleted')),
  };
}
