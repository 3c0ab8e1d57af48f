import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import { scrollToTop } from '../support/scrollToTop';

test('settings', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.launch(
    await Account.signUp({ homeLat: 48.117, homeLng: -1.678, cropTypes: ['leek', 'tomato'] }),
  );
  await phone.press(t('common.profileButton'));
  await expect(phone.getText(t('settings.sync.statuses.synced'))).toBeVisible();
  await capture('settings-overview');

  await phone.press(new RegExp(t('settings.homeLocation.title')));
  await capture('settings-home-location');
  await phone.press(t('settings.homeLocation.chooseOnMap'));
  await capture('settings-home-map');
  await phone.press(t('common.back'));
  await phone.getText(t('settings.blockedUsers')).scrollIntoViewIfNeeded();
  await capture('settings-community');
  await phone.press(new RegExp(t('settings.units.title')));
  await capture('settings-units');
  await phone.press(t('common.close'));

  await phone.press(t('settings.editProfile'));
  await expect(phone.getText(/, France$/)).toBeVisible();
  await capture('settings-edit-profile');
  await phone.press(new RegExp(t('common.skillLevels.pro')), 'radio');
  await phone.fill(t('settings.business.siret'), '123 456 789 00012');
  await phone.press(new RegExp(t('settings.business.organic')), 'switch');
  await capture('settings-business');
  await phone.fill(
    t('onboarding.profile.name'),
    'Community Orchard and Market Garden of the Upper Mill Valley',
  );
  await phone.press(t('common.save'));
  await expect(phone.getText(t('settings.profileSaved'))).toBeVisible();
  await scrollToTop(phone.getText(/^Community Orchard/));
  await capture('settings-long-name');
  await expect(phone.getText(t('settings.profileSaved'))).toBeHidden();

  await phone.setAirplaneMode(true);
  await phone.press(t('settings.signOut.action'));
  await capture('settings-sign-out');
  await phone.press(t('common.cancel'));
  await scrollToTop(phone.getControl('heading', t('settings.sync.title')));
  await capture('settings-offline');
});

test('settings with a pending entry', async ({ phone, capture }) => {
  const { t } = phone;
  const account = await Account.signUp();
  await account.createActivity(await account.createPlot());
  await phone.launch(account);
  await phone.press(/^(Harvest|Récolte).*tomat/i);
  await phone.setAirplaneMode(true);
  await phone.fill(/^Quantit/, '2');
  await phone.press(t('common.save'));

  await phone.press(t('common.profileButton'));
  await phone.press(t('settings.signOut.action'));
  await expect(phone.getText(t('settings.signOut.pendingTitle'))).toBeVisible();
  await capture('settings-sign-out-pending');
  await phone.press(t('common.cancel'));
  await scrollToTop(phone.getControl('heading', t('settings.sync.title')));
  await capture('settings-pending');
});

test('settings of a moderator', async ({ phone, capture }) => {
  await phone.launch(await Account.signInSeeded('moderator'));
  await phone.press(new RegExp(phone.t('common.profileButton')));
  await expect(phone.getText(phone.t('settings.moderation.title'))).toBeVisible();
  await capture('settings-moderator');
});
