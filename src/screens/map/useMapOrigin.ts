import { getForegroundPermissionsAsync, PermissionStatus } from 'expo-location';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Coordinate } from '../../api/generated';
import { getRegionName } from '../../domain/regions';
import { useDeviceLocation, type LocationFailure } from '../../hooks/useDeviceLocation';
import { useLanguage } from '../../hooks/useLanguage';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

type LocationState = {
  status: 'unknown' | 'undetermined' | 'granted' | LocationFailure;
  coordinate?: Coordinate;
};

export type MapOrigin = {
  /** The device position when status is granted, else regionCentroid. */
  coordinate: Coordinate;
  status: LocationState['status'];
  regionCentroid: Coordinate;
  regionName: string;
  isLocating: boolean;
  /** Shows the permission prompt if needed. */
  locateDevice(): Promise<void>;
};

/**
 * Locates the device once it is online, if permission is already granted.
 * `onLocate` receives the result of each attempt: the device position, or undefined.
 */
export function useMapOrigin(
  onLocate: (position: Coordinate | undefined, regionCentroid: Coordinate) => void,
): MapOrigin {
  const { region } = useAppSelector(selectUser);
  if (!region) throw new Error('useMapOrigin requires a user with a region');
  const language = useLanguage();
  const isOffline = useAppSelector(selectIsOffline);
  const { isLocating, requestLocation } = useDeviceLocation();
  const [location, setLocation] = useState<LocationState>({ status: 'unknown' });
  const hasRequested = useRef(false);
  const regionCentroid = useMemo(() => ({ lat: region.lat, lng: region.lng }), [region]);

  async function locateDevice(): Promise<void> {
    hasRequested.current = true;
    const result: LocationState = await requestLocation();
    hasRequested.current = result.status !== 'denied';
    setLocation(result);
    onLocate(result.coordinate, regionCentroid);
  }

  const applyPermission = useEffectEvent((status: PermissionStatus) => {
    if (hasRequested.current) return;
    if (status !== PermissionStatus.GRANTED) setLocation({ status });
    else if (!isOffline) void locateDevice();
  });

  useEffect(() => {
    function checkPermission(): void {
      getForegroundPermissionsAsync().then(
        ({ status }) => applyPermission(status),
        () => setLocation({ status: 'unavailable' }),
      );
    }
    checkPermission();
    // The permission can change in the system settings while the app is in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkPermission();
    });
    return () => subscription.remove();
  }, [isOffline]);

  return {
    coordinate: location.coordinate ?? regionCentroid,
    status: location.status,
    regionCentroid,
    regionName: getRegionName(region, language),
    isLocating,
    locateDevice,
  };
}
