import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween } from '../../domain/calendarDates';
import type { MergedAdvice, WeatherAdvice } from '../../domain/weather';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { useWeatherFormat } from '../../hooks/useWeatherFormat';
import { useAppSelector } from '../../store/hooks';
import { selectActivePlots } from '../../store/recordSelectors';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

type Props = {
  /** MergedAdvice also names its plots, unless the user has only one. */
  advice: WeatherAdvice | MergedAdvice;
  /** Square corners, for a banner that spans the width of a card. */
  isFullWidth?: boolean;
  isMuted?: boolean;
};

const RELATIVE_DAYS = ['today', 'tomorrow'] as const;

export const ADVICE_APPEARANCES = {
  skip_watering: { icon: 'water', tone: 'watering' },
  frost: { icon: 'snow', tone: 'maintenance' },
} as const;

export function AdviceBanner({ advice, isFullWidth = false, isMuted = false }: Props): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatCropList, formatNameList, formatPrecipitation, formatTemperature } =
    useWeatherFormat();
  const date = useFormat().formatDate(parseISO(advice.date));
  const day = RELATIVE_DAYS[countDaysBetween(useToday(), advice.date)] ?? 'later';
  const tone = isMuted ? 'neutral' : ADVICE_APPEARANCES[advice.code].tone;
  const plots = useAppSelector(selectActivePlots);
  const plotIds = 'plotIds' in advice && plots.length > 1 ? advice.plotIds : [];
  const plotNames = plots.filter(({ id }) => plotIds.includes(id)).map(({ name }) => name);

  const [forecast, action] =
    advice.code === 'frost'
      ? [
          t(`weather.frost.${day}`, { date, temperature: formatTemperature(advice.minTempC) }),
          t('weather.frost.action', { crops: formatCropList(advice.crops) }),
        ]
      : [
          t(`weather.rain.${day}`, { date, amount: formatPrecipitation(advice.precipMm) }),
          t(day === 'today' ? 'weather.rain.action' : 'weather.rain.laterAction'),
        ];

  return (
    <View
      style={[
        styles.banner,
        !isFullWidth && styles.rounded,
        { backgroundColor: tones[tone].background },
      ]}
    >
      <Icon name={ADVICE_APPEARANCES[advice.code].icon} size={18} tone={tone} />
      <View style={styles.message}>
        <AppText variant="caption" tone={tone}>
          <AppText variant="captionStrong" tone={tone}>
            {forecast}
          </AppText>
          {` ${action}`}
        </AppText>
        {plotNames.length > 0 && (
          <AppText variant="caption" color="secondary">
            {t('weather.advicePlots', { count: plotNames.length, list: formatNameList(plotNames) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rounded: { borderRadius: radii.field, paddingHorizontal: spacing.md },
  message: { flex: 1 },
});
