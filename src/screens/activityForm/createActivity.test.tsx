import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { openNewActivity, renderFormApp } from '../../../tests/activityForm';
import { buildActivity, buildPlot } from '../../../tests/factories';
import { pickDateTime } from '../../../tests/pickDateTime';

const tunnel = buildPlot({ name: 'Tunnel', crops: ['tomato', 'carrot'], createdAt: '2026-01-01' });
const field = buildPlot({ name: 'Lower field', areaM2: 300, createdAt: '2026-01-02' });

describe('saving', () => {
  it('sends a new activity to the server', async () => {
    const app = await openNewActivity();
    await app.fillField('Quantity', '4.2');

    const activity = await app.saveActivity();

    expect(activity).toMatchObject({ type: 'harvest', crop: 'tomato', quantity: 4.2, unit: 'kg' });
  });

  it('opens the Logbook after a new activity', async () => {
    const app = await openNewActivity();
    await app.fillField('Quantity', '4.2');

    await app.saveActivity();

    expect(screen.getByRole('tab', { name: 'Logbook' })).toBeSelected();
  });

  it('repeats a harvest in 2 taps and returns to Home', async () => {
    const app = await renderFormApp({ plots: [tunnel], activities: [buildActivity(tunnel)] });
    await app.pressControl('Harvest tomato');
    expect(screen.getByLabelText('Quantity')).toHaveProp('autoFocus', true);
    await app.fillField('Quantity', '3');

    const activity = await app.saveActivity();

    expect(activity).toMatchObject({ plotId: tunnel.id, crop: 'tomato', quantity: 3 });
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('creates one activity on a double tap', async () => {
    const app = await openNewActivity();
    await app.fillField('Quantity', '1');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await act(() => jest.advanceTimersByTimeAsync(5_000));

    expect(app.api.getRecords('activity')).toHaveLength(1);
  });

  it('keeps the input when the phone cannot store it', async () => {
    const app = await openNewActivity();
    await app.fillField('Quantity', '7');
    app.device.storage.isFull = true;
    await app.pressControl('Save');
    await screen.findByText(/^Could not save on this phone/);
    app.device.storage.isFull = false;

    expect(await app.saveActivity()).toMatchObject({ quantity: 7 });
  });

  it('asks before discarding input', async () => {
    const app = await openNewActivity();
    await app.fillField('Quantity', '7');

    await app.pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Save and add another', () => {
  it('keeps the selection and clears the amounts', async () => {
    const app = await openNewActivity({ plots: [tunnel] });
    await app.pressControl('Carrot', 'radio');
    await app.fillField('Quantity', '1');
    await app.pressControl(/^Labor/);
    await app.fillField('Minutes worked', '20');
    await app.pressControl('Save and add another');
    await app.fillField('Quantity', '2');

    await app.pressControl('Save');

    expect(await app.waitForActivities(2)).toMatchObject([
      { crop: 'carrot', quantity: 1, laborMin: 20 },
      { crop: 'carrot', quantity: 2, laborMin: 0 },
    ]);
  });

  it('suggests the variety of the previous entry', async () => {
    const app = await openNewActivity();
    await app.fillField('Quantity', '1');
    await app.pressControl(/^Variety/);
    await app.fillField('Variety', 'Marmande');
    await app.pressControl('Save and add another');

    await app.fillField('Variety', '');

    expect(screen.getByRole('button', { name: 'Marmande' })).toBeOnTheScreen();
  });

  it('confirms the count and the plot of an entry', async () => {
    const counted = buildActivity(tunnel, { crop: 'carrot', quantity: 3.5, itemCount: 10 });
    const app = await openNewActivity({ plots: [tunnel, field], activities: [counted] });
    await app.pressControl('Carrot', 'radio');
    await app.fillField('Bunches or pieces', '4');

    await app.pressControl('Save and add another');

    expect(
      await screen.findByText('Saved: Harvest · Carrot · 4 × 350 g · Tunnel'),
    ).toBeOnTheScreen();
  });

  it('does not save an untouched follow-up entry', async () => {
    const app = await openNewActivity();
    await app.pressControl('Maintenance', 'radio');
    await app.pressControl('Save and add another');

    await app.pressControl('Save and add another');
    await app.pressControl('Done');

    expect(await screen.findByRole('tab', { name: 'Logbook' })).toBeSelected();
    expect(app.api.getRecords('activity')).toHaveLength(1);
  });
});

describe('errors', () => {
  it('expands a collapsed row that holds an error', async () => {
    const app = await openNewActivity();
    await app.pressControl(/^Labor/);
    await app.fillField('Minutes worked', '−30');
    await app.pressControl(/^Labor/);

    await app.pressControl('Save');

    expect(await screen.findByText('Enter 0 or more.')).toBeOnTheScreen();
  });

  it('refuses a time later today', async () => {
    const app = await openNewActivity();
    await app.pressControl(/^When/);
    pickDateTime(new Date('2026-07-14T18:00:00+02:00'));

    await app.pressControl('Save');

    expect(await screen.findByText(/^This is in the future/)).toBeOnTheScreen();
  });

  it('clears an error that the new type does not have', async () => {
    const app = await openNewActivity({ plots: [tunnel] });
    await app.pressControl('Save');
    await screen.findByText('Choose a crop.');

    await app.pressControl('Watering', 'radio');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('fields', () => {
  it('focuses the quantity after a plot with one crop is picked', async () => {
    const app = await openNewActivity({ plots: [tunnel, field] });
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

    await app.pressControl('Lower field', 'radio');

    await waitFor(() => expect(focusInput).toHaveBeenCalled());
  });

  it("still suggests the profile's crops after another is logged on a plot without crops", async () => {
    const plot = buildPlot({ crops: [] });
    const activities = [buildActivity(plot, { crop: 'carrot' })];

    await openNewActivity({ plots: [plot], activities, profile: { cropTypes: ['potato'] } });

    expect(screen.getByRole('radio', { name: 'Potato' })).toBeOnTheScreen();
  });

  it('saves a picked time', async () => {
    const app = await openNewActivity();
    await app.fillField('Quantity', '1');
    await app.pressControl(/^When/);
    pickDateTime(new Date('2026-06-30T18:00:00+02:00'));

    expect(await app.saveActivity()).toMatchObject({ at: '2026-06-30T16:00:00.000Z' });
  });

  it.each(['Mâche', 'mache '])('resolves the search "%s" to the catalog crop', async (query) => {
    const app = await openNewActivity();
    await app.fillField('Quantity', '1');
    await app.pressControl('Other');
    await app.fillField('Search crops', query);
    expect(screen.queryByText(/as your own crop/)).toBeNull();
    await app.pressControl("Lamb's lettuce", 'radio');

    expect(await app.saveActivity()).toMatchObject({ crop: 'lambs_lettuce' });
  });

  it('splits a watering among several plots by area', async () => {
    const app = await openNewActivity({ plots: [tunnel, field] });
    await app.pressControl('Watering', 'radio');
    await app.pressControl('Several plots');
    await app.pressControl('Select all');
    await app.pressControl('Apply');
    await app.fillField('Quantity', '100');

    await app.pressControl('Save');

    expect(await app.waitForActivities(2)).toMatchObject([
      { plotId: tunnel.id, crop: null, quantity: 25, unit: 'L' },
      { plotId: field.id, crop: null, quantity: 75, unit: 'L' },
    ]);
  });

  it('finds one of 43 plots by search', async () => {
    const plots = Array.from({ length: 43 }, (_, index) => buildPlot({ name: `Bed ${index + 1}` }));
    const app = await openNewActivity({ plots });
    await app.fillField('Quantity', '1');
    await app.pressControl('All plots');
    await app.fillField('Search plots', 'bed 43');
    await app.pressControl(/^Bed 43/, 'radio');

    expect(await app.saveActivity()).toMatchObject({ plotId: plots[42]!.id });
  });

  it('remembers the weight each of a counted crop', async () => {
    const counted = buildActivity(tunnel, { crop: 'carrot', quantity: 3.5, itemCount: 10 });
    const app = await openNewActivity({ plots: [tunnel], activities: [counted] });
    await app.pressControl('Carrot', 'radio');
    await app.fillField('Bunches or pieces', '4');

    expect(await app.saveActivity()).toMatchObject({ itemCount: 4, quantity: 1.4, unit: 'kg' });
  });

  it('restores the compost flag of a suggested product', async () => {
    const fields = { type: 'fertilizing', product: 'Horse manure', isCompost: true } as const;
    const activities = [buildActivity(tunnel, fields)];
    const app = await openNewActivity({ plots: [tunnel], activities });
    await app.pressControl('Horse manure');
    await app.fillField('Quantity before dilution', '20');

    expect(await app.saveActivity()).toMatchObject({ ...fields, quantity: 20 });
  });

  it('keeps the second cost line when the first is removed', async () => {
    const app = await openNewActivity();
    await app.pressControl('Maintenance', 'radio');
    await app.pressControl(/^Costs/);
    await app.fillField('Amount of cost 1', '1');
    await app.pressControl('Add a cost');
    await app.fillField('Name of cost 2', 'Twine');
    await app.fillField('Amount of cost 2', '2');
    await app.pressControl('Remove cost 1');

    expect((await app.saveActivity()).costs).toEqual([{ label: 'Twine', amountEur: 2 }]);
  });

  it('shows the rotation hint for a sowing after the same family', async () => {
    const potatoes = buildActivity(tunnel, { crop: 'potato', at: '2025-08-01T08:00:00Z' });
    const app = await openNewActivity({ plots: [tunnel], activities: [potatoes] });

    await app.pressControl('Sowing', 'radio');
    await app.pressControl('Tomato', 'radio');

    expect(screen.getByText(/^Potato, of the same family/)).toBeOnTheScreen();
  });

  it('offers to add a plot when none is active', async () => {
    const plot = buildPlot({ archived: true });
    const app = await renderFormApp({ plots: [plot], activities: [buildActivity(plot)] });
    await app.pressControl('Logbook', 'tab');

    await app.pressControl('Add activity');

    expect(screen.getByRole('button', { name: 'Add a plot' })).toBeOnTheScreen();
  });
});

it('gives the precision of a shared location in imperial units', async () => {
  const app = await openNewActivity({ profile: { unitSystem: 'imperial' } });

  await app.pressControl(/^Share/, 'switch');

  expect(screen.getByText(/the location to within 0\.6\smi\./)).toBeOnTheScreen();
});
