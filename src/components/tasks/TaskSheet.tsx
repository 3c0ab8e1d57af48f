import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeRepeat } from './describeRepeat';
import type { Task } from '../../domain/records';
import { getMaxDueDate, getWorkDate, isOpenTask, isOverdueTask } from '../../domain/tasks';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useRainAdvice } from '../../hooks/useRainAdvice';
import { useTaskCommands } from '../../hooks/useTaskCommands';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById } from '../../store/recordSelectors';
import { selectLinkedActivity } from '../../store/taskSelectors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { MenuRow } from '../MenuRow';
import type { MenuItem } from '../MenuSheet';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { Tag } from '../Tag';
import { AdviceBanner } from '../weather/AdviceBanner';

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
  const { formatDay, formatDuration } = useFormat();
  const { getCropName } = useCropCatalog();
  const { skipTask, deleteTask } = useTaskCommands();
  const plotName = useAppSelector((state) => selectPlotsById(state)[task.plotId ?? '']?.name);
  const activity = useAppSelector((state) => selectLinkedActivity(state, task));
  const { dueDate, estMin, repeatEveryDays, activityType, crop, note } = task;
  const isOpen = isOpenTask(task);
  const wateredPlotId = isOpen && activityType === 'watering' ? task.plotId : null;
  const rainAdvice = useRainAdvice([wateredPlotId], getWorkDate(task, today));

  const actions = compact<MenuItem>([
    isOpen
      ? {
          icon: 'checkmark-circle-outline',
          label: t('planner.actions.complete'),
          onPress: onToggle,
        }
      : { icon: 'arrow-undo-outline', label: t('planner.actions.reopen'), onPress: onToggle },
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

  return (
    <Sheet title={task.title} onClose={onClose}>
      <View style={styles.tags}>
        <Tag
          tone={isOverdueTask(task, today) ? 'warning' : 'primary'}
          icon="calendar-outline"
          label={formatDay(parseISO(dueDate))}
        />
        {repeatEveryDays !== null && (
          <Tag tone="neutral" icon="repeat" label={describeRepeat(t, repeatEveryDays)} />
        )}
        {estMin > 0 && <Tag tone="neutral" icon="time-outline" label={formatDuration(estMin)} />}
        {activityType && (
          <Tag tone={activityType} label={t(`common.activityTypes.${activityType}`)} />
        )}
      </View>
      {(plotName ?? crop) ? (
        <AppText variant="label">{joinDetails([plotName, crop && getCropName(crop)])}</AppText>
      ) : null}
      {note ? (
        <AppText color="secondary" selectable>
          {note}
        </AppText>
      ) : null}
      {rainAdvice && <AdviceBanner advice={rainAdvice} />}
      <RowGroup>
        {actions.map((item) => (
          <MenuRow key={item.label} item={item} onClose={onClose} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
