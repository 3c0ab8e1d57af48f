import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from './FilterBar';
import { EmptyAnalytics } from './overview/EmptyAnalytics';
import { Overview } from './overview/Overview';
import { ResourceTile } from './overview/ResourceTile';
import { useAnalytics, useAnalyticsFilter } from './queries';
import { ReportContent } from './ReportContent';
import { IconButton } from '../../components/IconButton';
import { PlotSheet } from '../../components/pickers/PlotSheet';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppSelector } from '../../store/hooks';
import { selectPlots } from '../../store/recordSelectors';

export function AnalyticsScreen(): ReactNode {
  const { t } = useTranslation();
  const plots = useAppSelector(selectPlots);
  const [filter, setFilter] = useAnalyticsFilter();
  const [selectedCrop, setSelectedCrop] = useState<string>();
  const [isPlotSheetOpen, setIsPlotSheetOpen] = useState(false);
  const query = useAnalytics(filter);
  const isEmpty = query.data?.isEmpty;

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Analytics')}
        actions={
          !isEmpty &&
          plots.length > 1 && (
            <IconButton
              icon="options-outline"
              label={t('analytics.filter.byPlot')}
              onPress={() => setIsPlotSheetOpen(true)}
            />
          )
        }
      />
      {!isEmpty && <FilterBar filter={filter} seasons={query.data?.seasons} onChange={setFilter} />}
      <ReportContent query={query} footer={<ResourceTile />}>
        {(report) =>
          report.isEmpty ? (
            <EmptyAnalytics remainingActivityCount={report.remainingActivityCount} />
          ) : (
            <Overview
              report={report}
              filter={filter}
              selectedCrop={selectedCrop}
              onSelectCrop={setSelectedCrop}
            />
          )
        }
      </ReportContent>
      {isPlotSheetOpen && (
        <PlotSheet
          title={t('analytics.filter.byPlot')}
          plots={plots}
          emptyOptionLabel={t('analytics.filter.allPlots')}
          selectedValues={filter.plotId ? [filter.plotId] : []}
          onSelect={([plotId]) => setFilter({ ...filter, plotId })}
          onClose={() => setIsPlotSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
