import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';

test('a new plot gets a forecast that stays readable offline', async ({ phone }) => {
  const account = await Account.signUp();
  await account.createPlot({ centroid: { lat: 47.93, lng: -2.41 } });
  await phone.launch(account);
  await phone.getControl('button', /^Kitchen garden.*°/).waitFor();

  await phone.setAirplaneMode(true);
  await phone.restart();
  await phone.press(/^Kitchen garden.*°/);

  await expect(phone.getText(/^Offline. Updated/)).toBeVisible();
  await expect(phone.page.getByLabel(/^Tomorrow · .*° to /)).toBeVisible();
  await expect(phone.getText('Based on data from MET Norway')).toBeVisible();
});
