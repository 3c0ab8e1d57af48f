import { screen, waitFor } from '@testing-library/react-native';

import { buildAnalytics, buildFigures } from '../../../tests/analyticsFactories';
import { buildPlot, CROPS } from '../../../tests/factories';
import { buildErrorResponse } from '../../../tests/FakeApi';
import { renderAnalytics } from '../../../tests/renderAnalytics';

it('keeps the Resource optimization tile while loading', async () => {
  await renderAnalytics({
    configureApi: (api) => api.setHandler('GET /analytics', () => new Promise(() => {})),
  });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.getByText('Coming soon')).toBeOnTheScreen();
});

it('keeps the Resource optimization tile after an error', async () => {
  await renderAnalytics({
    configureApi: (api) => api.setHandler('GET /analytics', () => buildErrorResponse(500)),
  });

  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  expect(screen.getByText('Coming soon')).toBeOnTheScreen();
});

it('shows the stored copy with its age after an offline restart', async () => {
  const { api, restartApp, pressControl } = await renderAnalytics();
  await screen.findByText('Too few peers');
  api.isOffline = true;
  jest.setSystemTime(Date.now() + 2 * 3_600_000);

  await restartApp();
  await pressControl('Analytics', 'tab');

  await screen.findByText('Too few peers');
  expect(screen.getByText('Offline. Updated 2 hours ago.')).toBeOnTheScreen();
});

it('says "above baseline" when costs exceed the baseline', async () => {
  const totals = buildFigures({ savingsEur: 0, isAboveBaseline: true });
  totals.operands.savings.signedSavingsEur = -12.5;

  await renderAnalytics({ report: { totals } });

  expect(await screen.findByText(/^€12.50 above baseline/)).toBeOnTheScreen();
});

it.each([
  [2, /€2.00\/m².*Best on Tunnel · €1.00\/m² elsewhere/],
  [null, /6 kg\/m².*Best on Tunnel · 4 kg\/m² elsewhere/],
])('compares the best plot of a crop whose margin is %s', async (marginPerM2Eur, expectedText) => {
  const best = {
    areaM2: 10,
    isAreaApproximate: false,
    yieldKgPerM2: 6,
    marginPerM2Eur,
    isRevenueEstimate: false,
    waterLPerM2: null,
    fertilizerKgPerM2: null,
    hasCompost: false,
    treatmentKgPerM2: null,
    laborMinPerM2: null,
    costPerM2Eur: null,
  };
  const rest = { ...best, yieldKgPerM2: 4, marginPerM2Eur: marginPerM2Eur && 1 };
  const plotComparisons = [
    {
      crop: 'tomato',
      bestPlotId: 'plot',
      bestPlotName: 'Tunnel',
      bestSeason: null,
      best,
      rest,
      restCount: 1,
    },
  ];

  await renderAnalytics({
    report: { practices: { ...buildAnalytics().practices, plotComparisons } },
  });

  expect(await screen.findByRole('button', { name: /^Best on/ })).toHaveTextContent(expectedText);
});

it.each([
  ['money saved', /estimate, compared with buying conventional produce/],
  ['CO₂ saved', /Estimate, compared with shop-bought/],
  ['revenue at the reference price', /Revenue is an estimate/],
])('marks %s as an estimate', async (_figure, expectedText) => {
  await renderAnalytics();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says under the money saved that no costs are logged', async () => {
  await renderAnalytics({ report: { totals: buildFigures({ hasCosts: false }) } });

  expect(await screen.findByText(/conventional produce/)).toHaveTextContent(/no costs logged/i);
});

it('offers "Set baseline" to an amateur for a custom crop', async () => {
  const figures = buildFigures({ crop: 'Oca', savingsEur: null }, { savingsEur: 'no_baseline' });

  await renderAnalytics({ report: { totals: figures, crops: [figures] } });

  expect(await screen.findByRole('button', { name: 'Set baseline' })).toBeOnTheScreen();
});

it('requests the selected season and plot', async () => {
  const tunnel = buildPlot({ name: 'Tunnel' });
  const { api, pressControl } = await renderAnalytics({ plots: [buildPlot(), tunnel] });

  await pressControl('2025', 'radio');
  await pressControl('Filter by plot');
  await pressControl(/^Tunnel/, 'radio');

  await waitFor(() =>
    expect(api.getRequests('GET /analytics').at(-1)?.params).toEqual({
      season: 2025,
      plotId: tunnel.id,
    }),
  );
});

it('prompts a professional for their own baseline', async () => {
  const { pressControl } = await renderAnalytics({ profile: { skillLevel: 'pro' } });

  await pressControl('Set baseline');

  expect(await screen.findByLabelText('Conventional cost')).toBeOnTheScreen();
});

it('shows a crop that is chosen from the full list', async () => {
  const crops = [
    ...CROPS.map(({ id }) => buildFigures({ crop: id })),
    buildFigures({ crop: 'Oca', harvestKg: 3 }),
  ];
  const { pressControl } = await renderAnalytics({ report: { crops } });

  await pressControl('All crops');
  await pressControl(/^Oca/, 'radio');

  expect(await screen.findByText('3 kg on 100 m²')).toBeOnTheScreen();
});
