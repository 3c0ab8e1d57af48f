import { parseISO } from 'date-fns/parseISO';
import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import type { DaySummary } from '../../../domain/taskAgenda';
import { useFormat } from '../../../hooks/useFormat';
import { createThemedStyles, useTheme } from '../../../theme/ThemeContext';
import { radii, sizes } from '../../../theme/tokens';

type Props = DaySummary & {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  disabled: boolean;
  onSelect: (date: string) => void;
};

const DISC_SIZE = 32;
const DOT_SIZE = 5;
const MAX_DOT_COUNT = 4;

/** Compares its props by value, because every task change rebuilds the agenda. */
export const CalendarDay = memo(function CalendarDay({
  date,
  openTaskCount,
  activityTypes,
  isToday,
  isSelected,
  disabled,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatWeekdayDate } = useFormat();
  const styles = useStyles();
  const day = parseISO(date);
  const toneNames = activityTypes.slice(0, MAX_DOT_COUNT).map((type) => type ?? 'neutral');
  const dateLabel = formatWeekdayDate(day);

  return (
    <Touchable
      aria-label={
        openTaskCount > 0
          ? `${dateLabel}, ${t('planner.calendar.taskCount', { count: openTaskCount })}`
          : dateLabel
      }
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onSelect(date)}
      style={styles.day}
    >
      <View style={[styles.disc, isToday && styles.todayDisc, isSelected && styles.selectedDisc]}>
        <AppText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onFill' : 'text'}
          maxFontSizeMultiplier={1.35}
        >
          {day.getDate()}
        </AppText>
      </View>
      <View style={styles.dots}>
        {toneNames.map((name) => (
          <View key={name} style={[styles.dot, { backgroundColor: tones[name].foreground }]} />
        ))}
      </View>
    </Touchable>
  );
}, isEqual);

const useStyles = createThemedStyles(({ colors, tones }) => ({
  day: { flex: 1, height: sizes.touchTarget, alignItems: 'center', gap: 2 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  todayDisc: { backgroundColor: tones.primary.background },
  selectedDisc: { backgroundColor: colors.primaryFill },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
}));
