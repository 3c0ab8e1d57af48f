import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BRITTANY, buildPlot } from '../../../tests/factories';
import { buildErrorResponse } from '../../../tests/FakeApi';
import { renderPlotList } from '../../../tests/renderPlotList';

async function renderNewPlot() {
  const app = await renderPlotList();
  await app.pressControl('Add a plot');
  await app.user.paste(screen.getByLabelText('Name'), 'Tunnel');
  await app.user.paste(screen.getByLabelText('Area'), '24');
  return app;
}

async function renderExistingPlot(plot = buildPlot()) {
  const app = await renderPlotList({ plots: [plot] });
  await app.pressControl(/Kitchen garden/);
  await app.pressControl('Edit plot');

  async function selectSeason(season: string) {
    if (Platform.OS === 'ios') await app.pressControl(/^Season/);
    fireEvent(screen.getByLabelText('Season'), 'valueChange', season);
    if (Platform.OS === 'ios') await app.pressControl('Apply');
  }

  return { ...app, selectSeason };
}

it('creates a plot at the region centroid from a name and an area', async () => {
  const { api, pressControl } = await renderNewPlot();

  await pressControl('Save');

  await waitFor(() =>
    expect(api.getRecords('plot')[1]).toMatchObject({
      name: 'Tunnel',
      areaM2: 24,
      centroid: { lat: BRITTANY.lat, lng: BRITTANY.lng },
      isLocationDefaulted: true,
    }),
  );
});

it.each([
  [2026, /^One of its crops has a larger area/],
  [2025, /^Plot saved/],
])('checks a reduced area against a crop area of %i', async (season, expected) => {
  const { user, pressControl } = await renderExistingPlot(
    buildPlot({ cropAreas: [{ crop: 'tomato', season, areaM2: 50 }] }),
  );
  await user.paste(screen.getByLabelText('Area'), '10');

  await pressControl('Save');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('marks a plot saved offline as pending', async () => {
  const { api, pressControl } = await renderNewPlot();
  api.isOffline = true;

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /Tunnel/ })).toHaveTextContent(/Pending/);
});

it('saves once on a double tap', async () => {
  const { api } = await renderNewPlot();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await jest.advanceTimersByTimeAsync(1_000);
  });

  expect(api.getRequests('POST /plots')).toHaveLength(1);
});

it('asks before discarding input', async () => {
  const { pressControl } = await renderNewPlot();

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it('saves the selected kind', async () => {
  const { api, pressControl } = await renderNewPlot();

  await pressControl('Field', 'radio');
  await pressControl('Save');

  await waitFor(() => expect(api.getRequests('POST /plots')[0]?.body.kind).toBe('field'));
});

it('sends only the edited field', async () => {
  const { api, pressControl } = await renderExistingPlot();
  const route = `PATCH /plots/${api.getRecords('plot')[0].id}`;

  await pressControl(/Covered/, 'switch');
  await pressControl('Save');

  await waitFor(() => expect(api.getRequests(route)[0]?.body).toEqual({ covered: true }));
});

it('saves a crop area for the selected season', async () => {
  const { api, user, pressControl, selectSeason } = await renderExistingPlot();
  await pressControl(/Area per crop/);

  await selectSeason('2025');
  await user.paste(screen.getByLabelText('Area of Tomato'), '12,5');
  await pressControl('Save');

  await waitFor(() =>
    expect(api.getRecords('plot')[0].cropAreas).toEqual([
      { crop: 'tomato', season: 2025, areaM2: 12.5 },
    ]),
  );
});

it('returns to the season that holds an invalid crop area', async () => {
  const { user, pressControl, selectSeason } = await renderExistingPlot();
  await pressControl(/Area per crop/);
  await user.paste(screen.getByLabelText('Area of Tomato'), '101');
  await selectSeason('2025');

  await pressControl('Save');

  expect(await screen.findByText('This is more than the whole plot.')).toBeVisible();
});

it('replaces a "Not saved" entry with the fixed plot', async () => {
  const { api, user, pressControl } = await renderNewPlot();
  api.setHandler('POST /plots', () => buildErrorResponse(422, 'invalid_input'));
  await pressControl('Save');
  await user.press((await screen.findAllByRole('button', { name: 'Review' }))[0]!);
  api.clearHandler('POST /plots');

  await pressControl('Fix');
  await user.paste(screen.getByLabelText('Area'), '30');
  await pressControl('Save');

  await waitFor(() =>
    expect(api.getRecords('plot')[1]).toMatchObject({ name: 'Tunnel', areaM2: 30 }),
  );
  expect(screen.queryByRole('button', { name: 'Fix' })).toBeNull();
});

it('suggests the main crops of the profile', async () => {
  const { api, pressControl } = await renderNewPlot();

  await pressControl('Tomato', 'checkbox');
  await pressControl('Save');

  await waitFor(() => expect(api.getRecords('plot')[1]).toMatchObject({ crops: ['tomato'] }));
});

it('creates a numbered series of identical plots', async () => {
  const { api, user, pressControl } = await renderNewPlot();
  await pressControl(/^Identical plots/);
  await user.paste(screen.getByLabelText('Number of plots'), '2');

  await pressControl('Save');

  await waitFor(() =>
    expect(api.getRecords('plot').slice(1)).toMatchObject([
      { name: 'Tunnel 1', areaM2: 24 },
      { name: 'Tunnel 2', areaM2: 24 },
    ]),
  );
});

it('offers no series for an existing plot', async () => {
  await renderExistingPlot();

  expect(screen.queryByText('Identical plots')).toBeNull();
});

it('opens the map in outline mode to measure the area', async () => {
  const { pressControl } = await renderNewPlot();

  await pressControl('Measure on a map');

  expect(await screen.findByRole('radio', { name: 'Outline' })).toBeChecked();
});
