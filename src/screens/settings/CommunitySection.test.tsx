import { screen, waitFor } from '@testing-library/react-native';

import { openSettings } from '../../../tests/openSettings';
import { pressControl } from '../../../tests/pressControl';

function openSettingsWithPreferences() {
  let preferences = { isOptedOut: false };
  return openSettings({
    configureApi(api) {
      api.setHandler('GET /leaderboards/preferences', () => ({ data: preferences }));
      api.setHandler('PUT /leaderboards/preferences', ({ body }) => ({
        data: (preferences = body),
      }));
    },
  });
}

it('opts out of the peer comparison', async () => {
  const { api } = await openSettings();

  await pressControl(/^Peer comparison/, 'switch');

  await waitFor(() => expect(api.user.peerComparisonOptIn).toBe(false));
  expect(screen.getByRole('switch', { name: /^Peer comparison/ })).not.toBeChecked();
});

it('opts out of the leaderboards', async () => {
  const { api } = await openSettingsWithPreferences();

  await pressControl(/^Appear on leaderboards/, 'switch');

  await screen.findByRole('switch', { name: /^Appear on leaderboards/, checked: false });
  expect(api.getRequests('PUT /leaderboards/preferences')[0]?.body).toEqual({ isOptedOut: true });
});

it.each([/^Peer comparison/, /^Appear on leaderboards/])(
  'reverts %s when its save fails',
  async (name) => {
    const { api } = await openSettingsWithPreferences();
    await screen.findByRole('switch', { name });
    api.isOffline = true;

    await pressControl(name, 'switch');

    await screen.findByText(/^Not saved. Cropkin cannot reach/);
    expect(await screen.findByRole('switch', { name, checked: true })).toBeOnTheScreen();
  },
);

it("opens the grower's own public profile", async () => {
  const { api } = await openSettings();

  await pressControl('Your public profile');

  await waitFor(() => expect(api.getRequests(`GET /users/${api.user.id}`)).not.toEqual([]));
});
