import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

import type { MapViewHandle, MapViewProps } from '../types';
import { NativeMapView } from './NativeMapView';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {},
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));

const COORDINATE = { lat: 48, lng: -2 };
const LAT_LNG = { latitude: 48, longitude: -2 };
const REGION = { center: COORDINATE, latDelta: 0.1, lngDelta: 0.2 };
const NATIVE_REGION = { ...LAT_LNG, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const TRIANGLE = [COORDINATE, { lat: 49, lng: -2 }, { lat: 49, lng: -1 }];
const MARKER = { id: 'farm', coordinate: COORDINATE, label: 'Farm', children: <Text>12</Text> };
const EVENT = { nativeEvent: { coordinate: LAT_LNG } };
const animateToRegion = jest.fn();

function renderMap(props: Partial<MapViewProps> = {}) {
  render(<NativeMapView label="Map" initialRegion={REGION} {...props} />, {
    createNodeMock: () => ({ animateToRegion }),
  });
  return screen.getByLabelText('Map');
}

it.each([
  ['a build with an iOS key', 'bare', true, 'google'],
  ['a build without an iOS key', 'bare', false, undefined],
  ['Expo Go', 'storeClient', true, undefined],
])('selects the provider of %s', (_name, executionEnvironment, hasIosGoogleMaps, iosProvider) => {
  Object.assign(Constants, {
    executionEnvironment,
    expoConfig: { extra: { hasIosGoogleMaps } },
  });

  expect(renderMap().props.provider).toBe(Platform.OS === 'ios' ? iosProvider : 'google');
});

it('starts at the initial region', () => {
  expect(renderMap()).toHaveProp('initialRegion', NATIVE_REGION);
});

it('shows labeled imagery in satellite view', () => {
  expect(renderMap({ isSatellite: true })).toHaveProp('mapType', 'hybrid');
});

it('moves the camera', () => {
  const ref = createRef<MapViewHandle>();
  renderMap({ ref });

  ref.current?.moveCamera(REGION);

  expect(animateToRegion).toHaveBeenCalledWith(NATIVE_REGION);
});

it('repeats a pending camera move when the map becomes ready', () => {
  const ref = createRef<MapViewHandle>();
  const map = renderMap({ ref });
  ref.current?.moveCamera(REGION);

  fireEvent(map, 'mapReady');

  expect(animateToRegion).toHaveBeenNthCalledWith(2, NATIVE_REGION);
});

it('reports the visible region', () => {
  const onRegionChange = jest.fn();

  fireEvent(renderMap({ onRegionChange }), 'regionChangeComplete', NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it.each([
  ['press', 'onPress'],
  ['poiClick', 'onPress'],
  ['longPress', 'onLongPress'],
])('passes the coordinate of %s to %s', (eventName, propName) => {
  const handler = jest.fn();

  fireEvent(renderMap({ [propName]: handler }), eventName, EVENT);

  expect(handler).toHaveBeenCalledWith(COORDINATE);
});

it('does not report a marker press as a map press', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), {
    nativeEvent: { action: 'marker-press', coordinate: LAT_LNG },
  });

  expect(onPress).not.toHaveBeenCalled();
});

it('does not report a polygon press as a map press', () => {
  const [onPress, onPolygonPress] = [jest.fn(), jest.fn()];
  const map = renderMap({
    onPress,
    polygons: [{ id: 'plot', points: TRIANGLE, tone: 'primary', onPress: onPolygonPress }],
  });

  fireEvent.press(screen.UNSAFE_getByType(Polygon), EVENT);
  fireEvent.press(map, EVENT);

  expect(onPolygonPress).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

it('reports a positive lngDelta across the antimeridian', () => {
  const onRegionChange = jest.fn();

  fireEvent(renderMap({ onRegionChange }), 'regionChangeComplete', {
    ...NATIVE_REGION,
    longitudeDelta: -350,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ ...REGION, lngDelta: 10 });
});

it('reports a press on the content of a marker', () => {
  const onPress = jest.fn();
  renderMap({ markers: [{ ...MARKER, onPress }] });

  fireEvent.press(screen.getByText('12'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('reports the end of a marker drag', () => {
  const onDragEnd = jest.fn();
  renderMap({ markers: [{ ...MARKER, onDragEnd }] });

  fireEvent(screen.getByLabelText('Farm'), 'dragEnd', EVENT);

  expect(screen.getByLabelText('Farm')).toHaveProp('draggable', true);
  expect(onDragEnd).toHaveBeenCalledWith(COORDINATE);
});

it.each([
  [0, 0, 0],
  [2, 1, 0],
  [3, 0, 1],
])('draws %i points as %i lines and %i polygons', (pointCount, lineCount, polygonCount) => {
  renderMap({ polygons: [{ id: 'plot', points: TRIANGLE.slice(0, pointCount), tone: 'primary' }] });

  expect(screen.UNSAFE_queryAllByType(Polyline)).toHaveLength(lineCount);
  expect(screen.UNSAFE_queryAllByType(Polygon)).toHaveLength(polygonCount);
});
