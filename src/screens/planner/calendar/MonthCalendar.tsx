import { parseISO } from 'date-fns/parseISO';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { CalendarDay } from './CalendarDay';
import { MonthHeader } from './MonthHeader';
import { Card } from '../../../components/Card';
import type { Agenda } from '../../../domain/taskAgenda';
import { getMaxDueDate, isOpenTask } from '../../../domain/tasks';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

type Props = {
  agenda: Agenda;
  today: string;
  /** Decides which month is shown. */
  selectedDate: string;
  onSelectDate: (date: string) => void;
};

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const MAX_DOT_COUNT = 4;

// The library's header reads a global locale, and hides its arrows from screen readers.
function EmptyHeader(): null {
  return null;
}

export function MonthCalendar({ agenda, today, selectedDate, onSelectDate }: Props): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { dateLocale, formatWeekdayDate } = useFormat();
  const maxDueDate = getMaxDueDate(today);

  const markedDates = mapValues(agenda, (entries, date) => {
    const openTasks = entries.map(({ task }) => task).filter(isOpenTask);
    const toneNames = uniq(openTasks.map((task) => task.activityType ?? ('neutral' as const)));
    const dateLabel = formatWeekdayDate(parseISO(date));
    return {
      selected: date === selectedDate,
      today: date === today,
      disabled: date > maxDueDate,
      dots: toneNames.slice(0, MAX_DOT_COUNT).map((key) => ({ key, color: tones[key].foreground })),
      accessibilityLabel:
        openTasks.length > 0
          ? `${dateLabel}, ${t('planner.calendar.taskCount', { count: openTasks.length })}`
          : dateLabel,
    };
  });

  return (
    <Card isPadded={false} style={styles.card}>
      <MonthHeader today={today} selectedDate={selectedDate} onSelectDate={onSelectDate} />
      <Calendar
        // `current` is read only on mount.
        key={selectedDate.slice(0, 'yyyy-MM'.length)}
        current={selectedDate}
        firstDay={dateLocale.options?.weekStartsOn}
        markedDates={markedDates}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
