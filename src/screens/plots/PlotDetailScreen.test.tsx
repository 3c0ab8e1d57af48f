import { act, screen, waitFor } from '@testing-library/react-native';

import { buildActivity, buildPlot } from '../../../tests/factories';
import type { AppOptions } from '../../../tests/renderApp';
import { renderPlotList } from '../../../tests/renderPlotList';
import { UNDO_TIMEOUT_MS } from '../../sync/recordCommands';

const plot = buildPlot({ name: 'Tunnel', createdAt: '2026-03-01T00:00:00Z' });
const firstPlot = buildPlot({ createdAt: '2026-01-01T00:00:00Z' });

async function renderDetail(options: AppOptions = {}) {
  const app = await renderPlotList({ plots: [plot], ...options });
  await app.pressControl(/Tunnel/);
  return app;
}

it('shows the crop areas of the current season', async () => {
  const cropAreas = [
    { crop: 'tomato', season: 2025, areaM2: 30 },
    { crop: 'tomato', season: 2026, areaM2: 15 },
  ];

  await renderDetail({ plots: [{ ...plot, cropAreas }] });

  expect(screen.getByText(/15\sm²$/)).toBeVisible();
  expect(screen.queryByText(/30\sm²$/)).toBeNull();
});

it("omits the plot's name from its history rows", async () => {
  await renderDetail({ activities: [buildActivity(plot, { at: '2026-07-14T07:00:00Z' })] });

  expect(screen.getByText('Harvest · Today')).toBeVisible();
});

it('opens the logbook filtered by the plot', async () => {
  const activities = [buildActivity(plot), buildActivity(firstPlot, { crop: 'carrot' })];
  const { pressControl } = await renderDetail({ plots: [firstPlot, plot], activities });

  await pressControl('See all');

  expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeVisible();
  expect(await screen.findByText('Tomato')).toBeVisible();
  expect(screen.queryByText('Carrot')).toBeNull();
});

it('makes the plot the default', async () => {
  const { pressControl } = await renderDetail({ plots: [firstPlot, plot] });

  await pressControl('More actions');
  await pressControl('Make it my default plot');

  expect(await screen.findByText('Default')).toBeVisible();
});

it('archives a plot with activities instead of deleting it', async () => {
  const { api, pressControl } = await renderDetail({ activities: [buildActivity(plot)] });

  await pressControl('More actions');
  await pressControl('Delete');
  await pressControl('Archive');

  await waitFor(() => expect(api.getRecords('plot')).toMatchObject([{ archived: true }]));
});

it('restores an archived plot', async () => {
  const { api, pressControl } = await renderPlotList({ plots: [{ ...plot, archived: true }] });
  await pressControl('Archived', 'radio');
  await pressControl(/Tunnel/);

  await pressControl('Restore');

  await waitFor(() => expect(api.getRecords('plot')).toMatchObject([{ archived: false }]));
});

it('deletes a plot without activities after the undo timeout', async () => {
  const { api, pressControl } = await renderDetail();

  await pressControl('More actions');
  await pressControl('Delete');

  await waitFor(() => expect(api.getRecords('plot')).toEqual([]));
});

it('keeps a plot whose delete is undone', async () => {
  const { api, pressControl } = await renderDetail();
  await pressControl('More actions');
  await pressControl('Delete');

  await pressControl('Undo');
  await act(() => jest.advanceTimersByTimeAsync(2 * UNDO_TIMEOUT_MS));

  expect(screen.getByText('Tunnel')).toBeVisible();
  expect(api.getRecords('plot')).toHaveLength(1);
});

it('shows the harvest of a crop that was logged but is not listed on the plot', async () => {
  await renderDetail({ activities: [buildActivity(plot, { crop: 'carrot', quantity: 3 })] });

  expect(screen.getByRole('button', { name: /^3\skg picked$/ })).toHaveTextContent(/^Carrot/);
});

it('opens the analytics of a crop for the plot and the current season', async () => {
  const { api, pressControl } = await renderDetail();

  await pressControl('Tomato');

  await waitFor(() =>
    expect(api.getRequests('GET /analytics/crops/tomato')[0]?.params).toEqual({
      plotId: plot.id,
      season: 2026,
    }),
  );
});
