import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapItemRow } from './MapItemRow';
import type { MapOrigin } from './useMapOrigin';
import { MAX_RESULT_COUNT } from './useNearbyItems';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import type { MapItem } from '../../domain/mapItems';
import { spacing } from '../../theme/tokens';

type Props = {
  title: string;
  items: MapItem[];
  origin: MapOrigin;
  isTruncated: boolean;
  onSelect: (item: MapItem) => void;
  onClose: () => void;
};

/** A longer list takes the full height and is virtualized. */
const MAX_FITTED_ROW_COUNT = 8;

export function MapListSheet({
  title,
  items,
  origin,
  isTruncated,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();

  function renderRow(item: MapItem, key?: string): ReactElement {
    return (
      <MapItemRow
        key={key}
        item={item}
        onPress={() => {
          onClose();
          onSelect(item);
        }}
      />
    );
  }

  const header = (
    <AppText variant="caption" color="muted" style={styles.header}>
      {t(origin.status === 'granted' ? 'map.list.fromDevice' : 'map.list.fromRegion', {
        region: origin.regionName,
      })}
      {isTruncated && ` ${t('map.list.truncated', { limit: MAX_RESULT_COUNT })}`}
    </AppText>
  );

  return items.length > MAX_FITTED_ROW_COUNT ? (
    <Sheet title={title} layout="full" onClose={onClose}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
      />
    </Sheet>
  ) : (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {header}
      {items.map((item) => renderRow(item, item.id))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
