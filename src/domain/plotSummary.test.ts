import { summarizePlot } from './plotSummary';
import { BRITTANY, buildActivity, buildPlot } from '../../tests/factories';

const plot = buildPlot();
const harvests = [
  buildActivity(plot, { at: '2026-07-10T08:00:00Z', quantity: 750, unit: 'g' }),
  buildActivity(plot, { at: '2026-06-10T08:00:00Z', quantity: 4 }),
  buildActivity(plot, { at: '2025-08-10T08:00:00Z', quantity: 30 }),
];

it('sums the harvests of the season in kg', () => {
  expect(summarizePlot(harvests, 2026, BRITTANY).harvestKg).toBe(4.75);
});

it('starts a southern season on 1 July', () => {
  expect(summarizePlot(harvests, 2025, { ...BRITTANY, lat: -37 }).harvestKg).toBe(34);
});

it('finds the last watering in an earlier season without counting its volume', () => {
  const at = '2025-08-10T08:00:00Z';
  const watering = buildActivity(plot, { at, type: 'watering', quantity: 20, unit: 'L' });

  expect(summarizePlot([watering], 2026, BRITTANY)).toMatchObject({ lastWateredAt: at, waterL: 0 });
});

it('gives a sown crop a harvest of 0 beside the harvested one', () => {
  const sowing = buildActivity(plot, {
    at: '2026-07-12T08:00:00Z',
    type: 'sowing',
    crop: 'carrot',
    quantity: 5,
    unit: 'g',
  });

  const { harvestKgByCrop } = summarizePlot([sowing, ...harvests], 2026, BRITTANY);

  expect(Object.fromEntries(harvestKgByCrop)).toEqual({ carrot: 0, tomato: 4.75 });
});
