import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Forecast } from '../../domain/weather';
import { useWeatherFormat } from '../../hooks/useWeatherFormat';
import type { ColorName } from '../../theme/themes';

type Props = { forecast: Forecast; color: ColorName };

export function CurrentMeasures({ forecast: { today, currentHour }, color }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrecipitation, formatWindSpeed } = useWeatherFormat();
  const { windSpeedMPerS, humidityPercent } = currentHour;

  const measures = [
    { label: t('weather.rainToday'), value: today && formatPrecipitation(today.precipMm) },
    { label: t('weather.wind'), value: windSpeedMPerS !== null && formatWindSpeed(windSpeedMPerS) },
    {
      label: t('weather.humidity'),
      value:
        humidityPercent !== null && t('weather.percent', { value: Math.round(humidityPercent) }),
    },
  ];
  return measures
    .filter(({ value }) => value)
    .map(({ label, value }) => (
      <View key={label} accessible style={styles.measure}>
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
        <AppText variant="section" color={color}>
          {value}
        </AppText>
      </View>
    ));
}

const styles = StyleSheet.create({
  measure: { flexGrow: 1, flexShrink: 1 },
});
