import { buildRepeatPrefill, listRepeatableActivities } from './activityShortcuts';
import { buildActivity, buildPlot } from '../../tests/factories';

const plot = buildPlot();

function listShortcutCrops(crops: string[]) {
  const activities = crops.map((crop) => buildActivity(plot, { crop }));
  return listRepeatableActivities(activities, [plot]).map(({ crop }) => crop);
}

it('orders by frequency, then by recency', () => {
  expect(listShortcutCrops(['leek', 'carrot', 'tomato', 'tomato'])).toEqual([
    'tomato',
    'leek',
    'carrot',
  ]);
});

it('returns at most 6 activities', () => {
  expect(listShortcutCrops([...'abcdefgh'])).toHaveLength(6);
});

it('ignores activities older than the latest 60', () => {
  expect(listShortcutCrops([...Array(60).fill('leek'), 'tomato'])).toEqual(['leek']);
});

it('returns the latest activity of a repeated combination', () => {
  const latest = buildActivity(plot, { variety: 'Marmande' });

  expect(listRepeatableActivities([latest, buildActivity(plot)], [plot])).toEqual([latest]);
});

it('skips the activities of a plot that is not active', () => {
  expect(listRepeatableActivities([buildActivity(plot)], [])).toEqual([]);
});

it('prefills only the fields that repeat between occurrences', () => {
  const activity = buildActivity(plot, { note: 'Ripe', shared: true, salePricePerKgEur: 4 });

  expect(buildRepeatPrefill(activity)).toEqual({
    type: 'harvest',
    plotId: plot.id,
    crop: 'tomato',
    variety: null,
    unit: 'kg',
    product: null,
    isCompost: false,
    salePricePerKgEur: 4,
  });
});
