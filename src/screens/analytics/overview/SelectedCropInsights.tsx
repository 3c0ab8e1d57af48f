import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { LoadError } from '../../../components/LoadError';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useFormat } from '../../../hooks/useFormat';
import { CropInsights } from '../insights/CropInsights';
import type { Recommendation } from '../insights/useRecommendationContent';
import { useCropAnalytics, type AnalyticsFilter } from '../queries';

type Props = { crop: string; filter: AnalyticsFilter; recommendations: Recommendation[] };

export function SelectedCropInsights({ crop, filter, recommendations }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const { data, fetchedAt, error, refetch } = useCropAnalytics(crop, filter);
  if (!data)
    return error ? <LoadError error={error} onRetry={refetch} /> : <SkeletonRows rowCount={8} />;

  return (
    <>
      {error && fetchedAt && (
        <AppText variant="caption" color="muted">
          {t('analytics.crop.updated', { age: formatAge(fetchedAt) })}
        </AppText>
      )}
      <CropInsights report={data} recommendations={recommendations} />
    </>
  );
}
