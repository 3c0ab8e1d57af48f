import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BaselineForm } from './BaselineForm';
import { api, type BaselineResponse } from '../../../api/generated';
import { LoadError } from '../../../components/LoadError';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StackHeader } from '../../../components/StackHeader';

type Props = StaticScreenProps<{ crop: string }>;

export function BaselineScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const { data, isFetching, error, refetch } = api.useGetCropAnalyticsQuery(route.params);
  const [baseline, setBaseline] = useState<BaselineResponse>();
  // A save replaces both baselines, so the form starts from a current response and keeps it.
  if (!baseline && data && !isFetching && !error) setBaseline(data.baseline);
  if (baseline) return <BaselineForm baseline={baseline} />;

  return (
    <Screen>
      <StackHeader title={t('analytics.baseline.title')} dismissAction="close" />
      <ScrollContent>
        {error ? <LoadError error={error} onRetry={refetch} /> : <SkeletonRows rowCount={3} />}
      </ScrollContent>
    </Screen>
  );
}
