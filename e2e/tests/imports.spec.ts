import { readFile } from 'node:fs/promises';

import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { downloadCsv, openImportScreen, pickFile } from '../support/spreadsheets';

const COMPLETE_CSV =
  'date,type,plot,plot area (m2),crop,kg\n2024-08-23,harvest,Tunnel,24,tomato,4.2';

async function answerTypeAndPlot(phone: Phone) {
  await phone.press('Harvest', 'radio');
  await phone.press('New plot');
  await phone.fill('Name', 'Kitchen garden');
  await phone.fill('Area', '100');
  await phone.press('Create the plot');
}

test('an import with open questions reaches the logbook', async ({ phone }) => {
  const account = await openImportScreen(phone);
  await pickFile(
    phone,
    [
      'Date,Crop,Quantity,Unit,Plot,Misc',
      '03/08/2024,"TOMATO, SLICING",4.2,kg,Tunnel,First ones',
      '04/08/2024,Carrot,3,bunches,Bed 2,',
      'someday,Carrot,1,kg,Bed 2,',
    ].join('\n'),
  );

  await phone.press('The day', 'radio');
  await phone.press('Harvest', 'radio');
  await phone.press('Enter its area');
  await phone.fill('Area', '24');
  await phone.press('Same area for the other new plot', 'switch');
  await phone.press('Apply');
  await phone.press('Accept suggestions');
  await phone.press('Enter the weight');
  await phone.fill('Weight each', '500');
  await phone.press('Apply');
  await phone.press(/^Misc/);
  await phone.press('Note', 'radio');
  await phone.press('Import 2 harvests');

  await expect(phone.getText('Import complete')).toBeVisible();
  await expect(phone.getText('Row 4 · Date · “someday”')).toBeVisible();
  expect(await account.listActivities()).toMatchObject([
    { at: '2024-08-04T10:00:00Z', crop: 'carrot', quantity: 1.5, itemCount: 3 },
    { at: '2024-08-03T10:00:00Z', crop: 'tomato', variety: 'Slicing', note: 'First ones' },
  ]);
  await phone.press('Open logbook');
  await expect(phone.getControl('button', /Harvest · Tunnel/)).toBeVisible();
});

test('undoing an import deletes its activities', async ({ phone }) => {
  const account = await openImportScreen(phone);
  await pickFile(phone, 'date,crop,kg\n2024-08-23,tomato,4.2');
  await answerTypeAndPlot(phone);
  await phone.press('Import 1 harvest');

  await phone.press('Undo import');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Undo import' }).click();

  await expect(phone.getText('Import undone')).toBeVisible();
  expect(await account.listActivities()).toEqual([]);
  await phone.press('Back');
  await phone.openTab('Logbook');
  await expect(phone.getText('Nothing logged yet')).toBeVisible();
});

test('a second import of the same file adds nothing', async ({ phone }) => {
  await openImportScreen(phone);
  await pickFile(phone, COMPLETE_CSV);
  await phone.press('Import 1 harvest');

  await pickFile(phone, COMPLETE_CSV, { buttonName: 'Import another file' });

  await expect(phone.getText('Nothing to add')).toBeVisible();
  await expect(phone.getText(/^1 row is already in your logbook/)).toBeVisible();
});

const FRENCH_CSV = 'date;culture;quantité\r\n25/06/2026;Mâche;1,5\r\n';
const FRENCH_HARVEST = {
  at: '2026-06-25T10:00:00Z',
  crop: 'lambs_lettuce',
  quantity: 1.5,
  unit: 'kg',
};

async function importOneHarvestInKilograms(phone: Phone) {
  await answerTypeAndPlot(phone);
  await phone.press('Kilograms', 'radio');
  await phone.press('Import 1 harvest');
}

test('a French file in Windows-1252 is imported', async ({ phone }) => {
  const account = await openImportScreen(phone);
  await pickFile(phone, Buffer.from(FRENCH_CSV, 'latin1'));

  await importOneHarvestInKilograms(phone);

  await expect.poll(() => account.listActivities()).toMatchObject([FRENCH_HARVEST]);
});

test('a French file in UTF-8 with a BOM is imported', async ({ phone }) => {
  const account = await openImportScreen(phone);
  await pickFile(phone, Buffer.from(`\ufeff${FRENCH_CSV}`));

  await importOneHarvestInKilograms(phone);

  await expect.poll(() => account.listActivities()).toMatchObject([FRENCH_HARVEST]);
});

test('the logbook CSV holds the activities of the current filters', async ({ phone }) => {
  const account = await Account.signUp();
  const plot = await account.createPlot();
  await account.createActivity(plot, { note: 'Market & café' });
  await account.createActivity(plot, { note: 'Home' });
  await account.createActivity(plot, { type: 'watering', unit: 'L', note: 'Market & café' });
  await phone.launch(account);
  await phone.openTab('Logbook');
  await phone.press('Type');
  await phone.press('Harvest', 'checkbox');
  await phone.press('Apply');
  await phone.press('Search');
  await phone.fill('Crop, product, plot or note', '& cafe', 'searchbox');
  await phone.press('Export the logbook');

  const [, ...rows] = (await downloadCsv(phone)).trim().split('\n');

  expect(rows).toEqual([expect.stringMatching(/Harvest.*Tomato.*4\.2.*Market & café/)]);
});

test('the chosen sheet of a workbook is imported', async ({ phone }) => {
  const account = await openImportScreen(phone);
  await pickFile(phone, await readFile('e2e/files/two-seasons.xlsx'), { name: 'Harvests.xlsx' });
  await phone.press('2025', 'radio');
  await answerTypeAndPlot(phone);

  await phone.press('Import 2 harvests');

  await expect
    .poll(() => account.listActivities())
    .toMatchObject([
      { at: '2025-08-04T10:00:00Z', crop: 'lambs_lettuce', quantity: 1.125 },
      { at: '2025-08-03T10:00:00Z', crop: 'tomato', quantity: 4.2, costs: [{ amountEur: 2.5 }] },
    ]);
});

test('choosing a spelling corrects the accents of a Macintosh file', async ({ phone }) => {
  const account = await openImportScreen(phone);
  await pickFile(phone, Buffer.from('DATE;L\x83GUME;KG\r25/06/2026;C\x83LERI;2', 'latin1'));
  await phone.press('LÉGUME', 'radio');
  await answerTypeAndPlot(phone);

  await phone.press('Import 1 harvest');

  await expect.poll(() => account.listActivities()).toMatchObject([{ crop: 'celery' }]);
});

test('the screen stays open while the file is being imported', async ({ phone }) => {
  await openImportScreen(phone);
  await pickFile(phone, COMPLETE_CSV);
  await phone.getControl('button', 'Import 1 harvest').waitFor();
  // A request that is never continued stays pending.
  await phone.page.route('**/imports', () => {});
  await phone.press('Import 1 harvest');

  await phone.press('Close');

  await expect(phone.getText(/^The import is under way/)).toBeVisible();
  await expect(phone.getText('Importing')).toBeVisible();
});
