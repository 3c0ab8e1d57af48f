import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';

test('buttons in a row have equal heights when one label is taller', async ({ phone }) => {
  const account = await Account.signUp();
  await account.createPlot();
  await phone.launch(account);
  await phone.press('Add activity');
  const getHeight = async (name: string) =>
    (await phone.getControl('button', name).boundingBox())!.height;

  await phone.getText('Save and add another').evaluate((element) => {
    element.style.lineHeight = '90px';
  });

  expect(await getHeight('Save')).toBeCloseTo(await getHeight('Save and add another'));
});
