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

it('says what a missing figure needs', async () => {
  const totals = buildFigures({ costPerKgEur: null }, { costPerKgEur: 'no_costs' });
  const { pressControl } = await renderAnalytics({ report: { totals } });

  await pressControl('Cost per kg, No costs logged');

  expect(screen.getByText('Add costs to an activity to get this figure.')).toBeOnTheScreen();
});

it('opens a watering form from a missing water figure', async () => {
  const totals = buildFigures({ waterLPerM2: null }, { waterLPerM2: 'no_watering_in_liters' });
  const { pressControl } = await renderAnalytics({ plots: [buildPlot()], report: { totals } });
  await pressControl('Water, No volume logged');

  await pressControl('Log a watering');

  expect(await screen.findByRole('radio', { name: 'Watering' })).toBeChecked();
});

it('opens the logbook from a figure that needs an activity to be edited', async () => {
  const { pressControl } = await renderAnalytics();
  await pressControl('Labor, No time logged');

  await pressControl('Open the logbook');

  expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
});

it.each([
  [/^Yield,/, ['÷']],
  [/^CO₂ saved/, ['−', '−']],
  [/^CO₂e estimate/, ['+']],
])('shows the operators between the operands of %s', async (name, expectedOperators) => {
  const { pressControl } = await renderAnalytics();

  await pressControl(name);

  const operators = screen.getAllByText(/^[+−÷]$/).map(({ props }) => props.children);
  expect(operators).toEqual(expectedOperators);
});

it.each([
  [/^Water,/, '43 plots'],
  [/^Water saved/, 'Baseline for 43 plots'],
])('counts many plots instead of listing them in %s', async (name, expectedText) => {
  const waterByPlot = Array.from({ length: 43 }, (_, index) => ({
    plotId: `plot-${index}`,
    plotName: `Bed ${index}`,
    areaM2: 30,
    isAreaApproximate: false,
    wateredWeekCount: 1,
    baselineWaterLPerM2: 15,
    isBaselineEstimate: true,
    baselineWaterL: 450,
    waterL: 400,
    waterSavedL: 50,
  }));
  const { pressControl } = await renderAnalytics({ report: { waterByPlot } });

  await pressControl(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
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
  [/^Money saved/, '10 kg × €3.00/kg'],
  [/^CO₂ saved/, '10 kg × 0.75'],
  [/^CO₂e estimate/, 'Compost and manure are left out.'],
])('explains %s with the numbers of the report', async (name, expected) => {
  const { pressControl } = await renderAnalytics();

  await pressControl(name);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows the value of a pressed month', async () => {
  const { pressControl } = await renderAnalytics();

  await pressControl(/^June 2026/, 'radio');

  expect(screen.getByText('2.5 kg')).toBeOnTheScreen();
});

it.each([
  [45, 'min', '45'],
  [150, 'h', '2.5'],
])('labels a bar of %i minutes in %s', async (laborMin, expectedUnit, expectedValue) => {
  const months = [{ ...buildAnalytics().months[0]!, laborMin }];
  const { pressControl } = await renderAnalytics({
    report: { months, totals: buildFigures({ laborMin }) },
  });

  await pressControl('Labor', 'radio');

  expect(screen.getByRole('radio', { name: /^June 2026/ })).toHaveTextContent(`${expectedValue}J`);
  // The labor tile shows the unit too.
  expect(screen.getAllByText(expectedUnit, { includeHiddenElements: true })).toHaveLength(2);
});

it('explains water use with the area that includes the watered plots', async () => {
  const totals = buildFigures({ areaM2: 10, waterAreaM2: 1010 });
  const { pressControl } = await renderAnalytics({ report: { totals } });

  await pressControl(/^Water,/);

  expect(screen.getByText('1,010 m²')).toBeOnTheScreen();
});

it('lists every month as text', async () => {
  const { pressControl } = await renderAnalytics();

  await pressControl('Show as a list');

  expect(screen.getAllByText(/^(June|July) 2026$/)).toHaveLength(2);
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
