import chunk from 'lodash/chunk';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CalendarDay } from './CalendarDay';
import { CalendarHeader, type CalendarPeriod } from './CalendarHeader';
import { Card } from '../../../components/Card';
import { DAYS_PER_WEEK } from '../../../domain/calendarDates';
import { summarizeDay, type Agenda } from '../../../domain/taskAgenda';
import { getMaxDueDate } from '../../../domain/tasks';
import { spacing } from '../../../theme/tokens';

type Props = {
  /** Covers the whole weeks of the month of `selectedDate`. */
  agenda: Agenda;
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
};

/** In a shorter window, a month leaves no room for the selected day's tasks. */
const MIN_MONTH_WINDOW_HEIGHT = 720;

export function CalendarCard({ agenda, today, selectedDate, onSelectDate }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const [period, setPeriod] = useState<CalendarPeriod>(
    height < MIN_MONTH_WINDOW_HEIGHT ? 'week' : 'month',
  );
  const weeks = chunk(Object.keys(agenda), DAYS_PER_WEEK).filter(
    (dates) => period === 'month' || dates.includes(selectedDate),
  );
  const month = selectedDate.slice(0, 'yyyy-MM'.length);
  const maxDueDate = getMaxDueDate(today);

  // Index keys let a month change update the cells instead of mounting new ones.
  return (
    <Card isPadded={false} style={styles.card}>
      <CalendarHeader
        today={today}
        selectedDate={selectedDate}
        period={period}
        onSelectDate={onSelectDate}
        onPeriodChange={setPeriod}
      />
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date, dayIndex) =>
            period === 'week' || date.startsWith(month) ? (
              <CalendarDay
                key={dayIndex}
                date={date}
                {...summarizeDay(agenda[date] ?? [])}
                isToday={date === today}
                isSelected={date === selectedDate}
                disabled={date > maxDueDate}
                onSelect={onSelectDate}
              />
            ) : (
              <View key={dayIndex} style={styles.emptyCell} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  week: { flexDirection: 'row', marginVertical: 1 },
  emptyCell: { flex: 1 },
});
