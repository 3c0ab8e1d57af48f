import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { CropReport } from './crop/CropReport';
import { FilterBar } from './FilterBar';
import { useAnalyticsFilter, useCropAnalytics, type AnalyticsFilter } from './queries';
import { ReportContent } from './ReportContent';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useCropCatalog } from '../../hooks/useCropCatalog';

type Props = StaticScreenProps<{ crop: string } & AnalyticsFilter>;

export function CropAnalyticsScreen({ route: { params } }: Props): ReactNode {
  const { getCropName } = useCropCatalog();
  const [filter, setFilter] = useAnalyticsFilter(params);
  const query = useCropAnalytics(params.crop, filter);
  const { data } = query;
  const seasons = useMemo(
    () => data && [data.period.currentSeason, ...data.seasonYields.map(({ season }) => season)],
    [data],
  );

  return (
    <Screen>
      <StackHeader title={getCropName(params.crop)} />
      <FilterBar filter={filter} seasons={seasons} onChange={setFilter} />
      <ReportContent query={query}>
        {(report) => <CropReport report={report} plotId={filter.plotId} />}
      </ReportContent>
    </Screen>
  );
}
