import { useNavigation } from '@react-navigation/native';
import unionBy from 'lodash/unionBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HourColumn } from './HourColumn';
import { MissingForecastCard } from './MissingForecastCard';
import { WeatherHero } from './WeatherHero';
import type { Plot } from '../../domain/records';
import { listUrgentAdvice, mergeFrostAdvice, sampleHours } from '../../domain/weather';
import { useForecast } from '../../hooks/useForecast';
import { useToday } from '../../hooks/useToday';
import { useWeatherAdvice } from '../../hooks/useWeatherAdvice';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { Touchable } from '../Touchable';

type Props = { plot: Plot };

const HOUR_INTERVAL = 2;
const WINDOW_WIDTH_PER_COLUMN = 62;

/** A summary of the plot's weather, with the frost advice of all plots. It opens the full forecast. */
export function WeatherCard({ plot }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { forecast, missingReason, urgentAdvice, refetch } = useForecast(plot.id);
  const frostAdvice = mergeFrostAdvice(listUrgentAdvice(useWeatherAdvice(), useToday()));
  if (!forecast) return <MissingForecastCard reason={missingReason} onRetry={refetch} />;

  const columnCount = Math.floor(
    width / (WINDOW_WIDTH_PER_COLUMN * Math.min(fontScale, MAX_FONT_SCALE)),
  );
  const hours = sampleHours(forecast.nextHours, HOUR_INTERVAL).slice(0, columnCount);
  return (
    <Touchable
      accessibilityHint={t('weather.openForecast')}
      onPress={() => navigation.navigate('Weather', { plotId: plot.id })}
    >
      <WeatherHero
        plotName={plot.name}
        forecast={forecast}
        advice={unionBy(frostAdvice ? [frostAdvice] : [], urgentAdvice, ({ code }) => code)}
        renderDetails={(color) =>
          hours.map((hour) => (
            <HourColumn key={hour.time} hour={hour} color={color} isMuted={forecast.isStale} />
          ))
        }
      />
    </Touchable>
  );
}
