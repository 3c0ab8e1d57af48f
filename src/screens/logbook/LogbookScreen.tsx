import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityList, type ScrollTarget } from './ActivityList';
import { EmptyLogbook } from './EmptyLogbook';
import { FilterSummary } from './FilterSummary';
import { useLogbookFilter, type LogbookParams } from './useLogbookFilter';
import { useSavedActivityListener } from './useSavedActivityListener';
import { AddActivityButton } from '../../components/activity/AddActivityButton';
import { CsvExportSheet } from '../../components/activity/CsvExportSheet';
import { FilterChips } from '../../components/activity/FilterChips';
import { SearchBox } from '../../components/form/SearchBox';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SyncBanners } from '../../components/SyncBanners';
import { TabHeader } from '../../components/TabHeader';
import { groupActivitiesByDay } from '../../domain/activityDays';
import { EMPTY_FILTER, filterDays, isFilterActive } from '../../domain/activityFilters';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useAppSelector } from '../../store/hooks';
import { selectActivities, selectPlots, selectPlotsById } from '../../store/recordSelectors';
import { spacing } from '../../theme/tokens';

type Props = StaticScreenProps<LogbookParams>;

export function LogbookScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const catalog = useCropCatalog();
  const activities = useAppSelector(selectActivities);
  const plotsById = useAppSelector(selectPlotsById);
  const hasPlots = useAppSelector((state) => selectPlots(state).length > 0);
  const [filter, setFilter] = useLogbookFilter(route.params);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget>();

  const hasActivities = activities.length > 0;
  const isFiltered = isFilterActive(filter);
  const allDays = useMemo(() => groupActivitiesByDay(activities), [activities]);
  const days = useMemo(
    () => (isFiltered ? filterDays(allDays, filter, { catalog, plotsById }) : allDays),
    [allDays, isFiltered, filter, catalog, plotsById],
  );

  function clearFilter(): void {
    setFilter(EMPTY_FILTER);
    setIsSearchOpen(false);
  }

  function toggleSearch(): void {
    if (filter.query) setFilter({ ...filter, query: '' });
    setIsSearchOpen(!isSearchOpen);
  }

  useSavedActivityListener((activity) => {
    const matches = filterDays(groupActivitiesByDay([activity]), filter, { catalog, plotsById });
    if (matches.length === 0) clearFilter();
    setScrollTarget({ activityId: activity.id });
  });

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Logbook')}
        actions={
          hasActivities && (
            <>
              <IconButton
                icon="share-outline"
                label={t('imports.export.activities.title')}
                disabled={days.length === 0}
                onPress={() => setIsExportOpen(true)}
              />
              <IconButton
                icon={isSearchOpen ? 'close' : 'search-outline'}
                label={t(isSearchOpen ? 'logbook.closeSearch' : 'common.search')}
                onPress={toggleSearch}
              />
            </>
          )
        }
      />
      {hasActivities && (
        <View style={styles.controls}>
          {isSearchOpen && (
            <SearchBox
              autoFocus
              label={t('logbook.searchLabel')}
              value={filter.query}
              onChange={(query) => setFilter({ ...filter, query })}
            />
          )}
          <FilterChips
            names={['type', 'plot', 'crop', 'dates']}
            filter={filter}
            onChange={setFilter}
          />
        </View>
      )}
      <ActivityList
        days={days}
        filter={filter}
        scrollTarget={scrollTarget}
        header={
          <View style={styles.header}>
            <SyncBanners />
            {isFiltered && days.length > 0 && <FilterSummary days={days} onClear={clearFilter} />}
            {days.length === 0 && (
              <EmptyLogbook
                hasPlots={hasPlots}
                hasActivities={hasActivities}
                onClearFilter={clearFilter}
              />
            )}
          </View>
        }
      />
      {hasPlots && <AddActivityButton />}
      {isExportOpen && (
        <CsvExportSheet
          kind="activities"
          filter={filter}
          activities={days.flatMap((day) => day.activities)}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { gap: spacing.sm },
});
