import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../domain/records';
import { sumOpenMinutes } from '../../domain/tasks';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

type Props = { date: string; plannedTasks: Task[]; onPress: () => void };

export function PostponeRow({ date, plannedTasks, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDuration } = useFormat();
  const day = parseISO(date);
  const count = plannedTasks.length;
  const minutes = sumOpenMinutes(plannedTasks);

  return (
    <ListRow
      leading={
        <IconTile tone="primary">
          <AppText variant="section" tone="primary">
            {day.getDate()}
          </AppText>
        </IconTile>
      }
      title={formatDay(day)}
      subtitle={joinDetails([
        count > 0 ? t('planner.calendar.taskCount', { count }) : t('planner.calendar.emptyDay'),
        minutes > 0 && formatDuration(minutes),
      ])}
      trailing={null}
      onPress={onPress}
    />
  );
}
