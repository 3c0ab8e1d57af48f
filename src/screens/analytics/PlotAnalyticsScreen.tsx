import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { FilterBar } from './FilterBar';
import { PlotReport } from './PlotReport';
import { useAnalytics } from './queries';
import { ReportContent } from './ReportContent';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

type Props = StaticScreenProps<{ plotId: string; plotName: string; season?: number }>;

export function PlotAnalyticsScreen({ route: { params } }: Props): ReactNode {
  const { plotId, plotName } = params;
  const [season, setSeason] = useState(params.season);
  const query = useAnalytics({ season, plotId });

  return (
    <Screen>
      <StackHeader title={plotName} />
      <FilterBar
        filter={{ season }}
        seasons={query.data?.seasons}
        onChange={(filter) => setSeason(filter.season)}
      />
      <ReportContent query={query}>
        {(report) => <PlotReport report={report} filter={{ season, plotId }} />}
      </ReportContent>
    </Screen>
  );
}
