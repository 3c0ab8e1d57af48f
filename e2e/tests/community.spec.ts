import { Account } from '../support/Account';
import { attachPhoto, createPost, getCard, openFeed, signUpGrower } from '../support/community';
import { expect, test } from '../support/fixtures';

test('acceptance check 7: a post with a photo appears in the feed of a joined crop group', async ({
  phone,
}) => {
  await openFeed(phone, await signUpGrower());
  await phone.press('Groups', 'radio');
  await phone.fill('Search crops and regions', 'kiwi', 'searchbox');
  await phone.press(/^Kiwi/);

  await phone.press('Join group');
  await phone.press('New post');
  await phone.fill('Your post', 'First kiwis on the pergola');
  await attachPhoto(phone);
  await phone.press('Publish');

  await expect(phone.getControl('button', 'Leave group')).toBeVisible();
  await expect(
    getCard(phone, 'First kiwis on the pergola').getByRole('button', { name: 'Photo 1 of 1' }),
  ).toBeVisible();
});

test('a second phone sees a comment without refreshing', async ({ phone, secondPhone }) => {
  const author = await signUpGrower();
  const post = await createPost(author, 'When do you lift garlic?');
  await openFeed(phone, await signUpGrower('Allotment 7'));
  await openFeed(secondPhone, author);
  await secondPhone.press(post.text);
  await secondPhone.getText(/^No comments yet/).waitFor();

  await phone.press(post.text);
  await phone.fill('Add a comment', 'When half the leaves are yellow');
  await phone.press('Send comment');

  await expect(secondPhone.getText('When half the leaves are yellow')).toBeVisible();
  await expect(secondPhone.getControl('button', '1 comment')).toBeVisible();
});

test('a post written offline survives a restart and is published on reconnection', async ({
  phone,
}) => {
  const account = await signUpGrower();
  await openFeed(phone, account);
  await phone.press('New post');
  await phone.fill('Your post', 'Written at the far end of the field');
  await phone.setAirplaneMode(true);
  await attachPhoto(phone);
  await phone.press('Publish');
  await expect(phone.getText('Pending')).toBeVisible();

  await phone.restart();
  await phone.openTab('Community');
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(getCard(phone, 'Written at the far end of the field')).toBeVisible();
  const { items } = await account.getJson('/posts', { authorId: account.session.user.id });
  expect(items).toMatchObject([{ photoUrls: [expect.any(String)] }]);
});

test('a shared activity reaches another feed behind the pill', async ({ phone, secondPhone }) => {
  const author = await signUpGrower('Walled Garden');
  await author.createPlot();
  await createPost(author, 'Picking starts today');
  await openFeed(secondPhone, await signUpGrower());
  await getCard(secondPhone, 'Picking starts today').waitFor();
  await phone.launch(author);
  await phone.press('Add activity');
  await phone.fill('Quantity', '18.75');

  await phone.press(/^Share to community/, 'switch');
  await phone.press('Save');

  await expect.poll(() => author.listActivities()).toHaveLength(1);
  await secondPhone.press(/^\d+ new posts?$/);
  await expect(getCard(secondPhone, '18.75 kg')).toContainText('Walled Garden');
});

test('an activity logged on another device arrives without refreshing', async ({ phone }) => {
  const account = await signUpGrower();
  const plot = await account.createPlot();
  await phone.launch(account);
  await phone.getText(phone.t('home.firstActivity.title')).waitFor();

  await account.createActivity(plot, { quantity: 7.25 });

  await expect(phone.getText('7.25 kg').first()).toBeVisible();
});

test('the new-posts pill ends above the name of the first author', async ({ phone }) => {
  const profile = { displayName: 'Seaside Plot', regionCode: 'FR-NOR' };
  const author = await Account.signUp(profile);
  await createPost(author, 'Kale is in');
  await openFeed(phone, await Account.signUp(profile));
  await getCard(phone, 'Kale is in').waitFor();

  await createPost(author, 'Peas are up');

  const pill = (await phone.getText(/^\d+ new posts?$/).boundingBox())!;
  const name = (await phone.getText('Seaside Plot').boundingBox())!;
  expect(pill.y + pill.height).toBeLessThan(name.y);
});
