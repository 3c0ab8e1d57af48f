import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPlot } from '../../../tests/factories';
import { buildErrorResponse } from '../../../tests/FakeApi';
import { FakeStorage } from '../../../tests/fakeDevice';
import { renderApp, type AppOptions } from '../../../tests/renderApp';
import { setDeviceLocation } from '../../../tests/setDeviceLocation';
import { buildSaveMutation } from '../../domain/mutations';
import { createAccountStorage } from '../../store/jsonStorage';
import { writeQueueChanges } from '../../store/queueStorage';
import { themes } from '../../theme/themes';

jest.mock('expo-location');

async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
}

async function openSettings(options?: AppOptions) {
  const app = await renderApp(options);
  await pressControl('Profile and settings');
  return app;
}

/** Launches with one queued plot, whose replay the server answers with `status`. */
async function openSettingsWithQueue(status: number) {
  const storage = new FakeStorage();
  const mutation = { ...buildSaveMutation({ kind: 'plot', record: buildPlot() })!, id: 1 };
  await writeQueueChanges(createAccountStorage(storage, 'user-id'), [], [mutation]);
  return openSettings({
    profile: { id: 'user-id' },
    services: { storage },
    configureApi: (api) => api.setHandler('POST /plots', () => buildErrorResponse(status)),
  });
}

describe('profile', () => {
  it('sends only the edited field, and shows it in the header', async () => {
    const { api } = await openSettings();
    await pressControl('Edit profile');
    fireEvent.changeText(await screen.findByLabelText('Display name'), 'Allotment 12');

    await pressControl('Save');

    expect(await screen.findByText('Allotment 12')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ displayName: 'Allotment 12' });
  });

  it('asks before it discards an edit', async () => {
    await openSettings();
    await pressControl('Edit profile');
    await pressControl('Carrot', 'checkbox');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('sets the home location from the device', async () => {
    setDeviceLocation({ lat: 48.1173, lng: -1.6778 });
    await openSettings();
    await pressControl(/Home location/);

    await pressControl('Use my location');

    expect(await screen.findByText('48.117° N · 1.678° W')).toBeOnTheScreen();
  });

  it('removes the home location', async () => {
    const { api } = await openSettings({ profile: { homeLat: 0, homeLng: 32.5 } });
    await pressControl(/Home location/);

    await pressControl('Remove home location');

    await screen.findByText('Not set');
    expect(api.user).toMatchObject({ homeLat: null, homeLng: null });
  });
});

describe('preferences', () => {
  it('saves the unit system on the server', async () => {
    const { api } = await openSettings();
    await pressControl(/Units/);

    await pressControl(/Imperial/, 'radio');

    await waitFor(() => expect(api.user.unitSystem).toBe('imperial'));
  });

  it('restores the unit system when its save fails', async () => {
    const { api } = await openSettings();
    api.isOffline = true;
    await pressControl(/Units/);

    await pressControl(/Imperial/, 'radio');

    expect(await screen.findByText(/Not saved. Cropkin cannot reach/)).toBeOnTheScreen();
    expect(await screen.findByText('Metric')).toBeOnTheScreen();
  });

  it('switches the language of the app and of the account', async () => {
    const { api } = await openSettings();
    await pressControl(/Language/);

    await pressControl('Français', 'radio');

    expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
    await waitFor(() => expect(api.user.language).toBe('fr'));
  });

  it('applies the dark theme', async () => {
    await openSettings();
    await pressControl(/Theme/);

    await pressControl('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: themes.dark.colors.text,
    });
  });
});

describe('sync', () => {
  it('sends the pending entries on request', async () => {
    const { api } = await openSettingsWithQueue(503);
    await screen.findByText('1 entry is waiting to sync');
    api.clearHandler('POST /plots');

    await pressControl('Sync now');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(api.getRecords('plot')).toHaveLength(1);
  });

  it('counts the rejected entries', async () => {
    await openSettingsWithQueue(422);

    expect(await screen.findByRole('button', { name: 'Not saved' })).toHaveTextContent(/1/);
  });
});

describe('sign-out', () => {
  it('warns while an entry is pending', async () => {
    const { api } = await openSettingsWithQueue(503);

    await pressControl('Sign out');

    expect(screen.getByText(/1 entry is only on this phone/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/logout')).toEqual([]);
  });

  it('revokes and deletes the token', async () => {
    const { api, device } = await openSettings();
    await pressControl('Sign out');

    await pressControl('Sign out');

    await screen.findByRole('heading', { name: 'Cropkin' });
    expect(api.getRequests('POST /auth/logout')).toHaveLength(1);
    expect(device.secureStore.values.size).toBe(0);
  });
});
