import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RegisterCard } from './RegisterCard';
import { RegisterSummary } from './RegisterSummary';
import MagnifierImage from '../../../assets/illustrations/magnifier.svg';
import NotebookImage from '../../../assets/illustrations/notebook.svg';
import { CsvExportSheet } from '../../components/activity/CsvExportSheet';
import { FilterChips } from '../../components/activity/FilterChips';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { StackHeader } from '../../components/StackHeader';
import { StateMessage } from '../../components/StateMessage';
import { SyncBanners } from '../../components/SyncBanners';
import { EMPTY_FILTER, filterActivities } from '../../domain/activityFilters';
import { listMissingFields } from '../../domain/treatments';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../store/hooks';
import { selectActivities, selectPlotsById } from '../../store/recordSelectors';
import { spacing } from '../../theme/tokens';

const selectTreatments = createSelector([selectActivities], (activities) =>
  activities.filter(({ type }) => type === 'treatment'),
);

export function TreatmentRegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCropCatalog();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl();
  const allTreatments = useAppSelector(selectTreatments);
  const plotsById = useAppSelector(selectPlotsById);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isIncompleteOnly, setIsIncompleteOnly] = useState(false);
  const [isExportOpen, setIsExportOpen] = useState(false);

  const treatments = useMemo(
    () => filterActivities(allTreatments, filter, { catalog, plotsById }),
    [allTreatments, filter, catalog, plotsById],
  );
  const incompleteTreatments = treatments.filter(
    (activity) => listMissingFields(activity, plotsById[activity.plotId]).length > 0,
  );
  if (isIncompleteOnly && incompleteTreatments.length === 0) setIsIncompleteOnly(false);

  const addAction = {
    label: t('treatments.register.add'),
    onPress: () =>
      navigation.navigate('ActivityForm', {
        prefill: { type: 'treatment' },
        showTreatmentDetails: true,
      }),
  };
  const emptyState =
    allTreatments.length === 0 ? (
      <StateMessage
        illustration={NotebookImage}
        title={t('treatments.register.emptyTitle')}
        message={t('treatments.register.emptyMessage')}
        action={addAction}
      />
    ) : (
      <StateMessage
        illustration={MagnifierImage}
        title={t('treatments.register.noResultsTitle')}
        message={t('treatments.register.noResultsMessage')}
        action={{ label: t('logbook.filters.clear'), onPress: () => setFilter(EMPTY_FILTER) }}
      />
    );

  return (
    <Screen>
      <StackHeader
        title={t('treatments.register.title')}
        actions={allTreatments.length > 0 && <IconButton icon="add" {...addAction} />}
      />
      {allTreatments.length > 0 && (
        <View style={styles.filters}>
          <FilterChips names={['dates', 'plot']} filter={filter} onChange={setFilter} />
        </View>
      )}
      <FlashList
        // Another filter starts at the top.
        key={JSON.stringify(filter)}
        data={isIncompleteOnly ? incompleteTreatments : treatments}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RegisterCard activity={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncBanners />
            {treatments.length > 0 && (
              <RegisterSummary
                treatmentCount={treatments.length}
                incompleteCount={incompleteTreatments.length}
                isIncompleteOnly={isIncompleteOnly}
                onIncompleteOnlyChange={setIsIncompleteOnly}
              />
            )}
          </View>
        }
        ListEmptyComponent={<FirstSyncGate>{emptyState}</FirstSyncGate>}
        ListFooterComponent={
          <AppText variant="caption" color="muted" align="center">
            {t('treatments.register.disclaimer')}
          </AppText>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        refreshControl={refreshControl}
      />
      {treatments.length > 0 && (
        <ScreenFooter>
          <Button
            icon="share-outline"
            label={t('imports.export.treatments.title')}
            onPress={() => setIsExportOpen(true)}
          />
        </ScreenFooter>
      )}
      {isExportOpen && (
        <CsvExportSheet
          kind="treatments"
          filter={filter}
          activities={treatments}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
