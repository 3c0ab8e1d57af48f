import { useRef, useState, type Dispatch, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { Coordinate } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { MapButton } from '../../components/map/MapButton';
import { MapDot } from '../../components/map/MapDot';
import { MapPin } from '../../components/map/MapPin';
import {
  getDraftPoints,
  type LocationAction,
  type LocationDraft,
} from '../../domain/locationDraft';
import { getPointRegion } from '../../domain/plotRegions';
import type { MapRegion } from '../../domain/projection';
import type { Plot } from '../../domain/records';
import { useDeviceLocation, type LocationFailure } from '../../hooks/useDeviceLocation';
import { useServices } from '../../services/ServicesContext';
import type { MapMarker, MapPolygon, MapViewHandle } from '../../services/types';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';

type Props = {
  initialRegion: MapRegion;
  draft: LocationDraft;
  isInvalid: boolean;
  /** Drawn faintly, for reference. */
  otherPlots: Plot[];
  dispatch: Dispatch<LocationAction>;
};

export function LocationMap({
  initialRegion,
  draft,
  isInvalid,
  otherPlots,
  dispatch,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { isLocating, requestLocation } = useDeviceLocation();
  const isOffline = useAppSelector(selectIsOffline);
  const mapRef = useRef<MapViewHandle>(null);
  const [isSatellite, setIsSatellite] = useState(false);
  const [devicePosition, setDevicePosition] = useState<Coordinate>();
  const [failure, setFailure] = useState<LocationFailure>();

  function addPoint(coordinate: Coordinate): void {
    setFailure(undefined);
    dispatch({ type: 'addPoint', coordinate });
  }

  async function locateDevice(): Promise<void> {
    const result = await requestLocation();
    setFailure(result.status === 'granted' ? undefined : result.status);
    if (result.status !== 'granted') return;
    setDevicePosition(result.coordinate);
    mapRef.current?.moveCamera(getPointRegion(result.coordinate));
    dispatch({ type: 'applyDevicePosition', coordinate: result.coordinate });
  }

  const points = getDraftPoints(draft);
  const isOutline = draft.mode === 'outline';
  const tone = isInvalid ? 'error' : 'primary';
  const polygons = otherPlots.flatMap(({ id, polygon }): MapPolygon[] =>
    polygon ? [{ id, points: polygon, tone: 'neutral' }] : [],
  );
  if (isOutline) polygons.push({ id: 'draft', points, tone });

  const markers = points.map((coordinate, index): MapMarker => ({
    id: `${draft.mode}-${index}`,
    coordinate,
    label: isOutline ? t('plots.location.corner', { number: index + 1 }) : t('plots.plot'),
    children: isOutline ? <MapDot tone="primary" /> : <MapPin icon="leaf" />,
    onDragEnd: (target) => dispatch({ type: 'movePoint', index, coordinate: target }),
  }));
  if (devicePosition && isOutline) {
    markers.unshift({
      id: 'device',
      coordinate: devicePosition,
      label: t('plots.location.addCornerHere'),
      children: <MapDot tone="watering" />,
      onPress: () => {
        addPoint(devicePosition);
        setDevicePosition(undefined);
      },
    });
  }

  const settingsAction = { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        label={t('plots.location.map')}
        initialRegion={initialRegion}
        isSatellite={isSatellite}
        polygons={polygons}
        markers={markers}
        onPress={addPoint}
      />
      <View style={styles.banners}>
        {failure && (
          <Banner
            tone="warning"
            icon="navigate-outline"
            message={t(`plots.location.${failure}`)}
            action={failure === 'denied' ? settingsAction : undefined}
          />
        )}
        {isOffline && !failure && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={t('plots.location.offline')}
          />
        )}
      </View>
      <View style={styles.buttons}>
        <MapButton
          icon="layers-outline"
          label={t('plots.location.satellite')}
          isChecked={isSatellite}
          onPress={() => setIsSatellite(!isSatellite)}
        />
        <MapButton
          icon="locate"
          label={t('plots.location.myPosition')}
          isLoading={isLocating}
          onPress={locateDevice}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banners: { padding: spacing.sm, pointerEvents: 'box-none' },
  buttons: { position: 'absolute', right: spacing.lg, bottom: 2 * spacing.xl, gap: spacing.sm },
});
