import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityList } from './ActivityList';
import { EmptyLogbook } from './EmptyLogbook';
import { FilterSummary } from './FilterSummary';
import { LogbookHeader } from './LogbookHeader';
import { SavedActivityCard } from './SavedActivityCard';
import { useLogbookFilter, type LogbookParams } from './useLogbookFilter';
import { useSavedActivityCard } from './useSavedActivityCard';
import { AddActivityButton } from '../../components/activity/AddActivityButton';
import { CsvExportSheet } from '../../components/activity/CsvExportSheet';
import { FilterChips } from '../../components/activity/FilterChips';
import { SearchBox } from '../../components/form/SearchBox';
import { Screen } from '../../components/Screen';
import { SyncBanners } from '../../components/SyncBanners';
import { ToastSlot } from '../../components/ToastSlot';
import {
  buildSearchIndex,
  EMPTY_FILTER,
  filterActivities,
  isFilterActive,
  type ActivityFilter,
} from '../../domain/activityFilters';
import { buildDayRange } from '../../domain/dateRanges';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useScreenActivities } from '../../hooks/useScreenActivities';
import { useAppSelector } from '../../store/hooks';
import { selectPlots, selectPlotsById } from '../../store/recordSelectors';
import { spacing } from '../../theme/tokens';

type Props = StaticScreenProps<LogbookParams>;

const FILTER_NAMES = ['type', 'plot', 'crop', 'dates'] as const;

export function LogbookScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const catalog = useCropCatalog();
  const activities = useScreenActivities();
  const plotsById = useAppSelector(selectPlotsById);
  const hasPlots = useAppSelector((state) => selectPlots(state).length > 0);
  const [filter, setFilter] = useLogbookFilter(route.params);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isExportOpen, setIsExportOpen] = useState(false);
  // A filter change returns to the top before the list reports it.
  const [scrolledFilter, setScrolledFilter] = useState<ActivityFilter>();
  const isScrolled = scrolledFilter === filter;

  const hasActivities = activities.length > 0;
  const matches = useMemo(
    () => filterActivities(activities, filter, { catalog, plotsById }),
    [activities, filter, catalog, plotsById],
  );
  const hasMatches = matches.length > 0;
  const savedCard = useSavedActivityCard(filter, isScrolled ? undefined : matches[0]?.id);

  useEffect(() => {
    if (!isSearchOpen) return undefined;
    // The timer lets the search box mount first, so the index is built while the keyboard opens.
    const timer = setTimeout(() => buildSearchIndex(activities, catalog, plotsById));
    return () => clearTimeout(timer);
  }, [isSearchOpen, activities, catalog, plotsById]);

  function clearFilter(): void {
    setFilter(EMPTY_FILTER);
    setIsSearchOpen(false);
  }

  const openExport = useCallback(() => setIsExportOpen(true), []);
  const toggleSearch = useCallback(() => {
    setFilter((current) => (current.query ? { ...current, query: '' } : current));
    setIsSearchOpen((isOpen) => !isOpen);
  }, [setFilter]);

  /** Also clears a filter that hides the saved activities. */
  function showSavedDay(date: Date): void {
    const isMatch = matches.some(({ id }) => savedCard.activityIds?.includes(id));
    const dateRange = buildDayRange(date);
    setFilter({ ...(isMatch ? filter : EMPTY_FILTER), dateRange });
    if (!isMatch) setIsSearchOpen(false);
  }

  return (
    <Screen>
      <LogbookHeader
        hasActivities={hasActivities}
        hasMatches={hasMatches}
        isSearchOpen={isSearchOpen}
        onExport={openExport}
        onToggleSearch={toggleSearch}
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
          <FilterChips names={FILTER_NAMES} filter={filter} onChange={setFilter} />
        </View>
      )}
      {savedCard.activityIds && (
        <SavedActivityCard
          activityIds={savedCard.activityIds}
          onShowDay={showSavedDay}
          onClose={savedCard.closeCard}
        />
      )}
      <ActivityList
        activities={matches}
        filter={filter}
        isScrolled={isScrolled}
        onScroll={(offset) => setScrolledFilter(offset > 0 ? filter : undefined)}
        header={
          <View style={styles.header}>
            <SyncBanners />
            {isFilterActive(filter) && hasMatches && (
              <FilterSummary activities={matches} onClear={clearFilter} />
            )}
            {!hasMatches && (
              <EmptyLogbook
                hasPlots={hasPlots}
                hasActivities={hasActivities}
                onClearFilter={clearFilter}
              />
            )}
          </View>
        }
      />
      <ToastSlot />
      {hasPlots && <AddActivityButton />}
      {isExportOpen && (
        <CsvExportSheet
          kind="activities"
          filter={filter}
          activities={matches}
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
