import type { Task } from '../../src/domain/records';
import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import { getToday } from '../support/getToday';
import type { Phone } from '../support/Phone';

async function listTasks(account: Account) {
  return (await account.getJson<{ items: Task[] }>('/tasks')).items;
}

async function openPlanner(phone: Phone, account: Account) {
  await phone.launch(account);
  await phone.openTab('Planner');
}

test('a task created and completed offline becomes an activity, and both sync', async ({
  phone,
}) => {
  const account = await Account.signUp();
  const plot = await account.createPlot();
  await openPlanner(phone, account);
  await expect(phone.getText('Nothing planned')).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.press('Add a task');
  await phone.fill('Title', 'Pick tomatoes');
  await phone.press('Harvest', 'radio');
  await phone.press(/^Time needed/);
  await phone.fill('Minutes needed', '25');
  await phone.press('Save');
  await phone.press('Pick tomatoes', 'checkbox');
  await phone.press('Log the activity');
  await phone.fill(/^Quantity/, '4.2');
  await phone.press('Save');
  await expect(phone.getText(/Logged 4\.2\skg/)).toBeVisible();
  await expect(phone.getText('Pending')).toBeVisible();
  expect(await listTasks(account)).toEqual([]);

  await phone.setAirplaneMode(false);

  await expect(phone.getText('Pending')).toBeHidden();
  const activities = await account.listActivities();
  expect(activities).toMatchObject([{ plotId: plot.id, quantity: 4.2, laborMin: 25 }]);
  expect(await listTasks(account)).toMatchObject([
    { title: 'Pick tomatoes', status: 'done', activityId: activities[0]?.id },
  ]);
});

test('completing one occurrence on two phones creates one next occurrence', async ({
  phone,
  secondPhone,
}) => {
  const account = await Account.signUp();
  await account.createTask({ title: 'Water', dueDate: getToday(), repeatEveryDays: 3 });
  await openPlanner(phone, account);
  await openPlanner(secondPhone, await account.signInAgain());
  for (const device of [phone, secondPhone]) {
    await expect(device.getControl('checkbox', 'Water')).toBeVisible();
    await device.setAirplaneMode(true);
    await device.press('Water', 'checkbox');
    await device.press('Not now');
    await expect(device.getText('Pending')).toBeVisible();
  }

  for (const device of [phone, secondPhone]) {
    const createResponse = device.page.waitForResponse(
      (response) => response.url().endsWith('/tasks') && response.request().method() === 'POST',
    );
    await device.setAirplaneMode(false);
    expect((await createResponse).ok()).toBe(true);
  }

  const tasks = await listTasks(account);
  expect(tasks.map(({ status }) => status).sort()).toEqual(['done', 'open']);
});

test('completing a task and declining the activity leaves analytics unchanged', async ({
  phone,
}) => {
  const account = await Account.signUp();
  const plot = await account.createPlot();
  await account.createActivity(plot, { laborMin: 10 });
  await account.createTask({ title: 'Weed', plotId: plot.id, dueDate: getToday() });
  const expectedAnalytics = await account.getJson('/analytics');
  await openPlanner(phone, account);

  await phone.press('Weed', 'checkbox');
  await phone.press('Not now');

  await expect.poll(() => listTasks(account)).toMatchObject([{ status: 'done' }]);
  expect(await account.getJson('/analytics')).toEqual(expectedAnalytics);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the day pressed in the calendar is the stored due date', async ({ phone }) => {
      const account = await Account.signUp({ timeZone: timezoneId });
      await openPlanner(phone, account);

      await phone.press(/^\w+day 1 \w+$/);
      await phone.press('Add a task');
      await phone.fill('Title', 'Mow');
      await phone.press('Save');

      const dueDate = getToday(timezoneId).replace(/\d\d$/, '01');
      await expect.poll(() => listTasks(account)).toMatchObject([{ dueDate }]);
    });
  });
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test("today's first task is in view below the calendar", async ({ phone }) => {
    const account = await Account.signUp();
    await account.createTask({ title: 'Mow', dueDate: getToday() });

    await openPlanner(phone, account);

    await expect(phone.getControl('checkbox', 'Mow')).toBeInViewport({ ratio: 1 });
  });
});
