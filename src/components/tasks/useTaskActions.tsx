import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostponeSheet } from './PostponeSheet';
import { TaskSheet } from './TaskSheet';
import type { Task } from '../../domain/records';
import { buildActivityPrefill, isOpenTask } from '../../domain/tasks';
import { useTaskCommands } from '../../hooks/useTaskCommands';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectTasksById } from '../../store/recordSelectors';
import { selectLinkedActivity } from '../../store/taskSelectors';
import { AlertDialog } from '../AlertDialog';

type TaskActions = {
  /** Render this outside the rows, because a finished task's row can leave the list. */
  taskOverlay: ReactNode;
  /** Completes an open task and offers its activity, or reopens a finished one. */
  toggleTask(task: Task): Promise<void>;
  openTaskSheet(task: Task): void;
};

type OverlayState = { kind: 'details' | 'postpone' | 'activityOffer'; taskId: string };

export function useTaskActions(): TaskActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const { completeTask, reopenTask, showCompletionToast } = useTaskCommands();
  const [overlay, setOverlay] = useState<OverlayState>();
  const overlayTask = useAppSelector((state) => overlay && selectTasksById(state)[overlay.taskId]);
  const closeOverlay = (): void => setOverlay(undefined);

  // AlertDialog calls onClose for both answers, so only the committed state identifies a decline.
  const [declinedTask, setDeclinedTask] = useState<Task>();
  const announceCompletion = useEffectEvent(showCompletionToast);
  useEffect(() => {
    if (declinedTask) announceCompletion(declinedTask);
  }, [declinedTask]);

  async function toggleTask(task: Task): Promise<void> {
    if (!isOpenTask(task)) {
      await reopenTask(task);
    } else if (await completeTask(task)) {
      if (selectLinkedActivity(store.getState(), task)) showCompletionToast(task);
      else setOverlay({ kind: 'activityOffer', taskId: task.id });
    }
  }

  function openActivityForm(task: Task): void {
    navigation.navigate('ActivityForm', {
      prefill: buildActivityPrefill(task),
      taskId: task.id,
      // The quantity is then the only required field that the task leaves empty.
      focusQuantity: task.activityType === 'harvest' && task.crop !== null,
    });
  }

  function renderOverlay(kind: OverlayState['kind'], task: Task): ReactNode {
    switch (kind) {
      case 'details':
        return (
          <TaskSheet
            task={task}
            onToggle={() => void toggleTask(task)}
            onPostpone={() => setOverlay({ kind: 'postpone', taskId: task.id })}
            onLogActivity={() => openActivityForm(task)}
            onClose={closeOverlay}
          />
        );
      case 'postpone':
        return <PostponeSheet task={task} onClose={closeOverlay} />;
      case 'activityOffer':
        return (
          <AlertDialog
            icon="checkmark-done"
            title={t('planner.activityOffer.title')}
            message={t('planner.activityOffer.message', { title: task.title })}
            confirmLabel={t('planner.actions.logActivity')}
            cancelLabel={t('planner.activityOffer.decline')}
            onConfirm={() => {
              setDeclinedTask(undefined);
              openActivityForm(task);
            }}
            onClose={() => {
              closeOverlay();
              setDeclinedTask(task);
            }}
          />
        );
    }
  }

  return {
    taskOverlay: overlay && overlayTask && renderOverlay(overlay.kind, overlayTask),
    toggleTask,
    openTaskSheet: (task) => setOverlay({ kind: 'details', taskId: task.id }),
  };
}
