import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClusteredMap } from './ClusteredMap';
import { MapListSheet } from './MapListSheet';
import { MapPanel } from './MapPanel';
import { MapStatusBanner } from './MapStatusBanner';
import { MapToolbar } from './MapToolbar';
import { NearbySummary } from './NearbySummary';
import { SelectedItemCard } from './SelectedItemCard';
import { useMapCamera } from './useMapCamera';
import { useNearbyItems } from './useNearbyItems';
import { placeSaved } from './useSavePlace';
import type { Coordinate } from '../../api/generated';
import { MapButton } from '../../components/map/MapButton';
import type { MapItem, MapLayer } from '../../domain/mapItems';
import { getItemRegion, getPlaceRegion } from '../../domain/nearbyRegions';
import type { MapViewHandle } from '../../services/types';
import { useActionListener } from '../../store/hooks';
import { spacing } from '../../theme/tokens';

export function NearbyMapScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const mapRef = useRef<MapViewHandle>(null);
  const camera = useMapCamera(mapRef);
  const { origin, searchCenter } = camera;
  const [hiddenLayers, setHiddenLayers] = useState<MapLayer[]>([]);
  const [isSatellite, setIsSatellite] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const [listedIds, setListedIds] = useState<string[] | 'all'>();
  const nearby = useNearbyItems({ origin: origin.coordinate, searchCenter, hiddenLayers });
  const selectedItem = nearby.items.find(({ id }) => id === selectedId);

  useActionListener(placeSaved, (place) => {
    setHiddenLayers(hiddenLayers.filter((layer) => layer !== place.kind));
    setSelectedId(place.id);
    camera.moveCamera(getPlaceRegion(place));
  });

  function addPlace(coordinate: Coordinate): void {
    navigation.navigate('PlaceForm', { coordinate });
  }

  function selectListedItem(item: MapItem): void {
    setSelectedId(item.id);
    if (listedIds === 'all' || item.layer === 'plot') camera.moveCamera(getItemRegion(item));
  }

  return (
    <View style={styles.container}>
      <View style={[styles.container, { paddingTop }]}>
        <ClusteredMap
          ref={mapRef}
          camera={camera}
          items={nearby.items}
          selectedId={selectedId}
          isSatellite={isSatellite}
          onSelect={setSelectedId}
          onListItems={setListedIds}
          onLongPress={addPlace}
        />
        <MapToolbar hiddenLayers={hiddenLayers} onChange={setHiddenLayers} />
        <View style={styles.banner}>
          <MapStatusBanner camera={camera} nearby={nearby} />
        </View>
        <View style={styles.buttons}>
          <MapButton
            icon="layers-outline"
            label={t('map.satellite')}
            isChecked={isSatellite}
            onPress={() => setIsSatellite(!isSatellite)}
          />
          <MapButton
            icon="locate"
            label={t('map.recenter')}
            isLoading={origin.isLocating}
            onPress={origin.locateDevice}
          />
        </View>
      </View>
      <MapPanel
        itemCount={nearby.items.length}
        onOpenList={() => setListedIds('all')}
        onAddPlace={() => addPlace(camera.visibleRegion.center)}
      >
        {selectedItem ? (
          <SelectedItemCard key={selectedItem.id} item={selectedItem} />
        ) : (
          <NearbySummary nearby={nearby} isFiltered={hiddenLayers.length > 0} />
        )}
      </MapPanel>
      {listedIds && (
        <MapListSheet
          title={t(listedIds === 'all' ? 'map.list.title' : 'map.list.clusterTitle')}
          items={nearby.items.filter(({ id }) => listedIds === 'all' || listedIds.includes(id))}
          origin={origin}
          isTruncated={nearby.isTruncated}
          onSelect={selectListedItem}
          onClose={() => setListedIds(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, pointerEvents: 'box-none' },
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 2 * spacing.xl,
    gap: spacing.sm,
  },
});
