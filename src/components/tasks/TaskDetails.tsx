import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeRepeat } from './describeRepeat';
import type { Task } from '../../domain/records';
import { getWorkDate, isOpenTask, isOverdueTask } from '../../domain/tasks';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useRainAdvice } from '../../hooks/useRainAdvice';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById } from '../../store/recordSelectors';
import { spacing } from '../../theme/tokens';
import { ActivityTile } from '../activity/ActivityTile';
import { AppText } from '../AppText';
import { Tag } from '../Tag';
import { AdviceBanner } from '../weather/AdviceBanner';

type Props = { task: Task };

export function TaskDetails({ task }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDay, formatDuration } = useFormat();
  const { getCropName } = useCropCatalog();
  const plotName = useAppSelector((state) => selectPlotsById(state)[task.plotId ?? '']?.name);
  const { dueDate, estMin, repeatEveryDays, activityType, crop, note } = task;
  const wateredPlotId = isOpenTask(task) && activityType === 'watering' ? task.plotId : null;
  const rainAdvice = useRainAdvice([wateredPlotId], getWorkDate(task, today));
  const subject = joinDetails([
    activityType && t(`common.activityTypes.${activityType}`),
    plotName,
    crop && getCropName(crop),
  ]);

  return (
    <>
      <View style={styles.summary}>
        {activityType && <ActivityTile type={activityType} />}
        <View style={styles.texts}>
          {subject ? <AppText variant="label">{subject}</AppText> : null}
          <View style={styles.tags}>
            <Tag
              tone={isOverdueTask(task, today) ? 'warning' : 'primary'}
              icon="calendar-outline"
              label={formatDay(parseISO(dueDate))}
            />
            {estMin > 0 && (
              <Tag tone="neutral" icon="time-outline" label={formatDuration(estMin)} />
            )}
            {repeatEveryDays !== null && (
              <Tag tone="neutral" icon="repeat" label={describeRepeat(t, repeatEveryDays)} />
            )}
          </View>
        </View>
      </View>
      {note ? (
        <AppText color="secondary" selectable>
          {note}
        </AppText>
      ) : null}
      {rainAdvice && <AdviceBanner advice={rainAdvice} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
