import { subDays } from 'date-fns/subDays';

import { buildTreatment } from '../../tests/treatmentFactories';
import { Account } from '../support/Account';
import { test } from '../support/fixtures';
import { scrollToTop } from '../support/scrollToTop';

test('treatment screens', async ({ phone, capture }) => {
  const { t } = phone;
  const account = await Account.signUp({ skillLevel: 'pro' });
  const field = await account.createPlot({ name: 'Lower field', kind: 'field', crops: ['potato'] });
  const tunnel = await account.createPlot({ name: 'Tunnel', isLocationDefaulted: true });
  const getPastTimestamp = (dayCount: number) => subDays(new Date(), dayCount).toISOString();
  await account.createActivity(field, buildTreatment(field, { at: getPastTimestamp(2) }));
  await account.createActivity(
    tunnel,
    buildTreatment(tunnel, {
      at: getPastTimestamp(4),
      crop: 'tomato',
      product: 'Black soap',
      treatment: null,
    }),
  );
  await account.createActivity(field, { at: getPastTimestamp(3), crop: 'potato', quantity: 63 });
  await phone.launch(account);

  await phone.press(new RegExp(`${t('common.activityTypes.treatment')} · Lower field`));
  await phone.getControl('button', t('treatments.register.title')).scrollIntoViewIfNeeded();
  await capture('treatments-detail');
  await phone.press(t('treatments.register.title'));
  await capture('treatments-register');

  await phone.setAirplaneMode(true);
  await phone.press(t('treatments.register.add'));
  await phone.press(/^(Potato|Pomme de terre)$/, 'radio');
  await phone.press('Bordeaux mixture');
  await phone.press(t('treatments.form.wholeArea'));
  await scrollToTop(phone.getText(t('treatments.details')));
  await capture('treatments-form');
  await phone.press(t('common.save'));
  await phone.press(t('imports.export.treatments.title'));
  await capture('treatments-export-offline');
  await phone.setAirplaneMode(false);

  await phone.restart();
  await phone.press(t('plots.list.title'));
  await capture('treatments-plot-list');
  await phone.press(/^Lower field/);
  await capture('treatments-plot-detail');
  await phone.press(t('plots.detail.logActivity'));
  await phone.press(t('common.activityTypes.harvest'), 'radio');
  await phone.fill(t('activityForm.quantity.label'), '12');
  await capture('treatments-harvest-form');
  await phone.press(t('common.save'));
  await capture('treatments-harvest-warning');

  await phone.restart();
  await phone.openTab('Logbook');
  await phone.press(t('imports.export.activities.title'));
  await capture('treatments-logbook-export');
});

test('empty treatment register', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.launch(await Account.signUp({ skillLevel: 'pro' }));
  await phone.press(t('common.profileButton'));
  await phone.press(new RegExp(`^${t('treatments.register.title')}`));
  await capture('treatments-register-empty');
});
