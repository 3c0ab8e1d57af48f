import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HourColumn } from './HourColumn';
import { MissingForecastCard } from './MissingForecastCard';
import { WeatherHero } from './WeatherHero';
import type { Plot } from '../../domain/records';
import { sampleHours } from '../../domain/weather';
import { useForecast } from '../../hooks/useForecast';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { Touchable } from '../Touchable';

type Props = { plot: Plot };

const HOUR_INTERVAL = 2;
const WINDOW_WIDTH_PER_COLUMN = 62;

/** A summary of the plot's weather, which opens the full forecast. */
export function WeatherCard({ plot }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { forecast, missingReason, urgentAdvice, refetch } = useForecast(plot.id);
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
        advice={urgentAdvice}
        renderDetails={(color) =>
          hours.map((hour) => (
            <HourColumn key={hour.time} hour={hour} color={color} isMuted={forecast.isStale} />
          ))
        }
      />
    </Touchable>
  );
}
