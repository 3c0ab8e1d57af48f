import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarCard } from './CalendarCard';
import { DayHeading } from './DayHeading';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { formatCalendarDate } from '../../../domain/calendarDates';
import { buildAgenda } from '../../../domain/taskAgenda';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../store/hooks';
import { selectTasks } from '../../../store/taskSelectors';
import { FrostBanner } from '../FrostBanner';
import { buildCardItems } from '../listItems';
import { TaskList } from '../TaskList';

type Props = {
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onAddTask: () => void;
};

export function CalendarView({ today, selectedDate, onSelectDate, onAddTask }: Props): ReactNode {
  const { t } = useTranslation();
  const { dateLocale: locale } = useFormat();
  const tasks = useAppSelector(selectTasks);

  // Whole weeks, so that a week's total includes its days in the adjacent month.
  const selectedDay = parseISO(selectedDate);
  const startDate = formatCalendarDate(startOfWeek(startOfMonth(selectedDay), { locale }));
  const endDate = formatCalendarDate(endOfWeek(endOfMonth(selectedDay), { locale }));
  const agenda = useMemo(
    () => buildAgenda(tasks, { startDate, endDate, today }),
    [tasks, startDate, endDate, today],
  );
  const rows = (agenda[selectedDate] ?? []).map(({ task, isProjected }) => ({
    task,
    projectedDate: isProjected ? selectedDate : undefined,
  }));

  return (
    <TaskList
      items={buildCardItems(rows)}
      today={today}
      header={
        <>
          <CalendarCard
            agenda={agenda}
            today={today}
            selectedDate={selectedDate}
            onSelectDate={onSelectDate}
          />
          <DayHeading agenda={agenda} date={selectedDate} today={today} />
          <FrostBanner date={selectedDate} today={today} />
        </>
      }
      emptyState={
        <RowGroup>
          <ListRow
            leading={<IconTile tone="primary" icon="calendar-outline" />}
            title={t('planner.calendar.emptyDay')}
            subtitle={t('planner.calendar.emptyDayHint')}
            onPress={onAddTask}
          />
        </RowGroup>
      }
    />
  );
}
