import type { BadgeResponse, ChallengeResponse } from '../../src/api/generated';
import { Account } from '../support/Account';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function listItems<Item>(account: Account, path: string) {
  return (await account.getJson<{ items: Item[] }>(path)).items;
}

function getEntries(phone: Phone) {
  return phone.getControl('button', /^Ran[kg] \d/);
}

test('achievements with a history', async ({ phone, capture }) => {
  const { t } = phone;
  const account = await Account.signInSeeded('amateur');
  await phone.launch(account);
  await phone.press(t('home.links.achievements'));
  await getEntries(phone).first().waitFor();
  await capture('achievements-challenges');
  await getEntries(phone).last().scrollIntoViewIfNeeded();
  await capture('achievements-challenges-end');

  const [challenge] = await listItems<ChallengeResponse>(account, '/challenges');
  await phone.press(new RegExp(`^${challenge?.title}`));
  await capture('achievements-challenge-sheet');
  await phone.press(t('common.close'));

  await phone.press(t('achievements.tabs.badges'), 'radio');
  await capture('achievements-badges');
  const badges = await listItems<BadgeResponse>(account, '/badges');
  await phone.press(new RegExp(`^${badges[0]?.title},`));
  await capture('achievements-badge-earned');
  await phone.press(t('common.close'));
  await phone.press(new RegExp(`^${badges.findLast(({ earnedAt }) => !earnedAt)?.title},`));
  await capture('achievements-badge-locked');
  await phone.press(t('common.close'));
  await capture('achievements-badges-end');

  await phone.press(t('achievements.tabs.leaderboard'), 'radio');
  await getEntries(phone).first().waitFor();
  await capture('achievements-leaderboard');
  await phone.press(t('achievements.leaderboard.scoring.title'));
  await capture('achievements-scoring');
  await phone.press(t('common.close'));
  await phone.setAirplaneMode(true);
  await phone.press(new RegExp(`^${t('achievements.leaderboard.board')}`));
  await capture('achievements-boards-offline');
});

test('achievements of a new account', async ({ phone, capture }) => {
  const { t } = phone;
  const account = await Account.signUp({ regionCode: 'FR-PAC', cropTypes: ['tomato'] });
  await account.createPlot();
  await account.http.put('/leaderboards/preferences', { isOptedOut: true });
  await phone.launch(account);
  await phone.getText(t('achievements.challenges.join')).scrollIntoViewIfNeeded();
  await capture('achievements-new-home');

  await phone.press(t('home.links.achievements'));
  await phone.getText(t('achievements.challenges.inviteTitle')).waitFor();
  await capture('achievements-new-challenges');
  const challenges = await listItems<ChallengeResponse>(account, '/challenges');
  const { title, target } = challenges.find(({ metric }) => metric === 'harvest_kg')!;
  await phone.press(t('achievements.challenges.joinNamed', { title }));
  await phone.page.getByRole('alert').waitFor();
  await capture('achievements-new-joined');
  await phone.press(t('achievements.tabs.leaderboard'), 'radio');
  await phone.getText(t('achievements.leaderboard.optedOut')).waitFor();
  await capture('achievements-new-leaderboard');

  await phone.press(t('common.back'));
  await phone.press(t('logbook.addActivity'));
  // Above the target in kg and in lb.
  await phone.fill(t('activityForm.quantity.label'), String(3 * target));
  await phone.press(t('common.save'));
  await phone.getText(/badges?\s?:/).waitFor();
  await capture('achievements-new-toast');

  await phone.openTab('Home');
  await phone.getText(title).scrollIntoViewIfNeeded();
  await capture('achievements-new-home-completed');
  await phone.press(t('home.links.achievements'));
  await phone
    .getText(new RegExp(`^${t('achievements.challenges.congratulations').slice(0, -2)}`))
    .waitFor();
  await capture('achievements-new-completed');
});
