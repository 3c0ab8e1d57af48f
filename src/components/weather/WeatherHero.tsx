import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdviceBanner } from './AdviceBanner';
import { HeroBackground } from './HeroBackground';
import { WeatherImage } from './WeatherImage';
import { joinDetails } from '../../domain/text';
import type { Forecast, WeatherAdvice } from '../../domain/weather';
import { useFormat } from '../../hooks/useFormat';
import { useWeatherFormat } from '../../hooks/useWeatherFormat';
import { createThemedStyles } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tag } from '../Tag';

type Props = {
  plotName: string;
  forecast: Forecast;
  advice: WeatherAdvice[];
  renderDetails: (textColor: ColorName) => ReactNode;
};

/** The current conditions of a plot, grayed when the forecast is stale. */
export function WeatherHero({ plotName, forecast, advice, renderDetails }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge } = useFormat();
  const { formatDegrees } = useWeatherFormat();
  const { currentHour, today, fetchedAt, isStale } = forecast;
  const color = isStale ? 'secondary' : 'onFill';
  const range =
    today &&
    t('weather.range', { min: formatDegrees(today.minTempC), max: formatDegrees(today.maxTempC) });

  return (
    <View style={[styles.card, isStale && styles.staleCard]}>
      <View style={styles.content}>
        <HeroBackground isMuted={isStale} />
        <View style={styles.plotRow}>
          <Icon name="location" size={14} color={color} />
          <AppText variant="label" color={color} numberOfLines={1} style={styles.texts}>
            {plotName}
          </AppText>
          {isStale && <Tag tone="warning" icon="time-outline" label={t('weather.outdated')} />}
        </View>
        <View style={styles.conditions}>
          <AppText variant="display" color={color} maxFontSizeMultiplier={1}>
            {formatDegrees(currentHour.tempC)}
          </AppText>
          <View style={styles.texts}>
            <AppText variant="bodyStrong" color={color}>
              {t(`weather.conditions.${currentHour.condition}`)}
            </AppText>
            <AppText variant="caption" color={color}>
              {joinDetails([range, formatAge(fetchedAt).replaceAll(' ', '\u00a0')])}
            </AppText>
          </View>
          <WeatherImage period={currentHour} size={64} isMuted={isStale} />
        </View>
        <View style={styles.details}>{renderDetails(color)}</View>
      </View>
      {advice.map((item) => (
        <AdviceBanner key={item.code} advice={item} isFullWidth isMuted={isStale} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.hero, overflow: 'hidden' },
  staleCard: { borderWidth: 1, borderColor: colors.cardBorder },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  plotRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  conditions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  details: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
}));
