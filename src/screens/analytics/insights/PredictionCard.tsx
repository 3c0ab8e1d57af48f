import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardNotice } from './CardNotice';
import type { Prediction } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TrendChart, type TrendPoint } from '../../../components/charts/TrendChart';
import { useSeasons } from '../../../components/plots/useSeasons';
import { Tag } from '../../../components/Tag';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';
import { CardHeading } from '../CardHeading';
import { CalculationSheet } from '../figures/CalculationSheet';
import { splitUnit } from '../figures/figureFormats';
import { FigureText } from '../figures/FigureText';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { prediction: Prediction; onSetArea: () => void };

export function PredictionCard({ prediction, onSetArea }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatSeason } = useSeasons();
  const { formatAmount, formatHarvest, formatFigure } = useFigureFormats();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { season, yieldKgPerM2, isFallingTrend, isProvisional, isAreaApproximate } = prediction;
  const hasTrend = prediction.status === 'ok';
  const title = season
    ? t('analytics.prediction.seasonTitle', { season: formatSeason(season) })
    : t('analytics.prediction.title');
  const trendText = isFallingTrend
    ? t('analytics.prediction.falling')
    : formatFigure('yieldKgPerM2', yieldKgPerM2);
  const value = hasTrend ? trendText : t('analytics.prediction.notEnoughData');
  const lines = prediction.points.map((point) => ({
    label: formatSeason(point.season),
    detail: `${formatHarvest(point.harvestKg)} ÷ ${formatAmount(point.areaM2, 'm²')}`,
    value: formatAmount(point.yieldKgPerM2, 'kg/m²'),
  }));
  const notes = [
    !hasTrend && t('analytics.prediction.minimum'),
    isProvisional && t('analytics.notes.provisional'),
    isFallingTrend && t('analytics.notes.fallingTrend'),
    isAreaApproximate && t('analytics.area.approximate'),
  ].filter((note) => note !== false);

  function buildPoint(year: number, pointValue: number): TrendPoint {
    const label = splitUnit(formatAmount(pointValue, 'kg/m²')).number;
    return { year, value: pointValue, label };
  }

  return (
    <Card>
      <CardHeading
        title={title}
        action={{
          icon: 'information-circle-outline',
          label: t('analytics.calculationOf', { name: title }),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {hasTrend ? (
        <View>
          <View style={styles.result}>
            <FigureText
              text={value}
              variant="figure"
              tone={isFallingTrend ? 'warning' : 'primary'}
            />
            {isProvisional && <Tag tone="warning" label={t('analytics.prediction.provisional')} />}
            {isAreaApproximate && <Tag tone="neutral" label={t('analytics.area.approximateTag')} />}
          </View>
          <TrendChart
            points={prediction.points.map((point) => buildPoint(point.season, point.yieldKgPerM2))}
            projection={season && yieldKgPerM2 ? buildPoint(season, yieldKgPerM2) : undefined}
            description={joinDetails(lines.map((line) => `${line.label}, ${line.value}`))}
          />
        </View>
      ) : (
        <CardNotice
          icon="analytics-outline"
          title={value}
          message={t('analytics.prediction.minimum')}
        />
      )}
      {hasTrend && isAreaApproximate && (
        <Button
          label={t('analytics.area.set')}
          variant="secondary"
          icon="resize-outline"
          onPress={onSetArea}
        />
      )}
      {isSheetOpen && (
        <CalculationSheet
          result={{ label: title, value }}
          formula={t('analytics.formulas.prediction')}
          lines={lines}
          notes={notes}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
  },
});
