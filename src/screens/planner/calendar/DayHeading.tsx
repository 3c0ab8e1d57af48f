import { isSameWeek } from 'date-fns/isSameWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/Section';
import { formatCalendarDate } from '../../../domain/calendarDates';
import { sumWeekMinutes, type Agenda } from '../../../domain/taskAgenda';
import { sumOpenMinutes } from '../../../domain/tasks';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';

type Props = { agenda: Agenda; date: string; today: string };

/** The selected day, with the minutes still planned for it and for its week. */
export function DayHeading({ agenda, date, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { dateLocale: locale, formatDay, formatDuration } = useFormat();
  const day = parseISO(date);
  const dayMinutes = sumOpenMinutes((agenda[date] ?? []).map(({ task }) => task));
  const weekMinutes = sumWeekMinutes(agenda, formatCalendarDate(startOfWeek(day, { locale })));
  const dayKey = date === today ? 'remaining' : 'planned';
  const weekKey = isSameWeek(day, parseISO(today), { locale }) ? 'currentWeek' : 'otherWeek';

  return (
    <Section
      title={formatDay(day)}
      summary={joinDetails([
        dayMinutes > 0 && t(`planner.workload.${dayKey}`, { duration: formatDuration(dayMinutes) }),
        weekMinutes > 0 &&
          t(`planner.workload.${weekKey}`, { duration: formatDuration(weekMinutes) }),
      ])}
    />
  );
}
