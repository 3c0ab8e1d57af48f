import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function launchWithPlot(phone: Phone) {
  const account = await Account.signUp();
  await account.createPlot();
  await phone.launch(account);
  await phone.getControl('button', 'Add activity').waitFor();
}

async function logHarvest(phone: Phone, quantity: string) {
  await phone.press('Add activity');
  await phone.press('Harvest', 'radio');
  await phone.fill('Quantity', quantity);
  await phone.press('Save');
  await phone.getControl('heading', 'Logbook').waitFor();
}

test('acceptance check 9: the first harvest awards its badge with a toast', async ({ phone }) => {
  await launchWithPlot(phone);

  await logHarvest(phone, '2');

  await expect(phone.getText('New badge: First harvest')).toBeVisible();
  await phone.openTab('Home');
  await phone.press('Achievements');
  await phone.press('Badges', 'radio');
  await expect(phone.getControl('button', 'First harvest, earned')).toBeVisible();
});

test('a first harvest logged offline gets its toast when it syncs', async ({ phone }) => {
  await launchWithPlot(phone);
  await phone.setAirplaneMode(true);
  await logHarvest(phone, '120');

  await phone.setAirplaneMode(false);

  await expect(phone.getText('2 new badges: First harvest, Full crates')).toBeVisible();
});

test('a harvest raises the progress of a joined challenge', async ({ phone }) => {
  await launchWithPlot(phone);
  await phone.press('Achievements');
  await phone.press(/^Join \w+ harvest challenge$/);
  await expect(phone.getText(/^0 of \d+\skg$/)).toBeVisible();
  await phone.press('Back');

  await logHarvest(phone, '3.5');

  await phone.openTab('Home');
  await phone.press(/harvest challenge 3\.5 of \d+\skg/);
  await expect(phone.getText(/^3\.5 of \d+\skg$/)).toBeVisible();
});
