import { screen } from '@testing-library/react-native';

import { buildCropAnalytics, buildSeasonYield } from '../../../../tests/analyticsFactories';
import { renderAnalytics } from '../../../../tests/renderAnalytics';
import type { CostAbovePeers, FrostForecast, MetricComparison } from '../../../api/generated';

const { comparison, prediction } = buildCropAnalytics();
const FROST_FORECAST: FrostForecast = {
  code: 'frost_forecast',
  date: '2026-07-15',
  plotId: 'plot',
  plotNames: ['Beds'],
  minTempC: -5,
  crops: ['tomato'],
};
const HIGH_COST: CostAbovePeers = {
  code: 'cost_above_peers',
  crop: 'tomato',
  costPerKgEur: 2,
  medianCostPerKgEur: 1,
  differencePercent: 100,
  costEur: 20,
  largestCost: { label: 'Mulch', costEur: 12, sharePercent: 60 },
};
const YIELD_COMPARISON: MetricComparison = {
  metric: 'yieldKgPerM2',
  status: 'ok',
  value: 6.4,
  median: 5.2,
  differencePercent: 23.08,
};

it('compares the yield with the peer median', async () => {
  await renderAnalytics({
    cropReport: { comparison: { ...comparison, status: 'ok', metrics: [YIELD_COMPARISON] } },
  });

  expect(await screen.findByText('23% higher')).toBeOnTheScreen();
  expect(screen.getByLabelText('You 6.4 kg/m², median 5.2 kg/m²')).toBeOnTheScreen();
});

it('tells an opted-out grower why there is no comparison', async () => {
  await renderAnalytics({ cropReport: { comparison: { ...comparison, status: 'opted_out' } } });

  expect(await screen.findByText('Comparison is turned off')).toBeOnTheScreen();
});

it('says "Not enough data" without a prediction', async () => {
  await renderAnalytics();

  expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
});

it.each([
  ['provisional', { isProvisional: true, yieldKgPerM2: 1 }],
  ['Falling trend', { isFallingTrend: true }],
])('marks a prediction as "%s" beside the past yields', async (expected, fields) => {
  const points = [buildSeasonYield(2024, 5), buildSeasonYield(2025, 3)];

  await renderAnalytics({
    cropReport: { prediction: { ...prediction, status: 'ok', season: 2026, points, ...fields } },
  });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('2024, 5 kg/m² · 2025, 3 kg/m²')).toBeOnTheScreen();
});

it('opens the logbook from a cost recommendation on the crop screen', async () => {
  const { pressControl } = await renderAnalytics({ cropReport: { recommendations: [HIGH_COST] } });
  await pressControl('All figures');

  await pressControl(/^Your largest cost: Mulch/);

  expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
});

it('offers "Set area" on an approximate prediction', async () => {
  const points = [buildSeasonYield(2024, 5), buildSeasonYield(2025, 3)];

  await renderAnalytics({
    cropReport: { prediction: { ...prediction, status: 'ok', points, isAreaApproximate: true } },
  });

  expect(await screen.findByRole('button', { name: 'Set area' })).toBeOnTheScreen();
});

it('shows a recommendation of the selected crop once, under that crop', async () => {
  const fields = { recommendations: [HIGH_COST] };

  await renderAnalytics({ report: fields, cropReport: fields });

  await screen.findByText('Too few peers');
  expect(screen.getAllByText('Your largest cost: Mulch')).toHaveLength(1);
  expect(screen.queryByText('Worth a look')).toBeNull();
});

it('shows a forecast once, for all of its plots', async () => {
  await renderAnalytics({
    report: { recommendations: [{ ...FROST_FORECAST, plotNames: ['Beds', 'Tunnel'] }] },
    cropReport: { recommendations: [FROST_FORECAST] },
  });

  await screen.findByText('Too few peers');
  expect(screen.getByText(/At risk/)).toHaveTextContent(/on Beds and Tunnel/);
});

it.each([
  [false, 1],
  [true, 0],
])(
  'with hasOwnArea %s, gives a very low yield %i area notices',
  async (hasOwnArea, expectedCount) => {
    const plotArea = {
      plotId: 'plot',
      plotName: 'Beds',
      areaM2: 100,
      plotAreaM2: 100,
      harvestKg: 10,
      hasOwnArea,
      isAreaApproximate: false,
      isCounted: true,
      wholePlotSharePercent: 0,
    };
    const metrics = [{ ...YIELD_COMPARISON, value: 0.1, differencePercent: -98 }];

    await renderAnalytics({
      cropReport: { areaByPlot: [plotArea], comparison: { ...comparison, status: 'ok', metrics } },
    });

    await screen.findByText('98% lower');
    expect(screen.queryAllByText(/^This yield counts the whole plot/)).toHaveLength(expectedCount);
  },
);

it('gives a frost forecast in the units of the grower', async () => {
  await renderAnalytics({
    profile: { unitSystem: 'imperial' },
    report: { recommendations: [FROST_FORECAST] },
  });

  expect(
    await screen.findByText('Tomorrow: down to 23 °F overnight on Beds. At risk: tomatoes.'),
  ).toBeOnTheScreen();
});
