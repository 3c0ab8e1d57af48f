import { screen } from '@testing-library/react-native';

import { buildActivity, buildPlot } from '../../../tests/factories';
import { renderPlotList } from '../../../tests/renderPlotList';
import { buildTreatment } from '../../../tests/treatmentFactories';

it('shows the season harvest, the last watering and the default mark of a plot', async () => {
  const plot = buildPlot();
  const activities = [
    buildActivity(plot, { quantity: 118 }),
    buildActivity(plot, { type: 'watering', unit: 'L', at: '2026-07-12T18:00:00Z' }),
  ];

  await renderPlotList({ plots: [plot], activities });

  expect(await screen.findByRole('button', { name: /Kitchen garden/ })).toHaveTextContent(
    /Default.*118 kg picked.*Watered 2 days ago/,
  );
});

it('shows a running pre-harvest interval', async () => {
  const plot = buildPlot();

  await renderPlotList({
    plots: [plot],
    activities: [buildTreatment(plot, { at: '2026-07-11T17:20:00Z' })],
  });

  expect(await screen.findByText('No potato harvest before 25 July')).toBeVisible();
});

it('marks the first plot created as the default', async () => {
  const firstPlot = buildPlot({ name: 'Tunnel', createdAt: '2025-01-01T00:00:00Z' });

  await renderPlotList({ plots: [buildPlot({ name: 'Bed' }), firstPlot] });

  expect(await screen.findByRole('button', { name: /Default/ })).toHaveTextContent(/Tunnel/);
});

it('lists archived plots apart', async () => {
  const plots = [buildPlot(), buildPlot({ name: 'Old orchard', archived: true })];
  const { pressControl } = await renderPlotList({ plots });

  await pressControl('Archived', 'radio');

  expect(await screen.findByText('Old orchard')).toBeVisible();
  expect(screen.queryByText('Kitchen garden')).toBeNull();
});

it.each(['PEPINIERE', 'zucchini'])('finds one of 43 plots by "%s"', async (query) => {
  const beds = Array.from({ length: 42 }, (_, index) => buildPlot({ name: `Bed ${index + 1}` }));
  const plots = [...beds, buildPlot({ name: 'Pépinière', crops: ['courgette'] })];
  const { user } = await renderPlotList({ plots });

  await user.paste(screen.getByRole('searchbox'), query);

  expect(await screen.findByText('Pépinière')).toBeVisible();
  expect(screen.queryByText('Bed 1')).toBeNull();
});

it('shows a running pre-harvest interval in the rows of a long list', async () => {
  const plots = Array.from({ length: 7 }, (_, index) => buildPlot({ name: `Bed ${index + 1}` }));

  await renderPlotList({
    plots,
    activities: [buildTreatment(plots[0]!, { at: '2026-07-11T17:20:00Z' })],
  });

  expect(await screen.findByText('No potato harvest before 25 July')).toBeVisible();
});
