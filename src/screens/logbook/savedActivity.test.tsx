import { act, screen, waitFor } from '@testing-library/react-native';

import {
  activities,
  COURGETTE_ROW,
  field,
  listRows,
  openLogbook,
  TOMATO_ROW,
  tunnel,
  WATERING_ROW,
} from '../../../tests/logbook';
import { pickDateTime } from '../../../tests/pickDateTime';
import { renderApp } from '../../../tests/renderApp';

type Logbook = Awaited<ReturnType<typeof openLogbook>>;

const CARD_HEADING = { name: 'Just saved' };

async function saveHarvest({ pressButton, user }: Logbook, date?: Date) {
  await pressButton('Add activity');
  await user.paste(screen.getByLabelText('Quantity'), '3');
  if (date) {
    await user.press(screen.getByRole('button', { name: /^When/ }));
    pickDateTime(date);
  }
  await pressButton('Save');
}

it('lists a harvest saved under the Harvest filter, without a card', async () => {
  const logbook = await openLogbook();
  await logbook.applyFilter('Type', 'Harvest');

  await saveHarvest(logbook);

  await waitFor(() => expect(listRows()).toHaveLength(3));
  expect(screen.queryByRole('heading', CARD_HEADING)).toBeNull();
});

describe('a harvest saved under the Watering filter', () => {
  async function saveFilteredHarvest() {
    const logbook = await openLogbook();
    await logbook.applyFilter('Type', 'Watering');
    await saveHarvest(logbook);
    return logbook;
  }

  it('is shown in a card above the filtered list', async () => {
    await saveFilteredHarvest();

    expect(await screen.findByText('Harvest · Tunnel · Today')).toBeOnTheScreen();
    expect(listRows()).toEqual([WATERING_ROW]);
  });

  it('replaces that filter when its day is shown', async () => {
    const { pressButton } = await saveFilteredHarvest();

    await pressButton('Show its day');

    expect(listRows().sort()).toEqual([TOMATO_ROW, 'Harvest · Tunnel · 09:40']);
  });
});

it('counts the activities of a save on several plots in its card', async () => {
  const { applyFilter, pressButton, user } = await openLogbook();
  await applyFilter('Type', 'Sowing');
  await pressButton('Add activity');
  await user.press(screen.getByRole('radio', { name: 'Watering' }));
  await pressButton('Several plots');
  await pressButton('Select all');
  await pressButton('Apply');
  await user.paste(screen.getByLabelText('Quantity'), '100');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: '2 activities saved' })).toBeOnTheScreen();
});

it('shows no card for a save that returned to Home', async () => {
  const { applyFilter, pressButton, user } = await openLogbook();
  await applyFilter('Type', 'Watering');
  await user.press(screen.getByRole('tab', { name: 'Home' }));
  await user.press(screen.getByRole('button', { name: /^Harvest tomato/ }));
  await user.paste(screen.getByLabelText('Quantity'), '3');
  await pressButton('Save');

  await user.press(await screen.findByRole('tab', { name: 'Logbook' }));

  expect(screen.queryByRole('heading', CARD_HEADING)).toBeNull();
});

it('lists the activities behind a form that was opened from Home', async () => {
  const { user } = await renderApp({ plots: [tunnel, field], activities });
  await user.press(await screen.findByRole('button', { name: 'Add activity' }));

  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(screen.getByText(COURGETTE_ROW, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('the card of a backdated activity', () => {
  const CARD_ROW = 'Harvest · Tunnel · 30 June';

  async function saveBackdatedHarvest() {
    const logbook = await openLogbook();
    await saveHarvest(logbook, new Date('2026-06-30T12:00'));
    await screen.findByText(CARD_ROW);
    return logbook;
  }

  it("gives way to a filter on the activity's day", async () => {
    const { pressButton } = await saveBackdatedHarvest();

    await pressButton('Show its day');

    expect(screen.queryByRole('heading', CARD_HEADING)).toBeNull();
    expect(listRows().sort()).toEqual([COURGETTE_ROW, 'Harvest · Tunnel · 12:00']);
  });

  it('does not return when that filter is cleared', async () => {
    const { pressButton } = await saveBackdatedHarvest();
    await pressButton('Show its day');

    await pressButton('Clear');

    expect(screen.queryByRole('heading', CARD_HEADING)).toBeNull();
  });

  it('can be closed', async () => {
    const { pressButton } = await saveBackdatedHarvest();

    await pressButton('Close');

    expect(screen.queryByRole('heading', CARD_HEADING)).toBeNull();
  });

  it("stays after a visit to the activity's details", async () => {
    const { pressButton } = await saveBackdatedHarvest();

    await pressButton(CARD_ROW);
    await pressButton('Back');

    expect(await screen.findByRole('heading', CARD_HEADING)).toBeOnTheScreen();
  });

  it('closes when the activity is deleted', async () => {
    const { pressButton } = await saveBackdatedHarvest();

    await pressButton(CARD_ROW);
    await pressButton('Delete');

    await screen.findByRole('button', { name: TOMATO_ROW });
    expect(screen.queryByRole('heading', CARD_HEADING)).toBeNull();
  });

  it('closes when another tab is opened', async () => {
    const { user } = await saveBackdatedHarvest();

    await user.press(screen.getByRole('tab', { name: 'Home' }));
    await user.press(screen.getByRole('tab', { name: 'Logbook' }));

    expect(screen.queryByRole('heading', CARD_HEADING)).toBeNull();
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
