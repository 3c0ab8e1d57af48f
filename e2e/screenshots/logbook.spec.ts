import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';

import { getPhotoUrl } from '../../src/domain/photos';
import { Account } from '../support/Account';
import { test } from '../support/fixtures';
import { pickActivityDate } from '../support/pickActivityDate';
import { swipeLeft } from '../support/swipeLeft';

const ROW_NAME = / · \d\d?:\d\d/;

async function copySeededPhotos(account: Account, photoCount: number) {
  const seededAccount = await Account.signInSeeded('amateur');
  const sourceUrls = (await seededAccount.listActivities()).flatMap(({ photoUrls }) => photoUrls);
  const formData = new FormData();
  const photoUrls = [];
  for (const sourceUrl of sourceUrls.slice(0, photoCount)) {
    const { data } = await seededAccount.http.get(sourceUrl, { responseType: 'arraybuffer' });
    const photoId = randomUUID();
    formData.append('ids', photoId);
    formData.append('files', new Blob([data]), 'photo.jpg');
    photoUrls.push(getPhotoUrl(photoId));
  }
  await account.http.post('/media', formData);
  return photoUrls;
}

test('logbook list and filters', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.launch(await Account.signInSeeded('amateur'));
  await phone.openTab('Logbook');
  const rows = phone.getControl('button', ROW_NAME);
  await rows.nth(1).waitFor();
  await capture('logbook-list');

  await swipeLeft(rows.nth(1));
  await phone.getControl('button', t('common.edit')).click({ trial: true });
  await capture('logbook-swipe');

  await phone.press(t('logbook.filters.type'));
  await phone.press(t('common.activityTypes.harvest'), 'checkbox');
  await capture('logbook-type-filter');

  await phone.press(t('common.apply'));
  await phone.press(t('logbook.filters.dates'));
  await phone.press(t('logbook.dates.presets.lastYear'), 'radio');
  await capture('logbook-date-filter');

  await phone.press(t('common.apply'));
  await capture('logbook-filtered');

  await phone.press(t('common.search'));
  await phone.fill(t('logbook.searchLabel'), 'banana', 'searchbox');
  await capture('logbook-no-results');
});

test('a backdated save', async ({ phone, capture }) => {
  const { t } = phone;
  const account = await Account.signUp();
  const plot = await account.createPlot();
  for (const dayCount of [0, 1, 1, 2, 3]) {
    await account.createActivity(plot, { at: subDays(Date.now(), dayCount).toISOString() });
  }
  await phone.launch(account);
  await phone.press(t('logbook.addActivity'));
  await phone.fill(t('activityForm.quantity.label'), '3');
  await pickActivityDate(phone, subDays(Date.now(), 20));
  await phone.press(t('common.save'));
  await phone.getText(t('logbook.saved.title', { count: 1 })).waitFor();
  await capture('logbook-saved');
});

test('a backdated save on several plots', async ({ phone, capture }) => {
  const { t } = phone;
  const account = await Account.signUp();
  await account.createActivity(await account.createPlot(), { at: new Date().toISOString() });
  await account.createPlot({ name: 'Tunnel' });
  await phone.launch(account);
  await phone.press(t('logbook.addActivity'));
  await phone.press(t('common.activityTypes.watering'), 'radio');
  await phone.press(t('activityForm.plot.multiple'));
  await phone.press(t('activityForm.plot.selectAll'));
  await phone.press(t('common.apply'));
  await phone.fill(t('activityForm.quantity.label'), '100');
  await pickActivityDate(phone, subDays(Date.now(), 3));
  await phone.press(t('common.save'));
  await phone.getText(t('logbook.saved.title', { count: 2 })).waitFor();
  await capture('logbook-saved-plots');
});

test('harvests of one day', async ({ phone, capture }) => {
  const account = await Account.signUp();
  for (const [index, crop] of ['radish', 'radish', 'leek', 'lettuce'].entries()) {
    const plot = await account.createPlot({ name: `Bed ${index + 1}` });
    await account.createActivity(plot, { crop, quantity: 8.4, itemCount: 24 });
  }
  await phone.launch(account);
  await phone.openTab('Logbook');
  await capture('logbook-harvests');

  await phone.press(phone.t('logbook.harvests.action'));
  await capture('logbook-harvests-by-crop');
});

test('activity photos', async ({ phone, capture }) => {
  const account = await Account.signUp();
  await account.createActivity(await account.createPlot(), {
    itemCount: 12,
    salePricePerKgEur: 4.5,
    photoUrls: await copySeededPhotos(account, 3),
  });
  await phone.launch(account);
  await phone.press(/ · Kitchen garden · /);
  await phone
    .getControl('button', /^Photo 1 /)
    .locator('img')
    .waitFor();
  await capture('logbook-detail-photos');

  await phone.press(/^Photo 2 /);
  await phone.page.locator('[aria-modal] img').first().waitFor();
  await capture('logbook-photo-viewer');

  await phone.page.mouse.dblclick(120, 320);
  await capture('logbook-photo-zoomed');

  await phone.press(phone.t('common.close'));
  await phone.press(phone.t('common.delete'));
  await phone.getText(phone.t('logbook.deleted')).waitFor();
  await capture('logbook-undo');
});

test('activity detail and Not saved', async ({ phone, capture }) => {
  const { t } = phone;
  const account = await Account.signUp();
  const plot = await account.createPlot({
    name: 'The long raised beds behind the old barn, by the east hedges',
  });
  const activity = await account.createActivity(plot, {
    type: 'treatment',
    variety: 'Noire de Crimée',
    quantity: 60,
    unit: 'g',
    product: 'Bordeaux mixture',
    laborMin: 80,
    note: 'First signs of blight on the lower leaves.',
    costs: [
      { label: 'Copper', amountEur: 12.5 },
      { label: 'Gloves', amountEur: 3.9 },
    ],
  });
  await phone.launch(account);
  await phone.press(/Noire de Crimée/);
  await phone.getText('Bordeaux mixture').waitFor();
  await capture('logbook-detail');

  await phone.setAirplaneMode(true);
  await phone.press(t('common.edit'));
  await phone.fill(t('activityForm.quantity.undilutedLabel'), '75');
  await phone.press(t('common.save'));
  await phone.getText(t('common.sync.pending')).waitFor();
  await capture('logbook-detail-pending');

  await account.http.delete(`/activities/${activity.id}`);
  await phone.setAirplaneMode(false);
  await phone.getText(t('logbook.detail.missingTitle')).waitFor();
  await capture('logbook-detail-deleted');

  await phone.restart();
  await phone.press(t('common.sync.review'));
  await capture('logbook-not-saved');

  await phone.press(t('logbook.notSaved.discard'));
  await capture('logbook-not-saved-discard');

  await phone.press(t('logbook.notSaved.discard'));
  await phone.getText(t('logbook.notSaved.emptyTitle')).waitFor();
  await capture('logbook-not-saved-empty');
});
