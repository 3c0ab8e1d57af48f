import { useMemo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { MapCamera } from './useMapCamera';
import { useMapItemTexts } from './useMapItemTexts';
import type { Coordinate } from '../../api/generated';
import { MapDot } from '../../components/map/MapDot';
import { getClusterSymbol } from '../../components/map/mapSymbols';
import { SymbolMarker } from '../../components/map/SymbolMarker';
import {
  buildClusterIndex,
  findExpansionRegion,
  listClusters,
  type MapCluster,
} from '../../domain/mapClusters';
import type { MapItem } from '../../domain/mapItems';
import { useServices } from '../../services/ServicesContext';
import type { MapMarker, MapPolygon, MapViewHandle } from '../../services/types';

type Props = {
  ref: Ref<MapViewHandle>;
  camera: MapCamera;
  items: MapItem[];
  selectedId?: string;
  isSatellite: boolean;
  onSelect: (itemId: string | undefined) => void;
  /** Called for a cluster that zooming in cannot split. */
  onListItems: (itemIds: string[]) => void;
  onLongPress: (coordinate: Coordinate) => void;
};

export function ClusteredMap({
  ref,
  camera,
  items,
  selectedId,
  isSatellite,
  onSelect,
  onListItems,
  onLongPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { width } = useWindowDimensions();
  const { getTitle } = useMapItemTexts();
  const { origin, visibleRegion } = camera;
  const index = useMemo(() => buildClusterIndex(items), [items]);

  function expandCluster(cluster: MapCluster): void {
    const region = findExpansionRegion(cluster, visibleRegion);
    if (region) camera.moveCamera(region);
    else onListItems(cluster.items.map(({ id }) => id));
  }

  function buildMarker(cluster: MapCluster): MapMarker {
    const [firstItem] = cluster.items;
    const count = cluster.items.length;
    const singleItem = count === 1 ? firstItem : undefined;
    const isSelected = cluster.items.some(({ id }) => id === selectedId);
    const symbol = getClusterSymbol(cluster.items);
    return {
      // Android does not redraw a marker whose content changes in place, so the id covers its look.
      id: [firstItem?.id, symbol, count, isSelected].join(':'),
      coordinate: cluster.coordinate,
      label: singleItem ? getTitle(singleItem) : t('map.cluster', { count }),
      children: <SymbolMarker symbol={symbol} itemCount={count} isSelected={isSelected} />,
      onPress: () => (singleItem ? onSelect(singleItem.id) : expandCluster(cluster)),
    };
  }

  const markers = listClusters(index, visibleRegion, width).map(buildMarker);
  if (origin.status === 'granted') {
    markers.unshift({
      id: 'device',
      coordinate: origin.coordinate,
      label: t('map.devicePosition'),
      children: <MapDot tone="watering" />,
    });
  }
  const polygons = items.flatMap((item): MapPolygon[] =>
    item.layer === 'plot' && item.plot.polygon
      ? [
          {
            id: item.id,
            points: item.plot.polygon,
            tone: 'primary',
            onPress: () => onSelect(item.id),
          },
        ]
      : [],
  );

  return (
    <MapView
      ref={ref}
      label={t('map.title')}
      initialRegion={camera.initialRegion}
      isSatellite={isSatellite}
      polygons={polygons}
      markers={markers}
      onPress={() => onSelect(undefined)}
      onLongPress={onLongPress}
      onRegionChange={camera.handleRegionChange}
    />
  );
}
