import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Appearance, Linking } from 'react-native';

import { APP_CONFIG } from '../../../tests/appConfig';
import { openSettings, openSettingsWithQueue } from '../../../tests/openSettings';
import { pressControl } from '../../../tests/pressControl';
import { setDeviceLocation } from '../../../tests/setDeviceLocation';
import { themes } from '../../theme/themes';

jest.mock('expo-location');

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

  it('sets the home location from the map', async () => {
    await openSettings();
    await pressControl(/Home location/);
    await pressControl('Choose on the map');
    fireEvent.press(await screen.findByLabelText('Map of your home location'), {
      nativeEvent: { coordinate: { latitude: 47.5, longitude: -2.25 } },
    });

    await pressControl('Save');

    expect(await screen.findByText('47.5° N · 2.25° W')).toBeOnTheScreen();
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

  it('passes the theme to the native dialogs', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await openSettings();
    await pressControl(/Theme/);

    await pressControl('Dark', 'radio');

    expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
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

describe('moderation', () => {
  it('shows a moderator the total of reported items', async () => {
    const counts = { reportedPostCount: 1, reportedCommentCount: 2, reportedPlaceCount: 4 };

    await openSettings({
      profile: { isModerator: true },
      configureApi: (api) => api.setResponse('GET /moderation/counts', counts),
    });

    expect(await screen.findByText('7 to review')).toBeOnTheScreen();
  });

  it('has no row for other users', async () => {
    await openSettings();

    await screen.findByRole('heading', { name: 'Settings' });
    expect(screen.queryByText('Moderation')).toBeNull();
  });
});

describe('about', () => {
  it('opens a mail to the operator', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openSettings({ configureApi: (api) => api.setResponse('GET /config', APP_CONFIG) });
    await pressControl('About Cropkin');

    await pressControl(/^Contact/);

    expect(openUrl).toHaveBeenCalledWith('mailto:operator@example.com');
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
