import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { useCallback, useState } from 'react';

import type { Coordinate } from '../api/generated';

/** `unavailable` covers disabled location services, no fix, and a timeout. */
export type LocationFailure = 'denied' | 'unavailable';

type LocationResult = { status: 'granted'; coordinate: Coordinate } | { status: LocationFailure };

type DeviceLocation = {
  isLocating: boolean;
  /** Shows the permission prompt if needed, so call it from a press. Never rejects. */
  requestLocation(): Promise<LocationResult>;
};

// expo-location has no timeout option, and a request without a fix can stay pending indefinitely.
const POSITION_TIMEOUT_MS = 15_000;

async function readLocation(): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    });
    // On Android, lower accuracies leave GPS off, and a field often has no Wi-Fi or cell signal.
    const positionRequest = getCurrentPositionAsync({ accuracy: Accuracy.High });
    const position = await Promise.race([positionRequest, timeout]);
    if (!position) return { status: 'unavailable' };

    const { latitude: lat, longitude: lng } = position.coords;
    return { status: 'granted', coordinate: { lat, lng } };
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}

export function useDeviceLocation(): DeviceLocation {
  const [isLocating, setIsLocating] = useState(false);

  const requestLocation = useCallback(async (): Promise<LocationResult> => {
    setIsLocating(true);
    const result = await readLocation();
    setIsLocating(false);
    return result;
  }, []);

  return { isLocating, requestLocation };
}
