import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardNotice } from './CardNotice';
import { ComparisonCard } from './ComparisonCard';
import { PredictionCard } from './PredictionCard';
import { RecommendationList } from './RecommendationList';
import type { Recommendation } from './useRecommendationContent';
import type { CropAnalyticsResponse } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { report: CropAnalyticsResponse; recommendations: Recommendation[] };

export function CropInsights({ report, recommendations }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFigureFormats();
  const { crop, areaByPlot, constants } = report;

  return (
    <>
      {report.figures.isAreaApproximate && (
        <Banner
          tone="neutral"
          icon="resize-outline"
          message={t('analytics.area.approximate')}
          action={{
            label: t('analytics.area.set'),
            onPress: () => navigation.navigate('CropArea', { crop, areaByPlot }),
          }}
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
      <PredictionCard prediction={report.prediction} />
    </>
  );
}
