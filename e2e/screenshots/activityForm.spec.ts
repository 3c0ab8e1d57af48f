import { signUpGrower } from '../support/community';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { scrollToTop } from '../support/scrollToTop';

const LAST_SEASON = `${new Date().getFullYear() - 1}-07-01T08:00:00Z`;

async function openForm(phone: Phone) {
  const account = await signUpGrower();
  const tunnel = await account.createPlot({ name: 'Tunnel', crops: ['tomato', 'cucumber'] });
  await account.createPlot({ name: 'Kitchen garden', crops: ['radish', 'leek', 'carrot'] });
  await account.createPlot({
    name: 'Lower field beside the old orchard and the stream, west side',
  });
  for (let number = 1; number <= 8; number++) await account.createPlot({ name: `Bed ${number}` });
  for (const fields of [
    { variety: 'Marmande', costs: [{ label: 'Crates', amountEur: 4 }] },
    { variety: 'Green Zebra', costs: [{ label: 'Fuel', amountEur: 9 }] },
    { type: 'fertilizing', product: 'Horse manure', isCompost: true } as const,
    { type: 'fertilizing', product: 'Comfrey feed' } as const,
  ]) {
    await account.createActivity(tunnel, { ...fields, at: LAST_SEASON });
  }
  await phone.launch(account);
  await phone.press(phone.t('logbook.addActivity'));
  await phone.press(phone.t('common.activityTypes.harvest'), 'radio');
}

async function toggleRow(phone: Phone, title: string) {
  const row = phone.getControl('button', new RegExp(`^${title}`));
  await row.click();
  await scrollToTop(row);
}

test('harvest', async ({ phone, capture }) => {
  const { t } = phone;
  await openForm(phone);
  await phone.press(t('common.save'));
  await expect(phone.getText(t('activityForm.errors.cropRequired'))).toBeVisible();
  await capture('activityForm-errors');

  await phone.press(t('activityForm.crop.other'));
  await capture('activityForm-crop-sheet');
  await phone.press(/^Tomat[oe]$/, 'radio');
  await phone.fill(t('activityForm.quantity.label'), '4.2');
  await phone.getControl('radio', t('common.activityTypes.sowing')).scrollIntoViewIfNeeded();
  await capture('activityForm-harvest');

  await phone.press(t('activityForm.quantity.countMode'));
  await phone.fill(t('activityForm.quantity.itemCount'), '24');
  await phone.fill(t('activityForm.quantity.itemWeight'), '350');
  await capture('activityForm-count');

  await toggleRow(phone, t('activityForm.labor.title'));
  await phone.fill(t('activityForm.labor.minutes'), '30');
  await toggleRow(phone, t('activityForm.variety.title'));
  await capture('activityForm-variety-labor');

  await toggleRow(phone, t('activityForm.costs.titleWithSalePrice'));
  await phone.press('Crates');
  await phone.fill(t('activityForm.costs.amount', { number: 1 }), '112.50');
  await phone.press(t('activityForm.costs.add'));
  await capture('activityForm-costs');

  await phone.press(new RegExp(t('activityForm.share.title')), 'switch');
  await expect(phone.getText(t('activityForm.share.disclosure'))).toBeInViewport({ ratio: 1 });
  await capture('activityForm-share');

  await toggleRow(phone, t('activityForm.photosAndNote'));
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press(t('activityForm.photos.library'));
  await (await fileChooser).setFiles(Array(3).fill('assets/brand/icon.png'));
  await expect(
    phone.getControl('button', t('activityForm.photos.remove', { number: 3 })),
  ).toBeEnabled();
  await capture('activityForm-photos');

  await phone.press(t('activityForm.saveAndAddAnother'));
  await expect(phone.getControl('button', t('common.done'))).toBeVisible();
  await capture('activityForm-next-entry');
});

test('other types', async ({ phone, capture }) => {
  const { t } = phone;
  await openForm(phone);
  await phone.press(t('common.activityTypes.fertilizing'), 'radio');
  await capture('activityForm-fertilizing');

  await phone.press(t('common.activityTypes.watering'), 'radio');
  await phone.press(t('activityForm.plot.multiple'));
  await phone.press(/^Kitchen garden/, 'checkbox');
  await capture('activityForm-plot-sheet');
  await phone.press(t('common.apply'));
  await capture('activityForm-several-plots');

  await phone.press(t('common.activityTypes.sowing'), 'radio');
  await phone.press(/^Tomat[oe]$/, 'radio');
  await capture('activityForm-rotation');

  await phone.press(t('common.close'));
  await capture('activityForm-discard');
});

test('edit', async ({ phone, capture }) => {
  const account = await signUpGrower();
  await account.createActivity(await account.createPlot(), {
    variety: 'Marmande',
    quantity: 750,
    unit: 'g',
    laborMin: 80,
    costs: [{ label: 'Crates', amountEur: 12.5 }],
    salePricePerKgEur: 4.8,
    note: 'First truss',
  });
  await phone.launch(account);
  await phone.press(/^Tomat[oe]/);
  await phone.press(phone.t('common.edit'));
  await expect(phone.getControl('heading', phone.t('activityForm.editTitle'))).toBeVisible();
  await phone.getControl('switch', /./).scrollIntoViewIfNeeded();
  await capture('activityForm-edit');
});

test('no plot', async ({ phone, capture }) => {
  const account = await signUpGrower();
  await account.createActivity(await account.createPlot({ archived: true }));
  await phone.launch(account);
  await phone.openTab('Logbook');
  await phone.press(phone.t('logbook.addActivity'));
  await expect(phone.getText(phone.t('activityForm.noPlot.title'))).toBeVisible();
  await capture('activityForm-no-plot');
});
