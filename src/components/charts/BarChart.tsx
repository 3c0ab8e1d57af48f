import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing, textVariants } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { Touchable } from '../Touchable';
import { calculateAxisTicks } from './axisTicks';

type Bar = {
  value: number;
  axisLabel: string;
  /** Read by screen readers. Unique in the chart. */
  description: string;
};

type Props = {
  bars: Bar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Shown above the axis. */
  unit: string;
  /** Formats a tick or the selected value, without `unit`. */
  formatValue: (value: number) => string;
};

const CHART_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
const TICK_HEIGHT = textVariants.tag.lineHeight;
const VALUE_LABEL_WIDTH = 96;
/** Gives the primary color a contrast above 3:1 on a card, in both themes. */
const UNSELECTED_BAR_OPACITY = 0.72;

export function BarChart({ bars, selectedIndex, onSelect, unit, formatValue }: Props): ReactNode {
  const styles = useStyles();
  const ticks = calculateAxisTicks(Math.max(...bars.map(({ value }) => value)));

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        <AppText
          variant="tag"
          color="secondary"
          align="right"
          allowFontScaling={false}
          style={styles.unit}
        >
          {unit}
        </AppText>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            variant="tag"
            color="muted"
            align="right"
            allowFontScaling={false}
            style={styles.regular}
          >
            {formatValue(tick)}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" style={styles.columns}>
        <View style={styles.grid}>
          {ticks.map((tick) => (
            <Divider key={tick} />
          ))}
        </View>
        {bars.map(({ value, axisLabel, description }, index) => {
          const isSelected = index === selectedIndex;
          const height =
            value > 0 ? Math.max((value / ticks[0]) * CHART_HEIGHT, MIN_BAR_HEIGHT) : 0;
          return (
            <Touchable
              key={description}
              role="radio"
              aria-label={description}
              aria-checked={isSelected}
              onPress={() => onSelect(index)}
              style={[styles.column, isSelected && styles.selectedColumn]}
            >
              <View style={styles.track}>
                {isSelected && (
                  <View aria-hidden style={[styles.valueLabel, { bottom: height }]}>
                    <AppText variant="tag" allowFontScaling={false} style={styles.value}>
                      {formatValue(value)}
                    </AppText>
                  </View>
                )}
                <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
              </View>
              <AppText
                variant="tag"
                color={isSelected ? 'primary' : 'muted'}
                align="center"
                style={!isSelected && styles.regular}
              >
                {axisLabel}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: spacing.sm, paddingTop: TICK_HEIGHT },
  unit: { position: 'absolute', top: -TICK_HEIGHT, right: 0, width: spacing.xl },
  valueLabel: {
    position: 'absolute',
    width: VALUE_LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // The label can overlap an adjacent, taller bar.
  value: { paddingHorizontal: 2, borderRadius: 5, backgroundColor: colors.card },
  axis: { height: CHART_HEIGHT + TICK_HEIGHT, justifyContent: 'space-between' },
  columns: { flex: 1, flexDirection: 'row', marginTop: TICK_HEIGHT / 2 },
  grid: {
    position: 'absolute',
    width: '100%',
    height: CHART_HEIGHT + 1,
    justifyContent: 'space-between',
  },
  column: { flex: 1, gap: spacing.xs },
  track: { height: CHART_HEIGHT, justifyContent: 'flex-end', alignItems: 'center' },
  bar: {
    width: '68%',
    borderRadius: 5,
    backgroundColor: colors.primary,
    opacity: UNSELECTED_BAR_OPACITY,
  },
  selectedColumn: { zIndex: 1 },
  selectedBar: { opacity: 1 },
  regular: { fontWeight: '400' },
}));
