import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlotCard } from './PlotCard';
import MagnifierImage from '../../../assets/illustrations/magnifier.svg';
import NotebookImage from '../../../assets/illustrations/notebook.svg';
import SeedlingImage from '../../../assets/illustrations/seedling.svg';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { FloatingButton } from '../../components/FloatingButton';
import { SearchBox } from '../../components/form/SearchBox';
import { useSeasons } from '../../components/plots/useSeasons';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { StateMessage } from '../../components/StateMessage';
import { SyncBanners } from '../../components/SyncBanners';
import { normalizeName, searchItems } from '../../domain/text';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../store/hooks';
import { selectPlots } from '../../store/recordSelectors';
import { spacing } from '../../theme/tokens';

const STATUSES = ['active', 'archived'] as const;
const MAX_PLOTS_WITHOUT_SEARCH = 6;

export function PlotListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getSearchTerms } = useCropCatalog();
  const { currentSeason } = useSeasons();
  const padding = useContentPadding({ hasFloatingButton: true });
  const refreshControl = useRefreshControl();
  const allPlots = useAppSelector(selectPlots);
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('active');
  const [query, setQuery] = useState('');

  const plots = allPlots.filter(({ archived }) => archived === (status === 'archived'));
  const matches = searchItems(plots, query, ({ name, crops }) => [
    normalizeName(name),
    ...crops.flatMap(getSearchTerms),
  ]);

  function addPlot(): void {
    // The new plot must be in the list on return.
    setStatus('active');
    setQuery('');
    navigation.navigate('PlotEditor');
  }

  function renderEmptyState(): ReactNode {
    if (plots.length > 0) {
      return (
        <StateMessage
          illustration={MagnifierImage}
          title={t('common.noResults', { query })}
          message={t('plots.list.noResultsMessage')}
        />
      );
    }
    return status === 'archived' ? (
      <StateMessage
        illustration={NotebookImage}
        title={t('plots.list.noArchivedTitle')}
        message={t('plots.list.noArchivedMessage')}
      />
    ) : (
      <StateMessage
        illustration={SeedlingImage}
        title={t('plots.list.emptyTitle')}
        message={t('plots.list.emptyMessage')}
        action={
          allPlots.length === 0 ? { label: t('plots.list.addFirst'), onPress: addPlot } : undefined
        }
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('plots.list.title')} />
      <View style={styles.controls}>
        <SegmentedControl
          label={t('plots.list.status')}
          options={STATUSES.map((value) => ({ value, label: t(`plots.list.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
        {(plots.length > MAX_PLOTS_WITHOUT_SEARCH || query !== '') && (
          <SearchBox label={t('plots.list.search')} value={query} onChange={setQuery} />
        )}
        <SyncBanners />
      </View>
      <FlashList
        // Another status or query starts at the top.
        key={`${status}:${normalizeName(query)}`}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PlotCard
            plot={item}
            season={currentSeason}
            onPress={() => navigation.navigate('PlotDetail', { plotId: item.id })}
          />
        )}
        // Otherwise a first plot that returns through Undo is inserted out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<FirstSyncGate>{renderEmptyState()}</FirstSyncGate>}
        contentContainerStyle={padding}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <FloatingButton
        label={t('plots.plot')}
        accessibilityLabel={t('plots.list.add')}
        onPress={addPlot}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
