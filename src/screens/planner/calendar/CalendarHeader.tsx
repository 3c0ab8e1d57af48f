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
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { addCalendarDays, DAYS_PER_WEEK, formatCalendarDate } from '../../../domain/calendarDates';
import { getMaxDueDate } from '../../../domain/tasks';
import { useFormat } from '../../../hooks/useFormat';
import { sizes, spacing } from '../../../theme/tokens';

export type CalendarPeriod = 'week' | 'month';

type Props = {
  today: string;
  selectedDate: string;
  period: CalendarPeriod;
  onSelectDate: (date: string) => void;
  onPeriodChange: (period: CalendarPeriod) => void;
};

export function CalendarHeader({
  today,
  selectedDate,
  period,
  onSelectDate,
  onPeriodChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { dateLocale, formatPattern } = useFormat();
  const month = startOfMonth(parseISO(selectedDate));
  const weekStart = startOfWeek(month, { locale: dateLocale });
  const title = upperFirst(formatPattern(month, 'LLLL yyyy'));
  const isMonth = period === 'month';

  /** A month opens on its first day, or on today. A week keeps the weekday. */
  function getAdjacentDate(offset: number): string {
    if (!isMonth) return addCalendarDays(selectedDate, offset * DAYS_PER_WEEK);
    const targetMonth = addMonths(month, offset);
    return isSameMonth(targetMonth, parseISO(today)) ? today : formatCalendarDate(targetMonth);
  }

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={title}
          aria-expanded={isMonth}
          accessibilityHint={t(`planner.calendar.${period}.toggle`)}
          onPress={() => onPeriodChange(isMonth ? 'week' : 'month')}
          style={styles.periodButton}
        >
          <AppText aria-live="polite" variant="section" style={styles.title}>
            {title}
          </AppText>
          <Icon name={isMonth ? 'caret-up' : 'caret-down'} size={14} color="primary" />
        </Touchable>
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
          label={t(`planner.calendar.${period}.previous`)}
          onPress={() => onSelectDate(getAdjacentDate(-1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t(`planner.calendar.${period}.next`)}
          disabled={getAdjacentDate(1) > getMaxDueDate(today)}
          onPress={() => onSelectDate(getAdjacentDate(1))}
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
  periodButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
  title: { flexShrink: 1 },
  weekday: { flex: 1, paddingBottom: spacing.xs },
});
