import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CropAnalyticsResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { LoadError } from '../../../components/LoadError';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useFormat } from '../../../hooks/useFormat';
import type { StoredQuery } from '../../../hooks/useStoredQuery';
import { CropInsights } from '../insights/CropInsights';
import type { Recommendation } from '../insights/useRecommendationContent';

type Props = { query: StoredQuery<CropAnalyticsResponse>; recommendations: Recommendation[] };

export function SelectedCropInsights({ query, recommendations }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const { data, fetchedAt, error, refetch } = query;
  if (!data)
    return error ? <LoadError error={error} onRetry={refetch} /> : <SkeletonRows rowCount={8} />;

  return (
    <>
      {error && fetchedAt && (
        <AppText variant="caption" color="muted">
          {t('analytics.crop.updated', { age: formatAge(fetchedAt) })}
        </AppText>
      )}
      <CropInsights report={{ ...data, recommendations }} />
    </>
  );
}
