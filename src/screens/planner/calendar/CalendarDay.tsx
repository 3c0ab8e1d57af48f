import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, sizes } from '../../../theme/tokens';

type Props = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

const DISC_SIZE = 32;
const DOT_SIZE = 5;

export function CalendarDay({ date, marking = {}, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  const { selected = false, today, disabled, dots = [], accessibilityLabel } = marking;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <View style={[styles.disc, today && styles.todayDisc, selected && styles.selectedDisc]}>
        <AppText
          variant={selected || today ? 'bodyStrong' : 'body'}
          color={selected ? 'onFill' : 'text'}
          maxFontSizeMultiplier={1.35}
        >
          {children}
        </AppText>
      </View>
      <View style={styles.dots}>
        {dots.map(({ key, color }) => (
          <View key={key} style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  day: { alignSelf: 'stretch', height: sizes.touchTarget, alignItems: 'center', gap: 2 },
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
