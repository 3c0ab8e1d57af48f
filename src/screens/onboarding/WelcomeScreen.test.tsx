import { screen, waitFor } from '@testing-library/react-native';

import { APP_CONFIG } from '../../../tests/appConfig';
import { buildErrorResponse } from '../../../tests/FakeApi';
import { pressControl } from '../../../tests/pressControl';
import { renderApp } from '../../../tests/renderApp';
import { appleIdentityProvider } from '../../services/native/appleIdentityProvider';
import { googleIdentityProvider } from '../../services/native/googleIdentityProvider';

const GOOGLE_LABEL = 'Continue with Google';

async function renderWelcome({ config = APP_CONFIG, isAvailable = true, isOffline = false } = {}) {
  const requestCredential = jest.fn().mockResolvedValue({ identityToken: 'identity-token' });
  const google = {
    ...googleIdentityProvider,
    isAvailable: async () => isAvailable,
    requestCredential,
  };
  const apple = {
    ...appleIdentityProvider,
    isAvailable: async () => true,
    SignInButton: jest.fn(() => null),
  };
  const app = await renderApp({
    isSignedIn: false,
    services: { identityProviders: { apple, google } },
    configureApi(api) {
      api.isOffline = isOffline;
      api.setResponse('GET /config', config);
      api.setResponse('POST /auth/oauth', { token: 'new-token', user: api.user });
    },
  });
  if (!isOffline) await waitFor(() => expect(apple.SignInButton).toHaveBeenCalled());
  return { ...app, requestCredential };
}

it('signs in with the credential of the provider', async () => {
  const { api } = await renderWelcome();

  await pressControl(GOOGLE_LABEL);

  await screen.findByRole('tab', { name: 'Home' });
  expect(api.getRequests('POST /auth/oauth')[0]?.body).toEqual({
    provider: 'google',
    identityToken: 'identity-token',
    language: 'en',
  });
});

it('hides a provider that the server has not enabled', async () => {
  await renderWelcome({ config: { ...APP_CONFIG, providers: ['apple'] } });

  expect(screen.queryByRole('button', { name: GOOGLE_LABEL })).toBeNull();
});

it('hides a provider that the phone does not support', async () => {
  await renderWelcome({ isAvailable: false });

  expect(screen.queryByRole('button', { name: GOOGLE_LABEL })).toBeNull();
});

it('neither sends nor shows anything on cancel', async () => {
  const { api, requestCredential } = await renderWelcome();
  requestCredential.mockResolvedValue(null);

  await pressControl(GOOGLE_LABEL);

  await screen.findByRole('button', { name: GOOGLE_LABEL });
  expect(screen.queryByText(/did not work/)).toBeNull();
  expect(api.getRequests('POST /auth/oauth')).toEqual([]);
});

it('explains a failure of the provider', async () => {
  const { requestCredential } = await renderWelcome();
  requestCredential.mockRejectedValue(new Error('DEVELOPER_ERROR'));

  await pressControl(GOOGLE_LABEL);

  expect(await screen.findByText(/^Signing in with Google did not work/)).toBeOnTheScreen();
});

it('explains a token that the server refuses', async () => {
  const { api } = await renderWelcome();
  api.setHandler('POST /auth/oauth', () => buildErrorResponse(401, 'invalid_identity_token'));

  await pressControl(GOOGLE_LABEL);

  expect(await screen.findByText(/^Your sign-in could not be confirmed/)).toBeOnTheScreen();
});

it('loads the providers on retry after the server was unreachable', async () => {
  const { api } = await renderWelcome({ isOffline: true });
  await screen.findByText(/cannot be reached/);
  api.isOffline = false;

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: GOOGLE_LABEL })).toBeOnTheScreen();
});

it.each([
  ['terms', 'Terms of use'],
  ['privacy notice', 'Privacy notice'],
])('opens the %s with the address of the operator', async (linkName, expectedTitle) => {
  await renderWelcome();

  await pressControl(linkName, 'link');

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.getByText(/operator@example.com/)).toBeOnTheScreen();
});

it('stays open after a 401 for an account without a password', async () => {
  await renderApp({
    profile: { hasPassword: false },
    configureApi: (api) => api.setHandler('GET /sync', () => buildErrorResponse(401)),
  });

  expect(await screen.findByText(/^You have been signed out/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Cropkin' })).toBeOnTheScreen();
});
