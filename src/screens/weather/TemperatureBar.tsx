import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ForecastDay } from '../../api/generated';
import { getTemperatureColor } from '../../theme/temperatureColors';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';

export type TemperatureRange = Pick<ForecastDay, 'minTempC' | 'maxTempC'>;

type Props = { range: TemperatureRange; scale: TemperatureRange; isMuted: boolean };

const BAR_HEIGHT = 6;

/** Shows where `range` lies within `scale`. */
export function TemperatureBar({ range, scale, isMuted }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const getColor = isMuted ? () => colors.fieldBorder : getTemperatureColor;
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: range.minTempC - scale.minTempC }} />
      <LinearGradient
        colors={[getColor(range.minTempC), getColor(range.maxTempC)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.bar, { flexGrow: range.maxTempC - range.minTempC }]}
      />
      <View style={{ flexGrow: scale.maxTempC - range.maxTempC }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flex: 1,
    flexDirection: 'row',
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  bar: { minWidth: BAR_HEIGHT, borderRadius: radii.pill },
}));
