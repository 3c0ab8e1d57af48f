import { Account, generateEmail, PASSWORD } from '../support/Account';
import { expect, test } from '../support/fixtures';

test('welcome and sign-up', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.launch();
  await expect(phone.getControl('button', /Google$/)).toBeVisible();
  await capture('onboarding-welcome');
  await phone.page.getByRole('link').last().click();
  await capture('onboarding-privacy');
  await phone.press(t('common.close'));

  await phone.press(t('onboarding.welcome.continueWithEmail'));
  await capture('onboarding-sign-up');
  await phone.press(t('onboarding.signUp.submit'));
  await capture('onboarding-sign-up-errors');

  await phone.fill(t('onboarding.credentials.email'), generateEmail());
  await phone.fill(t('onboarding.credentials.password'), PASSWORD);
  await phone.setAirplaneMode(true);
  await phone.press(t('onboarding.signUp.submit'));
  await expect(phone.getText(t('errors.network_error'))).toBeVisible();
  await capture('onboarding-unreachable');
});

test('profile, location and an expired session', async ({ phone, capture, context }) => {
  const { t, page } = phone;
  const account = await Account.signUp(null);
  await page.route('**/catalog/*', (route) => route.fulfill({ status: 503 }));
  await phone.launch(account);
  await expect(phone.getText(t('onboarding.profile.loadFailed.crops'))).toBeVisible();
  await capture('onboarding-profile-load-error');

  await page.unroute('**/catalog/*');
  await phone.restart();
  await phone.fill(t('onboarding.profile.name'), 'Hillside Garden');
  await phone.press(new RegExp(t('onboarding.profile.chooseRegion')));
  await capture('onboarding-regions');
  await phone.fill(t('onboarding.profile.searchRegions'), 'bretagne', 'searchbox');
  await phone.press(/^(Brittany|Bretagne)/, 'radio');
  await capture('onboarding-profile');
  await phone.press(/^Tomat/, 'checkbox');
  await phone.press(/^(Courgette|Zucchini)/, 'checkbox');
  await capture('onboarding-profile-crops');

  await phone.press(t('onboarding.profile.submit'));
  await expect(phone.getText(t('onboarding.location.title'))).toBeVisible();
  await capture('onboarding-location');
  await context.grantPermissions([]);
  await phone.press(t('onboarding.location.allow'));
  await expect(phone.getText(t('onboarding.location.denied'))).toBeVisible();
  await capture('onboarding-location-denied');

  await account.http.post('/auth/logout');
  await phone.restart();
  await expect(phone.getText(t('onboarding.signIn.sessionExpired'))).toBeVisible();
  await capture('onboarding-session-expired');
});
