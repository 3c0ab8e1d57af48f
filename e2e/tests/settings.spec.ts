import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';

test('a profile edit and a unit change reach the server, and keep the home location', async ({
  phone,
}) => {
  const account = await Account.signUp({ homeLat: 48.1, homeLng: -1.7 });
  await phone.launch(account);
  await phone.press('Profile and settings');

  await phone.press('Edit profile');
  await phone.press('More crops');
  await phone.fill('Search crops', 'mache', 'searchbox');
  await phone.press(/^Lamb.s lettuce/, 'checkbox');
  await phone.press('Apply');
  await phone.press('Save');
  await phone.press(/^Units/);
  await phone.press(/^Imperial/, 'radio');

  await expect
    .poll(() => account.getJson('/me'))
    .toMatchObject({ cropTypes: ['lambs_lettuce'], unitSystem: 'imperial', homeLat: 48.1 });
});

test('signing out revokes the session', async ({ phone }) => {
  const account = await Account.signUp();
  await phone.launch(account);
  await phone.press('Profile and settings');
  await phone.press('Sign out');
  await expect(phone.getText('Sign out of Cropkin?')).toBeVisible();

  await phone.press('Sign out');

  await expect(phone.getControl('button', 'Continue with e-mail')).toBeVisible();
  await expect
    .poll(async () => (await account.http.get('/me', { validateStatus: null })).status)
    .toBe(401);
});
