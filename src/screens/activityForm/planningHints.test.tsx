import { screen, waitFor } from '@testing-library/react-native';

import { openNewActivity } from '../../../tests/activityForm';
import { buildPlot, buildTask } from '../../../tests/factories';
import type { AppOptions } from '../../../tests/renderApp';
import { buildAdviceResponse, buildRainAdvice } from '../../../tests/weatherFactories';

const PLOT = buildPlot();
const HARVEST_TASK_FIELDS = {
  activityType: 'harvest',
  crop: 'tomato',
  plotId: PLOT.id,
  dueDate: '2026-10-13',
} as const;

describe('harvest task offer', () => {
  async function saveSowing(buttonName: string, options?: AppOptions) {
    const app = await openNewActivity({ plots: [PLOT], ...options });
    await app.pressControl('Sowing', 'radio');
    await app.pressControl(buttonName);
    await screen.findByText(/^Saved: Sowing/);
    return app;
  }

  it("creates a task from the crop's days to first harvest", async () => {
    const { api, pressControl } = await saveSowing('Save');

    await pressControl('Plan harvest');

    await waitFor(() => expect(api.getRecords('task')).toMatchObject([HARVEST_TASK_FIELDS]));
  });

  it('leaves the form ready for the next entry', async () => {
    await saveSowing('Save and add another');

    expect(screen.getByRole('button', { name: 'Plan harvest' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Sowing' })).toBeChecked();
  });

  it('is not made when that harvest is already planned', async () => {
    await saveSowing('Save', { tasks: [buildTask(HARVEST_TASK_FIELDS)] });

    expect(screen.queryByText('Plan harvest')).toBeNull();
  });
});

it('shows the rain advice for a watering', async () => {
  const response = buildAdviceResponse([buildRainAdvice('2026-07-14', PLOT.id)]);
  const { pressControl } = await openNewActivity({
    plots: [PLOT],
    configureApi: (api) => api.setResponse('GET /weather/advice', response),
  });

  await pressControl('Watering', 'radio');

  expect(await screen.findByText(/You can skip watering/)).toBeOnTheScreen();
});

it('shows the rain advice of any of several watered plots', async () => {
  const tunnel = buildPlot({ name: 'Tunnel', covered: true, createdAt: '2020-01-01T00:00:00Z' });
  const response = buildAdviceResponse([buildRainAdvice('2026-07-14', PLOT.id)]);
  const { pressControl } = await openNewActivity({
    plots: [tunnel, PLOT],
    configureApi: (api) => api.setResponse('GET /weather/advice', response),
  });
  await pressControl('Watering', 'radio');
  await pressControl('Several plots');
  await pressControl('Select all');

  await pressControl('Apply');

  expect(await screen.findByText(/You can skip watering/)).toBeOnTheScreen();
});
