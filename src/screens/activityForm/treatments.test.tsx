import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { openNewActivity, renderFormApp } from '../../../tests/activityForm';
import { buildActivity, buildPlot } from '../../../tests/factories';
import type { AppOptions } from '../../../tests/renderApp';
import { buildTreatment } from '../../../tests/treatmentFactories';

const plot = buildPlot({ crops: ['potato'] });
const earlierTreatment = buildTreatment(plot, { at: '2026-07-11T17:20:00Z' });

async function openTreatmentForm(options?: AppOptions) {
  const app = await openNewActivity({ plots: [plot], profile: { skillLevel: 'pro' }, ...options });
  await app.pressControl('Treatment', 'radio');
  return app;
}

describe('treatment details', () => {
  it('start collapsed for an amateur', async () => {
    await openTreatmentForm({ profile: { skillLevel: 'amateur' } });

    expect(screen.getByRole('button', { name: /^Treatment details/ })).toBeCollapsed();
  });

  it('start expanded for a professional', async () => {
    await openTreatmentForm();

    expect(screen.getByRole('button', { name: /^Treatment details/ })).toBeExpanded();
  });

  it('can be collapsed by a professional', async () => {
    const { pressControl } = await openTreatmentForm();

    await pressControl(/^Treatment details/);

    expect(screen.queryByLabelText('Authorization number')).toBeNull();
  });

  it('are saved with an area in hectares', async () => {
    const { fillField, pressControl, saveActivity } = await openTreatmentForm();
    await fillField('Authorization number', '1234567');
    await fillField('Treated area', '0,5');
    await pressControl('ha', 'radio');
    await fillField('Pre-harvest interval', '0');

    const { treatment } = await saveActivity();

    expect(treatment).toMatchObject({
      authorizationNumber: '1234567',
      treatedAreaM2: 5000,
      preHarvestIntervalDays: 0,
    });
  });

  it('refuse an interval above one year', async () => {
    const { fillField, pressControl } = await openTreatmentForm();
    await fillField('Pre-harvest interval', '366');

    await pressControl('Save');

    expect(await screen.findByText('Enter at most one year.')).toBeOnTheScreen();
  });

  it("default to the product's last use", async () => {
    const { pressControl, saveActivity } = await openTreatmentForm({
      activities: [earlierTreatment],
    });

    await pressControl('Bordeaux mixture');
    await pressControl('Potato', 'radio');

    expect((await saveActivity()).treatment).toEqual(earlierTreatment.treatment);
  });

  it('keep only typed values when the product changes', async () => {
    const { fillField, pressControl, saveActivity } = await openTreatmentForm({
      activities: [earlierTreatment],
    });
    await pressControl('Bordeaux mixture');
    await fillField('Target', 'Mildew');

    await fillField('Product', 'Sulfur');

    expect((await saveActivity()).treatment).toMatchObject({
      target: 'Mildew',
      authorizationNumber: null,
      preHarvestIntervalDays: null,
    });
  });

  it('split the treated area among several plots', async () => {
    const plots = [plot, buildPlot({ name: 'Tunnel', areaM2: 24 })];
    const { pressControl, waitForActivities } = await openTreatmentForm({ plots });
    for (const name of ['Several plots', 'Select all', 'Apply', 'Whole area'])
      await pressControl(name);

    await pressControl('Save');

    const activities = await waitForActivities(2);
    const areas = plots.map(
      ({ id }) => activities.find(({ plotId }) => plotId === id).treatment.treatedAreaM2,
    );
    expect(areas).toEqual([100, 24]);
  });

  it('keep an unedited area exact in imperial units', async () => {
    const { api, fillField, pressControl } = await renderFormApp({
      plots: [plot],
      activities: [earlierTreatment],
      profile: { skillLevel: 'pro', unitSystem: 'imperial' },
    });
    await pressControl(/Treatment · Kitchen garden/);
    await pressControl('Edit');
    await fillField('Target', 'Mildew');

    await pressControl('Save');

    await waitFor(() =>
      expect(api.getRecords('activity')[0].treatment).toEqual({
        ...earlierTreatment.treatment,
        target: 'Mildew',
      }),
    );
  });
});

describe('a harvest during a pre-harvest interval', () => {
  async function submitHarvest() {
    const app = await openNewActivity({ plots: [plot], activities: [earlierTreatment] });
    await app.pressControl('Harvest', 'radio');
    await app.fillField('Quantity', '3');
    await app.pressControl('Save');
    return app;
  }

  it('is not saved when the warning is dismissed', async () => {
    const { api, pressControl } = await submitHarvest();

    await pressControl('Keep editing');

    expect(screen.getByText(/^No potato harvest before 25 July/)).toBeOnTheScreen();
    expect(api.getRequests('POST /activities')).toEqual([]);
  });

  it('is saved once confirmed', async () => {
    const { pressControl, waitForActivities } = await submitHarvest();

    await pressControl('Save anyway');

    expect(await waitForActivities(1)).toMatchObject([
      { type: 'harvest', quantity: 3, treatment: null },
    ]);
  });

  it('gets the warning of a treatment that syncs while the form is open', async () => {
    const { api } = await openNewActivity({ plots: [plot] });
    api.putRecord('activity', earlierTreatment);

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText(/^No potato harvest before 25 July/)).toBeOnTheScreen();
  });

  it('gets the warning of a treatment whose delete is undone while the form is open', async () => {
    const { pressControl } = await renderFormApp({ plots: [plot], activities: [earlierTreatment] });
    await pressControl(/Treatment · Kitchen garden/);
    await pressControl('Delete');
    await pressControl('Add activity');

    await pressControl('Undo');

    expect(await screen.findByText(/^No potato harvest before 25 July/)).toBeOnTheScreen();
  });

  it('needs no second confirmation when its quantity is edited', async () => {
    const harvest = buildActivity(plot, { crop: 'potato' });
    const { api, fillField, pressControl } = await renderFormApp({
      plots: [plot],
      activities: [harvest, earlierTreatment],
    });
    await pressControl(/Harvest · Kitchen garden/);
    await pressControl('Edit');
    await fillField('Quantity', '5');

    await pressControl('Save');

    await waitFor(() => expect(api.getRecords('activity')[0].quantity).toBe(5));
  });
});
