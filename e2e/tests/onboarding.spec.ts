import { Account, generateEmail, PASSWORD } from '../support/Account';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function submitSignUp(phone: Phone, email = generateEmail(), password = PASSWORD) {
  await phone.press('Continue with e-mail');
  await phone.fill('E-mail', email);
  await phone.fill('Password', password);
  await phone.press('Create account');
}

async function submitProfile(phone: Phone) {
  await phone.fill('Display name', 'Allotment 12');
  await phone.press(/^Amateur/, 'radio');
  await phone.press(/^Region/);
  await phone.fill('Region or country', 'bretagne', 'searchbox');
  await phone.press(/^Brittany/, 'radio');
  await phone.press('Continue');
}

test('acceptance check 1: a new amateur finishes onboarding on the empty Home', async ({
  phone,
}) => {
  await phone.launch();

  await submitSignUp(phone);
  await submitProfile(phone);
  await phone.press('Skip for now');

  await expect(phone.getControl('button', 'Add your first plot')).toBeVisible();
});

test('onboarding resumes at each step after a restart', async ({ phone }) => {
  async function expectAcrossRestart(text: string) {
    await expect(phone.getText(text)).toBeVisible();
    await phone.restart();
    await expect(phone.getText(text)).toBeVisible();
  }

  await phone.launch();
  await expectAcrossRestart('Continue with e-mail');
  await submitSignUp(phone);
  await expectAcrossRestart('Step 2 of 3');
  await submitProfile(phone);
  await expectAcrossRestart('Step 3 of 3');
  await phone.press('Skip for now');
  await expectAcrossRestart('Analytics');
});

test('a granted location reaches the server', async ({ phone, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.1, longitude: -1.7 });
  const account = await Account.signUp(null);
  await phone.launch(account);
  await submitProfile(phone);

  await phone.press('Use my location');

  await expect(phone.getControl('tab', 'Home')).toBeVisible();
  expect(await account.getJson('/me')).toMatchObject({ homeLat: 48.1, homeLng: -1.7 });
});

test('sign-in succeeds after a wrong password is corrected', async ({ phone }) => {
  const account = await Account.signUp();
  await phone.launch();
  await phone.press('I already have an account');
  await phone.fill('E-mail', account.email.toUpperCase());
  await phone.fill('Password', 'wrong-password');
  await phone.press('Sign in');
  await expect(phone.getText('The e-mail or password is incorrect.')).toBeVisible();

  await phone.fill('Password', PASSWORD);
  await phone.press('Sign in');

  await expect(phone.getControl('tab', 'Home')).toBeVisible();
});

test('an address that the server rejects gets an inline error', async ({ phone }) => {
  await phone.launch();

  await submitSignUp(phone, 'grower@example');

  await expect(phone.getText(/^Enter an address/)).toBeVisible();
});

test('a password over 72 bytes gets an inline error', async ({ phone }) => {
  await phone.launch();

  await submitSignUp(phone, generateEmail(), 'é'.repeat(37));

  await expect(phone.getText('This password is too long.')).toBeVisible();
});
