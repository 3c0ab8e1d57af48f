import { addCalendarDays } from '../../src/domain/calendarDates';
import type { Task } from '../../src/domain/records';
import {
  buildAdviceResponse,
  buildFrostAdvice,
  buildRainAdvice,
} from '../../tests/weatherFactories';
import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import { getToday } from '../support/getToday';

async function createPlannedAccount(today: string) {
  const account = await Account.signUp();
  const garden = await account.createPlot();
  const tunnel = await account.createPlot({ name: 'Tunnel', covered: true });
  const harvest = await account.createActivity(tunnel);
  const note = 'Use the rain barrel first, and keep the leaves dry.';
  const tasksByDayOffset: [number, Partial<Task>][] = [
    [-1, { title: 'Tie up tomatoes', plotId: tunnel.id, activityType: 'maintenance' }],
    [0, { title: 'Sow carrots', activityType: 'sowing', crop: 'carrot', estMin: 20 }],
    [0, { title: 'Water the beds', activityType: 'watering', repeatEveryDays: 3, note }],
    [0, { title: 'Pick tomatoes', plotId: tunnel.id, status: 'done', activityId: harvest.id }],
    [1, { title: 'Repair the netting over the brassicas before the pigeons return', estMin: 90 }],
    [3, { title: 'Pick salad', activityType: 'harvest', repeatEveryDays: 7, estMin: 45 }],
    [8, { title: 'Spread compost', activityType: 'fertilizing', estMin: 120 }],
  ];
  for (const [dayOffset, fields] of tasksByDayOffset) {
    const dueDate = addCalendarDays(today, dayOffset);
    await account.createTask({ plotId: garden.id, dueDate, ...fields });
  }
  return { account, garden, tunnel };
}

test('planner', async ({ phone, capture }) => {
  const { t } = phone;
  const today = getToday();
  const { account, garden, tunnel } = await createPlannedAccount(today);
  const advice = [buildRainAdvice(today, garden.id), buildFrostAdvice(today, tunnel.id)];
  const json = buildAdviceResponse(advice, new Date().toISOString());
  await phone.page.route('**/weather/advice', async (route) =>
    route.fulfill({ response: await route.fetch(), json }),
  );
  await phone.launch(account);
  await phone.getControl('button', /^Kitchen garden.*Tunnel/).waitFor();
  await capture('planner-frost-on-home');
  await phone.getText(t('planner.rainTag')).scrollIntoViewIfNeeded();
  await capture('planner-due-on-home');
  await phone.openTab('Planner');
  await expect(phone.getText('Sow carrots')).toBeVisible();
  await capture('planner-calendar');
  await phone.press(/^\S+ \d{4}$/);
  await capture('planner-calendar-toggled');

  await phone.press(t('planner.views.list'), 'radio');
  await capture('planner-list');
  await phone.press(/^Water the beds/);
  await capture('planner-task-sheet');
  await phone.press(t('planner.actions.postpone'));
  await capture('planner-postpone');
  await phone.press(t('common.close'));

  await phone.press(t('planner.reminders.title'));
  await capture('planner-reminders');
  await phone.press(t('common.close'));

  await phone.setAirplaneMode(true);
  await phone.press('Sow carrots', 'checkbox');
  await expect(phone.getText(t('planner.activityOffer.title'))).toBeVisible();
  await capture('planner-activity-offer');
  await phone.press(t('planner.actions.logActivity'));
  await phone.press(t('common.save'));
  await phone.press(t('planner.filters.finished'), 'radio');
  await capture('planner-finished-offline');
});

test('empty planner and task form', async ({ phone, capture }) => {
  const { t } = phone;
  const account = await Account.signUp();
  await account.createPlot();
  await phone.launch(account);
  await phone.openTab('Planner');
  await expect(phone.getText(t('planner.calendar.emptyDay'))).toBeVisible();
  await capture('planner-empty-day');
  await phone.press(t('planner.views.list'), 'radio');
  await capture('planner-empty-list');

  await phone.press(t('planner.addTask'));
  await phone.press(t('common.save'));
  await expect(phone.getText(t('planner.errors.titleRequired'))).toBeVisible();
  await capture('planner-form-error');
  await phone.fill(t('planner.form.title'), 'Water the beds');
  await phone.press(t('common.activityTypes.watering'), 'radio');
  await phone.press(new RegExp(`^${t('planner.form.crop')}`));
  await phone.press(/^Tomat[eo]$/, 'radio');
  await phone.press(new RegExp(`^${t('planner.form.repeat')}`));
  await phone.fill(t('planner.form.repeatCount'), '3');
  await capture('planner-form-repeat');
});
