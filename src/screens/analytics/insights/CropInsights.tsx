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

export function CropInsights({ report }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFigureFormats();
  const { crop, areaSeasons, constants, recommendations } = report;
  const openAreaEditor = (): void => navigation.navigate('CropArea', { crop, areaSeasons });

  return (
    <>
      {report.figures.isAreaApproximate && (
        <Banner
          tone="neutral"
          icon="resize-outline"
          message={t('analytics.area.approximate')}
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
