import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardNotice } from './CardNotice';
import { ComparisonCard } from './ComparisonCard';
import { PredictionCard } from './PredictionCard';
import { RecommendationList } from './RecommendationList';
import type { CropAnalyticsResponse } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { report: CropAnalyticsResponse };

/** A yield this far below the median usually means that the crop covers only part of its plot. */
const LOW_YIELD_DIFFERENCE_PERCENT = -50;

function findAreaNotice({
  figures,
  comparison,
  areaByPlot,
}: CropAnalyticsResponse): 'approximate' | 'wholePlot' | null {
  if (figures.isAreaApproximate) return 'approximate';
  const yieldComparison = comparison.metrics.find(({ metric }) => metric === 'yieldKgPerM2');
  const isYieldLow = (yieldComparison?.differencePercent ?? 0) < LOW_YIELD_DIFFERENCE_PERCENT;
  const usesPlotArea = areaByPlot.some(({ isCounted, hasOwnArea }) => isCounted && !hasOwnArea);
  return isYieldLow && usesPlotArea ? 'wholePlot' : null;
}

export function CropInsights({ report }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFigureFormats();
  const { crop, areaSeasons, constants, recommendations } = report;
  const areaNotice = findAreaNotice(report);
  const openAreaEditor = (): void => navigation.navigate('CropArea', { crop, areaSeasons });

  return (
    <>
      {areaNotice && (
        <Banner
          tone="neutral"
          icon="resize-outline"
          message={t(`analytics.area.${areaNotice}`)}
          action={{ label: t('analytics.area.set'), onPress: openAreaEditor }}
        />
      )}
      <ComparisonCard report={report} />
      {recommendations.length > 0 ? (
        <RecommendationList recommendations={recommendations} />
      ) : (
        <Card>
          <CardNotice
            icon="bulb-outline"
            title={t('analytics.recommendations.noneTitle')}
            message={t('analytics.recommendations.noneMessage', {
              percent: formatPercent(constants.recommendationThresholdPercent),
            })}
          />
        </Card>
      )}
      <PredictionCard prediction={report.prediction} onSetArea={openAreaEditor} />
    </>
  );
}
