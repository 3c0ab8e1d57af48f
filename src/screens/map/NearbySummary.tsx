import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { NearbyItems } from './useNearbyItems';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { NEARBY_RADIUS_KM } from '../../domain/nearbyRegions';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme/ThemeContext';

type Props = { nearby: NearbyItems; isFiltered: boolean };

export function NearbySummary({
  nearby: { items, isFetching, hasFailed },
  isFiltered,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const radius = useFormat().formatMeasure(NEARBY_RADIUS_KM, 'km', 1);
  const placeCount = items.filter((item) => 'place' in item).length;
  const activityCount = items.filter((item) => 'activity' in item).length;

  function describeResults(): string {
    if (placeCount + activityCount > 0) {
      return joinDetails([
        placeCount > 0 && t('map.summary.places', { count: placeCount }),
        activityCount > 0 && t('map.summary.activities', { count: activityCount }),
      ]);
    }
    if (isFetching) return t('map.summary.loading');
    if (hasFailed) return t('map.summary.failed');
    return t(isFiltered ? 'map.summary.noResults' : 'map.summary.empty');
  }

  return (
    <ListRow
      leading={<IconTile icon="compass-outline" tone="primary" />}
      title={t('map.summary.title', { radius })}
      subtitle={describeResults()}
      trailing={
        isFetching && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      }
    />
  );
}
