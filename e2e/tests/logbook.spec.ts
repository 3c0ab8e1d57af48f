import { subDays } from 'date-fns/subDays';

import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { pickActivityDate } from '../support/pickActivityDate';
import { swipeLeft } from '../support/swipeLeft';

/** Creates one harvest on each of the `harvestCount` previous days. */
async function openLogbook(phone: Phone, harvestCount = 0) {
  const account = await Account.signUp();
  const plot = await account.createPlot();
  for (let dayCount = 1; dayCount <= harvestCount; dayCount++) {
    await account.createActivity(plot, {
      at: subDays(new Date(), dayCount).toISOString(),
      quantity: dayCount,
    });
  }
  await phone.launch(account);
  await phone.getControl('button', 'Add activity').waitFor();
  await phone.openTab('Logbook');
  return account;
}

async function logWatering(phone: Phone, date?: Date) {
  await phone.press('Add activity');
  await phone.press('Watering', 'radio');
  await phone.fill('Quantity', '120');
  if (date) await pickActivityDate(phone, date);
  await phone.press('Save');
}

test('acceptance check 5: a watering logged in airplane mode is pending until it syncs', async ({
  phone,
}) => {
  const account = await openLogbook(phone);
  const row = phone.getControl('button', /Watering · Kitchen garden/);
  await phone.setAirplaneMode(true);

  await logWatering(phone);

  await expect(row).toContainText('Pending');
  expect(await account.listActivities()).toEqual([]);

  await phone.setAirplaneMode(false);

  await expect(row).not.toContainText('Pending');
  expect(await account.listActivities()).toMatchObject([{ type: 'watering', quantity: 120 }]);
});

test('an offline activity with two photos reaches a second phone after a restart', async ({
  phone,
  secondPhone,
}) => {
  const account = await openLogbook(phone);
  await phone.setAirplaneMode(true);
  await phone.press('Add activity');
  await phone.fill('Quantity', '2');
  await phone.press(/^Photos and note/);
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('Library');
  await (await fileChooser).setFiles(Array(2).fill('assets/brand/icon.png'));
  await expect(phone.getControl('button', 'Remove photo 2')).toBeEnabled();
  await phone.press('Save');
  await expect(phone.getText('Pending')).toBeVisible();

  await phone.restart();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(phone.getText('Pending')).toBeHidden();
  await secondPhone.launch(await account.signInAgain());
  await secondPhone.press(/Harvest · Kitchen garden/);

  for (const name of ['Photo 1 of 2', 'Photo 2 of 2']) {
    const image = secondPhone.getControl('button', name).locator('img');
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  }
});

test('a swipe reveals the actions of its row, and does not open it', async ({ phone }) => {
  await openLogbook(phone, 1);

  await swipeLeft(phone.getControl('button', /Harvest · /));

  await phone.getControl('button', 'Edit').click({ trial: true });
  await expect(phone.getControl('heading', 'Logbook')).toBeVisible();
});

test('a swipe deletes only its own row', async ({ phone }) => {
  const account = await openLogbook(phone, 2);
  await swipeLeft(phone.getControl('button', /Harvest · /).first());

  await phone.press('Delete');

  await expect(phone.getControl('button', 'Delete')).toBeHidden();
  await expect.poll(() => account.listActivities()).toMatchObject([{ quantity: 2 }]);
});

test('a swipe opens its activity for editing', async ({ phone }) => {
  const account = await openLogbook(phone, 1);
  await swipeLeft(phone.getControl('button', /Harvest · /));

  await phone.press('Edit');
  await phone.fill('Quantity', '7');
  await phone.press('Save');

  await expect.poll(() => account.listActivities()).toMatchObject([{ quantity: 7 }]);
});

test('a tap on a swiped row closes it', async ({ phone }) => {
  await openLogbook(phone, 1);
  const row = phone.getControl('button', /Harvest · /);
  await swipeLeft(row);
  await phone.getControl('button', 'Edit').click({ trial: true });
  const { y } = (await row.boundingBox())!;

  await phone.page.mouse.click(60, y + 30);

  await expect(phone.getControl('button', 'Edit')).toBeHidden();
  await expect(row).toBeInViewport({ ratio: 1 });
});

test('a swipe closes the row that was open', async ({ phone }) => {
  await openLogbook(phone, 2);
  const rows = phone.getControl('button', /Harvest · /);
  await swipeLeft(rows.first());

  await swipeLeft(rows.last());

  await expect(rows.first()).toBeInViewport({ ratio: 1 });
  await expect(phone.getControl('button', 'Edit')).toHaveCount(1);
});

test('a swiped row is closed when it is recycled for another activity', async ({ phone }) => {
  await openLogbook(phone, 40);
  await swipeLeft(phone.getControl('button', /Harvest · /).first());
  await phone.getControl('button', 'Edit').hover();

  await phone.page.mouse.wheel(0, 3_000);

  await expect(phone.getControl('button', 'Edit')).toBeHidden();
  const rowEdges = await phone
    .getControl('button', /Harvest · /)
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().left));
  expect(new Set(rowEdges).size).toBe(1);
});

test('an activity saved in a scrolled logbook is in the viewport', async ({ phone }) => {
  await openLogbook(phone, 20);
  const latestRow = phone.getControl('button', /Harvest · .*\s1\skg/);
  await latestRow.hover();
  await phone.page.mouse.wheel(0, 1500);
  await expect(latestRow).not.toBeInViewport();

  await logWatering(phone);

  await expect(phone.getControl('button', /Watering · /)).toBeInViewport({ ratio: 1 });
});

test('a backdated activity is in the viewport after its save', async ({ phone }) => {
  await openLogbook(phone, 20);

  await logWatering(phone, subDays(new Date(), 15));

  await expect(phone.getText('Pending')).toBeHidden();
  await expect(phone.getControl('button', /Watering · /)).toBeInViewport({ ratio: 1 });
});

test('a backdated activity that a search hid is in the viewport after its save', async ({
  phone,
}) => {
  await openLogbook(phone, 20);
  await phone.press('Search');
  await phone.fill(phone.t('logbook.searchLabel'), 'mildew', 'searchbox');

  await logWatering(phone, subDays(new Date(), 15));

  await expect(phone.getControl('button', /Watering · /)).toBeInViewport({ ratio: 1 });
});

test('scrolling reaches an activity beyond the first page', async ({ phone }) => {
  await openLogbook(phone, 120);
  await phone
    .getControl('button', /Harvest · /)
    .first()
    .hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 20_000);
    await expect(phone.getControl('button', /\s120\skg/)).toBeInViewport({ timeout: 1_000 });
  }).toPass();
});

test('a covered logbook keeps its layout, as on a phone', async ({ phone }) => {
  await phone.launch(await Account.signInSeeded('amateur'));
  await phone.openTab('Logbook');
  const rowSubtitles = phone.page.getByText(/ · \d\d:\d\d$/);
  await rowSubtitles.first().waitFor();
  await phone.openTab('Home');

  await phone.press('Plots');
  await phone.getControl('heading', 'Plots').waitFor();

  expect(await rowSubtitles.first().boundingBox()).not.toBeNull();
});
