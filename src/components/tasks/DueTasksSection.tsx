import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskRow } from './TaskRow';
import { useTaskActions } from './useTaskActions';
import { limitTasks } from '../../domain/tasks';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store/hooks';
import { selectOpenTasks } from '../../store/taskSelectors';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

const MAX_ROW_COUNT = 5;

/** The tasks that are due today or overdue. */
export function DueTasksSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDay } = useFormat();
  const openTasks = useAppSelector(selectOpenTasks);
  const { taskOverlay, toggleTask, openTaskSheet } = useTaskActions();

  const dueTasks = openTasks.filter((task) => task.dueDate <= today);
  const nextTask = openTasks[dueTasks.length];
  const hiddenCount = dueTasks.length - MAX_ROW_COUNT;

  function openPlanner(date: string): void {
    navigation.navigate('Tabs', { screen: 'Planner', params: { date } });
  }

  return (
    <Section
      title={t('planner.due.title')}
      action={{ label: t('common.tabs.Planner'), onPress: () => openPlanner(today) }}
    >
      <RowGroup>
        {limitTasks(dueTasks, MAX_ROW_COUNT).map((task) => (
          <TaskRow
            key={task.id}
            task={task}
            today={today}
            onToggle={toggleTask}
            onPress={openTaskSheet}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={t('planner.due.hiddenCount', { count: hiddenCount })}
            titleColor="primary"
            onPress={() => openPlanner(today)}
          />
        )}
        {dueTasks.length === 0 && (
          <ListRow
            leading={<IconTile tone="primary" icon="calendar-outline" />}
            title={t('planner.due.empty')}
            subtitle={
              nextTask
                ? joinDetails([formatDay(parseISO(nextTask.dueDate)), nextTask.title])
                : t('planner.planTask')
            }
            numberOfLines={2}
            onPress={() =>
              nextTask ? openPlanner(nextTask.dueDate) : navigation.navigate('TaskForm')
            }
          />
        )}
      </RowGroup>
      {taskOverlay}
    </Section>
  );
}
