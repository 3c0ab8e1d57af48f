import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinate, PlaceKind } from '../../api/generated';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { MapButton } from '../../components/map/MapButton';
import { SymbolMarker } from '../../components/map/SymbolMarker';
import { getPlaceRegion } from '../../domain/nearbyRegions';
import { getPointRegion } from '../../domain/plotRegions';
import { useDeviceLocation, type LocationFailure } from '../../hooks/useDeviceLocation';
import { useServices } from '../../services/ServicesContext';
import type { MapMarker, MapViewHandle } from '../../services/types';
import { spacing } from '../../theme/tokens';

type Props = { kind: PlaceKind; value: Coordinate; onChange: (value: Coordinate) => void };

const MAP_HEIGHT = 240;

export function PlaceLocationField({ kind, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { isLocating, requestLocation } = useDeviceLocation();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(() => getPlaceRegion(value));
  const [failure, setFailure] = useState<LocationFailure>();

  function moveMarker(coordinate: Coordinate): void {
    setFailure(undefined);
    onChange(coordinate);
  }

  async function moveToDevice(): Promise<void> {
    const result = await requestLocation();
    if (result.status === 'granted') {
      moveMarker(result.coordinate);
      mapRef.current?.moveCamera(getPointRegion(result.coordinate));
    } else {
      setFailure(result.status);
    }
  }

  const marker: MapMarker = {
    id: kind,
    coordinate: value,
    label: t(`map.placeKinds.${kind}`),
    children: <SymbolMarker symbol={kind} isSelected />,
    onDragEnd: moveMarker,
  };

  return (
    <Field
      label={t('map.form.location')}
      hint={t('map.form.locationHint')}
      errorKey={failure && `plots.location.${failure}`}
    >
      <Card isPadded={false} style={styles.map}>
        <MapView
          ref={mapRef}
          label={t('map.form.map')}
          initialRegion={initialRegion}
          markers={[marker]}
          onPress={moveMarker}
        />
        <View style={styles.button}>
          <MapButton
            icon="locate"
            label={t('plots.location.myPosition')}
            isLoading={isLocating}
            onPress={moveToDevice}
          />
        </View>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
