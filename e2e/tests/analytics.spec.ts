import type { Activity } from '../../src/domain/records';
import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const COSTED_HARVEST = { quantity: 10, costs: [{ label: 'Seedlings', amountEur: 20 }] };

/** Opens the tab for a grower with one plot of 100 m², in a region without seeded peers. */
async function openAnalytics(phone: Phone, activities: Partial<Activity>[] = []) {
  const account = await Account.signUp({ regionCode: 'IS-1' });
  const plot = await account.createPlot({ areaM2: 100 });
  for (const fields of activities) await account.createActivity(plot, fields);
  await phone.launch(account);
  await phone.openTab('Analytics');
}

test('acceptance check 2: a harvest of 50 kg on 100 m² gives a yield of 0.5 kg/m²', async ({
  phone,
}) => {
  await openAnalytics(phone);
  await expect(phone.getText('Log 3 activities to see analytics')).toBeVisible();

  await phone.press('Log an activity');
  await phone.press('Harvest', 'radio');
  await phone.fill('Quantity', '50');
  await phone.press('Save');
  await phone.openTab('Analytics');

  await expect(phone.getControl('button', 'Yield, 0.5 kg/m²')).toContainText('0.5 kg/m²');
});

test('acceptance check 3: costs of €20 for 10 kg give €2.00 per kg', async ({ phone }) => {
  await openAnalytics(phone, [COSTED_HARVEST]);

  await expect(phone.getControl('button', 'Cost per kg, €2.00')).toContainText('€2.00');
});

test('acceptance check 10: a crop with 4 peers shows "Too few peers"', async ({ phone }) => {
  for (let index = 0; index < 4; index++) {
    const peer = await Account.signUp({ regionCode: 'IS-1' });
    await peer.createActivity(await peer.createPlot(), { crop: 'rhubarb' });
  }

  await openAnalytics(phone, [{ crop: 'rhubarb' }]);

  await expect(phone.getText('Too few peers')).toBeVisible();
});

test('acceptance check 11: the Resource optimization tile shows "Coming soon"', async ({
  phone,
}) => {
  await openAnalytics(phone);

  await phone.press(/^Resource optimization/);

  await expect(phone.page.getByRole('dialog').getByText('Coming soon')).toBeVisible();
});

test('an own baseline changes the money saved', async ({ phone }) => {
  await openAnalytics(phone, [COSTED_HARVEST]);
  await phone.press('All figures');
  await phone.press(/^Baseline/);
  await phone.fill('Conventional cost', '4,50');

  await phone.press('Save');

  await expect(
    phone.getControl('button', /^Money saved.*€25\.00.*against your baseline/),
  ).toBeVisible();
});

test('an area set offline counts once the phone reconnects', async ({ phone }) => {
  await openAnalytics(phone, [{ quantity: 30 }, { crop: 'carrot' }]);
  await phone.press('Set area');
  await phone.setAirplaneMode(true);
  await phone.fill(/^Area on Kitchen garden/, '12');
  await phone.press('Save');
  await expect(phone.getText('1 pending entry is not counted yet.')).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(phone.getText('30 kg on 12 m²')).toBeVisible();
});
