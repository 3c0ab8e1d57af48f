import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';

test('a repeat harvest takes 2 taps from Home', async ({ phone }) => {
  const account = await Account.signUp();
  await account.createPlot();
  const tunnel = await account.createPlot({ name: 'Tunnel' });
  await account.createActivity(tunnel, { crop: 'cucumber', quantity: 600, unit: 'g' });
  await phone.launch(account);

  await phone.press('Harvest cucumber');
  await expect(phone.getControl('textbox', 'Quantity')).toBeFocused();
  await phone.page.keyboard.type('750');
  await phone.press('Save');

  await expect
    .poll(() => account.listActivities())
    .toContainEqual(
      expect.objectContaining({ plotId: tunnel.id, crop: 'cucumber', quantity: 750, unit: 'g' }),
    );
});

test('a small phone shows the first activity button without scrolling', async ({ phone }) => {
  const account = await Account.signUp();
  await account.createPlot();
  await phone.page.setViewportSize({ width: 360, height: 640 });

  await phone.launch(account);

  await expect(phone.getControl('button', 'Log your first activity')).toBeInViewport({ ratio: 1 });
});
