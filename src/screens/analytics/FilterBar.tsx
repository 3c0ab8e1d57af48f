import union from 'lodash/union';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AnalyticsFilter } from './queries';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useSeasons } from '../../components/plots/useSeasons';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById } from '../../store/recordSelectors';
import { spacing } from '../../theme/tokens';

type Props = {
  filter: AnalyticsFilter;
  /** Absent while a report loads. The chips of the last report then stay. */
  seasons?: number[];
  onChange: (filter: AnalyticsFilter) => void;
};

export function FilterBar({ filter, seasons, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatSeason } = useSeasons();
  const plot = useAppSelector(selectPlotsById)[filter.plotId ?? ''];
  const [knownSeasons, setKnownSeasons] = useState(seasons);
  if (seasons && seasons !== knownSeasons) setKnownSeasons(seasons);
  const seasonOptions = union(knownSeasons, filter.season ? [filter.season] : []).sort(
    (first, second) => second - first,
  );

  return (
    <View style={styles.bar}>
      <ChipRow>
        {plot && (
          <Chip
            label={plot.name}
            aria-label={t('analytics.filter.removePlot', { plot: plot.name })}
            trailingIcon="close"
            isSelected
            onPress={() => onChange({ season: filter.season })}
          />
        )}
        {[undefined, ...seasonOptions].map((season) => (
          <Chip
            key={season ?? 'recent'}
            role="radio"
            label={season ? formatSeason(season) : t('analytics.filter.recent')}
            isSelected={season === filter.season}
            onPress={() => onChange({ ...filter, season })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
