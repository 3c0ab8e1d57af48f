import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FrostBanner } from './FrostBanner';
import { buildCardItems, type ListItem } from './listItems';
import { TaskList } from './TaskList';
import BasketImage from '../../../assets/illustrations/basket.svg';
import NotebookImage from '../../../assets/illustrations/notebook.svg';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { StateMessage } from '../../components/StateMessage';
import { groupTasksByDate } from '../../domain/taskAgenda';
import { isOpenTask, sumOpenMinutes } from '../../domain/tasks';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectTasks } from '../../store/taskSelectors';

type Props = { today: string };

const FILTERS = ['open', 'finished'] as const;

export function ListView({ today }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDuration } = useFormat();
  const allTasks = useAppSelector(selectTasks);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const showsOpenTasks = filter === 'open';

  const items = useMemo(() => {
    const matchingTasks = allTasks.filter((task) => isOpenTask(task) === showsOpenTasks);
    if (!showsOpenTasks) matchingTasks.reverse();
    return groupTasksByDate(matchingTasks, today).flatMap(({ date, tasks }): ListItem[] => {
      const minutes = sumOpenMinutes(tasks);
      return [
        {
          kind: 'heading',
          title: date ? formatDay(parseISO(date)) : t('planner.overdue'),
          summary: minutes > 0 ? formatDuration(minutes) : undefined,
        },
        ...buildCardItems(tasks.map((task) => ({ task }))),
      ];
    });
  }, [allTasks, showsOpenTasks, today, formatDay, formatDuration, t]);

  return (
    <TaskList
      items={items}
      today={today}
      header={
        <>
          <ChipRow wrap>
            {FILTERS.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={t(`planner.filters.${value}`)}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipRow>
          {showsOpenTasks && <FrostBanner date={today} today={today} />}
        </>
      }
      emptyState={
        <StateMessage
          illustration={showsOpenTasks ? NotebookImage : BasketImage}
          title={t(`planner.empty.${filter}.title`)}
          message={t(`planner.empty.${filter}.message`)}
        />
      }
    />
  );
}
