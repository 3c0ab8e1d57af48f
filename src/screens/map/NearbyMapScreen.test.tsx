import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { buildProfile } from '../../../tests/communityFactories';
import { BRITTANY, buildPlot } from '../../../tests/factories';
import { buildErrorResponse, buildPage, type FakeApi } from '../../../tests/FakeApi';
import { buildPlace } from '../../../tests/mapFactories';
import { renderApp, type AppOptions } from '../../../tests/renderApp';
import { setDeviceLocation } from '../../../tests/setDeviceLocation';

jest.mock('expo-location');

const { DENIED, GRANTED, UNDETERMINED } = PermissionStatus;
const place = buildPlace();

async function renderHome(status: PermissionStatus, profile?: AppOptions['profile']) {
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue({
    status,
    granted: status === GRANTED,
    canAskAgain: true,
    expires: 'never',
  });
  const app = await renderApp({ plots: [buildPlot()], profile });
  app.api.setResponse('GET /places', buildPage([place]));
  app.api.setResponse('GET /nearby/activities', buildPage([]));
  await screen.findByRole('button', { name: 'Map' });
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

async function renderMap(permissionStatus = DENIED, configureApi?: (api: FakeApi) => void) {
  const app = await renderHome(permissionStatus);
  configureApi?.(app.api);
  await app.pressButton('Map');
  return app;
}

describe('location', () => {
  it('searches around the region centroid when permission is denied', async () => {
    const { api } = await renderMap();

    await screen.findByText('Location is off, so the map is centered on Brittany.');
    expect(api.getRequests('GET /places')[0]?.params).toMatchObject({
      lat: BRITTANY.lat,
      lng: BRITTANY.lng,
    });
  });

  it('does not prompt for permission before a press', async () => {
    await renderMap(UNDETERMINED);

    await screen.findByRole('button', { name: 'Locate me' });
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('measures distances from the device when permission is granted', async () => {
    setDeviceLocation({ lat: 48.26, lng: -2.8 });
    const { pressButton } = await renderMap(GRANTED);

    await pressButton('List (2)');

    expect(await screen.findByText('1.1 km · Market')).toBeOnTheScreen();
  });

  it('says when the position is not found', async () => {
    setDeviceLocation('services_disabled');

    await renderMap(GRANTED);

    expect(await screen.findByText(/^Your position was not found/)).toBeOnTheScreen();
  });

  async function renderOfflineMap() {
    const app = await renderHome(GRANTED);
    app.api.isOffline = true;
    await app.restartApp();
    await app.pressButton('Map');
    await screen.findByText('Offline. The map is centered on Brittany and shows your plots.');
    return app;
  }

  it('shows own plots when offline', async () => {
    await renderOfflineMap();

    expect(screen.getByLabelText('Kitchen garden')).toBeOnTheScreen();
  });

  it('does not locate the device when offline', async () => {
    await renderOfflineMap();

    expect(getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('locates the device on reconnection', async () => {
    setDeviceLocation({ lat: 48.26, lng: -2.8 });
    const { api } = await renderOfflineMap();

    api.isOffline = false;
    await act(() => jest.runOnlyPendingTimersAsync());

    await waitFor(() => expect(getCurrentPositionAsync).toHaveBeenCalledTimes(1));
  });
});

it('hides the markers of an unchecked layer', async () => {
  const { user } = await renderMap();
  await screen.findByLabelText('Quay market');

  await user.press(screen.getByRole('checkbox', { name: 'Markets' }));

  expect(screen.queryByLabelText('Quay market')).toBeNull();
});

it('reloads the markers after a failure', async () => {
  const { api, pressButton } = await renderMap(DENIED, (server) =>
    server.setHandler('GET /places', () => buildErrorResponse(503)),
  );
  await screen.findByText('Places and activities could not be loaded.');
  api.setResponse('GET /places', buildPage([place]));

  await pressButton('Try again');

  expect(await screen.findByLabelText('Quay market')).toBeOnTheScreen();
});

it('gives the radius in miles without rounding it up', async () => {
  const { pressButton } = await renderHome(DENIED, { unitSystem: 'imperial' });

  await pressButton('Map');

  expect(await screen.findByText('Within 15.5 mi')).toBeOnTheScreen();
});

it('lets a moderator hide a place', async () => {
  const { api, pressButton } = await renderHome(DENIED, { isModerator: true });
  api.setHandler(`POST /moderation/places/${place.id}`, () => ({ status: 204 }));
  await pressButton('Map');
  await pressButton('List (2)');
  await pressButton(/· Market/);

  await pressButton('Options for this place');
  await pressButton('Hide place');

  expect(await screen.findByText('Hidden from the community')).toBeOnTheScreen();
});

describe('the place form', () => {
  async function renderForm(name: string) {
    const app = await renderMap();
    app.api.setHandler('POST /places', ({ body }) => ({ data: body }));
    await app.pressButton('Add a place');
    await app.user.paste(screen.getByLabelText('Name'), name);
    return app;
  }

  it('tells a suspended user before they fill it in', async () => {
    const { api, pressButton } = await renderMap();
    api.setResponse(`GET /users/${api.user.id}`, buildProfile({ isSuspended: true }));

    await pressButton('Add a place');

    expect(await screen.findByText(/suspended you from posting/)).toBeOnTheScreen();
  });

  it('rejects a blank name', async () => {
    const { api, pressButton } = await renderForm('  ');

    await pressButton('Save');

    expect(await screen.findByText('Give this place a name.')).toBeOnTheScreen();
    expect(api.getRequests('POST /places')).toEqual([]);
  });

  it('sends one request for a double tap on Save', async () => {
    const { api } = await renderForm('Hill farm');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByRole('button', { name: 'Add a place' });
    expect(api.getRequests('POST /places')).toHaveLength(1);
  });

  it('stores an edit made after a timeout', async () => {
    const { api, user, pressButton } = await renderForm('Hill farm');
    api.setHandler('POST /places', () => 'timeout');
    await pressButton('Save');
    await screen.findByText(/^Not saved/);
    const storedPlace = api.getRequests('POST /places')[0]!.body;
    api.setResponse('POST /places', storedPlace);

    await user.paste(screen.getByLabelText('Name'), 'High farm');
    await pressButton('Save');

    await waitFor(() =>
      expect(api.getRequests(`PATCH /places/${storedPlace.id}`)[0]?.body.name).toBe('High farm'),
    );
  });
});
