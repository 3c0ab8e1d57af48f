import { screen } from '@testing-library/react-native';

import { buildFigures } from '../../../../tests/analyticsFactories';
import { buildPlot } from '../../../../tests/factories';
import { renderAnalytics } from '../../../../tests/renderAnalytics';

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

it('starts the form for a missing figure on the filtered plot', async () => {
  const totals = buildFigures({ yieldKgPerM2: null }, { yieldKgPerM2: 'no_harvest' });
  const plots = [buildPlot({ createdAt: '2026-01-01T00:00:00Z' }), buildPlot({ name: 'Tunnel' })];
  const { pressControl } = await renderAnalytics({ plots, report: { totals } });
  await pressControl('Filter by plot');
  await pressControl(/^Tunnel/, 'radio');
  await pressControl('Yield, No harvest');

  await pressControl('Log a harvest');

  expect(await screen.findByRole('radio', { name: 'Tunnel' })).toBeChecked();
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
  [/^Money saved/, '10 kg × €3.00/kg'],
  [/^CO₂ saved/, '10 kg × 0.75'],
  [/^CO₂e estimate/, 'Compost and manure are left out.'],
])('explains %s with the numbers of the report', async (name, expected) => {
  const { pressControl } = await renderAnalytics();

  await pressControl(name);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('explains water use with the area that includes the watered plots', async () => {
  const totals = buildFigures({ areaM2: 10, waterAreaM2: 1010 });
  const { pressControl } = await renderAnalytics({ report: { totals } });

  await pressControl(/^Water,/);

  expect(screen.getByText('1,010 m²')).toBeOnTheScreen();
});
