import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupOverview } from './GroupOverview';
import { GroupRow } from './GroupRow';
import MagnifierImage from '../../../../assets/illustrations/magnifier.svg';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { SearchBox } from '../../../components/form/SearchBox';
import { PagedList } from '../../../components/PagedList';
import { StateMessage } from '../../../components/StateMessage';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { spacing } from '../../../theme/tokens';

const FILTERS = ['all', 'crop', 'region', 'skill'] as const;
const SEARCH_DEBOUNCE_MS = 250;

export function GroupBrowser(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState('');
  const kind = filter === 'all' ? undefined : filter;
  const groups = usePagedQuery('listGroups', { kind, search, locale }, { tag: 'groups' });
  const hasOverview = !kind && !search && Boolean(groups.items ?? groups.error);

  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  return (
    <>
      <View style={styles.filters}>
        <SearchBox
          label={t('community.groups.search')}
          value={searchText}
          onChange={setSearchText}
        />
        <ChipRow>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`community.groups.filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        // Each search starts at its first result.
        key={`${filter} ${search}`}
        query={groups}
        header={hasOverview ? <GroupOverview /> : undefined}
        renderItem={(group) => <GroupRow group={group} />}
        emptyState={
          <StateMessage
            illustration={MagnifierImage}
            title={t('common.noResults', { query: search })}
            message={t('community.groups.noResultsMessage')}
            action={
              kind && { label: t('community.groups.searchAll'), onPress: () => setFilter('all') }
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
