import type { Locator } from '@playwright/test';

import { Account } from '../support/Account';
import { scaleText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 360, height: 640 } });

function countLines(text: Locator) {
  return text.evaluate((element) =>
    Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)),
  );
}

test('the report count does not break the title of the moderation row', async ({ phone }) => {
  await phone.launch(await Account.signInSeeded('moderator'));
  await phone.press(new RegExp(`^${phone.t('common.profileButton')}`));
  await phone.getText(/^\d+ to review$/).waitFor();

  await phone.page.evaluate(scaleText, 1.5);

  expect(await countLines(phone.getText('Moderation'))).toBe(1);
});

test('the action of a user row leaves the name its full width', async ({ phone }) => {
  const account = await Account.signUp();
  const { session } = await Account.signUp({ displayName: 'Community Orchard' });
  await account.http.put(`/users/${session.user.id}/block`);
  await phone.launch(account);
  await phone.press(phone.t('common.profileButton'));
  await phone.press('Blocked users');
  const name = phone.getText('Community Orchard');
  await name.waitFor();

  await phone.page.evaluate(scaleText, 1.35);

  expect(await countLines(name)).toBe(1);
});
