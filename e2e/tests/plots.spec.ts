import range from 'lodash/range';
import without from 'lodash/without';

import type { Plot } from '../../src/domain/records';
import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { getMapPosition, openPlotList, pressMap } from '../support/plots';

async function listPlots(account: Account) {
  return (await account.getJson<{ items: Plot[] }>('/plots')).items;
}

async function openMap(phone: Phone) {
  const account = await Account.signUp({ homeLat: 48, homeLng: -2 });
  await phone.launch(account);
  await phone.press('Add your first plot');
  await phone.fill('Name', 'South beds');
  await phone.fill('Area', '50');
  await phone.press(/^Place on the map/);
  return account;
}

async function dragOnMap(phone: Phone, start: [number, number], end: [number, number]) {
  const { mouse } = phone.page;
  await mouse.move(...(await getMapPosition(phone, start)));
  await mouse.down();
  await mouse.move(...(await getMapPosition(phone, end)), { steps: 4 });
  await mouse.up();
}

test('a plot created offline reaches the server', async ({ phone }) => {
  const account = await Account.signUp();
  await phone.launch(account);
  await phone.press('Add your first plot');
  await phone.setAirplaneMode(true);

  await phone.fill('Name', 'Lower field');
  await phone.fill('Area', '1,5');
  await phone.press('ha', 'radio');
  await phone.press('Save');
  await expect(phone.getText('Plot saved')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => listPlots(account))
    .toMatchObject([{ name: 'Lower field', areaM2: 15_000, isLocationDefaulted: true }]);
});

test('an area entered in hectares reopens in hectares after it has synced', async ({ phone }) => {
  const account = await Account.signUp();
  await phone.launch(account);
  await phone.press('Add your first plot');
  await phone.fill('Name', 'Lower field');
  await phone.fill('Area', '0.5');
  await phone.press('ha', 'radio');
  await phone.press('Save');
  await expect.poll(() => listPlots(account)).toMatchObject([{ areaM2: 5000, areaUnit: 'ha' }]);

  await phone.press(/^Plots/);
  await phone.press(/Lower field/);
  await phone.press('Edit plot');

  await expect(phone.getControl('textbox', 'Area')).toHaveValue('0.5');
});

test('an outline is saved with its area once a drag has uncrossed its edges', async ({ phone }) => {
  const account = await openMap(phone);
  await phone.press('Outline', 'radio');
  await pressMap(phone, [-60, -60], [60, -60], [60, 60], [120, 0]);
  await expect(phone.getText(/^The edges cross/)).toBeVisible();

  await dragOnMap(phone, [120, 0], [-60, 60]);
  await phone.press('Done');
  await phone.press('Save');

  // The map shows 120 m in 390 pixels, and the square has sides of 120 pixels.
  const expectedAreaM2 = ((120 / 390) * 120) ** 2;
  await expect
    .poll(() => listPlots(account))
    .toMatchObject([{ areaM2: expect.closeTo(expectedAreaM2, -1), isLocationDefaulted: false }]);
});

test('a point follows the pan and zoom of the map', async ({ phone }) => {
  const account = await openMap(phone);

  await phone.press('Zoom out');
  await dragOnMap(phone, [0, -90], [0, 90]);
  await pressMap(phone, [0, 0]);
  await phone.press('Done');
  await phone.press('Save');

  await expect
    .poll(() => listPlots(account))
    .toMatchObject([{ centroid: { lat: expect.closeTo(48.001, 4), lng: expect.closeTo(-2, 4) } }]);
});

test('a plot archived instead of deleted keeps its history on another phone', async ({
  phone,
  secondPhone,
}) => {
  const account = await Account.signUp();
  await account.createActivity(await account.createPlot());
  await openPlotList(phone, account);
  await phone.press(/^Kitchen garden/);

  await phone.press('More actions');
  await phone.press('Delete');
  await phone.press('Archive');
  await expect.poll(() => listPlots(account)).toMatchObject([{ archived: true }]);

  await openPlotList(secondPhone, await account.signInAgain());
  await secondPhone.press('Archived', 'radio');
  await expect(secondPhone.getControl('button', /^Kitchen garden.*4\.2\skg picked/)).toBeVisible();
});

test.describe('the plot picker of a grower with 30 beds', () => {
  async function openPicker(phone: Phone) {
    const account = await Account.signUp();
    await account.createPlot({ name: 'Bed 20' });
    await account.createPlot({ name: 'Bed 30', crops: ['leek'] });
    for (const number of without(range(1, 30), 20))
      await account.createPlot({ name: `Bed ${number}` });
    await phone.launch(account);
    await phone.press('Add activity');
    await phone.press('All plots');
  }

  test('opens on the bed that follows the selected one', async ({ phone }) => {
    await openPicker(phone);

    await expect(phone.getControl('radio', /^Bed 21 /)).toBeInViewport();
  });

  test('finds a bed by its crop', async ({ phone, page }) => {
    await openPicker(phone);

    await phone.fill(phone.t('common.plotPicker.search'), 'leeks', 'searchbox');

    await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/^Bed 30/]);
  });
});
