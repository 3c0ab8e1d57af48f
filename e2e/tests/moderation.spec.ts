import {
  createComment,
  createPost,
  getCard,
  openFeed,
  openModerationQueue,
  reportContent,
  signUpGrower,
} from '../support/community';
import { expect, test } from '../support/fixtures';

test('acceptance check 8: a third report queues a post, and hiding it removes it from feeds', async ({
  phone,
  secondPhone,
}) => {
  const post = await createPost(await signUpGrower(), 'Cheap sunglasses for sale');
  await reportContent(`/posts/${post.id}`, ['Spam', 'Spam']);
  await openFeed(phone, await signUpGrower('Allotment 7'));

  await getCard(phone, post.text).getByRole('button', { name: 'Post options' }).click();
  await phone.press('Report post');
  await phone.press('Not about growing', 'radio');
  await phone.press('Send report');
  await expect(getCard(phone, post.text)).toContainText('Reported');

  await openModerationQueue(secondPhone);
  await expect(getCard(secondPhone, post.text)).toContainText('3 reports');
  await getCard(secondPhone, post.text).getByRole('button', { name: 'Hide' }).click();

  await expect(getCard(phone, post.text)).toBeHidden();
  await secondPhone.press('Hidden', 'radio');
  await expect(getCard(secondPhone, post.text)).toBeVisible();
});

test('a moderator keeps a reported comment', async ({ phone }) => {
  const author = await signUpGrower();
  const post = await createPost(author, 'Slugs again');
  const comment = await createComment(author, post, 'Try beer traps');
  await reportContent(`/comments/${comment.id}`, ['Advertising']);
  await openModerationQueue(phone);
  await phone.press(/^Comments/, 'radio');

  await getCard(phone, comment.text).getByRole('button', { name: 'Keep' }).click();

  await expect(getCard(phone, comment.text)).toBeHidden();
  const { items } = await author.getJson('/comments', { postId: post.id });
  expect(items).toMatchObject([{ status: 'visible' }]);
});

test('a moderator suspends the author of a reported post', async ({ phone }) => {
  const post = await createPost(await signUpGrower('Discount Depot'), 'Miracle fertilizer offer');
  await reportContent(`/posts/${post.id}`, ['Spam', 'Spam', 'Spam']);
  await openModerationQueue(phone);

  await getCard(phone, post.text).getByRole('button', { name: 'Suspend author' }).click();
  await phone.press('Suspend');

  await phone.press('Suspended', 'radio');
  await expect(phone.getText('Discount Depot')).toBeVisible();
});

async function createReportedPost(text: string) {
  const author = await signUpGrower();
  const post = await createPost(author, text);
  await reportContent(`/posts/${post.id}`, ['spam', 'spam', 'spam']);
  return { author, post };
}

test('undoing Keep returns a post to the queue with its reports', async ({ phone }) => {
  const { post } = await createReportedPost('Discount watches');
  await openModerationQueue(phone);
  await getCard(phone, post.text).getByRole('button', { name: 'Keep' }).click();
  await getCard(phone, post.text).waitFor({ state: 'hidden' });

  await phone.press('Undo');

  await expect(getCard(phone, post.text)).toContainText('3 reports');
});

test('Keep on a stale queue does not undo the hide of another moderator', async ({
  phone,
  secondPhone,
}) => {
  const { author, post } = await createReportedPost('Win a free cruise');
  await openModerationQueue(secondPhone);
  await getCard(secondPhone, post.text).waitFor();
  await openModerationQueue(phone);
  await getCard(phone, post.text).getByRole('button', { name: 'Hide' }).click();
  await phone.getText('Hidden from the community').waitFor();

  await getCard(secondPhone, post.text).getByRole('button', { name: 'Keep' }).click();

  await secondPhone.getText('A moderator has already decided on this.').waitFor();
  expect(await author.getJson(`/posts/${post.id}`)).toMatchObject({ status: 'hidden' });
});
