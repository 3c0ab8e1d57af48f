import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { useClock } from './useClock';
import { useFormat } from './useFormat';
import { useRecordCommands } from './useRecordCommands';
import { useToast } from './useToast';
import type { RecordChange } from '../domain/mutations';
import type { Task } from '../domain/records';
import { buildNextOccurrence } from '../domain/taskRecurrence';
import { isOpenTask } from '../domain/tasks';
import { useAppStore } from '../store/hooks';
import { selectTasksById } from '../store/recordSelectors';

type TaskCommands = {
  /** Resolves to false when the phone could not store the change. */
  completeTask(task: Task): Promise<boolean>;
  reopenTask(task: Task): Promise<void>;
  skipTask(task: Task): Promise<void>;
  postponeTask(task: Task, dueDate: string): Promise<void>;
  deleteTask(task: Task): Promise<boolean>;
};

export function useTaskCommands(): TaskCommands {
  const { t } = useTranslation();
  const store = useAppStore();
  const getNow = useClock();
  const showToast = useToast();
  const { formatDate } = useFormat();
  const { saveChanges, deleteWithUndo } = useRecordCommands();

  function saveTask(record: Task, original: Task): Promise<boolean> {
    const changes: RecordChange[] = [{ kind: 'task', record, original }];
    const nextTask = isOpenTask(record) ? null : buildNextOccurrence(record, getNow());
    if (nextTask && !(nextTask.id in selectTasksById(store.getState()))) {
      changes.push({ kind: 'task', record: nextTask });
    }
    return saveChanges(changes);
  }

  async function saveWithUndo(record: Task, original: Task, message: string): Promise<void> {
    if (!(await saveTask(record, original))) return;
    const onPress = (): void => void saveTask(original, record);
    showToast({ message, action: { label: t('common.undo'), onPress } });
  }

  return {
    completeTask: (task) => saveTask({ ...task, status: 'done' }, task),
    reopenTask: (task) =>
      saveWithUndo({ ...task, status: 'open' }, task, t('planner.toasts.reopened')),
    skipTask: (task) =>
      saveWithUndo({ ...task, status: 'skipped' }, task, t('planner.toasts.skipped')),
    postponeTask(task, dueDate) {
      const message = t('planner.toasts.postponed', { date: formatDate(parseISO(dueDate)) });
      return saveWithUndo({ ...task, dueDate }, task, message);
    },
    deleteTask: (record) => deleteWithUndo({ kind: 'task', record }, t('planner.toasts.deleted')),
  };
}
