import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildActivity } from '../../../tests/factories';
import {
  COURGETTE_ROW,
  deleteRow,
  field,
  listRows,
  openLogbook,
  TOMATO_ROW,
  tunnel,
  WATERING_ROW,
} from '../../../tests/logbook';
import { pickDateTime } from '../../../tests/pickDateTime';

it('shows a heading for each day', async () => {
  await openLogbook();

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Logbook',
    'Today',
    'Yesterday',
    'Tuesday 30 June',
  ]);
});

it('shows the totals of a day', async () => {
  await openLogbook();

  expect(screen.getByText('4.2 kg · 35 min')).toBeOnTheScreen();
});

it('shows the count of a counted harvest', async () => {
  await openLogbook({ activities: [buildActivity(tunnel, { quantity: 8.4, itemCount: 24 })] });

  expect(screen.getByText('24 × 350 g')).toBeOnTheScreen();
});

it("sums a day's harvests by crop", async () => {
  const { pressButton } = await openLogbook({
    activities: [tunnel, tunnel, field, field].map((plot) => buildActivity(plot, { itemCount: 6 })),
  });

  await pressButton('By crop');

  expect(screen.getByText('2 plots · 24 bunches or pieces')).toBeOnTheScreen();
});

it.each([
  ['Type', 'Watering', WATERING_ROW],
  ['Plot', 'Lower field', COURGETTE_ROW],
  ['Crop', 'Tomato', TOMATO_ROW],
])('filters by %s', async (filterName, optionName, expectedRow) => {
  const { applyFilter } = await openLogbook();

  await applyFilter(filterName, optionName);

  expect(listRows()).toEqual([expectedRow]);
});

it('filters by a date preset', async () => {
  const { applyFilter } = await openLogbook();

  await applyFilter('Dates', 'Last 7 days', 'radio');

  expect(listRows()).toEqual([TOMATO_ROW, WATERING_ROW]);
});

it('moves a date preset to the next day', async () => {
  const { applyFilter } = await openLogbook();
  await applyFilter('Dates', 'Today', 'radio');

  jest.setSystemTime(new Date('2026-07-15T07:00'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('No matching activity')).toBeOnTheScreen();
});

it('includes the whole day of a picked end date', async () => {
  const { pressButton } = await openLogbook();
  await pressButton('Dates');
  await pressButton('To');

  pickDateTime(new Date('2026-06-30T09:40'));
  await pressButton('Apply');

  expect(listRows()).toEqual([COURGETTE_ROW]);
});

it('shows the totals of the filtered activities', async () => {
  const { applyFilter } = await openLogbook();

  await applyFilter('Type', 'Harvest');

  expect(screen.getByText('2 activities')).toBeOnTheScreen();
  expect(screen.getByText('4.95 kg · 35 min')).toBeOnTheScreen();
});

it.each([
  ['Plot', /^Lower field/],
  ['Crop', /^Courgette/],
])('filters by the "%s" chip', async (filterName, optionName) => {
  const { applyFilter } = await openLogbook();

  await applyFilter(filterName, optionName);

  expect(listRows()).toEqual([COURGETTE_ROW]);
});

it('filters by a search query', async () => {
  const { enterQuery } = await openLogbook();

  await enterQuery('Zucchini');

  expect(listRows()).toEqual([COURGETTE_ROW]);
});

it('removes the query when the search is closed', async () => {
  const { enterQuery, pressButton } = await openLogbook();
  await enterQuery('zucchini');

  await pressButton('Close search');

  expect(listRows()).toHaveLength(3);
});

it('clears the filter from the no-results state', async () => {
  const { applyFilter, pressButton } = await openLogbook();
  await applyFilter('Type', 'Sowing');

  await pressButton('Clear filters');

  expect(listRows()).toHaveLength(3);
});

it('shows the no-records state without activities', async () => {
  await openLogbook({ activities: [] });

  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

it('shows a skeleton during the first sync', async () => {
  await openLogbook({
    configureApi: (api) => api.setHandler('GET /sync', () => new Promise(() => {})),
  });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('sends a delete after the undo timeout', async () => {
  const { api } = await openLogbook();

  await deleteRow(WATERING_ROW);

  await waitFor(() =>
    expect(api.getRecords('activity').map(({ type }) => type)).toEqual(['harvest', 'harvest']),
  );
});

it('restores a deleted activity on undo', async () => {
  const { pressButton } = await openLogbook();
  await deleteRow(WATERING_ROW);

  await pressButton('Undo');

  expect(await screen.findByText(WATERING_ROW)).toBeOnTheScreen();
});

it('loads the changes of another device on pull to refresh', async () => {
  const { api } = await openLogbook();
  api.putRecord('activity', buildActivity(field, { type: 'sowing' }));

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());

  expect(listRows()).toContain('Sowing · Lower field · 09:40');
});

it('mounts fewer than 60 rows of 1,000', async () => {
  await openLogbook({ activities: Array.from({ length: 1000 }, () => buildActivity(tunnel)) });

  expect(listRows().length).toBeGreaterThan(0);
  expect(listRows().length).toBeLessThan(60);
});

describe('opened from a plot', () => {
  async function openPlotHistory() {
    const app = await openLogbook();
    await app.user.press(screen.getByRole('tab', { name: 'Home' }));
    await app.pressButton('Plots');
    await app.pressButton('Lower field');
    await app.pressButton('See all');
    return app;
  }

  it('filters by the plotId param', async () => {
    await openPlotHistory();

    await waitFor(() => expect(listRows()).toEqual([COURGETTE_ROW]));
  });

  it('does not restore a cleared filter on a tab press', async () => {
    const { pressButton, user } = await openPlotHistory();
    await pressButton('Clear');

    await user.press(screen.getByRole('tab', { name: 'Logbook' }));

    expect(listRows()).toHaveLength(3);
  });
});
