import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlotCard } from './PlotCard';
import { PlotListRow } from './PlotListRow';
import MagnifierImage from '../../../assets/illustrations/magnifier.svg';
import NotebookImage from '../../../assets/illustrations/notebook.svg';
import SeedlingImage from '../../../assets/illustrations/seedling.svg';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { FloatingButton } from '../../components/FloatingButton';
import { SearchBox } from '../../components/form/SearchBox';
import { RowGroupItem } from '../../components/RowGroupItem';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { StateMessage } from '../../components/StateMessage';
import { SyncBanners } from '../../components/SyncBanners';
import { ToastSlot } from '../../components/ToastSlot';
import { listPlotSearchTerms, sortPlotsByName } from '../../domain/plots';
import type { Plot } from '../../domain/records';
import { normalizeName, searchItems } from '../../domain/text';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../store/hooks';
import { selectPlots } from '../../store/recordSelectors';
import { spacing } from '../../theme/tokens';

const STATUSES = ['active', 'archived'] as const;
/** A longer list has compact rows and a search box. */
const MAX_CARD_COUNT = 6;

export function PlotListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCropCatalog();
  const padding = useContentPadding({ hasFloatingButton: true });
  const refreshControl = useRefreshControl();
  const allPlots = useAppSelector(selectPlots);
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('active');
  const [query, setQuery] = useState('');

  const plots = useMemo(
    () => sortPlotsByName(allPlots.filter(({ archived }) => archived === (status === 'archived'))),
    [allPlots, status],
  );
  const matches = searchItems(plots, query, (plot) => listPlotSearchTerms(plot, catalog));
  const isLongList = plots.length > MAX_CARD_COUNT;

  function addPlot(): void {
    // The new plot must be in the list on return.
    setStatus('active');
    setQuery('');
    navigation.navigate('PlotEditor');
  }

  function renderPlot(plot: Plot, index: number): ReactElement {
    const openDetail = (): void => navigation.navigate('PlotDetail', { plotId: plot.id });
    if (!isLongList) return <PlotCard plot={plot} onPress={openDetail} />;
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
        <PlotListRow plot={plot} onPress={openDetail} />
      </RowGroupItem>
    );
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
        {(isLongList || query !== '') && (
          <SearchBox label={t('plots.list.search')} value={query} onChange={setQuery} />
        )}
        <SyncBanners />
      </View>
      <FlashList
        // Another status or query starts at the top.
        key={`${status}:${normalizeName(query)}`}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderPlot(item, index)}
        // Otherwise a first plot that returns through Undo is inserted out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<FirstSyncGate>{renderEmptyState()}</FirstSyncGate>}
        contentContainerStyle={padding}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <ToastSlot />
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
