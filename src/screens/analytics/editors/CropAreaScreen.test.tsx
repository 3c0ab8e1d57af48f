import { screen, waitFor } from '@testing-library/react-native';

import { buildFigures } from '../../../../tests/analyticsFactories';
import { buildPlot } from '../../../../tests/factories';
import { renderAnalytics } from '../../../../tests/renderAnalytics';

async function openEditor(seasons: number[], plotCount = 1) {
  const plots = Array.from({ length: plotCount }, () => buildPlot());
  const areaSeasons = seasons.flatMap((season) => plots.map(({ id }) => ({ plotId: id, season })));
  const app = await renderAnalytics({
    plots,
    cropReport: { figures: buildFigures({ isAreaApproximate: true }), areaSeasons },
  });
  await app.pressControl('Set area');
  return app;
}

async function saveAreas(text: string, plotCount = 1) {
  const app = await openEditor([2025], plotCount);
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

it('fills the earlier seasons with the typed area', async () => {
  const { api, user, pressControl } = await openEditor([2026, 2025]);

  await user.type(await screen.findByLabelText('Area on Kitchen garden in 2026'), '10');
  await pressControl('Save');

  await waitFor(() =>
    expect(api.getRecords('plot')[0].cropAreas).toMatchObject([
      { season: 2026, areaM2: 10 },
      { season: 2025, areaM2: 10 },
    ]),
  );
});

it('keeps the area typed for an earlier season', async () => {
  const { user } = await openEditor([2026, 2025]);
  await user.paste(await screen.findByLabelText('Area on Kitchen garden in 2025'), '8');

  await user.paste(screen.getByLabelText('Area on Kitchen garden in 2026'), '10');

  expect(screen.getByLabelText('Area on Kitchen garden in 2025')).toHaveDisplayValue('8');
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

it('shows the share of the plot that the typed area covers', async () => {
  const { user } = await openEditor([2026]);

  await user.paste(await screen.findByLabelText('Area on Kitchen garden in 2026'), '25');

  expect(screen.getByText('25% of the plot')).toBeOnTheScreen();
});
