import { Account } from '../support/Account';
import {
  createComment,
  createPost,
  getCard,
  openModerationQueue,
  reportContent,
  signUpGrower,
} from '../support/community';
import { test } from '../support/fixtures';

test('moderation queue', async ({ phone, capture }) => {
  const { t } = phone;

  async function captureList(filterName: string, state: string) {
    await phone.press(new RegExp(`^${filterName}`), 'radio');
    await capture(`moderation-${state}`);
  }

  await openModerationQueue(phone);
  for (const kind of ['place', 'comment', 'post'] as const)
    await captureList(t(`moderation.kinds.${kind}`), `${kind}s`);
  for (const section of ['hidden', 'suspended'] as const)
    await captureList(t(`moderation.sections.${section}`), section);
});

test('a decision', async ({ phone, capture }) => {
  const { t } = phone;
  const author = await signUpGrower('Discount Depot');
  const post = await createPost(author, 'Cheap sunglasses, three for the price of one.');
  const comment = await createComment(author, post, 'Last day to order!');
  await reportContent(`/comments/${comment.id}`, ['spam']);
  await reportContent(`/posts/${post.id}`, ['spam', 'spam', 'offTopic']);
  await phone.launch(await Account.signInSeeded('moderator'));
  await phone.getControl('button', /^Notifications, /).waitFor();
  await capture('moderation-home');
  await phone.press(/^Notifications, /);
  await capture('moderation-inbox');

  await phone.press(new RegExp(t('notifications.kinds.content_reported.titles.post')));
  const card = getCard(phone, post.text);
  await card.getByRole('button', { name: t('moderation.openPost') }).click();
  await phone.getText(comment.text).waitFor();
  await capture('moderation-post');
  await phone.press(t('common.back'));

  await card.getByRole('button', { name: t('moderation.suspension.action') }).click();
  await capture('moderation-suspend');
  await phone.press(t('common.cancel'));
  await card.getByRole('button', { name: t('moderation.hide') }).click();
  await card.waitFor({ state: 'hidden' });
  await capture('moderation-undo');

  await phone.setAirplaneMode(true);
  await phone.getControl('button', t('common.retry')).scrollIntoViewIfNeeded();
  await capture('moderation-offline');
});

test('a moderated author', async ({ phone, capture }) => {
  const { t } = phone;
  const author = await signUpGrower();
  const post = await createPost(author, 'Salt kills every weed for good.');
  const comment = await createComment(author, post, 'Bleach works too.');
  const { http } = await Account.signInSeeded('moderator');
  await http.post(`/moderation/comments/${comment.id}`, { action: 'hide' });
  await http.post(`/moderation/${post.id}`, { action: 'hide' });
  await http.put(`/moderation/suspensions/${author.session.user.id}`);
  await phone.launch(author);
  await phone.press(/^Notifications, /);
  await capture('moderation-author-inbox');

  await phone.press(new RegExp(t('notifications.kinds.post_hidden.title')));
  await phone.getControl('button', t('moderation.appeal')).waitFor();
  await capture('moderation-author-post');
  await phone.press(t('common.back'));

  await phone.press(new RegExp(t('notifications.kinds.suspension_changed.suspended.title')));
  await phone.getControl('button', t('moderation.appeal')).waitFor();
  await capture('moderation-author-profile');
});
