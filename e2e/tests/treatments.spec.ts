import { subDays } from 'date-fns/subDays';

import type { Activity } from '../../src/domain/records';
import { buildTreatment } from '../../tests/treatmentFactories';
import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { downloadCsv } from '../support/spreadsheets';

const TREATMENT_ROW_NAME = /Treatment · Kitchen garden/;

async function launchWithTreatment(phone: Phone, fields?: Partial<Activity>) {
  const account = await Account.signUp();
  const plot = await account.createPlot({ crops: ['potato'] });
  await account.createActivity(
    plot,
    buildTreatment(plot, { at: subDays(new Date(), 3).toISOString(), ...fields }),
  );
  await phone.launch(account);
  await phone.getControl('button', TREATMENT_ROW_NAME).waitFor();
  return account;
}

test('an offline harvest during a pre-harvest interval is saved only after a warning', async ({
  phone,
}) => {
  await launchWithTreatment(phone);
  await phone.setAirplaneMode(true);
  await phone.press('Add activity');
  await phone.press('Harvest', 'radio');
  await phone.fill('Quantity', '12');

  await phone.press('Save');

  await expect(phone.getControl('alertdialog', 'Too soon after a treatment')).toContainText(
    'No potato harvest before',
  );

  await phone.press('Save anyway');

  await expect(phone.getControl('button', /Harvest · Kitchen garden/)).toContainText('Pending');
});

test('a treatment completed from the register is exported with its dose per hectare', async ({
  phone,
}) => {
  await launchWithTreatment(phone, { treatment: null });
  await phone.press(TREATMENT_ROW_NAME);
  await phone.press('Treatment register');
  await phone.press(/Missing: authorization number, treated area/);
  await phone.fill('Authorization number', '1234567');
  await phone.fill('Treated area', '48');
  await phone.press('Save');
  await expect(phone.getText('All filled in')).toBeVisible();
  await expect(phone.getText('Pending')).toBeHidden();
  await phone.press('Export the register');

  const [, ...rows] = (await downloadCsv(phone)).trim().split('\n');

  expect(rows).toEqual([
    expect.stringMatching(/Potato\W+SOLTU.*Bordeaux mixture\W+1234567.*12\.5\W+kg\/ha/),
  ]);
});
