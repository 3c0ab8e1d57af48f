import { unprojectFromMeters } from '../../src/domain/projection';
import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import { openPlotList, pressMap } from '../support/plots';

const HOME = { lat: 48.11, lng: -1.68 };
const PROFILE = { homeLat: HOME.lat, homeLng: HOME.lng };
const LONG_NAME = 'Lower field behind the old cider press, along the east hedge';

/** `offsets` are meters east and south of HOME. */
function buildLocation(...offsets: [number, number][]) {
  return { centroid: HOME, polygon: offsets.map(([x, y]) => unprojectFromMeters({ x, y }, HOME)) };
}

test('plot list and detail', async ({ phone, page, capture }) => {
  const { t } = phone;
  const account = await Account.signUp(PROFILE);
  const garden = await account.createPlot({
    areaM2: 48,
    crops: ['carrot', 'lettuce', 'strawberry', 'onion'],
    cropAreas: [{ crop: 'carrot', season: new Date().getFullYear(), areaM2: 12 }],
    ...buildLocation([0, 1], [6.5, 0], [7.5, 7], [1, 8.2]),
  });
  const tunnel = await account.createPlot({
    name: 'Tunnel',
    kind: 'market_garden',
    areaM2: 24,
    covered: true,
    crops: ['tomato', 'cucumber', 'sweet_pepper', 'aubergine', 'basil', 'melon', 'chilli'],
    ...buildLocation([10, 0], [13.4, 0], [13.4, 7], [10, 7]),
  });
  await account.createPlot({
    name: LONG_NAME,
    kind: 'field',
    areaM2: 23_500,
    crops: [],
    isLocationDefaulted: true,
  });
  const costs = [{ label: 'Crates', amountEur: 12.5 }];
  await account.createActivity(garden, { crop: 'carrot', quantity: 118, laborMin: 95, costs });
  await account.createActivity(garden, { type: 'watering', crop: null, quantity: 240, unit: 'L' });
  await account.createActivity(tunnel, { quantity: 131 });
  await openPlotList(phone, account);
  await capture('plots-list');

  await phone.press(t('plots.list.archived'), 'radio');
  await capture('plots-archived-empty');
  await phone.press(t('plots.list.active'), 'radio');
  await phone.press(/^Lower field/);
  await capture('plots-detail-empty');
  await phone.press(t('common.back'));

  await phone.press(/^Kitchen garden/);
  await capture('plots-detail');
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 2000);
  await capture('plots-detail-history');
  await page.mouse.wheel(0, -2000);
  await phone.press(t('plots.menu.open'));
  await capture('plots-menu');
  await phone.press(t('common.delete'));
  await capture('plots-archive-instead');
  await phone.setAirplaneMode(true);
  await phone.press(t('plots.menu.archive'));
  await expect(phone.getText(t('plots.detail.archived'))).toBeVisible();
  await capture('plots-detail-archived');
  await phone.press(t('common.back'));
  await phone.press(t('plots.list.archived'), 'radio');
  await capture('plots-list-offline');
});

test('long plot list', async ({ phone, capture }) => {
  const account = await Account.signUp();
  const cropLists = [['leek'], ['carrot'], ['kale'], ['radish', 'spinach']];
  for (let number = 1; number <= 43; number++) {
    const crops = cropLists[number % cropLists.length]!;
    const plot = await account.createPlot({ name: `Bed ${number}`, kind: 'market_garden', crops });
    if (number <= 3)
      await account.createActivity(plot, { crop: crops[0], quantity: 12.5 * number });
  }
  await openPlotList(phone, account);
  await capture('plots-list-long');
  await phone.fill(phone.t('plots.list.search'), 'orchard', 'searchbox');
  await capture('plots-list-no-results');

  await phone.press(phone.t('common.back'));
  await phone.press(phone.t('logbook.addActivity'));
  await phone.press(phone.t('activityForm.plot.all'));
  await capture('plots-picker');
});

test('plot editor and location', async ({ phone, context, capture }) => {
  await context.grantPermissions([]);
  const { t } = phone;
  const account = await Account.signUp({ ...PROFILE, cropTypes: ['tomato', 'potato'] });
  await account.createPlot({ ...buildLocation([-55, -35], [-35, -38], [-33, -10], [-53, -8]) });
  await openPlotList(phone, account);
  await phone.press(t('plots.list.add'));
  await capture('plots-editor');
  await phone.press(t('common.save'));
  await capture('plots-editor-errors');

  await phone.fill(t('plots.editor.name'), 'South beds');
  await phone.press(new RegExp(t('plots.editor.setLocation')));
  await phone.press(t('plots.location.myPosition'));
  await expect(phone.getText(t('plots.location.denied'))).toBeVisible();
  await capture('plots-location-denied');
  await pressMap(phone, [0, 20]);
  await capture('plots-location-point');
  await phone.press(t('plots.location.outline'), 'radio');
  await pressMap(phone, [-70, -60], [70, -75], [-55, 70], [85, 55]);
  await capture('plots-location-crossing');
  await phone.press(t('common.undo'));
  await phone.press(t('common.undo'));
  await pressMap(phone, [85, 55], [-55, 70]);
  await capture('plots-location-outline');
  await phone.press(t('plots.location.satellite'), 'switch');
  await capture('plots-location-satellite');
  await phone.press(t('common.done'));
  await capture('plots-editor-outline');

  await phone.press(/^Tomat(o|e)$/, 'checkbox');
  await phone.press(/^(Potato|Pomme de terre)$/, 'checkbox');
  await phone.press(new RegExp(t('plots.editor.cropAreas')));
  await phone.fill(/Potato|Pomme de terre/, '120');
  await capture('plots-editor-crop-areas');
  await phone.press(new RegExp(t('plots.editor.series')));
  await phone.fill(t('plots.editor.plotCount'), '12');
  await capture('plots-editor-series');
});
