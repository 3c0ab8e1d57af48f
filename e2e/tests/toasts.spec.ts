import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';

function listCoveredControls(element: Element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return document
    .elementsFromPoint(x + width / 2, y + height / 2)
    .filter((item) => item.role === 'button')
    .map((control) => control.textContent);
}

test.use({ viewport: { width: 360, height: 640 } });

test('a toast covers no row of a scrolling screen', async ({ phone }) => {
  const account = await Account.signUp({ cropTypes: ['tomato', 'lettuce'] });
  await account.createPlot();
  await phone.launch(account);
  await phone.press('Achievements');

  await phone.press(/^Join \w+ harvest challenge$/);

  const message = phone.getText('You’re in. Good luck!');
  await expect.poll(() => message.evaluate(listCoveredControls), { intervals: [50] }).toEqual([]);
});
