import { Account } from '../support/Account';
import { attachPhoto, createPost, getCard, openFeed } from '../support/community';
import { test } from '../support/fixtures';

const LONG_NAME = 'The Community Orchard and Kitchen Garden of the Upper Valley';

test('feed, post and profile', async ({ phone, capture }) => {
  const { t, page } = phone;
  await openFeed(phone, await Account.signInSeeded('amateur'));
  const card = page.getByRole('article').first();
  await card.locator('img').first().waitFor();
  await capture('community-feed');

  await card.getByRole('button', { name: t('community.post.options') }).click();
  await capture('community-menu');
  await phone.press(t('community.post.report'));
  await phone.press(t('community.report.reasons.other'), 'radio');
  await capture('community-report');
  await phone.press(t('common.close'));

  await card.getByRole('button').last().click();
  await phone.getControl('button', t('community.comment.options')).first().waitFor();
  await capture('community-post');
  await phone.press(t('common.back'));

  await card.getByRole('button').first().click();
  await phone.getText(t('community.profile.counts.followers')).waitFor();
  await card.waitFor();
  await capture('community-profile');
});

test('groups', async ({ phone, capture }) => {
  const { t } = phone;
  await openFeed(phone, await Account.signUp({ cropTypes: ['tomato', 'lemon'] }));
  await phone.press(t('community.groups.title'), 'radio');
  await phone.getText(t('community.groups.suggested')).waitFor();
  await capture('community-groups');

  await phone
    .getControl('button', /lemon|citron/i)
    .first()
    .click();
  await phone.getText(t('community.feed.noPosts')).waitFor();
  await capture('community-group-empty');
  await phone.press(t('common.back'));

  await phone.fill(t('community.groups.search'), 'xyz', 'searchbox');
  await phone.getText(t('community.groups.noResultsMessage')).waitFor();
  await capture('community-groups-no-results');
});

test('composer, new posts and offline', async ({ phone, capture }) => {
  const { t } = phone;
  const profile = { displayName: LONG_NAME, regionCode: 'FR-HDF' };
  const account = await Account.signUp(profile);
  await account.createActivity(await account.createPlot(), { variety: 'Marmande' });
  await createPost(account, 'Leeks are in.');
  await openFeed(phone, account);
  await getCard(phone, 'Leeks are in.').first().waitFor();
  await createPost(await Account.signUp(profile), 'Beans are up.');
  await phone.getControl('button', /^\d+ (new|nouv)/).waitFor();
  await capture('community-new-posts');

  await phone.press(t('community.composer.title'));
  await phone.fill(t('community.composer.text'), 'First full crate of the year.');
  await attachPhoto(phone);
  await phone.press(t('community.composer.linkActivity'));
  await phone.press(/Marmande/, 'radio');
  await capture('community-composer');

  await phone.setAirplaneMode(true);
  await phone.press(t('community.composer.publish'));
  await phone.getText(t('community.queue.offline')).waitFor();
  await capture('community-pending');
});

test('empty feed', async ({ phone, capture }) => {
  const account = await Account.signUp();
  const { items } = await account.getJson('/groups', { isMember: true });
  for (const { id } of items) await account.http.delete(`/groups/${id}/membership`);
  await openFeed(phone, account);
  await phone.getText(phone.t('community.feed.emptyTitle')).waitFor();
  await capture('community-feed-empty');
});

test('followed and blocked users', async ({ phone, capture }) => {
  const { t } = phone;
  const account = await Account.signUp({ regionCode: 'FR-BFC' });
  for (const relation of ['follow', 'block']) {
    for (const displayName of [LONG_NAME, 'Allotment 7']) {
      const { session } = await Account.signUp({ displayName, regionCode: 'FR-BFC' });
      await account.http.put(`/users/${session.user.id}/${relation}`);
    }
  }
  const post = await createPost(account, 'Garlic is planted.');
  await openFeed(phone, account);
  await getCard(phone, post.text).getByRole('button').first().click();
  await phone.press(new RegExp(`${t('community.profile.counts.following')}$`));
  await capture('community-following');

  await phone.press(t('common.back'));
  await phone.press(t('common.back'));
  await phone.press(t('common.profileButton'));
  await phone.press(t('settings.blockedUsers'));
  await capture('community-blocked');
});
