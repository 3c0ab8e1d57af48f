import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { DAYS_PER_WEEK, formatCalendarDate } from '../../../domain/calendarDates';
import { getMaxDueDate } from '../../../domain/tasks';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';

type Props = { today: string; selectedDate: string; onSelectDate: (date: string) => void };

export function MonthHeader({ today, selectedDate, onSelectDate }: Props): ReactNode {
  const { t } = useTranslation();
  const { dateLocale, formatPattern } = useFormat();
  const month = startOfMonth(parseISO(selectedDate));
  const weekStart = startOfWeek(month, { locale: dateLocale });

  function selectMonth(monthOffset: number): void {
    const targetMonth = addMonths(month, monthOffset);
    const isCurrentMonth = isSameMonth(targetMonth, parseISO(today));
    onSelectDate(isCurrentMonth ? today : formatCalendarDate(targetMonth));
  }

  return (
    <View>
      <View style={styles.row}>
        <AppText role="heading" aria-live="polite" variant="section" style={styles.title}>
          {upperFirst(formatPattern(month, 'LLLL yyyy'))}
        </AppText>
        {selectedDate !== today && (
          <IconButton
            icon="today-outline"
            color="primary"
            label={t('planner.calendar.showToday')}
            onPress={() => onSelectDate(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={t('planner.calendar.previousMonth')}
          onPress={() => selectMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('planner.calendar.nextMonth')}
          disabled={isSameMonth(month, parseISO(getMaxDueDate(today)))}
          onPress={() => selectMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <AppText
            key={index}
            variant="caption"
            color="muted"
            align="center"
            style={styles.weekday}
          >
            {formatPattern(addDays(weekStart, index), 'EEEEE')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.md },
  weekday: { flex: 1, paddingBottom: spacing.xs },
});
