import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WeatherImage } from './WeatherImage';
import type { ForecastHour } from '../../api/generated';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useWeatherFormat } from '../../hooks/useWeatherFormat';
import type { ColorName } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

type Props = {
  hour: ForecastHour;
  color: ColorName;
  isMuted: boolean;
  showsPrecipitation?: boolean;
};

export const HourColumn = memo(function HourColumn({
  hour,
  color,
  isMuted,
  showsPrecipitation,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPattern, formatTime, locale } = useFormat();
  const { formatDegrees, formatPrecipitation } = useWeatherFormat();
  const date = new Date(hour.time);
  // "10:00 AM" is too wide for a column.
  const time = locale === 'en-US' ? formatPattern(date, 'h a') : formatTime(date);
  const degrees = formatDegrees(hour.tempC);
  const precipitation = hour.precipMm > 0 && formatPrecipitation(hour.precipMm);

  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails([
        time,
        t(`weather.conditions.${hour.condition}`),
        degrees,
        precipitation,
      ])}
      style={styles.column}
    >
      <AppText variant="caption" color={color}>
        {time}
      </AppText>
      <WeatherImage period={hour} size={26} isMuted={isMuted} />
      <AppText variant="label" color={color}>
        {degrees}
      </AppText>
      {showsPrecipitation && precipitation ? (
        <AppText variant="tag" tone={isMuted ? 'neutral' : 'watering'}>
          {precipitation}
        </AppText>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.xs / 2 },
});
