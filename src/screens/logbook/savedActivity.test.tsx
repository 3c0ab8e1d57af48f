import { act, screen, waitFor } from '@testing-library/react-native';

import { buildActivity } from '../../../tests/factories';
import {
  activities,
  COURGETTE_ROW,
  deleteRow,
  field,
  listRows,
  openLogbook,
  tunnel,
  WATERING_ROW,
} from '../../../tests/logbook';
import { pickDateTime } from '../../../tests/pickDateTime';
import { renderApp } from '../../../tests/renderApp';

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

it("applies a plot link's filter after a save that the previous filter hid", async () => {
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
