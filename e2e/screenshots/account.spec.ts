import { Account, PASSWORD } from '../support/Account';
import { expect, test } from '../support/fixtures';
import { readMailedCode } from '../support/readMailedCode';

test('forgotten password', async ({ phone, capture }) => {
  const { t } = phone;
  const { email } = await Account.signUp();
  await phone.launch();
  await phone.press(t('onboarding.signUp.switchMode'));
  await phone.fill(t('onboarding.credentials.email'), email);
  await capture('account-sign-in');

  await phone.press(t('onboarding.signIn.forgotPassword'));
  await phone.fill(t('onboarding.code.label'), '482');
  await capture('account-code');
  const code = await readMailedCode(email);
  await phone.fill(t('onboarding.code.label'), code === '000000' ? '111111' : '000000');
  await expect(phone.getText(t('errors.invalid_code'))).toBeVisible();
  await capture('account-code-error');

  await phone.fill(t('onboarding.code.label'), code);
  await expect(phone.getText(t('onboarding.newPassword.title'))).toBeVisible();
  await capture('account-new-password');
});

test('security and about', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.launch(await (await Account.signUp()).signInAgain());
  await phone.press(t('common.profileButton'));
  await phone.press(t('about.title'));
  await expect(phone.getControl('button', /^Contact/)).toBeVisible();
  await capture('account-about');
  await phone.press(t('about.terms.title'));
  await capture('account-terms');
  await phone.press(t('common.close'));
  await phone.getText(t('about.credits.transcriptions')).scrollIntoViewIfNeeded();
  await capture('account-credits');
  await phone.press(t('common.back'));

  await phone.press(t('account.security.title'));
  await expect(phone.getText(t('account.devices.current'))).toBeVisible();
  await capture('account-security');
  await phone.press(new RegExp(t('account.password.change')));
  await phone.fill(t('account.password.current'), 'wrong-password');
  await phone.fill(t('account.password.new'), PASSWORD);
  await phone.press(t('account.password.submit'));
  await expect(phone.getText(t('errors.incorrect_password'))).toBeVisible();
  await capture('account-change-password');
});

test('export and deletion', async ({ phone, capture }) => {
  const { t, page } = phone;
  await phone.launch(await Account.signUp());
  await phone.press(t('common.profileButton'));
  await phone.press(t('account.deletion.title'));
  await capture('account-delete');

  await phone.press(t('account.deletion.exportFirst'));
  await capture('account-export');
  await page.route('**/me/export', (route) => route.abort());
  await phone.press(t('account.export.submit'));
  await expect(phone.getText(t('errors.download_failed'))).toBeVisible();
  await capture('account-export-error');
  await page.route('**/me/export', () => undefined);
  await phone.press(t('account.export.submit'));
  await capture('account-export-progress');
  await phone.press(t('common.back'));

  await phone.press(t('account.deletion.submit'));
  await capture('account-delete-confirm');
  await phone.press(t('account.deletion.confirm'));
  await expect(phone.getControl('button', /Google$/)).toBeVisible();
  await capture('account-deleted');
});

test('account screens offline', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.launch(await Account.signUp());
  await phone.press(t('common.profileButton'));
  await phone.setAirplaneMode(true);
  await phone.press(t('account.security.title'));
  await expect(phone.getControl('button', t('common.retry'))).toBeVisible();
  await capture('account-security-offline');
  await phone.press(t('common.back'));

  await phone.press(t('account.deletion.title'));
  await phone.press(t('account.deletion.submit'));
  await phone.press(t('account.deletion.confirm'));
  await expect(phone.getText(t('errors.network_error'))).toBeVisible();
  await capture('account-delete-offline');
});
