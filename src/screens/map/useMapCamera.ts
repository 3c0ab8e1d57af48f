import { useState, type RefObject } from 'react';

import { useMapOrigin, type MapOrigin } from './useMapOrigin';
import type { Coordinate } from '../../api/generated';
import { getNearbyRegion, getNextSearchCenter, getProfileRegion } from '../../domain/nearbyRegions';
import type { MapRegion } from '../../domain/projection';
import type { MapViewHandle } from '../../services/types';
import { useAppSelector } from '../../store/hooks';
import { selectActivePlots } from '../../store/recordSelectors';

export type MapCamera = {
  origin: MapOrigin;
  initialRegion: MapRegion;
  visibleRegion: MapRegion;
  searchCenter: Coordinate;
  moveCamera(region: MapRegion): void;
  handleRegionChange(region: MapRegion): void;
};

/** Starts on the profile's region, and moves to the device position once that is known. */
export function useMapCamera(mapRef: RefObject<MapViewHandle | null>): MapCamera {
  const plots = useAppSelector(selectActivePlots);
  const moveCamera = (region: MapRegion): void => mapRef.current?.moveCamera(region);
  const origin = useMapOrigin((position, regionCentroid) =>
    moveCamera(position ? getNearbyRegion(position) : getProfileRegion(regionCentroid, plots)),
  );
  const [initialRegion] = useState(() => getProfileRegion(origin.regionCentroid, plots));
  const [visibleRegion, setVisibleRegion] = useState(initialRegion);
  const [searchCenter, setSearchCenter] = useState(origin.regionCentroid);

  function handleRegionChange(region: MapRegion): void {
    setVisibleRegion(region);
    setSearchCenter((center) => getNextSearchCenter(center, region.center));
  }

  return { origin, initialRegion, visibleRegion, searchCenter, moveCamera, handleRegionChange };
}
