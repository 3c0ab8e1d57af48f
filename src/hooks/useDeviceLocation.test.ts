import { act, renderHook } from '@testing-library/react-native';

import { useDeviceLocation } from './useDeviceLocation';
import { setDeviceLocation } from '../../tests/setDeviceLocation';

jest.mock('expo-location');

async function requestLocation() {
  const { result } = renderHook(useDeviceLocation);
  return act(async () => {
    const request = result.current.requestLocation();
    await jest.runAllTimersAsync();
    return request;
  });
}

it('returns the coordinate when the permission is granted', async () => {
  const coordinate = { lat: 48.1, lng: -1.7 };
  setDeviceLocation(coordinate);

  expect(await requestLocation()).toEqual({ status: 'granted', coordinate });
});

it.each([
  ['denied', 'denied'],
  ['services_disabled', 'unavailable'],
  ['no_fix', 'unavailable'],
] as const)('reports the device state %s as %s', async (deviceState, expectedStatus) => {
  setDeviceLocation(deviceState);

  expect(await requestLocation()).toEqual({ status: expectedStatus });
});
