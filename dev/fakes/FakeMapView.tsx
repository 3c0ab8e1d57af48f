import { useImperativeHandle, useRef, useState, type ReactNode, type WheelEvent } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { createMapViewport } from './createMapViewport';
import { FakeMapBackground } from './FakeMapBackground';
import { FakeMapMarker } from './FakeMapMarker';
import { getClientPosition, usePointerGesture } from './usePointerGesture';
import { getPolygonStyle } from '../../src/components/map/getPolygonStyle';
import { MapButton } from '../../src/components/map/MapButton';
import type { MapRegion, Offset } from '../../src/domain/projection';
import type { MapPolygon, MapViewProps } from '../../src/services/types';
import { useTheme } from '../../src/theme/ThemeContext';
import { spacing } from '../../src/theme/tokens';

/** The wheel distance that doubles or halves the scale. */
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

/** A map without tiles. It pans by dragging, and zooms with the wheel or its own buttons. */
export function FakeMapView({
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
  const surfaceRef = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [gridOrigin] = useState(initialRegion.center);
  const [region, setRegion] = useState(initialRegion);
  const [draggedMarker, setDraggedMarker] = useState<{ id: string; pixel: Offset }>();
  const viewport = createMapViewport(region, size);

  function moveCamera(nextRegion: MapRegion): void {
    setRegion(nextRegion);
    onRegionChange?.(createMapViewport(nextRegion, size).visibleRegion);
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has a layout size of 0.
    if (layout.width === 0 || layout.height === 0) return;
    setSize(layout);
    onRegionChange?.(createMapViewport(region, layout).visibleRegion);
  }

  function getPixel(clientPosition: Offset): Offset {
    const { x, y } = surfaceRef.current?.getBoundingClientRect() ?? { x: 0, y: 0 };
    return { x: clientPosition.x - x, y: clientPosition.y - y };
  }

  function handleWheel(event: WheelEvent): void {
    const zoomFactor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
    moveCamera(viewport.getZoomedRegion(zoomFactor, getPixel(getClientPosition(event))));
  }

  const handlers = usePointerGesture({
    onPress(position) {
      const polygonId = document.elementFromPoint(position.x, position.y)?.getAttribute('data-id');
      const polygon = polygons.find(({ id }) => id === polygonId);
      if (polygon?.onPress) polygon.onPress();
      else onPress?.(viewport.convertToCoordinate(getPixel(position)));
    },
    onLongPress: (position) => onLongPress?.(viewport.convertToCoordinate(getPixel(position))),
    onDrag(position, previous) {
      const translation = { x: position.x - previous.x, y: position.y - previous.y };
      setRegion((current) => createMapViewport(current, size).getPannedRegion(translation));
    },
    onDragEnd: () => onRegionChange?.(viewport.visibleRegion),
  });

  function renderPolygon({ id, points, tone }: MapPolygon): ReactNode {
    const { fillColor, strokeColor, strokeWidth } = getPolygonStyle(theme, tone, isSatellite);
    const pixels = points.map(viewport.convertToPixel);
    return (
      <polygon
        key={id}
        data-id={id}
        points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill={fillColor}
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
    );
  }

  return (
    <View
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, styles.map, !isInteractive && styles.inert]}
    >
      <FakeMapBackground
        metersPerPixel={viewport.metersPerPixel}
        gridOrigin={viewport.convertToPixel(gridOrigin)}
        isSatellite={isSatellite}
      />
      <div
        {...handlers}
        ref={surfaceRef}
        role="application"
        aria-label={label}
        onWheel={handleWheel}
        style={{ position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' }}
      >
        <svg width="100%" height="100%" display="block">
          {polygons.map(renderPolygon)}
        </svg>
      </div>
      {markers.map((marker) => (
        <FakeMapMarker
          key={marker.id}
          marker={marker}
          pixel={
            draggedMarker?.id === marker.id
              ? draggedMarker.pixel
              : viewport.convertToPixel(marker.coordinate)
          }
          onWheel={handleWheel}
          onDrag={(position) => setDraggedMarker({ id: marker.id, pixel: getPixel(position) })}
          onDragEnd={(position) => {
            setDraggedMarker(undefined);
            marker.onDragEnd?.(viewport.convertToCoordinate(getPixel(position)));
          }}
        />
      ))}
      {isInteractive && (
        <View style={styles.zoomButtons}>
          <MapButton
            icon="add"
            label="Zoom in"
            onPress={() => moveCamera(viewport.getZoomedRegion(2))}
          />
          <MapButton
            icon="remove"
            label="Zoom out"
            onPress={() => moveCamera(viewport.getZoomedRegion(0.5))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', left: spacing.lg, bottom: 2 * spacing.xl, gap: spacing.sm },
});
