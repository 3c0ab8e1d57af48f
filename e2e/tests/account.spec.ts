import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { Account, generateEmail, PASSWORD } from '../support/Account';
import { createPost, getCard, openFeed, signUpGrower } from '../support/community';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { readMailedCode } from '../support/readMailedCode';

async function openSetting(phone: Phone, account: Account, name: string) {
  await phone.launch(account);
  await phone.press('Profile and settings');
  await phone.press(name);
}

async function submitMailedCode(phone: Phone, email: string, buttonName: string) {
  await phone.launch();
  await phone.press('I already have an account');
  await phone.fill('E-mail', email);
  await phone.press(buttonName);
  await expect(phone.getText('Check your e-mail')).toBeVisible();
  await phone.fill('Code', await readMailedCode(email));
}

async function getSignInStatus({ http, email }: Account, password: string) {
  return (await http.post('/auth/login', { email, password }, { validateStatus: null })).status;
}

test('acceptance check 12: a deleted account is signed out, and its post shows "deleted user"', async ({
  phone,
  secondPhone,
}) => {
  const author = await signUpGrower('Mill Lane Plot');
  const commenter = await signUpGrower('Allotment 12');
  const post = await createPost(author, `Blight on bed ${randomUUID()}`);
  await commenter.postJson('/comments', { id: randomUUID(), postId: post.id, text: 'Same here' });
  await openSetting(phone, author, 'Delete account');

  await phone.press('Delete my account');
  await phone.press('Delete for good');

  await expect(phone.getText(/^Your account has been deleted/)).toBeVisible();
  expect((await author.http.get('/me', { validateStatus: null })).status).toBe(401);
  await openFeed(secondPhone, commenter);
  await expect(getCard(secondPhone, post.text)).toContainText('deleted user');
  await secondPhone.getText(post.text).click();
  await expect(secondPhone.getText('Same here')).toBeVisible();
  await expect(secondPhone.getText('deleted user')).toBeVisible();
  await expect(secondPhone.getText('Mill Lane Plot')).toBeHidden();
});

test('an open app learns that another device has deleted the account', async ({ phone }) => {
  const account = await Account.signUp();
  await phone.launch(await account.signInAgain());
  await expect(phone.getControl('button', 'Add your first plot')).toBeVisible();

  await account.http.delete('/me');

  await expect(phone.getText(/^Your account has been deleted/)).toBeVisible();
});

test('a mailed code creates an account', async ({ phone }) => {
  const email = generateEmail();

  await submitMailedCode(phone, email, 'E-mail me a code instead');
  await phone.press('Not now');

  await expect(phone.getText(/Signed in as/)).toContainText(email);
});

test('a mailed code replaces a forgotten password', async ({ phone }) => {
  const account = await Account.signUp();
  await submitMailedCode(phone, account.email, 'Forgot password?');

  await phone.fill('New password', 'another-password');
  await phone.press('Save password');

  await expect(phone.getControl('tab', 'Home')).toBeVisible();
  expect(await getSignInStatus(account, 'another-password')).toBe(200);
  expect(await getSignInStatus(account, PASSWORD)).toBe(401);
});

for (const provider of ['Apple', 'Google']) {
  test(`signing in with ${provider} fills in the display name`, async ({ phone }) => {
    phone.page.once('dialog', (dialog) => dialog.accept(generateEmail()));
    await phone.launch();

    await phone.press(`Continue with ${provider}`);

    await expect(phone.getControl('textbox', 'Display name')).toHaveValue('Walled Garden');
  });
}

test('a password change signs out only the other phone', async ({ phone, secondPhone }) => {
  const account = await Account.signUp();
  await secondPhone.launch(await account.signInAgain());
  await openSetting(phone, account, 'Sign-in and security');
  await phone.press(/^Change password/);
  await phone.fill('Current password', PASSWORD);
  await phone.fill('New password', 'another-password');

  await phone.press('Save password');

  await expect(phone.getText('The only device signed in')).toBeVisible();
  await expect(secondPhone.getText(/^You have been signed out/)).toBeVisible();
});

test('the export is a ZIP file that holds the records', async ({ phone }) => {
  const account = await Account.signUp();
  await account.createActivity(await account.createPlot(), { note: 'First ripe truss' });
  await openSetting(phone, account, 'Export my data');
  const downloadEvent = phone.page.waitForEvent('download');

  await phone.press('Export ZIP file');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^cropkin-[\d-]{10}\.zip$/);
  // The archive is uncompressed, so its entries can be read in place.
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*First ripe truss/s);
});

test('turning off peer comparison refreshes the open analytics', async ({ phone }) => {
  const account = await signUpGrower();
  await account.createActivity(await account.createPlot());
  await phone.launch(account);
  await phone.openTab('Analytics');
  await expect(phone.getText('Too few peers')).toBeVisible();
  await phone.press('Profile and settings');

  await phone.press(/^Peer comparison/, 'switch');
  await phone.press('Back');

  await expect(phone.getText(phone.t('analytics.comparison.optedOut'))).toBeVisible();
});
