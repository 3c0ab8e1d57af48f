import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';

test('reminders with the permission denied', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.page.addInitScript(() => sessionStorage.setItem('denyReminders', 'true'));
  await phone.launch(await Account.signUp());
  await phone.openTab('Planner');
  await phone.press(t('planner.reminders.title'));
  await expect(phone.getText(t('planner.reminders.denied'))).toBeVisible();
  await capture('planner-reminders-denied');
});
