import { screen } from '@testing-library/react-native';

import { buildPlot, buildTask } from '../../../tests/factories';
import { openPlanner } from '../../../tests/openPlanner';
import { pressControl } from '../../../tests/pressControl';
import {
  buildAdviceResponse,
  buildFrostAdvice,
  buildRainAdvice,
} from '../../../tests/weatherFactories';
import type { WeatherAdvice } from '../../domain/weather';

function openWithAdvice(advice: WeatherAdvice) {
  const plot = buildPlot({ name: 'Lower field', createdAt: '2026-02-01T00:00:00Z' });
  return openPlanner({
    plots: [buildPlot({ createdAt: '2026-01-01T00:00:00Z' }), plot],
    tasks: [
      buildTask({ title: 'Water', plotId: plot.id, activityType: 'watering', repeatEveryDays: 2 }),
      buildTask({ title: 'Sow', plotId: plot.id, activityType: 'sowing' }),
    ],
    configureApi: (api) =>
      api.setResponse('GET /weather/advice', buildAdviceResponse([{ ...advice, plotId: plot.id }])),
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

it('shows the rain tag on a pending task', async () => {
  const { api } = await openWithAdvice(buildRainAdvice('2026-07-16'));
  api.isOffline = true;
  await pressControl('Water', 'checkbox');
  await pressControl('Not now');

  await pressControl(/^Thursday 16 July/);

  expect(await screen.findByRole('button', { name: 'Rain: skip?' })).toHaveTextContent(/Pending/);
});

it('shows no frost warning above the finished tasks', async () => {
  await openWithAdvice(buildFrostAdvice('2026-07-14'));
  await pressControl('List', 'radio');
  await screen.findByText(/^Risk of frost tonight.*tomatoes/);

  await pressControl('Finished', 'radio');

  expect(screen.queryByText(/^Risk of frost tonight.*tomatoes/)).toBeNull();
});
