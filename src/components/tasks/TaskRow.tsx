import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeRepeat } from './describeRepeat';
import type { Task } from '../../domain/records';
import { getWorkDate, isOpenTask, isOverdueTask } from '../../domain/tasks';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectPendingRecordIds } from '../../store/queueSlice';
import { selectPlotsById } from '../../store/recordSelectors';
import { selectLinkedActivity } from '../../store/taskSelectors';
import { sizes, spacing } from '../../theme/tokens';
import { ActivityTile } from '../activity/ActivityTile';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PendingTag } from '../PendingTag';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { RainTag } from './RainTag';

type Props = {
  task: Task;
  today: string;
  /** Shows the occurrence of a repeating task on this date, which cannot be completed yet. */
  projectedDate?: string;
  onToggle: (task: Task) => void;
  onPress: (task: Task) => void;
};

const STATUS_ICONS = {
  open: { name: 'ellipse-outline', color: 'fieldBorder' },
  done: { name: 'checkmark-circle', color: 'primary' },
  skipped: { name: 'remove-circle', color: 'fieldBorder' },
} as const;

export function TaskRow({ task, today, projectedDate, onToggle, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatQuantity, formatShortDay } = useFormat();
  const plotName = useAppSelector((state) => selectPlotsById(state)[task.plotId ?? '']?.name);
  const activity = useAppSelector((state) => selectLinkedActivity(state, task));
  const isPending = useAppSelector((state) => selectPendingRecordIds(state).has(task.id));
  const { title, status, activityType, estMin, repeatEveryDays } = task;
  const isOpen = isOpenTask(task);
  const isOverdue = !projectedDate && isOverdueTask(task, today);

  function describeProgress(): string {
    if (status === 'open') {
      return joinDetails([
        repeatEveryDays !== null && describeRepeat(t, repeatEveryDays),
        estMin > 0 && formatDuration(estMin),
      ]);
    }
    if (status === 'skipped' || !activity) return t(`planner.statuses.${status}`);
    const { quantity, unit } = activity;
    return quantity !== null && unit
      ? t('planner.loggedQuantity', { quantity: formatQuantity(quantity, unit) })
      : t('planner.logged');
  }

  const subtitle = joinDetails([plotName, describeProgress()]);
  const typeTile = activityType && isOpen && !isOverdue && !isPending && (
    <ActivityTile type={activityType} />
  );

  const typeIndicator =
    isOpen && activityType === 'watering' ? (
      <RainTag
        plotId={task.plotId}
        date={projectedDate ?? getWorkDate(task, today)}
        fallback={typeTile}
      />
    ) : (
      typeTile
    );

  return (
    <View style={styles.row}>
      {projectedDate ? (
        <View style={styles.checkbox}>
          <Icon name="repeat" size={24} color="muted" />
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-label={title}
          aria-checked={!isOpen}
          onPress={() => onToggle(task)}
          style={styles.checkbox}
        >
          <Icon {...STATUS_ICONS[status]} size={30} />
        </Touchable>
      )}
      <Touchable onPress={() => onPress(task)} style={styles.content}>
        <View style={styles.texts}>
          <AppText
            variant="bodyStrong"
            color={isOpen ? 'text' : 'muted'}
            numberOfLines={2}
            style={!isOpen && styles.finishedTitle}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.tags}>
          {isOverdue && <Tag tone="warning" label={formatShortDay(parseISO(task.dueDate))} />}
          <PendingTag recordId={task.id} />
          {typeIndicator}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: {
    width: sizes.touchTarget + spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  // A tag that would leave the texts less than this wraps below them.
  texts: { flexGrow: 1, flexBasis: '58%' },
  finishedTitle: { textDecorationLine: 'line-through' },
  tags: { alignItems: 'flex-end', gap: spacing.xs },
});
