import { Account } from '../support/Account';
import { API_PORT } from '../support/environment';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function openNewActivity(phone: Phone) {
  const account = await Account.signUp();
  await account.createPlot();
  await phone.launch(account);
  await phone.press('Add activity');
  return account;
}

async function saveSeries(phone: Phone, quantities: number[]) {
  const quantityInput = phone.getControl('textbox', 'Quantity');
  await quantityInput.click();
  for (const quantity of quantities) {
    await phone.page.keyboard.type(String(quantity));
    await phone.press('Save and add another');
    await expect(quantityInput).toHaveValue('');
    await expect(quantityInput).toBeFocused();
  }
}

test('acceptance check 4: a harvest of 0 shows an inline error and saves nothing', async ({
  phone,
}) => {
  const account = await openNewActivity(phone);
  await phone.press('Harvest', 'radio');
  await phone.fill('Quantity', '0');

  await phone.press('Save');

  await expect(phone.getText('Enter a number above 0.')).toBeVisible();
  await phone.press('Close');
  await phone.press('Discard');
  await phone.openTab('Logbook');
  await expect(phone.getText('Nothing logged yet')).toBeVisible();
  expect(await account.listActivities()).toEqual([]);
});

test('a harvest typed with decimal commas reaches the server', async ({ phone }) => {
  const account = await openNewActivity(phone);
  await phone.fill('Quantity', '0,5');
  await phone.press(/^Costs and sale price/);
  await phone.fill('Name of cost 1', 'Crates');
  await phone.fill('Amount of cost 1', '12,50');

  await phone.press('Save');

  await expect(phone.getControl('heading', 'Logbook')).toBeVisible();
  await expect
    .poll(() => account.listActivities())
    .toMatchObject([{ quantity: 0.5, unit: 'kg', costs: [{ label: 'Crates', amountEur: 12.5 }] }]);
});

test('a new harvest on another plot takes 5 taps from Home', async ({ phone }) => {
  const account = await Account.signUp();
  const defaultPlot = await account.createPlot();
  const tunnel = await account.createPlot({ name: 'Tunnel', crops: ['tomato', 'cucumber'] });
  await account.createActivity(defaultPlot, { type: 'watering', unit: 'L' });
  await phone.launch(account);

  await phone.press('Add activity');
  await phone.press('Harvest', 'radio');
  await phone.press('Tunnel', 'radio');
  await phone.press('Cucumber', 'radio');
  await expect(phone.getControl('textbox', 'Quantity')).toBeFocused();
  await phone.page.keyboard.type('3');
  await phone.press('Save');

  await expect
    .poll(async () => (await account.listActivities())[0])
    .toMatchObject({ type: 'harvest', plotId: tunnel.id, crop: 'cucumber', quantity: 3 });
});

test('a series of harvests takes one tap each', async ({ phone }) => {
  const account = await openNewActivity(phone);

  await saveSeries(phone, [1, 2, 3]);

  await expect
    .poll(() => account.listActivities())
    .toMatchObject([{ quantity: 3 }, { quantity: 2 }, { quantity: 1 }]);
});

test('a series of harvests reaches the logbook behind the form', async ({ phone }) => {
  await openNewActivity(phone);
  await expect(phone.page.getByText('Nothing logged yet')).toBeAttached();

  await saveSeries(phone, [1, 2, 3, 4, 5, 6, 7, 8]);

  // Only the logbook has the day's total.
  await expect(phone.page.getByText('36\u00a0kg')).toBeAttached();
});

test('a photo from the library is uploaded with its activity', async ({ phone }) => {
  const account = await openNewActivity(phone);
  await phone.fill('Quantity', '2');
  await phone.press(/^Photos and note/);
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('Library');
  await (await fileChooser).setFiles('assets/brand/icon.png');
  await expect(phone.getControl('button', 'Remove photo 1')).toBeEnabled();

  await phone.press('Save');

  await expect.poll(() => account.listActivities()).toHaveLength(1);
  const [activity] = await account.listActivities();
  const { headers } = await account.http.get(activity!.photoUrls[0]!);
  expect(headers['content-type']).toMatch(/^image\//);
});

test.describe('in America/New_York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a form opened at 21:00 on 10 June saves on 10 June', async ({ phone, page }) => {
    const now = new Date('2026-06-10T21:00:20-04:00');
    await page.clock.setFixedTime(now);
    // The app corrects its clock from the Date header, which must therefore agree with `now`.
    await page.route(`http://localhost:${API_PORT}/**`, async (route) => {
      const response = await route.fetch();
      const headers = { ...response.headers(), date: now.toUTCString() };
      await route.fulfill({ response, headers });
    });
    const account = await openNewActivity(phone);
    await expect(phone.getText('Today, 21:00')).toBeVisible();
    await phone.fill('Quantity', '1');

    await phone.press('Save');

    await expect
      .poll(() => account.getJson('/activities', { from: '2026-06-10', to: '2026-06-10' }))
      .toMatchObject({ items: [{ at: expect.stringMatching(/^2026-06-11T01:00/) }] });
  });
});
