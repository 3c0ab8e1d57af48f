import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildActivity, buildPlot } from '../../../tests/factories';
import { pickDateTime } from '../../../tests/pickDateTime';
import { renderApp, type AppOptions } from '../../../tests/renderApp';

const tunnel = buildPlot({ name: 'Tunnel' });
const field = buildPlot({ name: 'Lower field' });
const activities = [
  buildActivity(tunnel, { at: '2026-07-14T07:00:00Z', quantity: 4.2, laborMin: 35 }),
  buildActivity(tunnel, {
    at: '2026-07-13T06:00:00Z',
    type: 'watering',
    crop: null,
    quantity: 120,
    unit: 'L',
  }),
  buildActivity(field, { at: '2026-06-30T16:00:00Z', crop: 'courgette', quantity: 750, unit: 'g' }),
];
const TOMATO_ROW = 'Harvest · Tunnel · 09:00';
const WATERING_ROW = 'Watering · Tunnel · 08:00';
const COURGETTE_ROW = 'Harvest · Lower field · 18:00';

async function openLogbook(options: AppOptions = {}) {
  const app = await renderApp({ plots: [tunnel, field], activities, ...options });
  await app.user.press(screen.getByRole('tab', { name: 'Logbook' }));

  async function pressButton(name: string) {
    await app.user.press(await screen.findByRole('button', { name }));
  }

  return {
    ...app,
    pressButton,
    async applyFilter(filterName: string, name: string | RegExp, role = 'checkbox') {
      await pressButton(filterName);
      await app.user.press(screen.getByRole(role, { name }));
      await pressButton('Apply');
    },
    async enterQuery(query: string) {
      await pressButton('Search');
      await app.user.paste(screen.getByRole('searchbox'), query);
    },
  };
}

/** FlashList recycles rows, so the order of the result is not always the order on screen. */
function listRows() {
  return screen.queryAllByText(/ · \d\d:\d\d$/).map(({ props }) => props.children);
}

async function deleteRow(name: string) {
  fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await screen.findByText('Activity deleted');
}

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

it.each([
  ['Sowing', 4],
  ['Harvest', 3],
])('shows a harvest saved under the %s filter, among %d rows', async (typeName, rowCount) => {
  const { applyFilter, pressButton, user } = await openLogbook();
  await applyFilter('Type', typeName);
  await pressButton('Add activity');
  await user.paste(screen.getByLabelText('Quantity'), '3');

  await pressButton('Save');

  await waitFor(() => expect(listRows()).toHaveLength(rowCount));
});

it('keeps its filter after a save that returned to Home', async () => {
  const { applyFilter, pressButton, user } = await openLogbook();
  await applyFilter('Type', 'Watering');
  await user.press(screen.getByRole('tab', { name: 'Home' }));
  await user.press(screen.getByRole('button', { name: /^Harvest tomato/ }));
  await user.paste(screen.getByLabelText('Quantity'), '3');
  await pressButton('Save');

  await user.press(await screen.findByRole('tab', { name: 'Logbook' }));

  expect(listRows()).toEqual([WATERING_ROW]);
});

it('lists the activities behind a form that was opened from Home', async () => {
  const { user } = await renderApp({ plots: [tunnel, field], activities });
  await user.press(await screen.findByRole('button', { name: 'Add activity' }));

  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(screen.getByText(COURGETTE_ROW, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('an activity saved with a date beyond the first page', () => {
  const BACKDATED_ROW = 'Harvest · Tunnel · 18:00';

  async function saveBackdatedActivity() {
    const { pressButton, user } = await openLogbook({
      activities: [
        ...Array.from({ length: 150 }, () => buildActivity(tunnel)),
        buildActivity(tunnel, { at: '2026-06-30T10:00:00Z' }),
      ],
    });
    await pressButton('Add activity');
    await user.paste(screen.getByLabelText('Quantity'), '3');
    await user.press(screen.getByRole('button', { name: /^When/ }));
    pickDateTime(new Date('2026-06-30T18:00'));
    await pressButton('Save');
  }

  it('is shown by a filter on its day', async () => {
    await saveBackdatedActivity();

    await screen.findByRole('button', { name: 'Dates: 30 June' });
    expect(listRows().sort()).toEqual(['Harvest · Tunnel · 12:00', BACKDATED_ROW]);
  });

  it('leaves its day on screen when it is deleted', async () => {
    await saveBackdatedActivity();

    await deleteRow(BACKDATED_ROW);

    expect(screen.getByRole('heading', { name: 'Tuesday 30 June' })).toBeOnTheScreen();
  });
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

  it('applies that filter after a save that the previous filter hid', async () => {
    const { applyFilter, pressButton, user } = await openLogbook();
    await applyFilter('Type', 'Sowing');
    await user.press(screen.getByRole('tab', { name: 'Home' }));
    await pressButton('Plots');
    await pressButton('Lower field');
    await pressButton('Log an activity here');
    await user.paste(screen.getByLabelText('Quantity'), '3');
    await pressButton('Save');

    await pressButton('See all');

    expect(await screen.findByRole('button', { name: 'Plot: Lower field' })).toBeOnTheScreen();
  });

  it('does not restore a cleared filter on a tab press', async () => {
    const { pressButton, user } = await openPlotHistory();
    await pressButton('Clear');

    await user.press(screen.getByRole('tab', { name: 'Logbook' }));

    expect(listRows()).toHaveLength(3);
  });
});
