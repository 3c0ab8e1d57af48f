import { parseISO } from 'date-fns/parseISO';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TemperatureBar, type TemperatureRange } from './TemperatureBar';
import type { ForecastDay } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { ADVICE_APPEARANCES } from '../../components/weather/AdviceBanner';
import { WeatherImage } from '../../components/weather/WeatherImage';
import { joinDetails } from '../../domain/text';
import type { WeatherAdvice } from '../../domain/weather';
import { useFormat } from '../../hooks/useFormat';
import { useWeatherFormat } from '../../hooks/useWeatherFormat';
import { sizes, spacing } from '../../theme/tokens';

type Props = {
  day: ForecastDay;
  isToday: boolean;
  scale: TemperatureRange;
  advice?: WeatherAdvice[];
  isMuted: boolean;
};

export function DayRow({ day, isToday, scale, advice = [], isMuted }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatPattern } = useFormat();
  const { formatDegrees, formatPrecipitation } = useWeatherFormat();
  const date = parseISO(day.date);
  const color = isMuted ? 'muted' : 'text';
  const range = { min: formatDegrees(day.minTempC), max: formatDegrees(day.maxTempC) };
  const precipitation = day.precipMm > 0 && formatPrecipitation(day.precipMm);
  const label = joinDetails([
    formatDay(date),
    t(`weather.conditions.${day.condition}`),
    t('weather.range', range),
    precipitation,
    ...advice.map(({ code }) => t(`weather.adviceTags.${code}`)),
  ]);

  return (
    <View accessible aria-label={label} style={styles.row}>
      <View style={styles.forecast}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={color}>
            {isToday ? t('common.today') : upperFirst(formatPattern(date, 'EEE d'))}
          </AppText>
          {precipitation ? (
            <AppText variant="caption" tone={isMuted ? 'neutral' : 'watering'}>
              {precipitation}
            </AppText>
          ) : null}
        </View>
        <WeatherImage period={day} size={30} isMuted={isMuted} />
        <View style={styles.temperatures}>
          <AppText variant="label" color="muted" align="right" style={styles.degrees}>
            {range.min}
          </AppText>
          <TemperatureBar range={day} scale={scale} isMuted={isMuted} />
          <AppText variant="label" color={color} align="right" style={styles.degrees}>
            {range.max}
          </AppText>
        </View>
      </View>
      {advice.length > 0 && (
        <View style={styles.tags}>
          {advice.map(({ code }) => (
            <Tag
              key={code}
              icon={ADVICE_APPEARANCES[code].icon}
              tone={isMuted ? 'neutral' : ADVICE_APPEARANCES[code].tone}
              label={t(`weather.adviceTags.${code}`)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  forecast: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1 },
  temperatures: {
    width: '54%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  degrees: { minWidth: 28 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingVertical: spacing.xs },
});
