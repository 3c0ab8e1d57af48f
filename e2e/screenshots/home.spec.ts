import { Account } from '../support/Account';
import { test } from '../support/fixtures';

test('home with a history', async ({ phone, capture }) => {
  await phone.launch(await Account.signInSeeded('amateur'));
  await phone.getText(phone.t('home.logAgain')).waitFor();
  await capture('home-history');
});

test('home and logbook of a new account', async ({ phone, capture }) => {
  const { t } = phone;
  const account = await Account.signUp();
  await phone.page.route('**/sync?*', (route) => route.abort());
  await phone.launch(account);
  await phone.getText(t('common.sync.firstSyncFailedTitle')).waitFor();
  await capture('home-first-sync-failed');

  await phone.page.unroute('**/sync?*');
  await phone.restart();
  await phone.getText(t('home.firstPlot.title')).waitFor();
  await phone.openTab('Logbook');
  await capture('logbook-empty');

  await phone.setAirplaneMode(true);
  await phone.openTab('Home');
  await capture('home-first-plot-offline');

  await account.createPlot();
  await phone.setAirplaneMode(false);
  await phone.getText(t('home.firstActivity.title')).waitFor();
  await capture('home-no-activity');
});
