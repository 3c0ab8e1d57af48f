import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../tests/FakeApi';
import { fillField } from '../../../tests/fillField';
import { pressControl } from '../../../tests/pressControl';
import { renderApp } from '../../../tests/renderApp';

const CODE_BUTTON = 'E-mail me a code instead';

async function openSignIn({ hasPassword = true, email = ' grower@example.com ' } = {}) {
  const app = await renderApp({ isSignedIn: false, profile: { hasPassword } });
  const { api } = app;
  api.setHandler('POST /auth/code', () => ({ status: 204 }));
  api.setResponse('POST /auth/code/verify', { token: 'code-token', user: api.user });
  api.setResponse('PUT /me/password', { ...api.user, hasPassword: true });
  await pressControl('I already have an account');
  await fillField('E-mail', email);
  return app;
}

it('signs in as soon as a code is pasted, whatever surrounds its digits', async () => {
  const { api } = await openSignIn();
  await pressControl(CODE_BUTTON);

  await fillField('Code', ' 012 345\n');

  await screen.findByRole('tab', { name: 'Home' });
  expect(api.getRequests('POST /auth/code/verify').map(({ body }) => body)).toEqual([
    { email: 'grower@example.com', code: '012345', language: 'en' },
  ]);
});

it('requests no code for an invalid address', async () => {
  const { api } = await openSignIn({ email: 'grower' });

  await pressControl('Forgot password?');

  expect(await screen.findByText(/^Enter an address/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code')).toEqual([]);
});

it('stays on the form when the mail cannot be sent', async () => {
  const { api } = await openSignIn();
  api.setHandler('POST /auth/code', () => buildErrorResponse(503, 'mail_unavailable'));

  await pressControl(CODE_BUTTON);

  expect(await screen.findByText(/^The e-mail could not be sent/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Code')).toBeNull();
});

it.each([
  ['invalid_code', /^That code is not right/],
  ['code_expired', /^This code no longer works/],
])('clears the field and explains %s', async (code, expectedText) => {
  const { api } = await openSignIn();
  api.setHandler('POST /auth/code/verify', () => buildErrorResponse(401, code));
  await pressControl(CODE_BUTTON);

  await fillField('Code', '111111');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

it('keeps the code for a retry when the server is unreachable', async () => {
  const { api } = await openSignIn();
  await pressControl(CODE_BUTTON);
  await screen.findByLabelText('Code');
  api.isOffline = true;
  await fillField('Code', '123456');
  await screen.findByText(/^Cropkin cannot reach the server/);
  api.isOffline = false;

  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('sends a new code after the countdown, which then restarts', async () => {
  const { api } = await openSignIn();
  await pressControl(CODE_BUTTON);
  await screen.findByText(/new code in 30/);
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await pressControl('Send a new code');

  expect(await screen.findByText(/new code in 30/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code')).toHaveLength(2);
});

it('saves a new password with the session of the code after "Forgot password?"', async () => {
  const { api } = await openSignIn();
  await pressControl('Forgot password?');
  await fillField('Code', '123456');
  await fillField('New password', 'new-password');

  await pressControl('Save password');

  await screen.findByRole('tab', { name: 'Home' });
  expect(api.getRequests('PUT /me/password')).toMatchObject([
    { token: 'code-token', body: { newPassword: 'new-password' } },
  ]);
});

describe('for an account without a password', () => {
  async function openPasswordOffer() {
    const app = await openSignIn({ hasPassword: false });
    await pressControl(CODE_BUTTON);
    await fillField('Code', '123456');
    await screen.findByRole('heading', { name: 'Choose a password' });
    return app;
  }

  it.each(['Not now', 'Close'])('signs in when the offer is declined with "%s"', async (name) => {
    await openPasswordOffer();

    await pressControl(name);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('is signed in after a restart during the offer', async () => {
    const { restartApp } = await openPasswordOffer();

    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
