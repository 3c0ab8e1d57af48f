import { act, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, type LocationObject } from 'expo-location';
import { Linking } from 'react-native';

import { renderApp } from '../../../tests/renderApp';
import { setDeviceLocation } from '../../../tests/setDeviceLocation';

jest.mock('expo-location');

async function openLocationStep() {
  const app = await renderApp({ profile: { regionCode: null, region: null } });
  await app.user.press(await screen.findByRole('button', { name: /Choose your region/ }));
  await app.user.press(screen.getByRole('radio', { name: /Brittany/ }));
  await app.user.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText('Step 3 of 3');
  return app;
}

it('saves the position as the home location', async () => {
  setDeviceLocation({ lat: 48.1, lng: -1.7 });
  const { api, user } = await openLocationStep();

  await user.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(api.user).toMatchObject({ homeLat: 48.1, homeLng: -1.7 });
});

it('links to the system settings when the permission is denied', async () => {
  setDeviceLocation('denied');
  const { user } = await openLocationStep();
  await user.press(screen.getByRole('button', { name: 'Use my location' }));

  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('continues without a location when none is available', async () => {
  setDeviceLocation('services_disabled');
  const { user } = await openLocationStep();
  await user.press(screen.getByRole('button', { name: 'Use my location' }));
  await screen.findByText(/position could not be found/);

  await user.press(screen.getByRole('button', { name: 'Continue without location' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('discards a position that arrives after the step was skipped', async () => {
  setDeviceLocation('no_fix');
  let resolvePosition: (position: LocationObject) => void;
  jest
    .mocked(getCurrentPositionAsync)
    .mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
  const { api, user } = await openLocationStep();
  await user.press(screen.getByRole('button', { name: 'Use my location' }));
  await user.press(screen.getByRole('button', { name: 'Skip for now' }));

  await act(async () => {
    resolvePosition({ coords: { latitude: 48.1, longitude: -1.7 } } as LocationObject);
    await jest.advanceTimersByTimeAsync(1_000);
  });

  expect(api.user.homeLat).toBeNull();
});

it('resumes at the location step after a restart', async () => {
  const { restartApp } = await openLocationStep();

  await restartApp();

  expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
});
