import { randomUUID } from 'node:crypto';

import { Account } from './Account';
import type { Phone } from './Phone';
import type { CommentResponse, PostResponse } from '../../src/api/generated';

/** Signs up outside the seeded accounts' region, so that posts never reach their feeds. */
export function signUpGrower(displayName = 'Orchard Corner') {
  return Account.signUp({ displayName, regionCode: 'FR-GES' });
}

/** Posts to the group of the account's region. */
export async function createPost(account: Account, text: string) {
  const { items } = await account.getJson('/groups', { kind: 'region', isMember: true });
  return account.postJson<PostResponse>('/posts', {
    id: randomUUID(),
    text,
    groupIds: [items[0].id],
  });
}

/** Each reason is reported by a new account. */
export async function reportContent(contentPath: string, reasons: string[]) {
  for (const reason of reasons)
    await (await signUpGrower()).postJson(`${contentPath}/report`, { reason });
}

export async function openFeed(phone: Phone, account: Account) {
  await phone.launch(account);
  await phone.openTab('Community');
}

export async function openModerationQueue(phone: Phone) {
  await phone.launch(await Account.signInSeeded('moderator'));
  await phone.press(phone.t('common.profileButton'));
  await phone.press(new RegExp(`^${phone.t('settings.moderation.title')}`));
}

export async function attachPhoto(phone: Phone) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press(phone.t('activityForm.photos.library'));
  await (await fileChooser).setFiles('assets/brand/icon.png');
  await phone.getControl('button', phone.t('activityForm.photos.remove', { number: 1 })).waitFor();
}

/** A post that is still queued has no card of this role. */
export function getCard(phone: Phone, text: string) {
  return phone.page.getByRole('article').filter({ hasText: text, visible: true });
}

export function createComment(account: Account, post: PostResponse, text: string) {
  return account.postJson<CommentResponse>('/comments', {
    id: randomUUID(),
    postId: post.id,
    text,
  });
}
