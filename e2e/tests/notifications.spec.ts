import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';

async function addFollower(account: Account, displayName: string) {
  const follower = await Account.signUp({ displayName });
  await follower.http.put(`/users/${account.session.user.id}/follow`);
}

test('reading notifications clears the unread count', async ({ phone }) => {
  const account = await Account.signUp();
  for (const name of ['Allotment 7', 'Allotment 8', 'Allotment 9'])
    await addFollower(account, name);
  await phone.launch(account);

  await phone.press('Notifications, 3 unread');
  await phone.press(/^Unread · Allotment 8 now follows you/);
  await phone.press('Back');
  await expect(phone.getText('2 unread')).toBeVisible();
  await phone.press('Mark all as read');
  await expect(phone.getControl('button', /^Unread/)).toHaveCount(0);
  await phone.press('Back');

  await expect(phone.getControl('button', 'Notifications')).toBeVisible();
});

test('a kind that is switched off is not delivered', async ({ phone }) => {
  const account = await Account.signUp();
  await phone.launch(account);
  await phone.press('Notifications');
  await phone.press('Notification settings');

  await phone.press(/^New followers/, 'switch');
  await expect
    .poll(() => account.getJson('/notifications/preferences'))
    .toEqual({ mutedKinds: ['new_follower'] });
  await addFollower(account, 'Allotment 7');

  expect((await account.getJson('/notifications')).items).toEqual([]);
});
