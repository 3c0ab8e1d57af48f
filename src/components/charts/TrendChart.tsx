import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Polygon, Polyline, Svg } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

export type TrendPoint = { year: number; value: number; label: string };

type Props = {
  /** At least two, in ascending order of year, with values above 0. */
  points: TrendPoint[];
  projection?: TrendPoint;
  /** Read by screen readers. */
  description: string;
};

const CHART_HEIGHT = 116;
const LABEL_HEIGHT = 32;
const LABEL_WIDTH = 60;

/** A line over an axis that starts at 0, with a dashed segment to `projection`. */
export function TrendChart({ points, projection, description }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(LABEL_WIDTH);
  const allPoints = projection ? [...points, projection] : points;
  const years = allPoints.map(({ year }) => year);
  const firstYear = Math.min(...years);
  const yearWidth = (width - LABEL_WIDTH) / (Math.max(...years) - firstYear);
  const maxValue = Math.max(...allPoints.map(({ value }) => value));
  const markers = allPoints.map((point) => ({
    ...point,
    x: LABEL_WIDTH / 2 + (point.year - firstYear) * yearWidth,
    y: CHART_HEIGHT - (point.value / maxValue) * (CHART_HEIGHT - LABEL_HEIGHT),
  }));
  const vertices = markers.map(({ x, y }) => `${x},${y}`);
  const solidLine = vertices.slice(0, points.length).join(' ');
  const baseLine = `${markers[points.length - 1]?.x},${CHART_HEIGHT} ${LABEL_WIDTH / 2},${CHART_HEIGHT}`;
  const stroke = { stroke: colors.primary, strokeWidth: 2.5, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={CHART_HEIGHT + spacing.xl}>
        <Polygon points={`${solidLine} ${baseLine}`} fill={tones.primary.background} />
        <Polyline {...stroke} points={solidLine} />
        {projection && (
          <Polyline {...stroke} points={vertices.slice(-2).join(' ')} strokeDasharray="5 5" />
        )}
        {markers.map(({ year, x, y }) => (
          <Circle
            key={year}
            {...stroke}
            cx={x}
            cy={y}
            r={5}
            fill={year === projection?.year ? colors.card : colors.primary}
          />
        ))}
      </Svg>
      {markers.map(({ year, label, x, y }) => (
        <View
          key={year}
          style={[styles.labels, { left: x - LABEL_WIDTH / 2, top: y - LABEL_HEIGHT + spacing.xs }]}
        >
          <AppText variant="tag" color="secondary">
            {label}
          </AppText>
          <AppText variant="caption" color="muted">
            {year}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
