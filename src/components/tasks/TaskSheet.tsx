import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskDetails } from './TaskDetails';
import type { Task } from '../../domain/records';
import { getMaxDueDate, isOpenTask } from '../../domain/tasks';
import { useTaskCommands } from '../../hooks/useTaskCommands';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store/hooks';
import { selectLinkedActivity } from '../../store/taskSelectors';
import { Button } from '../Button';
import { MenuRow } from '../MenuRow';
import type { MenuItem } from '../MenuSheet';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

type Props = {
  task: Task;
  onToggle: () => void;
  onPostpone: () => void;
  onLogActivity: () => void;
  /** Called before each action. */
  onClose: () => void;
};

/** The details of a task, and its actions. */
export function TaskSheet({
  task,
  onToggle,
  onPostpone,
  onLogActivity,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { skipTask, deleteTask } = useTaskCommands();
  const activity = useAppSelector((state) => selectLinkedActivity(state, task));
  const { dueDate, repeatEveryDays } = task;
  const isOpen = isOpenTask(task);

  const actions = compact<MenuItem>([
    !isOpen && {
      icon: 'arrow-undo-outline',
      label: t('planner.actions.reopen'),
      onPress: onToggle,
    },
    activity && {
      icon: 'book-outline',
      label: t('planner.actions.viewActivity'),
      onPress: () => navigation.navigate('ActivityDetail', { activityId: activity.id }),
    },
    task.status === 'done' &&
      !activity && {
        icon: 'book-outline',
        label: t('planner.actions.logActivity'),
        onPress: onLogActivity,
      },
    isOpen &&
      dueDate < getMaxDueDate(today) && {
        icon: 'calendar-outline',
        label: t('planner.actions.postpone'),
        onPress: onPostpone,
      },
    isOpen && {
      icon: 'play-skip-forward-outline',
      label: t(repeatEveryDays ? 'planner.actions.skipOccurrence' : 'planner.actions.skip'),
      onPress: () => void skipTask(task),
    },
    {
      icon: 'create-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('TaskForm', { recordId: task.id }),
    },
    {
      icon: 'trash-outline',
      label: t(isOpen && repeatEveryDays ? 'planner.actions.deleteSeries' : 'common.delete'),
      isDestructive: true,
      onPress: () => void deleteTask(task),
    },
  ]);

  const footer = isOpen && (
    <Button
      icon="checkmark"
      label={t('planner.actions.complete')}
      onPress={() => {
        onClose();
        onToggle();
      }}
    />
  );

  return (
    <Sheet title={task.title} footer={footer} onClose={onClose}>
      <TaskDetails task={task} />
      <RowGroup>
        {actions.map((item) => (
          <MenuRow key={item.label} item={item} onClose={onClose} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
