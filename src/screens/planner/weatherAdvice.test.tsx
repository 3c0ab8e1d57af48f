import { screen } from '@testing-library/react-native';

import { buildPlot, buildTask } from '../../../tests/factories';
import { openPlanner, pressControl } from '../../../tests/openPlanner';
import { buildFrostAdvice, buildRainAdvice, buildWeather } from '../../../tests/weatherFactories';
import type { WeatherAdvice } from '../../domain/weather';

function openWithAdvice(advice: WeatherAdvice) {
  const plot = buildPlot();
  return openPlanner({
    plots: [plot],
    tasks: [
      buildTask({ title: 'Water', plotId: plot.id, activityType: 'watering', repeatEveryDays: 2 }),
      buildTask({ title: 'Sow', plotId: plot.id, activityType: 'sowing' }),
    ],
    configureApi: (api) =>
      api.setResponse(`GET /plots/${plot.id}/weather`, buildWeather({ advice: [advice] })),
  });
}

it('tags only the watering task on a rainy day', async () => {
  await openWithAdvice(buildRainAdvice('2026-07-14'));

  expect(await screen.findByRole('button', { name: 'Rain: skip?' })).toHaveTextContent(/^Water/);
});

it('tags an occurrence by the forecast of its own day', async () => {
  await openWithAdvice(buildRainAdvice('2026-07-16'));
  expect(screen.queryByText('Rain: skip?')).toBeNull();

  await pressControl(/^Thursday 16 July/);

  expect(await screen.findByText('Rain: skip?')).toBeOnTheScreen();
});

it('warns of frost on the selected day', async () => {
  await openWithAdvice(buildFrostAdvice('2026-07-16'));

  await pressControl(/^Thursday 16 July/);

  expect(
    await screen.findByText(/^Risk of frost on the night of 16 July.*tomatoes/i),
  ).toBeOnTheScreen();
});
