import isEqual from 'lodash/isEqual';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';

import type { Coordinate } from '../../api/generated';
import { getPolygonStyle } from '../../components/map/getPolygonStyle';
import type { MapRegion } from '../../domain/projection';
import { useTheme } from '../../theme/ThemeContext';
import type { MapMarker, MapPolygon, MapViewProps } from '../types';
import { getMapProvider } from './getMapProvider';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertFromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

function convertToNativeRegion({ center, latDelta, lngDelta }: MapRegion): Region {
  return { ...convertToLatLng(center), latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function convertFromNativeRegion(region: Region): MapRegion {
  return {
    center: convertFromLatLng(region),
    latDelta: region.latitudeDelta,
    // Google Maps subtracts the west bound from the east, which is negative across the antimeridian.
    lngDelta: region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta,
  };
}

function renderMarker({
  id,
  coordinate,
  label,
  children,
  onPress,
  onDragEnd,
}: MapMarker): ReactNode {
  return (
    <Marker
      key={id}
      accessibilityLabel={label}
      coordinate={convertToLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertFromLatLng(nativeEvent.coordinate))}
    >
      {children}
    </Marker>
  );
}

export function NativeMapView({
  ref,
  label,
  initialRegion,
  isSatellite = false,
  isInteractive = true,
  polygons = [],
  markers = [],
  onPress,
  onLongPress,
  onRegionChange,
}: MapViewProps): ReactNode {
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const polygonPressRef = useRef<LatLng>(undefined);
  const pendingRegionRef = useRef<MapRegion>(undefined);

  function moveCamera(region: MapRegion): void {
    pendingRegionRef.current = region;
    mapRef.current?.animateToRegion(convertToNativeRegion(region));
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  function handleRegionChange(region: Region): void {
    pendingRegionRef.current = undefined;
    onRegionChange?.(convertFromNativeRegion(region));
  }

  function handlePress({ nativeEvent: { action = 'press', coordinate } }: MapPressEvent): void {
    // Apple Maps follows a polygon press with a plain press at the same coordinate.
    if (isEqual(coordinate, polygonPressRef.current)) return;
    // The map also receives the `marker-press` and `polygon-press` actions of its children.
    if (action === 'press') onPress?.(convertFromLatLng(coordinate));
  }

  function renderPolygon(polygon: MapPolygon): ReactNode {
    const coordinates = polygon.points.map(convertToLatLng);
    const { fillColor, ...stroke } = getPolygonStyle(theme, polygon.tone, isSatellite);
    if (coordinates.length < 2) return null;
    if (coordinates.length === 2) {
      return <Polyline key={polygon.id} coordinates={coordinates} {...stroke} />;
    }
    return (
      <Polygon
        key={polygon.id}
        coordinates={coordinates}
        fillColor={fillColor}
        {...stroke}
        tappable={polygon.onPress !== undefined}
        onPress={({ nativeEvent }) => {
          if (!polygon.onPress) return;
          polygonPressRef.current = nativeEvent.coordinate;
          polygon.onPress();
        }}
      />
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}>
      <MapView
        ref={mapRef}
        accessibilityLabel={label}
        provider={getMapProvider()}
        initialRegion={convertToNativeRegion(initialRegion)}
        mapType={isSatellite ? 'hybrid' : 'standard'}
        userInterfaceStyle={theme.name}
        // A MapRegion describes a flat, north-up view.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={handlePress}
        // Google Maps reports a press on a place name as this event instead of onPress.
        onPoiClick={({ nativeEvent }) => onPress?.(convertFromLatLng(nativeEvent.coordinate))}
        onLongPress={({ nativeEvent }) => onLongPress?.(convertFromLatLng(nativeEvent.coordinate))}
        onRegionChangeComplete={handleRegionChange}
        // Android ignores a camera move that is requested before the map is ready.
        onMapReady={() => pendingRegionRef.current && moveCamera(pendingRegionRef.current)}
        style={StyleSheet.absoluteFill}
      >
        {polygons.map(renderPolygon)}
        {markers.map(renderMarker)}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
