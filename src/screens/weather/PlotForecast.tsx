import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CurrentMeasures } from './CurrentMeasures';
import { DayRow } from './DayRow';
import { WeatherCredit } from './WeatherCredit';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StaleCopyBanner } from '../../components/StaleCopyBanner';
import { HourColumn } from '../../components/weather/HourColumn';
import { MissingForecastCard } from '../../components/weather/MissingForecastCard';
import { WeatherHero } from '../../components/weather/WeatherHero';
import { getPlotLocation } from '../../domain/plots';
import type { Plot } from '../../domain/records';
import { useForecast } from '../../hooks/useForecast';
import { spacing } from '../../theme/tokens';

type Props = { plot: Plot };

const HOUR_COUNT = 24;

export function PlotForecast({ plot }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { forecast, missingReason, adviceByDate, urgentAdvice, refetch } = useForecast(plot.id);

  if (!forecast) {
    return (
      <>
        <MissingForecastCard reason={missingReason} onRetry={refetch} />
        {missingReason === 'loading' && <SkeletonRows />}
      </>
    );
  }

  const { days, nextHours, fetchedAt, isStale } = forecast;
  const scale = {
    minTempC: Math.min(...days.map((day) => day.minTempC)),
    maxTempC: Math.max(...days.map((day) => day.maxTempC)),
  };
  return (
    <>
      <StaleCopyBanner query={{ fetchedAt, refetch }} />
      <WeatherHero
        plotName={plot.name}
        forecast={forecast}
        advice={urgentAdvice}
        renderDetails={(color) => <CurrentMeasures forecast={forecast} color={color} />}
      />
      {plot.isLocationDefaulted && (
        <Banner
          tone="neutral"
          icon="location-outline"
          message={t('weather.approximateLocation')}
          action={{
            label: t('weather.setLocation'),
            onPress: () =>
              navigation.navigate('PlotLocation', {
                plotId: plot.id,
                location: getPlotLocation(plot),
              }),
          }}
        />
      )}
      <Section title={t('weather.nextHours')}>
        <Card isPadded={false}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.hours}
          >
            {nextHours.slice(0, HOUR_COUNT).map((hour) => (
              <HourColumn
                key={hour.time}
                hour={hour}
                color={isStale ? 'muted' : 'text'}
                isMuted={isStale}
                showsPrecipitation
              />
            ))}
          </ScrollView>
        </Card>
      </Section>
      <Section title={t('weather.comingDays')}>
        <RowGroup>
          {days.map((day) => (
            <DayRow
              key={day.date}
              day={day}
              isToday={day === forecast.today}
              scale={scale}
              advice={adviceByDate[day.date]}
              isMuted={isStale}
            />
          ))}
        </RowGroup>
      </Section>
      {plot.covered && (
        <Banner tone="neutral" icon="umbrella-outline" message={t('weather.covered')} />
      )}
      <WeatherCredit />
    </>
  );
}

const styles = StyleSheet.create({
  hours: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
