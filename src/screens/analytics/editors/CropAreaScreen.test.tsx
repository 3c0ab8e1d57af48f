import { screen, waitFor } from '@testing-library/react-native';

import { buildFigures } from '../../../../tests/analyticsFactories';
import { buildPlot } from '../../../../tests/factories';
import { renderAnalytics } from '../../../../tests/renderAnalytics';

async function saveAreas(text: string, plotCount = 1) {
  const plots = Array.from({ length: plotCount }, () => buildPlot());
  const areaByPlot = plots.map((plot) => ({
    plotId: plot.id,
    plotName: plot.name,
    areaM2: 100,
    harvestKg: 10,
    plotAreaM2: 100,
    season: 2025,
    hasOwnArea: false,
    isAreaApproximate: true,
    isCounted: true,
    wholePlotSharePercent: 50,
  }));
  const app = await renderAnalytics({
    plots,
    cropReport: { figures: buildFigures({ isAreaApproximate: true }), areaByPlot },
  });
  await app.pressControl('Set area');
  for (const field of await screen.findAllByLabelText('Area on Kitchen garden in 2025')) {
    await app.user.paste(field, text);
  }
  await app.pressControl('Save');
  return app;
}

it('sets the area for the season of the report', async () => {
  const { api } = await saveAreas('12,5');

  await waitFor(() =>
    expect(api.getRecords('plot')[0].cropAreas).toEqual([
      { crop: 'tomato', season: 2025, areaM2: 12.5 },
    ]),
  );
});

it('refuses an area larger than the plot', async () => {
  await saveAreas('101');

  expect(await screen.findByText('This is more than the whole plot.')).toBeOnTheScreen();
});

it('refetches analytics once, after the last of several writes', async () => {
  const { api } = await saveAreas('12', 4);

  await waitFor(() => {
    const methods = api.requests
      .filter(({ route }) => /^(PATCH \/plots|GET \/analytics$)/.test(route))
      .map(({ route }) => route.split(' ')[0]);
    expect(methods).toEqual(['GET', 'PATCH', 'PATCH', 'PATCH', 'PATCH', 'GET']);
  });
});
