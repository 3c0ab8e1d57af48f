import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PracticeComparison, PracticeFigures } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useSeasons } from '../../../components/plots/useSeasons';
import { joinDetails } from '../../../domain/text';
import { convertToMetric } from '../../../domain/units';
import { useAppSelector } from '../../../store/hooks';
import { selectUnitSystem } from '../../../store/sessionSlice';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';
import { MISSING_VALUE } from '../figures/figureFormats';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { comparison: PracticeComparison };

const ROW_NAMES = [
  'marginPerM2Eur',
  'yieldKgPerM2',
  'waterLPerM2',
  'fertilizerKgPerM2',
  'treatmentKgPerM2',
  'laborMinPerM2',
  'costPerM2Eur',
] as const;

/** The best plot or season of a crop, beside the others. */
export function PracticeCard({ comparison }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatSeason } = useSeasons();
  const styles = useStyles();
  const { formatAmount, formatLabor, formatPrice, units } = useFigureFormats();
  const unitAreaM2 = convertToMetric(1, 'm²', useAppSelector(selectUnitSystem));
  const { best, rest, bestPlotName, bestSeason, restCount } = comparison;

  function formatCell(name: (typeof ROW_NAMES)[number], figures: PracticeFigures): string {
    const value = figures[name];
    if (value === null) {
      return name === 'fertilizerKgPerM2' && figures.hasCompost
        ? t('analytics.practices.compost')
        : MISSING_VALUE;
    }
    switch (name) {
      case 'marginPerM2Eur':
      case 'costPerM2Eur':
        return formatPrice(value, 'm²');
      case 'yieldKgPerM2':
        return formatAmount(value * unitAreaM2, 'kg');
      case 'waterLPerM2':
        return formatAmount(value * unitAreaM2, 'L');
      case 'fertilizerKgPerM2':
      case 'treatmentKgPerM2':
        return formatAmount(value * unitAreaM2 * 1000, 'g');
      case 'laborMinPerM2':
        return formatLabor(value * unitAreaM2);
    }
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="section">
          {bestSeason
            ? t('analytics.practices.bestSeason', { name: formatSeason(bestSeason) })
            : t('analytics.practices.bestPlot', { name: bestPlotName })}
        </AppText>
        <AppText variant="caption" color="muted">
          {joinDetails([
            t(`analytics.practices.${bestSeason ? 'otherSeasons' : 'otherPlots'}`, {
              count: restCount,
            }),
            (best.isRevenueEstimate || rest.isRevenueEstimate) && t('analytics.estimate'),
            (best.isAreaApproximate || rest.isAreaApproximate) &&
              t('analytics.area.approximateTag'),
          ])}
        </AppText>
      </View>
      <View>
        <View accessible style={styles.row}>
          <AppText variant="tag" color="muted" style={styles.cell}>
            {t('analytics.practices.perArea', units)}
          </AppText>
          <AppText variant="tag" color="primary" align="right" style={styles.cell}>
            {t('analytics.practices.best')}
          </AppText>
          <AppText variant="tag" color="muted" align="right" style={styles.cell}>
            {t('analytics.practices.rest')}
          </AppText>
        </View>
        {ROW_NAMES.map((name) => (
          <View key={name} accessible style={styles.row}>
            <AppText variant="caption" color="secondary" style={styles.cell}>
              {t(`analytics.practices.${name}`)}
            </AppText>
            <AppText variant="label" color="primary" align="right" style={styles.cell}>
              {formatCell(name, best)}
            </AppText>
            <AppText variant="label" color="secondary" align="right" style={styles.cell}>
              {formatCell(name, rest)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {t('analytics.practices.note')}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  cell: { flex: 1 },
}));
