import { screen } from '@testing-library/react-native';

import { buildPlot } from '../../../tests/factories';
import { pressControl } from '../../../tests/pressControl';
import { renderApp } from '../../../tests/renderApp';
import { buildRainAdvice, buildWeather } from '../../../tests/weatherFactories';
import type { Plot } from '../../domain/records';

const garden = buildPlot({ createdAt: '2026-01-01T00:00:00Z', isLocationDefaulted: true });
const field = buildPlot({ name: 'Lower field' });

/** It rains on the garden in two days, and on the field today. */
async function openWeather(otherPlots: Plot[] = []) {
  await renderApp({
    plots: [garden, field, ...otherPlots],
    configureApi(api) {
      const buildRainyWeather = (date: string) => buildWeather({ advice: [buildRainAdvice(date)] });
      api.setResponse(`GET /plots/${garden.id}/weather`, buildRainyWeather('2026-07-16'));
      api.setResponse(`GET /plots/${field.id}/weather`, buildRainyWeather('2026-07-14'));
    },
  });
  await pressControl(/Partly cloudy/);
}

it('lists a coming day with its advice', async () => {
  await openWeather();

  expect(
    screen.getByLabelText('Thursday 16 July · Rain · 14° to 24° · 8 mm · Skip watering'),
  ).toBeOnTheScreen();
});

it('switches to the forecast of another plot', async () => {
  await openWeather();

  await pressControl('Lower field', 'radio');

  expect(await screen.findByText('8 mm of rain today.')).toBeOnTheScreen();
});

it('switches among many plots in a sheet', async () => {
  await openWeather(Array.from({ length: 5 }, () => buildPlot({ name: 'Bed' })));

  await pressControl('Change plot');
  await pressControl('Lower field', 'radio');

  expect(await screen.findByText('8 mm of rain today.')).toBeOnTheScreen();
});

it('opens the map for a plot without a location', async () => {
  await openWeather();

  await pressControl('Place it');

  expect(await screen.findByText('Where is your plot?')).toBeOnTheScreen();
});
