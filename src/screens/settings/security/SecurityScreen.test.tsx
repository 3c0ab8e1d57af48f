import { fireEvent, screen } from '@testing-library/react-native';

import { openSettings } from '../../../../tests/openSettings';
import { pressControl } from '../../../../tests/pressControl';

const SECURITY = { providers: [], otherSessionCount: 2, isCurrentPasswordRequired: true };

function buildFieldError(field: string, code: string) {
  return { status: 422, data: { code, fields: [{ field, code }] } };
}

async function openSecurity({ hasPassword = true, isCurrentPasswordRequired = true } = {}) {
  const app = await openSettings({ profile: { hasPassword } });
  app.api.setResponse('GET /me/security', { ...SECURITY, isCurrentPasswordRequired });
  app.api.setResponse('PUT /me/password', app.api.user);
  await pressControl(/^Sign-in and security/);
  return app;
}

async function submitPasswords(fields: Record<string, string>) {
  await pressControl(/^(Change|Set a) password/);
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressControl('Save password');
}

it('changes the password', async () => {
  const { api } = await openSecurity();

  await submitPasswords({ 'Current password': 'old-password', 'New password': 'new-password' });

  await screen.findByText('Password saved');
  expect(api.getRequests('PUT /me/password')[0]?.body).toEqual({
    currentPassword: 'old-password',
    newPassword: 'new-password',
  });
});

it('sets a first password without asking for a current one', async () => {
  await openSecurity({ hasPassword: false, isCurrentPasswordRequired: false });

  await submitPasswords({ 'New password': 'new-password' });

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
});

it.each([
  ['currentPassword', 'incorrect_password', 'This is not your current password.'],
  ['newPassword', 'password_too_long', 'This password is too long.'],
])('explains the refusal of %s with %s', async (field, code, expectedText) => {
  const { api } = await openSecurity();
  api.setHandler('PUT /me/password', () => buildFieldError(field, code));

  await submitPasswords({ 'Current password': 'old-password', 'New password': 'new-password' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('adds the current password field when the server starts to require it', async () => {
  const { api } = await openSecurity({ isCurrentPasswordRequired: false });
  api.setHandler('PUT /me/password', () =>
    buildFieldError('currentPassword', 'current_password_required'),
  );

  await submitPasswords({ 'New password': 'new-password' });

  expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
});

it('signs out the other devices after a confirmation', async () => {
  const { api } = await openSecurity();
  await screen.findByText('2 other devices');
  api.setHandler('DELETE /me/sessions/others', () => {
    api.setResponse('GET /me/security', { ...SECURITY, otherSessionCount: 0 });
    return { status: 204 };
  });
  await pressControl('Sign out of other devices');

  await pressControl('Sign them out');

  expect(await screen.findByText('The only device signed in')).toBeOnTheScreen();
});
