import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Coordinate } from '../src/api/generated';

/** The test file must call `jest.mock('expo-location')`. */
export function setDeviceLocation(state: Coordinate | 'denied' | 'services_disabled' | 'no_fix') {
  const permission: any = { granted: state !== 'denied' };
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(getCurrentPositionAsync).mockImplementation(async (): Promise<any> => {
    if (state === 'no_fix') return new Promise(() => undefined);
    if (typeof state === 'string') throw new Error(state);
    return { coords: { latitude: state.lat, longitude: state.lng } };
  });
}
