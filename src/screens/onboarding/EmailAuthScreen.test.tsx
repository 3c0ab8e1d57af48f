import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../tests/FakeApi';
import { renderApp } from '../../../tests/renderApp';
import { submitCredentials } from '../../../tests/submitCredentials';

async function openForm(mode: 'signUp' | 'signIn') {
  const app = await renderApp({ isSignedIn: false });
  app.api.setResponse('POST /auth/login', { token: 'new-token', user: app.api.user });
  const name = mode === 'signUp' ? 'Continue with e-mail' : 'I already have an account';
  await app.user.press(screen.getByRole('button', { name }));
  return app;
}

it('trims the address but not the password', async () => {
  const { api } = await openForm('signIn');

  await submitCredentials(' grower@example.com ', ' password ');

  await screen.findByRole('tab', { name: 'Home' });
  expect(api.getRequests('POST /auth/login')[0]?.body).toEqual({
    email: 'grower@example.com',
    password: ' password ',
  });
});

it('shows inline errors and sends nothing for invalid sign-up input', async () => {
  const { api } = await openForm('signUp');

  await submitCredentials('grower', 'short');

  expect(await screen.findByRole('alert', { name: /Enter an address/ })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /at least 8 characters/ })).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/signup')).toEqual([]);
});

it('reports a wrong password', async () => {
  const { api } = await openForm('signIn');
  api.setHandler('POST /auth/login', () => buildErrorResponse(401, 'invalid_credentials'));

  await submitCredentials('grower@example.com');

  expect(await screen.findByRole('alert', { name: /password is incorrect/ })).toBeOnTheScreen();
});

it('keeps the input for sign-in when the address is taken', async () => {
  const { api, user } = await openForm('signUp');
  api.setHandler('POST /auth/signup', () => buildErrorResponse(409, 'email_taken'));
  await submitCredentials('grower@example.com');
  await screen.findByRole('alert', { name: /already has an account/ });

  await user.press(screen.getByRole('button', { name: 'I already have an account' }));
  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('offers a retry when the server is unreachable', async () => {
  const { api, user } = await openForm('signIn');
  api.isOffline = true;
  await submitCredentials('grower@example.com');
  await screen.findByText(/cannot reach the server/);
  api.isOffline = false;

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('reports a session that cannot be stored', async () => {
  const { device } = await openForm('signIn');
  device.storage.isFull = true;

  await submitCredentials('grower@example.com');

  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
});

it('masks the password until it is revealed', async () => {
  const { user } = await openForm('signIn');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
