import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarDay } from './CalendarDay';
import { MonthHeader } from './MonthHeader';
import { Card } from '../../../components/Card';
import { DAYS_PER_WEEK } from '../../../domain/calendarDates';
import type { Agenda } from '../../../domain/taskAgenda';
import { getMaxDueDate } from '../../../domain/tasks';
import { spacing } from '../../../theme/tokens';

type Props = {
  /** Covers the whole weeks of the month of `selectedDate`. */
  agenda: Agenda;
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
};

export function MonthCalendar({ agenda, today, selectedDate, onSelectDate }: Props): ReactNode {
  const month = selectedDate.slice(0, 'yyyy-MM'.length);
  const maxDueDate = getMaxDueDate(today);

  // Index keys let a month change update the cells instead of mounting new ones.
  return (
    <Card isPadded={false} style={styles.card}>
      <MonthHeader today={today} selectedDate={selectedDate} onSelectDate={onSelectDate} />
      {chunk(Object.keys(agenda), DAYS_PER_WEEK).map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date, dayIndex) =>
            date.startsWith(month) ? (
              <CalendarDay
                key={dayIndex}
                date={date}
                entries={agenda[date]}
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
